import { isAllergen, isTableNutrient } from '@/dictionary/lexicon';
import { isHead, isUnknown, type Term } from '../match/term';

/** What a stretch of text offers towards being an ingredient list. */
export interface Evidence {
  /** Parts between separators that read as an ingredient. */
  items: number;
  /** Those among them that name salt, sugar, an additive or the like, as recipes and slogans seldom do. */
  substances: number;
  /** Those that name only what a nutrition table names too. */
  nutrients: number;
  /** Parts that read as something else. */
  others: number;
}

const SEPARATORS = ['comma', 'open', 'close', 'colon', 'stop'];

export function isSeparator(term: Term): boolean {
  return SEPARATORS.includes(term.kind);
}

/** The runs of terms between separators, each with the separator that ends it. */
export function segmentsOf(terms: Term[]): Term[][] {
  const segments: Term[][] = [[]];
  for (const term of terms) {
    if (term.gap === 'row') segments.push([]);
    segments[segments.length - 1].push(term);
    if (isSeparator(term)) segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

/** `Salt 0.1 g` and `Iron 4%` are rows of a nutrition table as often as they are ingredients. */
function isTableRow(segment: Term[], heads: Term[]): boolean {
  const isNutrient = ({ ingredient }: Term) =>
    ingredient?.category !== 'crop' && ingredient?.category !== 'made';
  const figures = segment.filter(({ kind }) => kind === 'quantity' || kind === 'number');
  const isWeight = figures.some(({ key }) => !key.endsWith('%'));
  return (
    figures.length > 0 &&
    heads.every(isNutrient) &&
    (isWeight || heads.every((head) => !head.ingredient?.kind))
  );
}

export type SegmentKind = 'item' | 'other' | 'neutral';

export function kindOfSegment(segment: Term[]): SegmentKind {
  let known = 0;
  let unknown = 0;
  for (const term of segment) {
    if (term.role === 'nutrition' || term.role === 'stops') return 'other';
    if (isUnknown(term)) unknown++;
    // A guessed word may be damaged print or any other word at all.
    else if (term.repair && term.repair.certainty !== 'confusion' && term.key.length < 6) unknown += 0.5;
    else if (term.ingredient || term.role === 'classes') known++;
    else if (term.role === 'modifiers') known += 0.5;
  }
  const heads = segment.filter(isHead);
  if (heads.length === 0) return unknown > known ? 'other' : 'neutral';
  // `Great with milk`
  const beforeFood = segment.slice(0, segment.indexOf(heads[0]));
  if (unknown > known || beforeFood.some((term, at) => term.role === 'with' && at > 0)) return 'other';
  return isTableRow(segment, heads) ? 'neutral' : 'item';
}

export function weigh(terms: Term[]): Evidence {
  const evidence = { items: 0, substances: 0, nutrients: 0, others: 0 };
  for (const segment of segmentsOf(terms)) {
    const kind = kindOfSegment(segment);
    if (kind === 'other') evidence.others += Math.ceil(segment.filter(isUnknown).length / 4) || 1;
    if (kind !== 'item') continue;
    evidence.items++;
    if (segment.every(({ ingredient }) => !ingredient || isTableNutrient(ingredient))) evidence.nutrients++;
    else if (segment.some(namesSubstance)) evidence.substances++;
  }
  return evidence;
}

export function namesSubstance(term: Term): boolean {
  if (!isHead(term) || isAllergen(term.ingredient)) return false;
  return term.ingredient.category === 'substance' || term.ingredient.category === 'form';
}

/** Unmistakably a list, with no heading to say so. */
export function isClearList({ items, substances, nutrients, others }: Evidence): boolean {
  if (nutrients * 2 >= items) return false;
  return items > others && (items >= 7 || (items >= 4 && substances >= 1) || (items >= 3 && substances >= 2));
}

/** The longest stretch of other text that is unmistakably a list, such as one that goes on below a table. */
export function listWithin(terms: Term[]): Term[] | undefined {
  let best: Term[][] = [];
  let run: Term[][] = [];
  let score = 0;
  let bestScore = 0;
  for (const segment of segmentsOf(terms)) {
    const kind = kindOfSegment(segment);
    if (run.length === 0 && kind !== 'item') continue;
    run.push(segment);
    score += { item: 1, neutral: 0, other: -1.5 }[kind];
    if (score > bestScore) [best, bestScore] = [run, score];
    if (score <= 0) [run, score] = [[], 0];
  }
  while (best.length > 0 && kindOfSegment(best[best.length - 1]) !== 'item') best.pop();
  const list = best.flat();
  const evidence = weigh(list);
  return isClearList(evidence) && evidence.substances > 0 ? list : undefined;
}
