import type { Term } from './term';

/** From each opening bracket's index to its closing one's. Recognisers lose brackets, so some have none. */
export function closingBrackets(terms: Term[]): Map<number, number> {
  const closers = new Map<number, number>();
  const open: number[] = [];
  terms.forEach(({ kind }, at) => {
    if (kind === 'open') open.push(at);
    const opener = kind === 'close' ? open.pop() : undefined;
    if (opener !== undefined) closers.set(opener, at);
  });
  return closers;
}
