import { isAnimal, isConjunction, isUnknown, type Term } from '../match/term';

const isDeniable = (term: Term) =>
  term.ingredient !== undefined ||
  isUnknown(term) ||
  term.role === 'classes' ||
  term.role === 'vegan' ||
  term.role === 'plantSource';

/** The indexes of what `no`, `sans` or `free from` at `opener` denies. */
function deniedAfter(terms: Term[], opener: number): number[] {
  const denied: number[] = [];
  let isQualified = false;
  for (let at = opener + 1; at < terms.length; at++) {
    const term = terms[at];
    if (term.gap === 'row' || term.gap === 'block') break;
    if (!isDeniable(term)) {
      isQualified ||= term.role === 'modifiers';
      continue;
    }
    // In `non pasteurised milk` it is the process that is denied.
    if (isQualified && isAnimal(term)) break;
    denied.push(at);
    const next = terms[at + 1];
    if (!next || !(isConjunction(next) || next.gap === 'inside' || next.role === 'links')) break;
    isQualified = false;
  }
  return denied;
}

/** Leaves out what a label says is absent: the lactose of `lactose-free milk` and of `mleko bez laktozy`. */
export function withoutNegated(terms: Term[]): Term[] {
  if (!terms.some(({ role }) => role === 'without' || role === 'free')) return terms;
  const denied = new Set<number>();
  terms.forEach((term, at) => {
    if (term.repair && term.repair.certainty !== 'confusion') return;
    if (term.role === 'without') for (const index of deniedAfter(terms, at)) denied.add(index);
    if (term.role === 'free' && term.gap !== 'row') denied.add(at - 1);
  });
  return terms.filter((_, at) => !denied.has(at));
}
