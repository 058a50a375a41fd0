import { allIngredients } from '.';
import { detailsOf } from './details';
import { wordsOf } from './fold';
import { once } from './once';
import type { Ingredient } from './types';

const MOST_MATCHES = 12;

const keyOf = (phrase: string) => ` ${wordsOf(phrase).join(' ')}`;

const index = once(() =>
  allIngredients().map((ingredient) => {
    const { id, name, eNumber = '' } = ingredient;
    return { ingredient, keys: [name, eNumber, ...(detailsOf(id)?.aliases.en ?? [])].map(keyOf) };
  }),
);

/** Entries with an English name, alias or E-number in which a word begins with `query`, closest first. */
export function searchIngredients(query: string): Ingredient[] {
  const wanted = keyOf(query);
  if (!wanted.trim()) return [];
  const rank = (keys: string[]) => (keys.includes(wanted) ? 0 : keys[0].includes(wanted) ? 1 : 2);
  return index()
    .filter(({ keys }) => keys.some((key) => key.includes(wanted)))
    .sort((a, b) => rank(a.keys) - rank(b.keys) || a.keys[0].length - b.keys[0].length)
    .slice(0, MOST_MATCHES)
    .map(({ ingredient }) => ingredient);
}
