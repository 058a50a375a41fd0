import { languagesOfWord, lexiconOf } from '@/dictionary/lexicon';
import { LANGUAGES } from '@/dictionary/types';
import { arrangePage } from './layout/arrange';
import { nearnessIndexOf } from './match/nearness';
import type { LabelText } from './types';

const LINES = [
  'Ingredients: wheat flour (58%), sugar, rnilk,',
  'emulsifier: E471, sunflower oll, cocoamass,',
  'salt. May contain nuts. Keep somewhere dry.',
];

export function buildIndexes(): void {
  LANGUAGES.forEach(lexiconOf);
  languagesOfWord();
  nearnessIndexOf(lexiconOf('en'));
}

/** A small photographed label, with misread words so that reading it goes through every step. */
export function rehearsalLabel(): LabelText {
  const lines = LINES.map((line, row) => ({
    words: [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      box: { x: 100 + 10 * index, y: 100 + 26 * row, w: 10 * text.length, h: 20 },
    })),
  }));
  return arrangePage({ width: 700, height: 300, blocks: [{ lines }] });
}
