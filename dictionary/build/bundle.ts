import { createHash } from 'node:crypto';
import { wordsOf } from '../fold';
import {
  LANGUAGES,
  ROLES,
  type BundledLexicon,
  type Ingredient,
  type IngredientDetails,
  type Language,
} from '../types';
import { aliasesOf, numbersOf, type Entry } from './entries';
import { indexLanguage, packMap } from './keys';
import type { Vocabulary } from './vocabulary';

export interface Sources {
  entries: Entry[];
  vocabularies: Record<Language, Vocabulary>;
  imitations: Record<string, string[]>;
  allergens: string[];
  tableNutrients: string[];
}

function byLanguage<T>(make: (language: Language) => T): Record<Language, T> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, make(language)])) as Record<Language, T>;
}

function toIngredient({ id, name, origin, category, kind, number, vegetarian, sources }: Entry): Ingredient {
  return { id, name, origin, category, kind, eNumber: number, vegetarian, sources };
}

function indexWords({ entries, vocabularies }: Sources): Map<string, number> {
  const words = new Map<string, number>();
  LANGUAGES.forEach((language, bit) => {
    const phrases = [
      ...entries.flatMap((entry) => aliasesOf(entry, language)),
      ...ROLES.flatMap((role) => vocabularies[language][role]),
    ];
    for (const word of phrases.flatMap(wordsOf)) words.set(word, (words.get(word) ?? 0) | (1 << bit));
  });
  return words;
}

export function bundleLexicon(sources: Sources): BundledLexicon {
  const { entries, vocabularies, imitations, allergens, tableNutrients } = sources;
  const headings = LANGUAGES.flatMap((language) => vocabularies[language].headings.map(wordsOf));
  const content = {
    ingredients: entries.map(toIngredient),
    numbers: packMap(
      entries.flatMap((entry, index) =>
        numbersOf(entry).map((number): [string, number] => [number.toLowerCase(), index]),
      ),
    ),
    words: packMap(indexWords(sources)),
    headings: [...new Set(headings.filter((words) => words.length === 1).flat())],
    imitations,
    allergens,
    tableNutrients,
    languages: byLanguage((language) => indexLanguage(language, vocabularies[language], entries)),
  };
  const version = createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 8);
  return { version, ...content };
}

export function bundleDetails({ entries }: Sources): [string, IngredientDetails][] {
  return entries.map((entry) => [
    entry.id,
    {
      aliases: byLanguage((language) => aliasesOf(entry, language)),
      shortDesc: entry.short,
      longDesc: `${entry.short} ${entry.more}`,
    },
  ]);
}
