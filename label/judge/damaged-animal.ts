import { wordsOf } from '@/dictionary/fold';
import { lexiconOf } from '@/dictionary/lexicon';
import type { Language } from '@/dictionary/types';
import { undoConfusions } from '../match/confusions';
import { animalKeysOneLetterLonger } from '../match/nearness';
import type { Verdict } from './words';

const LONGEST_KEY = 48;

/**
 * Word by word, a damaged animal name can be repaired into something harmless (`atte` into `fatte`, not `latte`).
 * This looks at the item whole, as written, and gives orange where one slip would make it an animal.
 */
export function damagedAnimalVerdict(written: string, language: Language): Verdict | undefined {
  const key = wordsOf(written).join('');
  const lexicon = lexiconOf(language);
  if (key.length > LONGEST_KEY || !/[a-z]/.test(key) || lexicon.word(key)?.ingredient) return undefined;
  for (const reading of [...animalKeysOneLetterLonger(key, lexicon), ...undoConfusions(key)]) {
    const { ingredient, words } = lexicon.exact(reading) ?? {};
    if (ingredient?.origin !== 'animal') continue;
    const reasons = [
      { kind: 'might_be', word: words === 1 ? reading : ingredient.name.toLowerCase() } as const,
    ];
    return { status: 'orange', ingredient, reasons, heads: [], isImitation: false };
  }
  return undefined;
}
