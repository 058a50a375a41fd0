import type { Term } from '../match/term';
import type { Range } from '../types';
import type { Verdict } from './words';

export interface Judged extends Verdict, Range {
  terms: Term[];
  /** Counts towards the share of unrecognised items. Parents and allergen words do not. */
  counted: boolean;
}

/** What counts of an allergen statement: what it reveals, not what it repeats. */
export function allergenItems(items: Judged[]): Judged[] {
  return items
    .filter(({ status, ingredient }) => status === 'red' || (status === 'orange' && ingredient?.eNumber))
    .map((item) => ({ ...item, counted: false, reasons: [...item.reasons, { kind: 'allergen_statement' }] }));
}
