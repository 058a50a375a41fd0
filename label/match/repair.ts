import { lexiconOf, type Lexicon } from '@/dictionary/lexicon';
import type { Token } from '../text/tokens';
import { looksNumbered, splitNumbersOff } from './additives';
import { splitCompound } from './compounds';
import { undoConfusions } from './confusions';
import { nearestHeading } from './nearness';
import {
  asForeignCompound,
  asLoneCompound,
  byConfusedCompound,
  byElision,
  byInnerAnimal,
  byKnownEnds,
  inPieces,
} from './pieces';
import { byConfusion, byNearness, isKnown, respelled } from './respelling';
import { isRareAnimal } from './term';

/** Repair grows faster than a word's length, so there is a limit. */
const REPAIRABLE = /^[a-z0-9]{2,80}$/;
const DIGITS_AT_ENDS = /^\d+|\d+$/g;

function isAdditiveWord(word: string, lexicon: Lexicon): boolean {
  const meaning = lexicon.word(word);
  return meaning?.role === 'classes' || meaning?.ingredient?.eNumber !== undefined;
}

/** What to read in place of the unknown word at `at`, trying the surest explanations first. */
export function repairWord(tokens: Token[], at: number): Token[] | undefined {
  const token = tokens[at];
  const { key } = token;
  const lexicon = lexiconOf(token.language);
  if (!REPAIRABLE.test(key) || looksNumbered(key) || lexicon.word(key)) return undefined;
  if (isKnown(key, lexicon)) return asLoneCompound(token, lexicon);

  const numbered = splitNumbersOff(key);
  if (numbered && (looksNumbered(numbered[0]) || isAdditiveWord(numbered[0], lexicon))) {
    return numbered.map((piece, index) => ({ ...token, key: piece, gap: index === 0 ? token.gap : 'none' }));
  }

  const readings = undoConfusions(key).filter((reading) => reading.length > 2);
  const confused = byConfusion(tokens, at, readings, lexicon);
  if (confused) return confused;

  // A percentage or a footnote number that touches the word.
  const letters = key.replace(DIGITS_AT_ENDS, '');
  if (letters.length > 2 && letters !== key && isKnown(letters, lexicon)) {
    const isNumbered = key.startsWith(letters) && isAdditiveWord(letters, lexicon);
    return isNumbered ? inPieces(token, [letters, key.slice(letters.length)]) : [respelled(token, letters)];
  }

  const near = byNearness(tokens, at, lexicon);
  const nearAnimal = near && lexicon.word(near.key)?.ingredient?.origin === 'animal';
  const pieces = splitCompound(letters, lexicon);
  if (pieces && !(nearAnimal && near.key.length > key.length)) {
    // `MaisgrieB` is `Maisgrieß`, and has no `Grieben` in it.
    const isOdd = pieces.some(
      (piece) => !lexicon.exact(piece) && isRareAnimal(lexicon.word(piece)?.ingredient),
    );
    return (isOdd && byConfusedCompound(token, readings, lexicon)) || inPieces(token, pieces);
  }
  const elided = !nearAnimal && byElision(token, lexicon);
  if (elided) return elided;

  const heading = nearestHeading(key);
  if (heading && !near?.repair) return [respelled(token, heading)];
  if (near) return [near];
  return (
    byConfusedCompound(token, readings, lexicon) ??
    asForeignCompound(token) ??
    byKnownEnds(token, lexicon) ??
    byInnerAnimal(token, lexicon)
  );
}
