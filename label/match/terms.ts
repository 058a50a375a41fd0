import type { Token } from '../text/tokens';
import { readAdditiveNumbers } from './additives';
import { matchPhrases } from './phrases';
import { repairWord } from './repair';
import { readSuspendedCompounds, readVitaminCodes } from './shorthand';
import type { Term } from './term';

/** Matches tokens to the dictionary: as written first, then again with the unknown words repaired. */
export function matchTerms(tokens: Token[]): Term[] {
  const repairs = new Map<number, Token[]>();
  let terms = matchPhrases(tokens, (at) => {
    const repaired = repairWord(tokens, at);
    if (repaired) repairs.set(at, repaired);
  });
  if (repairs.size > 0) terms = matchPhrases(tokens.flatMap((token, at) => repairs.get(at) ?? token));
  terms = readAdditiveNumbers(terms);
  readVitaminCodes(terms);
  readSuspendedCompounds(terms);
  return terms;
}
