export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ORIGINS = ['plant', 'animal', 'either'] as const;
export type Origin = (typeof ORIGINS)[number];

export const ANIMAL_KINDS = ['dairy', 'egg', 'bee', 'meat', 'fish', 'shellfish', 'insect', 'other'] as const;
export type AnimalKind = (typeof ANIMAL_KINDS)[number];

/** How an entry combines with its neighbours on a label. docs/dictionary.md explains each. */
export const CATEGORIES = ['crop', 'animal', 'substance', 'made', 'form'] as const;
export type Category = (typeof CATEGORIES)[number];

/** What a scan needs of an entry. Aliases and descriptions load apart from it, in `IngredientDetails`. */
export interface Ingredient {
  id: string;
  name: string;
  origin: Origin;
  category: Category;
  kind?: AnimalKind;
  eNumber?: string;
  /** Whether a vegetarian eats it, where its origin and kind do not settle that. */
  vegetarian?: 'yes' | 'no' | 'unsure';
  /** The crops that make it green by standing beside it: `soya lecithin`. */
  sources?: 'any' | string[];
}

export interface IngredientDetails {
  aliases: Record<Language, string[]>;
  shortDesc: string;
  /** The whole description. It begins with `shortDesc`. */
  longDesc: string;
}
