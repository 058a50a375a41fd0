import type { Role } from '@/dictionary/types';
import { isAmount, isHead, type Term } from '../match/term';
import { closingBrackets } from '../parse/brackets';
import { startsLine } from '../text/tokens';

export type ClauseKind =
  'plain' | 'heading' | 'footnote' | 'traces' | 'contains' | 'claim' | 'nutrition' | 'other';

/** A sentence, or the part of one that a heading or a statement's opening words cut off. */
export interface Clause {
  kind: ClauseKind;
  /** From the words that gave it its kind to its full stop. */
  terms: Term[];
  /** `sentence` and `block` begin afresh. `aside` is a bracket in another clause, and `cut` goes on from one. */
  start: 'sentence' | 'block' | 'cut' | 'aside';
}

const OPENERS: Partial<Record<Role, ClauseKind>> = {
  headings: 'heading',
  mayContain: 'traces',
  contains: 'contains',
  veganClaims: 'claim',
  nutrition: 'nutrition',
  stops: 'other',
};
const AMOUNT_LOOKAHEAD = 3;
const LONGEST_ASIDE = 40;

/** `Ingredients` opens a list, but not in `modified milk ingredients,` or `*ingrédients issus de …`. */
function isHeading(terms: Term[], at: number): boolean {
  const before = terms[at - 1];
  const after = terms[at + 1];
  if (before?.kind === 'mark' && !startsLine(terms[at])) return false;
  if (after?.kind === 'colon') return true;
  if (!after || after.kind === 'close' || after.role === 'from') return false;
  const isQualified =
    before?.kind === 'word' &&
    (before.role === 'modifiers' || (before.role === 'links' && !startsLine(terms[at]))) &&
    terms[at].gap !== 'block';
  const isInList = (before?.kind === 'word' || before?.kind === 'comma') && !startsLine(terms[at]);
  return !isQualified && !(isInList && after.kind !== 'word');
}

function kindOpenedAt(terms: Term[], at: number, current: Clause, depth: number): ClauseKind | undefined {
  const term = terms[at];
  const before = terms[at - 1];
  if (term.kind === 'mark') {
    const standsApart = term.gap !== 'none' && terms[at + 1]?.kind !== 'comma' && depth === 0;
    const opensNote =
      current.terms.length === 0 || (before.kind !== 'comma' && terms[at + 1]?.gap === 'none');
    return before && before.kind !== 'colon' && before.role !== 'headings' && standsApart && opensNote
      ? 'footnote'
      : undefined;
  }
  if (term.role === 'originPhrases' && current.terms.length === 0) return 'other';
  const kind = term.role && OPENERS[term.role];
  if (!kind || kind === current.kind || term.repair?.certainty === 'doubtful')
    return kind === 'heading' && isHeading(terms, at) ? kind : undefined;
  if (kind === 'heading') return isHeading(terms, at) ? kind : undefined;
  // A guess at a word is not enough to stop reading.
  if (term.repair?.certainty === 'near' && kind !== 'traces' && kind !== 'contains') return undefined;
  if (kind !== 'contains') return kind;
  const isAmountPhrase = terms.slice(at + 1, at + 1 + AMOUNT_LOOKAHEAD).some(isAmountBefore(terms, at));
  // `May contain cereals containing gluten, milk`
  const isOfGluten = terms.slice(at + 1, at + 3).some(({ ingredient }) => ingredient?.id === 'gluten');
  const withinTraces = current.kind === 'traces' && (isOfGluten || !current.terms.some(isHead));
  return depth > 0 || withinTraces || (isAmountPhrase && current.kind !== 'traces') ? undefined : kind;
}

function isAmountBefore(terms: Term[], at: number) {
  return (term: Term, offset: number) => isAmount(term) && !terms.slice(at + 1, at + 1 + offset).some(isHead);
}

/** Cuts the text wherever what it is about may change. */
export function cutClauses(terms: Term[]): Clause[] {
  const closers = closingBrackets(terms);
  const clauses: Clause[] = [];
  let current: Clause = { kind: 'plain', terms: [], start: 'block' };
  let openUntil: number[] = [];
  const begin = (kind: ClauseKind, start: Clause['start']) => {
    if (current.terms.length > 0) clauses.push(current);
    current = { kind, terms: [], start: current.terms.length > 0 ? start : current.start };
    openUntil = [];
  };

  for (let at = 0; at < terms.length; at++) {
    const term = terms[at];
    if (term.gap === 'block') begin('plain', 'block');
    while (openUntil.length > 0 && openUntil[openUntil.length - 1] < at) openUntil.pop();
    const kind = kindOpenedAt(terms, at, current, openUntil.length);
    const bracketEnd = openUntil[openUntil.length - 1];

    if (kind && kind !== 'heading' && bracketEnd - at < LONGEST_ASIDE) {
      clauses.push({ kind, terms: terms.slice(at, bracketEnd), start: 'aside' });
      at = bracketEnd - 1;
      continue;
    }
    if (kind) begin(kind, 'cut');
    current.terms.push(term);
    const closer = closers.get(at);
    if (closer !== undefined && closer - at < 2 * LONGEST_ASIDE) openUntil.push(closer);
    if (term.kind === 'stop' && openUntil.length === 0 && !endsAbbreviation(terms[at - 1]))
      begin('plain', 'sentence');
  }
  begin('plain', 'block');
  return clauses;
}

/** `min. 30%`, `Vit. C`, `z.B.` */
export function endsAbbreviation(before: Term | undefined): boolean {
  if (!before || before.kind !== 'word' || before.ingredient?.category === 'animal') return false;
  return before.key.length <= 3 ? before.role === 'amounts' || before.role === 'vitamin' : false;
}
