import { isAllergen } from '@/dictionary/lexicon';
import { lastOf } from '../lastOf';
import { breaksOff, hasRole, isAmount, isAnimal, isConjunction, isHead, type Term } from '../match/term';
import type { Clause } from './clauses';
import { namesSubstance, segmentsOf, weigh } from './evidence';

const LONGEST_ITEM = 5;

const namesOtherFood = (term: Term) => isHead(term) && !isAllergen(term.ingredient);

/** Whether a clause carries on the statement before it, across a misread comma or a gap in the print. */
export function continuesStatement(statement: Term[], clause: Clause): boolean {
  if (clause.kind !== 'plain') return false;
  if (
    lastOf(statement).kind !== 'stop' &&
    (breaksOff(statement) || lastOf(statement).role === 'mayContain')
  ) {
    return clause.terms.filter(namesSubstance).length < 2;
  }
  const heads = clause.terms.filter(isHead);
  return heads.length > 0 && !clause.terms.some((term) => namesOtherFood(term) || term.kind === 'colon');
}

/** `Milk and egg may be present.`: the allergens come before the words that make them traces. */
export function leadsIntoTraces({ terms, start }: Clause, next: Clause | undefined): boolean {
  if (start === 'cut' || next?.kind !== 'traces' || next.start !== 'cut') return false;
  const isOneSentence = next.terms[0].gap === 'space' && lastOf(next.terms).kind === 'stop';
  return (
    isOneSentence &&
    terms.some(isHead) &&
    !hasRole(terms, 'with') &&
    !terms.some(namesOtherFood) &&
    !next.terms.some(isHead)
  );
}

/** Whether what a product `contains` is its ingredients rather than its allergens. */
export function listsFoods(terms: Term[]): boolean {
  const foods = segmentsOf(terms).filter((segment) => segment.some(isHead));
  const others = foods.filter((segment) => segment.some(namesOtherFood)).length;
  return others >= 3 && others * 3 >= foods.length * 2;
}

/** Whey, gelatine or honey, which no warning about traces lists. */
function isProcessed(term: Term): boolean {
  return namesOtherFood(term) && term.ingredient?.kind !== 'meat';
}

function isPlainSubstance(term: Term): boolean {
  return namesSubstance(term) && term.ingredient?.category !== 'form';
}

function isPlainIngredient(term: Term): boolean {
  return isPlainSubstance(term) || (isAnimal(term) && isProcessed(term));
}

/**
 * Where a list picks up again after a statement in its midst: `may contain nuts, sugar, whey`. If the statement
 * `interrupts` the list, an allergen that may belong to either is given to the list, where it counts.
 */
export function listAfterStatement(terms: Term[], interrupts = false): number | undefined {
  const segments = segmentsOf(terms);
  // `a trace of sea salt` is no warning.
  if (interrupts && terms[1] && !terms[1].repair && isPlainSubstance(terms[1])) return 1;
  const firstFood = segments.findIndex((segment, at) => at > 0 && segment.some(namesOtherFood));
  if (firstFood < 0 || !segments.slice(firstFood).flat().some(isPlainIngredient)) return undefined;
  const statement = segments.slice(0, firstFood);
  const closing = statement.findIndex((segment) => segment.some(isConjunction));
  const lastOwn = Math.max(
    closing,
    statement.findIndex((segment) => segment.some(isHead)),
  );
  const resumesAt = interrupts && lastOwn >= 0 ? lastOwn + 1 : firstFood;
  return terms.length - segments.slice(resumesAt).flat().length;
}

/** Whether an item only looks like the start of other text, and the list goes on: `energy blend, whey, salt`. */
export function isItemInDisguise(terms: Term[]): boolean {
  const [first, ...rest] = segmentsOf(terms);
  const isItemLike =
    first.length <= LONGEST_ITEM && !first.some(isAmount) && ['comma', 'open'].includes(lastOf(first).kind);
  const { items, nutrients, others } = weigh(rest.flat());
  return isItemLike && items > nutrients * 2 && others === 0;
}
