import { lastOf } from '../lastOf';
import {
  breaksOff,
  hasComma,
  hasRole,
  isAmount,
  isAnimal,
  isCertain,
  isConjunction,
  isHead,
  isSureAnimal,
  isUnknown,
  isWeight,
  type Term,
} from '../match/term';
import { startsLine } from '../text/tokens';
import type { Clause } from './clauses';
import { isClearList, weigh } from './evidence';

/** What the rest of the text says about how readily a clause may be taken for its list. */
export interface Surroundings {
  /** Typed text may be one word. A photo's text is a list only if it looks like one. */
  needsListForm: boolean;
  termCount: number;
  hasHeading: boolean;
  /** A nutrition table, a storage tip or the like: the text is a pack's, not a bare list. */
  hasOtherText: boolean;
  firstClause: Clause | undefined;
}

/** The share of a photo's words that a short list with no heading must make up. */
const MOST_OF_THE_TEXT = 0.7;
const LONGEST_TITLE = 3;
const LONGEST_SHORT_REST = 20;
const UNKNOWN_WORDS_OF_PROSE = 3;

/** In prose, a word that is near to a food is just another word: `ricetta` is no ricotta. */
function withoutGuesses(terms: Term[]): Term[] {
  const hasLinksAlone = hasRole(terms, 'links') && !terms.some((term) => isHead(term) && isCertain(term));
  const strange = terms.filter((term) => isUnknown(term) || (hasLinksAlone && !isCertain(term)));
  if (strange.length < UNKNOWN_WORDS_OF_PROSE) return terms;
  return terms.map((term) =>
    isCertain(term) ? term : { ...term, ingredient: undefined, role: undefined, repair: undefined },
  );
}

/** `Brushed with butter.`: a sentence on how the food was made, whose verb we may not know. */
function namesAnimalFinish(terms: Term[]): boolean {
  const from = terms.findIndex(({ role }) => role === 'with');
  const isNamed = from >= 0 && terms.slice(from).some(isSureAnimal);
  return isNamed && terms.filter(isUnknown).length <= 1;
}

/** Whether a clause after a list's full stop or gap is more of it. Within a block the stop may be a misread comma. */
export function continuesList({ terms, start }: Clause): boolean {
  if (start === 'block') {
    const { items, nutrients, others } = weigh(withoutGuesses(terms));
    return items > nutrients && items >= others;
  }
  const { items, others } = weigh(terms.some(isAnimal) ? terms : withoutGuesses(terms));
  // `Cocoa solids: 30%` and `Rich in fibre` repeat what the list has said.
  const isRemark =
    !hasComma(terms) &&
    terms.some((term) => isAmount(term) || term.role === 'links' || term.role === 'with') &&
    terms.every(
      ({ ingredient }) =>
        !ingredient || (ingredient.origin === 'plant' && ingredient.category !== 'substance'),
    );
  return namesAnimalFinish(terms) || (items > 0 && !isRemark && items * (hasComma(terms) ? 2 : 1) >= others);
}

/** An unknown word between full stops that stand for commas. */
export function isStrayItem(list: Term[], { terms, start }: Clause, next: Clause | undefined): boolean {
  if (start !== 'sentence' || terms.filter(isUnknown).length !== 1 || terms.length > 4) return false;
  return next?.kind === 'plain' ? weigh(next.terms).items > 0 : !hasComma(list);
}

/** `Topping: honey, sesame` */
function isTitledPart(terms: Term[]): boolean {
  const colon = terms.findIndex(({ kind }) => kind === 'colon');
  const title = terms.slice(0, Math.max(0, colon));
  const namesPart = title.some((term) => term.ingredient?.category === 'made' || isSureAnimal(term));
  if (title.length > LONGEST_TITLE || !namesPart) return false;
  const { items, nutrients, others } = weigh(terms.slice(colon + 1));
  return items > nutrients && others === 0 && !hasRole(terms, 'tips');
}

/** The few items, too few to be a list alone, with which `list` goes on after other text has cut into it. */
export function restOfList(list: Term[], terms: Term[]): Term[] | undefined {
  if (isTitledPart(terms)) return terms;
  if (list.length === 0 || lastOf(list).kind === 'stop') return undefined;
  const canResume = (at: number) =>
    startsLine(terms[at]) || (at > 0 && breaksOff(list) && isAmount(terms[at - 1]));
  for (let at = Math.max(0, terms.length - LONGEST_SHORT_REST); at < terms.length; at++) {
    if (!canResume(at) || !hasComma(terms.slice(at))) continue;
    const { items, substances, nutrients, others } = weigh(terms.slice(at));
    if (items >= 2 && substances > 0 && nutrients + others === 0) return terms.slice(at);
  }
  return undefined;
}

/** Lines of names and a net weight, with no separator anywhere. */
export function looksLikePackFront(terms: Term[]): boolean {
  const isInRows = terms.some(({ gap }) => gap === 'row');
  return isInRows && !hasComma(terms) && terms.some(isWeight) && terms.some(isUnknown);
}

function hasListForm(terms: Term[], { termCount, hasHeading }: Surroundings): boolean {
  if (hasHeading) return false;
  const { items, substances, nutrients, others } = weigh(terms);
  // Badly read print is still a list where it has many separators and some plain ingredients.
  if (items - nutrients >= 4 && substances >= 2 && items * 2 >= others) return true;
  const standsAlone = terms.length >= termCount * MOST_OF_THE_TEXT;
  // `Sea Salt, Black Pepper and Vinegar` is a flavour's name.
  const isName =
    terms.some(isConjunction) && !terms.some(({ kind }) => kind === 'stop' || kind === 'quantity');
  const isPair = items === 2 && substances > 0 && hasComma(terms) && !isName;
  return standsAlone && others < items && items > nutrients && (items >= 3 || isPair);
}

function opensListInText(clause: Clause, { hasHeading, hasOtherText, firstClause }: Surroundings): boolean {
  const { terms } = clause;
  const { items, substances, nutrients, others } = weigh(terms);
  if (hasHeading) return items > Math.max(1, others) && substances > 0;
  const isProse = others > Math.max(2, items) && !hasComma(terms);
  if (!hasOtherText) return !isProse && terms.some(({ kind }) => kind === 'word');
  const foods = items - nutrients;
  const isTable = nutrients > 0 && nutrients >= foods && !terms.some(isSureAnimal);
  if (clause !== firstClause) return !isTable && foods > Math.max(1, others);
  const isListed = substances > 0 || hasComma(terms);
  const isPlainName = !terms.some(
    (term) => isUnknown(term) || term.repair || term.role === 'free' || term.role === 'without',
  );
  return !isTable && foods > 0 && (isListed ? foods * 2 >= others : isPlainName);
}

/** Whether a clause with no heading, and no list open before it, is one. */
export function opensList(clause: Clause, isFirstList: boolean, around: Surroundings): boolean {
  // Above a heading there is mostly sales talk.
  const isAboveHeading = around.hasHeading && isFirstList;
  if (isClearList(weigh(isAboveHeading ? withoutGuesses(clause.terms) : clause.terms))) return true;
  if (!isFirstList) return false;
  if (isAboveHeading && isTitledPart(clause.terms)) return true;
  return around.needsListForm ? hasListForm(clause.terms, around) : opensListInText(clause, around);
}
