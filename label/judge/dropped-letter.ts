import { lexiconOf } from '@/dictionary/lexicon';
import type { Term } from '../match/term';
import type { Verdict } from './words';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const LONGEST_KEY = 24;

/**
 * An animal name that loses a letter can spell a word that is known and harmless (`mel` to `el`), and so escape repair.
 * This gives orange for an item that names nothing, or nothing known, and is one letter short of an animal.
 */
export function droppedLetterVerdict(
  terms: Term[],
  written: Verdict | undefined,
  isInBracket: boolean,
): Verdict | undefined {
  if (written ? written.status !== 'unknown' : isInBracket) return undefined;
  const words = terms.filter(({ kind }) => kind === 'word');
  const key = words.map((term) => term.key).join('');
  if (words.length === 0 || words.length < terms.length || key.length > LONGEST_KEY) return undefined;
  const lexicon = lexiconOf(words[0].language);
  for (let at = 0; at <= key.length; at++) {
    const [before, after] = [key.slice(0, at), key.slice(at)];
    for (const letter of LETTERS) {
      const ingredient = lexicon.exact(before + letter + after)?.ingredient;
      if (ingredient?.origin !== 'animal') continue;
      const reasons = [{ kind: 'might_be', word: ingredient.name.toLowerCase() } as const];
      return { status: 'orange', ingredient, reasons, heads: [], isImitation: false };
    }
  }
  return undefined;
}
