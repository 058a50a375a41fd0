import { lexiconOf } from '@/dictionary/lexicon';
import type { Ingredient } from '@/dictionary/types';
import { withoutNegated } from '../match/negation';
import { takesSource } from '../match/pairs';
import {
  hasRole,
  isCertain,
  isConjunction,
  isHead,
  isUnknown,
  namesIngredient,
  type IngredientTerm,
  type Term,
} from '../match/term';
import { startsLine } from '../text/tokens';
import type { Range, Reason, Status } from '../types';
import { excuseFor } from './animals';

/** What one item's own words say, before its brackets are read. */
export interface Verdict {
  status: Status;
  ingredient: Ingredient | undefined;
  reasons: Reason[];
  /** The foods that the words name and do not deny. */
  heads: IngredientTerm[];
  /** Named as an imitation of an animal food, so that its parts decide. */
  isImitation: boolean;
}

/** What is said of an item outside its own words. */
export interface Stated {
  /** A plant source: in its bracket, on its class name, or in a footnote. */
  source: Term | undefined;
  /** A word that stands alone in its bracket or after it: `cheese (vegan)`, `rennet, microbial`. */
  remark: Term | undefined;
}

export type Quote = (range: Range) => string;

const FORMS_LAST = ['made', 'crop', 'substance', 'form'];

function mostTelling(heads: IngredientTerm[]): IngredientTerm {
  const rank = ({ ingredient }: IngredientTerm) => FORMS_LAST.indexOf(ingredient.category);
  return heads.reduce((best, head) => (rank(head) < rank(best) ? head : best));
}

function readAs({ repair }: Term): Reason[] {
  if (!repair) return [];
  return [{ kind: repair.certainty === 'doubtful' ? 'might_be' : 'read_as', word: repair.word }];
}

/** What follows `origin` or `product of` is a place, known or not. */
function withoutOrigin(terms: Term[]): Term[] {
  const from = terms.findIndex(({ role }) => role === 'originPhrases');
  return from < 0 ? terms : terms.filter((term, at) => at < from || !isUnknown(term));
}

/** In `vegetable oil flavouring`, a comma is lost and `vegetable` is said of the oil alone. */
function belongsToForm(source: Term, head: IngredientTerm, terms: Term[]): boolean {
  const step = lexiconOf(source.language).headFirst ? -1 : 1;
  const noun = terms[terms.indexOf(source) + step];
  const isLinked = hasRole(terms, 'links') || hasRole(terms, 'from') || terms.some(isConjunction);
  return head.ingredient.category !== 'form' && noun?.ingredient?.category === 'form' && !isLinked;
}

/** The word that makes an `either` food plant, if the item has one. */
function sourceOf(
  head: IngredientTerm,
  heads: IngredientTerm[],
  terms: Term[],
  stated?: Term,
): Term | undefined {
  const { ingredient } = head;
  const vegan = terms.find(({ role }) => role === 'vegan');
  if (vegan || ingredient.category === 'made') return vegan;
  const isFrom = hasRole(terms, 'from');
  return (
    terms.find((term) => term.role === 'plantSource' && !belongsToForm(term, head, terms)) ??
    heads.find((other) => {
      if (other.ingredient.origin !== 'plant') return false;
      if (ingredient.category === 'form') return other.ingredient.category !== 'form';
      return takesSource(ingredient, other.ingredient) || (isFrom && other.ingredient.category === 'crop');
    }) ??
    stated
  );
}

/**
 * Colours one item by its own words, or gives `undefined` where they name nothing (`organic`, `12%`).
 */
export function judgeWords(written: Term[], quote: Quote, stated: Stated): Verdict | undefined {
  const terms = withoutOrigin(withoutNegated(written));
  const hasUnknown = terms.some(isUnknown);
  let heads = terms.filter(isHead);
  if (heads.length === 0 && !hasUnknown) heads = terms.filter(namesIngredient).slice(-1);
  // Without its accent `épices` is also `épicés`, but in `extrait d'épices` it must be the food.
  if (heads.every(({ ingredient }) => ingredient.category === 'form')) {
    heads = terms
      .filter(namesIngredient)
      .filter((term) => heads.includes(term) || term.ingredient.category === 'crop');
  }
  if (heads.length === 0 && !hasUnknown) return undefined;

  const verdict = (
    status: Status,
    head: IngredientTerm | undefined,
    reasons: Reason[],
    isImitation = false,
  ) => ({
    status,
    ingredient: head?.ingredient,
    reasons: [...(head ? readAs(head) : []), ...reasons],
    heads,
    isImitation,
  });

  const animals = heads.filter(({ ingredient }) => ingredient.origin === 'animal');
  const excuses = new Map(
    animals.map((animal) => [animal, excuseFor(terms, terms.indexOf(animal), stated.remark)]),
  );
  const real = animals.filter((animal) => !excuses.get(animal));
  const sure = real.find(isCertain) ?? real.find(({ repair }) => repair?.certainty !== 'doubtful');
  if (sure) return verdict('red', sure, []);
  if (real.length > 0) return verdict('orange', real[0], []);

  const imitation = animals.find(
    (animal) => excuses.get(animal)?.kind === 'imitation' || !isCertain(excuses.get(animal)!.by),
  );
  if (imitation) return verdict('orange', imitation, [{ kind: 'imitation' }], true);
  const plantBased = animals.find((animal) => excuses.get(animal)?.kind === 'plant');
  heads = heads.filter((head) => !excuses.has(head));

  const eithers = heads.filter(({ ingredient }) => ingredient.origin === 'either');
  const sources = eithers.map((head) => sourceOf(head, heads, terms, stated.source));
  const open = eithers.find((head, at) => {
    const source = sources[at];
    return head.ingredient.category === 'form' ? !source && !hasUnknown : !source || !isCertain(source);
  });
  if (open) return verdict('orange', open, []);

  const guess = terms.find((term) => !isCertain(term));
  if (hasUnknown || guess) {
    const hint: Reason[] =
      guess?.ingredient && guess.repair ? [{ kind: 'might_be', word: guess.repair.word }] : [];
    return verdict('unknown', undefined, heads.some(isCertain) ? [{ kind: 'partly_known' }, ...hint] : hint);
  }

  const repaired = terms.find(({ repair }) => repair);
  const hidden = terms.find(({ hiddenWord }) => hiddenWord)?.hiddenWord;
  const reasons: Reason[] = hidden ? [{ kind: 'line_break', word: hidden }] : [];
  const green = (head: IngredientTerm, more: Reason[]) =>
    verdict('green', head, [...(repaired && !head.repair ? readAs(repaired) : []), ...more, ...reasons]);

  if (plantBased) {
    const { by } = excuses.get(plantBased)!;
    if (!isHead(by)) return green(plantBased, [{ kind: 'source_given', source: quote(by) }]);
    const later = by.start > plantBased.start ? by : plantBased;
    if (startsLine(later)) reasons.push({ kind: 'line_break', word: plantBased.key });
    return green(by, []);
  }
  const sourced = eithers.findIndex(({ ingredient }) => ingredient.category !== 'form');
  if (sourced >= 0)
    return green(eithers[sourced], [{ kind: 'source_given', source: quote(sources[sourced]!) }]);
  if (heads.length === 0) return undefined;
  const head = mostTelling(heads);
  return green(
    head,
    head.ingredient.origin === 'either' ? [{ kind: 'source_given', source: quote(sources[0]!) }] : [],
  );
}
