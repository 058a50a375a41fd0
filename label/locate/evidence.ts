import { isAllergen, isTableNutrient } from '@/dictionary/lexicon';
import { lastOf } from '../lastOf';
import { withoutNegated } from '../match/negation';
import { hasComma, hasRole, isCertain, isHead, isUnknown, isWeight, type Term } from '../match/term';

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

/** The runs of terms between separators, each with the separator that ends it. */
export function segmentsOf(terms: Term[]): Term[][] {
  const segments: Term[][] = [[]];
  terms.forEach((term, at) => {
    if (term.gap === 'row') segments.push([]);
    lastOf(segments).push(term);
    // `Salt: 0.1 g` is one row of a table.
    const leadsToFigure = term.kind === 'colon' && terms[at + 1] !== undefined && isWeight(terms[at + 1]);
    if (SEPARATORS.includes(term.kind) && !leadsToFigure) segments.push([]);
  });
  return segments.filter((segment) => segment.length > 0);
}

/** `Salt 0.1 g` and `Iron 4%` are rows of a nutrition table as often as they are ingredients. */
function isTableRow(segment: Term[], heads: Term[]): boolean {
  const isNutrient = ({ ingredient }: Term) =>
    !ingredient?.kind && (ingredient?.category === 'substance' || ingredient?.category === 'form');
  return segment.some(({ kind }) => kind === 'quantity' || kind === 'number') && heads.every(isNutrient);
}

export type SegmentKind = 'item' | 'other' | 'neutral';

export function kindOfSegment(segment: Term[]): SegmentKind {
  let known = 0;
  let unknown = 0;
  for (const term of segment) {
    if (term.role === 'nutrition' || term.role === 'stops') return 'other';
    if (isUnknown(term)) unknown++;
    // A guessed word may be damaged print or any other word at all.
    else if (!isCertain(term) && term.key.length < 6) unknown += 0.5;
    else if (term.ingredient || term.role === 'classes') known++;
    else if (term.role === 'modifiers') known += 0.5;
  }
  const heads = segment.filter(isHead);
  if (heads.length === 0) return unknown > known ? 'other' : 'neutral';
  // `Smashing with milk`
  const beforeFood = segment.slice(0, segment.indexOf(heads[0]));
  const isSlogan = hasRole(beforeFood, 'tips') || (hasRole(beforeFood, 'with') && beforeFood.some(isUnknown));
  if (unknown > known || isSlogan) return 'other';
  return isTableRow(segment, heads) ? 'neutral' : 'item';
}

export function weigh(terms: Term[]): Evidence {
  const evidence = { items: 0, substances: 0, nutrients: 0, others: 0 };
  const seen = new Set(['']);
  for (const segment of segmentsOf(terms)) {
    const kind = kindOfSegment(segment);
    if (kind === 'other') evidence.others += Math.ceil(segment.filter(isUnknown).length / 4) || 1;
    if (kind !== 'item') continue;
    // A pack front repeats its name in each language, and says what it is free from.
    const foods = withoutNegated(segment)
      .filter(isHead)
      .map(({ ingredient }) => ingredient.id)
      .sort()
      .join();
    if (seen.has(foods)) continue;
    seen.add(foods);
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
  while (best.length > 0 && kindOfSegment(lastOf(best)) !== 'item') best.pop();
  const list = best.flat();
  const evidence = weigh(list);
  return isClearList(evidence) && evidence.substances > (hasComma(list) ? 0 : 1) ? list : undefined;
}
