import { once } from './once';
import type { BundledLexicon, Ingredient } from './types';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it at start-up
export const bundledLexicon = once((): BundledLexicon => require('./bundled/lexicon.json'));

const ingredientsById = once(
  () => new Map(allIngredients().map((ingredient) => [ingredient.id, ingredient])),
);

/** Changes whenever anything that affects a reading does. */
export function dictionaryVersion(): string {
  return bundledLexicon().version;
}

export function allIngredients(): Ingredient[] {
  return bundledLexicon().ingredients;
}

export function findIngredient(id: string): Ingredient | undefined {
  return ingredientsById().get(id);
}
