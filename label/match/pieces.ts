import { lexiconOf, type Lexicon } from '@/dictionary/lexicon';
import { LANGUAGES } from '@/dictionary/types';
import type { Repair, Token } from '../text/tokens';
import { animalInside, splitCompound, splitEnds } from './compounds';
import { undoConfusions } from './confusions';
import { byNearness, respelled } from './respelling';
import { isRareAnimal } from './term';

const ELIDED = /[dl]/;
const APOSTROPHE_AS_LETTER = /^[tli1]/;
const OPENS_WITH_VOWEL = /^[aeiouh]/;
const SHORTEST_RUN_TOGETHER = 13;

export function inPieces(token: Token, pieces: string[], repair?: Repair): Token[] {
  return pieces.map((key, index) => ({
    ...token,
    key,
    repair,
    gap: index === 0 ? token.gap : 'inside',
    hyphenated: token.hyphenated && index === pieces.length - 1,
  }));
}

export function byConfusedCompound(token: Token, readings: string[], lexicon: Lexicon): Token[] | undefined {
  if (lexicon.joiners.length === 0 && token.key.length < SHORTEST_RUN_TOGETHER && !/\d/.test(token.key))
    return undefined;
  for (const word of readings) {
    const pieces = splitCompound(word, lexicon);
    if (pieces?.every((piece) => piece.length > 3 || token.key.includes(piece))) {
      return inPieces(token, pieces, { word, certainty: 'confusion' });
    }
  }
  return undefined;
}

/** A word that is only partly known keeps what it says about animals: `Wasserbüffelkäse`, `Mlchpulver`. */
export function byKnownEnds(token: Token, lexicon: Lexicon): Token[] | undefined {
  const { before, rest, after } = splitEnds(token.key, lexicon);
  if (rest === token.key) return undefined;
  const pieces = inPieces(token, [...before, rest, ...after]);
  const mended = rest.length > 3 && byNearness(pieces, before.length, lexicon);
  if (mended) pieces[before.length] = mended;
  else if (animalInside(rest, lexicon)) return undefined;
  else if (lexicon.joiners.length === 0 && rest.length * 2 > token.key.length) return undefined;
  else if (lexicon.joiners.length === 0 && rest.length * 3 > token.key.length) {
    for (const piece of pieces)
      if (piece.key !== rest) piece.repair = { word: piece.key, certainty: 'doubtful' };
  }
  // A rare animal inside a strange word may be chance: the `remol` of `remolturada`, the `Rogen` of `Hydrogen`.
  for (const piece of pieces) {
    if (isRareAnimal(lexicon.word(piece.key)?.ingredient))
      piece.repair = { word: piece.key, certainty: 'doubtful' };
  }
  // The unread piece keeps the whole word from being green, however short it is.
  if (!mended) pieces[before.length].key = token.key;
  return pieces;
}

/** `Flussforellenfilet`: neither end is known, but the middle is. */
export function byInnerAnimal(token: Token, lexicon: Lexicon): Token[] | undefined {
  const word = animalInside(token.key, lexicon);
  if (!word) return undefined;
  const isSure = lexicon.joiners.length > 0 && !isRareAnimal(lexicon.exact(word)?.ingredient);
  return [respelled(token, word, { word, certainty: isSure ? 'near' : 'doubtful' })];
}

/** A compound that the dictionary has only within a longer name, where an animal in it may mean something else. */
export function asLoneCompound(token: Token, lexicon: Lexicon): Token[] | undefined {
  const pieces = lexicon.joiners.length > 0 && splitCompound(token.key, lexicon);
  if (!pieces) return undefined;
  return inPieces(token, pieces).map((piece) =>
    lexicon.word(piece.key)?.ingredient?.kind
      ? respelled(piece, piece.key, { word: piece.key, certainty: 'doubtful' })
      : piece,
  );
}

export function asForeignCompound(token: Token): Token[] | undefined {
  for (const language of LANGUAGES) {
    const lexicon = lexiconOf(language);
    const pieces = lexicon.joiners.length > 0 && token.key.length > 4 && splitCompound(token.key, lexicon);
    if (
      pieces &&
      pieces.every((piece) => piece.length > 3 || lexicon.exact(piece)?.ingredient?.origin === 'either')
    ) {
      return inPieces({ ...token, language }, pieces);
    }
  }
  return undefined;
}

/** `dtavoine`, `dcuf`: an apostrophe that is lost, or read as a letter, after an article of one letter. */
export function byElision(token: Token, lexicon: Lexicon): Token[] | undefined {
  const [article, rest] = [token.key[0], token.key.slice(1)];
  if (!ELIDED.test(article) || lexicon.exact(article)?.role !== 'links') return undefined;
  const written = APOSTROPHE_AS_LETTER.test(rest) ? [rest, rest.slice(1)] : [rest];
  const word = [...written, ...written.flatMap(undoConfusions)].find(
    (reading) => reading.length > 3 && OPENS_WITH_VOWEL.test(reading) && lexicon.exact(reading)?.ingredient,
  );
  return word ? inPieces(token, [article, word], { word, certainty: 'confusion' }) : undefined;
}
