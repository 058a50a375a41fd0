import type { Role } from '@/dictionary/types';
import { lastOf } from '../lastOf';
import { closingBrackets } from '../match/brackets';
import { breaksOff, endsAbbreviation, isAmount, isHead, type Term } from '../match/term';
import { startsLine } from '../text/tokens';
import { segmentsOf } from './evidence';
import { isAddress } from './prose';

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
    ((before.role === 'modifiers' && !isHead(after)) ||
      (before.role === 'links' && !startsLine(terms[at]))) &&
    terms[at].gap !== 'block';
  const isInList = (before?.kind === 'word' || before?.kind === 'comma') && !startsLine(terms[at]);
  return !isQualified && !(isInList && after.kind !== 'word');
}

/** A mark opens a footnote where it stands apart from the item before it: `salt. *organic`, not `salt*`. */
function opensFootnote(terms: Term[], at: number, current: Clause): boolean {
  const [before, mark, after] = [terms[at - 1], terms[at], terms[at + 1]];
  if (!before || before.kind === 'colon' || before.role === 'headings') return false;
  if (mark.gap === 'none' || after?.kind === 'comma') return false;
  return current.terms.length === 0 || (before.kind !== 'comma' && after?.gap === 'none');
}

/** `Contains` opens an allergen statement, but not in `contains 2% or less of` or `may contain cereals containing gluten`. */
function opensAllergens(terms: Term[], at: number, current: Clause): boolean {
  const following = terms.slice(at + 1, at + 1 + AMOUNT_LOOKAHEAD);
  if (current.kind !== 'traces') {
    const first = following.find((term) => isAmount(term) || isHead(term));
    return !first || !isAmount(first);
  }
  const isOfGluten = following.slice(0, 2).some(({ ingredient }) => ingredient?.id === 'gluten');
  return !isOfGluten && current.terms.some(isHead);
}

function kindOpenedAt(terms: Term[], at: number, current: Clause, depth: number): ClauseKind | undefined {
  const { kind: tokenKind, role, repair } = terms[at];
  if (tokenKind === 'mark') return depth === 0 && opensFootnote(terms, at, current) ? 'footnote' : undefined;
  if (role === 'originPhrases' && current.terms.length === 0) return 'other';
  const kind = role && OPENERS[role];
  if (kind === 'heading') return isHeading(terms, at) ? kind : undefined;
  if (!kind || kind === current.kind || repair?.certainty === 'doubtful') return undefined;
  if (kind === 'contains') return depth === 0 && opensAllergens(terms, at, current) ? kind : undefined;
  // A guess at a word is not enough to stop reading.
  return repair?.certainty === 'near' && kind !== 'traces' ? undefined : kind;
}

/** Lists often lack their full stop, so a line that reads as an address or a tip begins a sentence. */
function opensSentence(terms: Term[], at: number): boolean {
  if (!startsLine(terms[at]) || at === 0 || breaksOff(terms.slice(at - 1, at))) return false;
  let end = at + 1;
  while (end < terms.length && !startsLine(terms[end])) end++;
  const line = terms.slice(at, end);
  return line[0].role === 'tips' || line[0].role === 'originPhrases' || isAddress(segmentsOf(line)[0]);
}

/** Cuts the text wherever what it is about may change. */
export function cutClauses(terms: Term[]): Clause[] {
  const closers = closingBrackets(terms);
  const clauses: Clause[] = [];
  let current: Clause = { kind: 'plain', terms: [], start: 'block' };
  let openUntil: number[] = [];
  const begin = (kind: ClauseKind, start: Clause['start']) => {
    if (current.terms.length > 0) clauses.push(current);
    current = {
      kind,
      terms: [],
      start: current.terms.length > 0 || start === 'block' ? start : current.start,
    };
    openUntil = [];
  };

  for (let at = 0; at < terms.length; at++) {
    const term = terms[at];
    if (term.gap === 'block') begin('plain', 'block');
    while (openUntil.length > 0 && lastOf(openUntil) < at) openUntil.pop();
    if (openUntil.length === 0 && current.kind !== 'traces' && opensSentence(terms, at))
      begin('plain', 'sentence');
    const kind = kindOpenedAt(terms, at, current, openUntil.length);
    const bracketEnd = lastOf(openUntil);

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
