import { createHash } from 'node:crypto';
import { wordsOf } from '../fold';
import {
  LANGUAGES,
  ROLES,
  type BundledLexicon,
  type Group,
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
  groups: Record<Group, string[]>;
}

function byLanguage<T>(make: (language: Language) => T): Record<Language, T> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, make(language)])) as Record<Language, T>;
}

function toIngredient({ id, name, origin, category, kind, number, vegetarian, sources }: Entry): Ingredient {
  return { id, name, origin, category, kind, eNumber: number, vegetarian, sources };
}

function oneWordNames(entries: Entry[], language: Language): string[] {
  return entries
    .flatMap((entry) => aliasesOf(entry, language).map(wordsOf))
    .flatMap((words) => (words.length === 1 ? words : []));
}

function indexWords({ entries, vocabularies }: Sources): Map<string, number> {
  const words = new Map<string, number>();
  const mark = (word: string, bit: number) => words.set(word, (words.get(word) ?? 0) | (1 << bit));
  const animals = entries.filter(({ origin }) => origin === 'animal');
  const others = entries.filter(({ origin }) => origin !== 'animal');
  // `cacao` is cocoa nearly everywhere, though Portuguese `cação` is a shark.
  const otherFoods = new Set(LANGUAGES.flatMap((language) => oneWordNames(others, language)));
  LANGUAGES.forEach((language, bit) => {
    const phrases = [
      ...entries.flatMap((entry) => aliasesOf(entry, language)),
      ...ROLES.flatMap((role) => vocabularies[language][role]),
    ];
    for (const word of phrases.flatMap(wordsOf)) mark(word, bit);
    for (const word of oneWordNames(animals, language))
      if (!otherFoods.has(word)) mark(word, LANGUAGES.length + bit);
  });
  return words;
}

export function bundleLexicon(sources: Sources): BundledLexicon {
  const { entries, vocabularies, imitations, groups } = sources;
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
    groups,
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
