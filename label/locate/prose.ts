import { isAllergen, lexiconOf } from '@/dictionary/lexicon';
import { lastOf } from '../lastOf';
import { withoutNegated } from '../match/negation';
import { hasComma, hasRole, isAnimal, isHead, isUnknown, isWeight, type Term } from '../match/term';
import type { Clause } from './clauses';
import { namesSubstance, segmentsOf, weigh } from './evidence';

const MEASURES_OF_A_RECIPE = 3;
const LONGEST_ALLERGEN = 20;
const POSTCODE = /^\d{5}$/;

/** `free`, or a phrase such as `gluten free`. */
function endsInFree({ key, language }: Term): boolean {
  const lexicon = lexiconOf(language);
  return [...key.slice(0, LONGEST_ALLERGEN)].some((_, cut) => {
    if (lexicon.exact(key.slice(cut))?.role !== 'free') return false;
    const denied = lexicon.word(key.slice(0, cut))?.ingredient;
    return cut === 0 || (denied !== undefined && isAllergen(denied));
  });
}

/** `Free from: gluten, milk, egg.` or `Gluten, milk and egg free.` */
function isDenial(terms: Term[]): boolean {
  const words = terms.filter(({ kind }) => kind === 'word');
  if (words.length === 0) return false;
  if (endsInFree(lastOf(words))) return words.every((word) => !isHead(word) || isAllergen(word.ingredient));
  const opener = words.findIndex(({ role }) => role === 'without');
  if (opener < 0 || words.slice(0, opener).some(isHead)) return false;
  const [firstSegment] = segmentsOf(terms.slice(terms.indexOf(words[opener])));
  const isDirect = opener === 0 || words.slice(0, opener).every((word) => isUnknown(word) || word.role);
  return isDirect && !withoutNegated(firstSegment).some(isAnimal);
}

/** `Ideal with meat, fish and eggs.` or `Just add milk.` */
function isTip(terms: Term[]): boolean {
  const telling = terms.filter((term) => isHead(term) || term.role === 'tips');
  // German and Dutch put the verb last.
  return telling[0]?.role === 'tips' || (telling.at(-1)?.role === 'tips' && !hasComma(terms));
}

/** `Honey Hill Farm, 12 Dairy Lane` or `35000 Rennes` */
export function isAddress(terms: Term[]): boolean {
  const marksAddress = ({ role, kind, key }: Term, at: number) =>
    role === 'addresses' || (kind === 'number' && POSTCODE.test(key) && terms[at + 1]?.kind === 'word');
  return terms.some(marksAddress) && !terms.some(namesSubstance);
}

/** A recipe lists foods as a label does, but after their measures, and with instructions. */
export function isRecipe({ terms }: Clause, next: Clause | undefined): boolean {
  const measured = segmentsOf(terms).filter(([first]) => isWeight(first) || first.kind === 'number');
  return measured.length >= MEASURES_OF_A_RECIPE && hasRole([...terms, ...(next?.terms ?? [])], 'tips');
}

/** `Preparation: mix 40 g with milk. Heat for 2 minutes.` The title alone could also head a part of the list. */
export function isDirections({ terms }: Clause, next: Clause | undefined): boolean {
  if (terms[0].role !== 'modifiers' || terms[1]?.kind !== 'colon' || weigh(terms).substances > 1)
    return false;
  const end = terms.findIndex((term) => isAnimal(term) || term.kind === 'comma');
  const opening = end < 0 ? terms : terms.slice(0, end);
  const isMeasured = opening.some(isWeight) && hasRole(terms, 'with') && !hasComma(terms);
  return hasRole(opening, 'tips') || (isMeasured && hasRole(next?.terms ?? [], 'tips'));
}

/** Whether a sentence names foods without saying that they are in the product. */
export function isAboutOtherFood(terms: Term[]): boolean {
  return isDenial(terms) || isTip(terms) || isAddress(terms);
}

/** `Milk solids 14% minimum.` or `Pork origin: France.`: a sentence that says more of what the list has named. */
export function isRemark(terms: Term[]): boolean {
  const isTelling = (term: Term) =>
    isWeight(term) || term.role === 'amounts' || term.role === 'originPhrases';
  const isSentence =
    terms.filter(isUnknown).length >= 3 && terms.filter(({ role }) => role === 'links').length >= 2;
  return hasComma(terms) ? isSentence && weigh(terms).substances === 0 : terms.some(isTelling);
}
