import { isAmount, isAnimal, isCertain, isConjunction, isUnknown, type Term } from './term';
import { startsLine } from '../text/tokens';

const LONGEST_DENIAL = 20;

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
  for (let at = opener + 1; at < Math.min(terms.length, opener + LONGEST_DENIAL); at++) {
    const term = terms[at];
    // `No 1 honey` denies nothing.
    if (term.gap === 'row' || term.gap === 'block' || isAmount(term)) break;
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

/** A line such as `FREE RECIPE INSIDE` below the last item. */
function opensOtherText(terms: Term[], at: number): boolean {
  const [word, next] = [terms[at], terms[at + 1]];
  return word.gap === 'row' || (startsLine(word) && next !== undefined && isUnknown(next));
}

/** `0% lactose`. Before any other word it is the share of fat: `0% milk`. */
function isNoLactose({ key }: Term, next: Term | undefined): boolean {
  return next?.ingredient?.id === 'lactose' && next.gap === 'space' && /^0 ?%$/.test(key);
}

/** Leaves out what a label says is absent: the lactose of `lactose-free milk` and of `mleko bez laktozy`. */
export function withoutNegated(terms: Term[]): Term[] {
  const mayDeny = (term: Term, at: number) =>
    term.role === 'without' || term.role === 'free' || isNoLactose(term, terms[at + 1]);
  if (!terms.some(mayDeny)) return terms;
  const denied = new Set<number>();
  terms.forEach((term, at) => {
    if (!isCertain(term)) return;
    if (term.role === 'without') for (const index of deniedAfter(terms, at)) denied.add(index);
    if (isNoLactose(term, terms[at + 1])) denied.add(at + 1);
    if (term.role === 'free' && !opensOtherText(terms, at)) denied.add(at - 1);
  });
  return terms.filter((_, at) => !denied.has(at));
}
