import { isAllergen } from '@/dictionary/lexicon';
import { isAnimal, isConjunction, isHead, isUnknown, type Term } from '../match/term';
import { withoutNegated } from '../judge/negation';
import type { Clause } from './clauses';
import { namesSubstance, segmentsOf } from './evidence';

const namesOtherFood = (term: Term) => isHead(term) && !isAllergen(term.ingredient);

export function lastOf(terms: Term[]): Term {
  return terms[terms.length - 1];
}

/** Whether the words break off where a sentence cannot end. */
export function breaksOff(terms: Term[]): boolean {
  const last = lastOf(terms);
  return ['comma', 'colon', 'open'].includes(last.kind) || isConjunction(last) || last.role === 'links';
}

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

/** Whether what a product `contains` is its ingredients rather than its allergens. */
export function listsFoods(terms: Term[]): boolean {
  const foods = segmentsOf(terms).filter((segment) => segment.some(isHead));
  const others = foods.filter((segment) => segment.some(namesOtherFood)).length;
  return others >= 3 && others * 3 >= foods.length * 2;
}

/** Where a list picks up again after a statement in its midst: `may contain nuts, sugar, whey`. */
export function listAfterStatement(terms: Term[]): number | undefined {
  const segments = segmentsOf(terms);
  const resumesAt = segments.findIndex((segment, at) => at > 0 && segment.some(namesOtherFood));
  if (resumesAt < 0) return undefined;
  const rest = segments.slice(resumesAt).flat();
  const isPlainIngredient = (term: Term) =>
    (namesSubstance(term) && term.ingredient?.category !== 'form') || (isAnimal(term) && isProcessed(term));
  return rest.some(isPlainIngredient) ? terms.length - rest.length : undefined;
}

/** Whey, gelatine or honey, which no warning about traces lists. */
function isProcessed(term: Term): boolean {
  return namesOtherFood(term) && term.ingredient?.kind !== 'meat';
}

/** `Free from: gluten, milk, egg.` or `Gluten, milk and egg free.` */
export function isDenial(terms: Term[]): boolean {
  const words = terms.filter(({ kind }) => kind === 'word');
  if (words.length === 0) return false;
  if (lastOf(words).role === 'free')
    return words.every((word) => !isHead(word) || isAllergen(word.ingredient));
  const opener = words.findIndex(({ role }) => role === 'without');
  if (opener < 0 || words.slice(0, opener).some(isHead)) return false;
  const [firstSegment] = segmentsOf(terms.slice(terms.indexOf(words[opener])));
  const isDirect = opener === 0 || words.slice(0, opener).every((word) => isUnknown(word) || word.role);
  return isDirect && !withoutNegated(firstSegment).some(isAnimal);
}
