import { isImitationPair } from '@/dictionary/lexicon';
import type { Ingredient } from '@/dictionary/types';

export function formsImitation(food: Ingredient, crop: Ingredient): boolean {
  return crop.category === 'crop' && isImitationPair(food, crop);
}

/** Whether naming the crop beside the substance says where it comes from: `soya lecithin`, but not `salt lecithin`. */
export function takesSource({ sources }: Ingredient, crop: Ingredient): boolean {
  return crop.category === 'crop' && (sources === 'any' || (sources?.includes(crop.id) ?? false));
}

/** `cheddar flavour` is what vegan cheese is made with, so it is really made both ways. */
export function namesCheeseFlavour(noun: Ingredient, food: Ingredient): boolean {
  const isCheese = food.id === 'cheese' || (food.kind === 'dairy' && food.vegetarian !== undefined);
  return noun.id === 'flavouring' && isCheese;
}
