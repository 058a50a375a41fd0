import { distance } from 'fastest-levenshtein';
import { languagesOfAnimalWord, languagesOfWord, type Lexicon } from '@/dictionary/lexicon';
import type { Ingredient } from '@/dictionary/types';
import type { Repair, Token } from '../text/tokens';
import { animalKeysOneLetterLonger, nearestWords } from './nearness';
import { matchesAt } from './phrases';
import { isProseRole, isRareAnimal } from './term';

const CONTEXT_WORDS = 3;
/** Below this, changing any one letter of an ordinary word spells some animal. */
const DISTINCTIVE_LENGTH = 6;
const CHANCE_LENGTH = 8;

export function respelled(token: Token, key: string, repair?: Repair): Token {
  return { ...token, key, repair };
}

export function isKnown(word: string, lexicon: Lexicon): boolean {
  return ((languagesOfWord().get(word) ?? 0) & lexicon.bit) !== 0 || lexicon.word(word) !== undefined;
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
  // An animal as written, if in another language, is not to be mended into a plant: `Gans`, `garis`.
  if (animals.length === 0 && longest === 1 && languagesOfAnimalWord(tokens[at].key)) return undefined;
  const worst = animals[0] ?? withOrigin('either')[0] ?? withOrigin('plant')[0] ?? fits[0];
  return worst && { ...worst, isAnimal: animals.length > 0, isContested: animals.length < fits.length };
}

export function byConfusion(
  tokens: Token[],
  at: number,
  readings: string[],
  lexicon: Lexicon,
): Token[] | undefined {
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

export function byNearness(tokens: Token[], at: number, lexicon: Lexicon): Token | undefined {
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
