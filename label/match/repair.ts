import { distance } from 'fastest-levenshtein';
import { languagesOfWord, lexiconOf, type Lexicon } from '@/dictionary/lexicon';
import { LANGUAGES, type Ingredient } from '@/dictionary/types';
import type { Repair, Token } from '../text/tokens';
import { looksNumbered, splitNumbersOff } from './additives';
import { animalInside, splitCompound, splitEnds } from './compounds';
import { undoConfusions } from './confusions';
import { animalKeysOneLetterLonger, nearestHeading, nearestWords } from './nearness';
import { matchesAt } from './phrases';
import { isProseRole, isRareAnimal } from './term';

const CONTEXT_WORDS = 3;
/** Below this, changing any one letter of an ordinary word spells some animal. */
const DISTINCTIVE_LENGTH = 6;
const CHANCE_LENGTH = 8;
const SHORTEST_RUN_TOGETHER = 13;
const LATIN_WORD = /^[a-z0-9]+$/;
const DIGITS_AT_ENDS = /^\d+|\d+$/g;

function respelled(token: Token, key: string, repair?: Repair): Token {
  return { ...token, key, repair };
}

function inPieces(token: Token, pieces: string[], repair?: Repair): Token[] {
  return pieces.map((key, index) => ({
    ...token,
    key,
    repair,
    gap: index === 0 ? token.gap : 'inside',
    hyphenated: token.hyphenated && index === pieces.length - 1,
  }));
}

function isKnown(word: string, lexicon: Lexicon): boolean {
  return ((languagesOfWord().get(word) ?? 0) & lexicon.bit) !== 0 || lexicon.word(word) !== undefined;
}

function isAdditiveWord(word: string, lexicon: Lexicon): boolean {
  const meaning = lexicon.word(word);
  return meaning?.role === 'classes' || meaning?.ingredient?.eNumber !== undefined;
}

/** The longest phrase around the word, were it spelled `key`: `cocoa buter` is about cocoa butter, not butter. */
function readingWith(tokens: Token[], at: number, key: string) {
  const first = Math.max(0, at - CONTEXT_WORDS);
  const window = tokens.slice(first, at + CONTEXT_WORDS + 1);
  const position = at - first;
  window[position] = respelled(tokens[at], key);
  let reading: { key: string; words: number; ingredient?: Ingredient } | undefined;
  for (let start = 0; start <= position; start++) {
    for (const { end, meaning } of matchesAt(window, start)) {
      if (end > position && !isProseRole(meaning.role) && end - start > (reading?.words ?? 0)) {
        reading = { key, words: end - start, ingredient: meaning.ingredient };
      }
    }
  }
  return reading;
}

/** Picks the least vegan of the candidates that fit best, and says whether the others agree with it. */
function worstFit(tokens: Token[], at: number, candidates: string[]) {
  const readings = candidates.flatMap((key) => readingWith(tokens, at, key) ?? []);
  const longest = Math.max(...readings.map(({ words }) => words));
  const fits = readings.filter(({ words }) => words === longest);
  const withOrigin = (origin: string) => fits.filter(({ ingredient }) => ingredient?.origin === origin);
  const animals = withOrigin('animal');
  const worst = animals[0] ?? withOrigin('either')[0] ?? withOrigin('plant')[0] ?? fits[0];
  return worst && { ...worst, isAnimal: animals.length > 0, isContested: animals.length < fits.length };
}

function byConfusion(tokens: Token[], at: number, readings: string[], lexicon: Lexicon): Token[] | undefined {
  const known = readings.filter((reading) => isKnown(reading, lexicon));
  if (known.length === 0) return undefined;
  // `ait` is as likely to be `lait` as `ail`.
  const fit = worstFit(tokens, at, [...known, ...animalKeysOneLetterLonger(tokens[at].key, lexicon)]);
  if (!fit) return undefined;
  // Real words differ by one such letter too: `camelia`, `camella`.
  const { key } = tokens[at];
  const isChance =
    fit.words === 1 && isRareAnimal(fit.ingredient) && !/\d/.test(key) && key.length < CHANCE_LENGTH;
  const certainty =
    fit.isAnimal && (fit.isContested || isChance || !known.includes(fit.key)) ? 'doubtful' : 'confusion';
  return [respelled(tokens[at], fit.key, { word: fit.key, certainty })];
}

function byConfusedCompound(token: Token, readings: string[], lexicon: Lexicon): Token[] | undefined {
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

function byNearness(tokens: Token[], at: number, lexicon: Lexicon): Token | undefined {
  const token = tokens[at];
  const fit = worstFit(tokens, at, nearestWords(token.key, lexicon));
  if (!fit) return undefined;
  // Two letters are a scrap of some word, but no sign of beer.
  if (token.key.length < 3 && fit.ingredient?.origin === 'either')
    return respelled(token, token.key, { word: token.key, certainty: 'near' });
  const lostLetter = fit.key.length > token.key.length;
  const isRemote = distance(fit.key, token.key) > 1;
  if (
    isRemote &&
    fit.words === 1 &&
    fit.ingredient?.origin === 'either' &&
    fit.ingredient.category === 'made'
  )
    return undefined;
  const isShort = token.key.length < DISTINCTIVE_LENGTH;
  const isScrap = token.key.length < 3 && fit.ingredient?.kind !== 'egg';
  const isWeak =
    fit.words === 1 && (isRemote || isRareAnimal(fit.ingredient) || isScrap || (isShort && !lostLetter));
  const certainty = fit.isAnimal && (fit.isContested || isWeak) ? 'doubtful' : 'near';
  return respelled(token, fit.key, { word: fit.key, certainty });
}

/** A word that is only partly known keeps what it says about animals: `Wasserbüffelkäse`, `Mlchpulver`. */
function byKnownEnds(token: Token, lexicon: Lexicon): Token[] | undefined {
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
function byInnerAnimal(token: Token, lexicon: Lexicon): Token[] | undefined {
  const word = animalInside(token.key, lexicon);
  if (!word) return undefined;
  const isSure = lexicon.joiners.length > 0 && !isRareAnimal(lexicon.exact(word)?.ingredient);
  return [respelled(token, word, { word, certainty: isSure ? 'near' : 'doubtful' })];
}

/** A compound that the dictionary has only within a longer name, where an animal in it may mean something else. */
function asLoneCompound(token: Token, lexicon: Lexicon): Token[] | undefined {
  const pieces = lexicon.joiners.length > 0 && splitCompound(token.key, lexicon);
  if (!pieces) return undefined;
  return inPieces(token, pieces).map((piece) =>
    lexicon.word(piece.key)?.ingredient?.kind
      ? respelled(piece, piece.key, { word: piece.key, certainty: 'doubtful' })
      : piece,
  );
}

function asForeignCompound(token: Token): Token[] | undefined {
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

/** What to read in place of the unknown word at `at`, trying the surest explanations first. */
export function repairWord(tokens: Token[], at: number): Token[] | undefined {
  const token = tokens[at];
  const { key } = token;
  const lexicon = lexiconOf(token.language);
  if (key.length < 2 || !LATIN_WORD.test(key) || looksNumbered(key) || lexicon.word(key)) return undefined;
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
  if (pieces && !(nearAnimal && near.key.length > key.length)) return inPieces(token, pieces);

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
