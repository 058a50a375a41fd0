import { isAllergen, isInGroup } from '@/dictionary/lexicon';
import type { Ingredient } from '@/dictionary/types';
import { takesSource } from '../match/pairs';
import { hasRole, isAnimal } from '../match/term';
import type { Group } from '../parse/tree';
import type { Judged } from './judged';
import type { Quote } from './words';

const FEWEST_PARTS_OF_A_RECIPE = 4;

function isBareAllergen({ terms, ingredient }: Judged): boolean {
  const words = terms.filter(({ kind, role }) => kind === 'word' && (!role || role === 'modifiers'));
  return ingredient !== undefined && isAllergen(ingredient) && words.length === 1;
}

/** `caramel (with sea salt)` says what is added, not what the rest is. */
const isAddition = ({ terms }: Judged) => terms[0].role === 'with';

/** Whether the bracket lists what a made food is made of, and is not just a warning: `pasta (wheat)`. */
function listsParts(parts: Judged[], groups: Group[]): boolean {
  if (groups.some(({ kind, nodes }) => kind === 'colon' && nodes.length > 0)) return true;
  // `pesto (12%, salt, water`: what follows is the rest of the list.
  const lostItsBracket = ({ closer, nodes }: Group) =>
    !closer && !nodes[0]?.terms.some(({ kind }) => kind === 'word');
  if (groups.some(lostItsBracket) || parts.every(isBareAllergen) || isAddition(parts[0])) return false;
  // `wine (preservative: E224)` declares its additives and nothing else.
  if (parts.every(({ ingredient }) => ingredient?.eNumber) && parts.length < FEWEST_PARTS_OF_A_RECIPE)
    return false;
  if (parts.length > 1) return true;
  // `chocolate (70% cocoa)` names one part of several.
  const [{ terms, ingredient }] = parts;
  const isShare = terms.some(({ kind, key }) => kind === 'quantity' && !key.startsWith('100'));
  return !isShare && (terms.length > 1 || ingredient?.category !== 'crop');
}

function isRecipeWithoutAnimal(parts: Judged[], [{ closer, nodes }]: Group[]): boolean {
  return (
    closer !== undefined &&
    nodes.length >= FEWEST_PARTS_OF_A_RECIPE &&
    parts.every(({ status }) => status !== 'red')
  );
}

/** Whether a recipe is built on tofu or the like, or takes care to call a part vegan. */
function showsImitation(parts: Judged[]): boolean {
  const base = parts.find(({ ingredient }) => ingredient?.id !== 'water')?.heads ?? [];
  return (
    base.some(({ ingredient }) => isInGroup(ingredient, 'imitationBases')) ||
    parts.some(({ terms }) => hasRole(terms, 'vegan'))
  );
}

function givesSource(food: Ingredient, part: Judged): boolean {
  if (part.status !== 'green' || isAddition(part)) return false;
  if (part.ingredient === food || food.category === 'form') return true;
  if (food.id === 'flavouring' && isBareAllergen(part)) return false;
  const isFrom = hasRole(part.terms, 'from') || hasRole(part.terms, 'plantSource');
  return part.heads.some(
    ({ ingredient }) => takesSource(food, ingredient) || (isFrom && ingredient.category === 'crop'),
  );
}

/** `enzymes (papain)` and `caramel (E150d)`, but not `wine (E224)`. */
function isKindOf(food: Ingredient, part: Judged): boolean {
  if (part.ingredient?.category !== 'substance' || isAddition(part) || isBareAllergen(part)) return false;
  const isFood = food.category === 'made' && food.sources !== 'any';
  return !isFood || part.ingredient.name.toLowerCase().includes(food.name.toLowerCase());
}

function decidedByParts(parent: Judged, parts: Judged[]): Judged[] {
  const isPlant = parts.every(({ status }) => status === 'green');
  return isPlant ? [{ ...parent, status: 'green', reasons: [{ kind: 'parts_listed' }] }, ...parts] : parts;
}

/** Settles an item together with what its brackets hold. `parts` is not empty. */
export function withParts(own: Judged, parts: Judged[], groups: Group[], quote: Quote): Judged[] {
  const food = own.ingredient;
  const end = Math.max(own.end, groups[0].closer?.end ?? parts[0].end);
  const only = parts.length === 1 && groups.length === 1 ? parts[0] : undefined;
  // A name beside its number, or beside another of its names.
  if (only && only.ingredient === food && food?.category === 'substance') {
    return [{ ...(only.status === 'green' && own.status === 'orange' ? only : own), start: own.start, end }];
  }
  const parent = { ...own, counted: false };
  if (own.status === 'red' && isRecipeWithoutAnimal(parts, groups)) {
    const namesOneFood = own.heads.filter(isAnimal).length === 1;
    if (namesOneFood && isInGroup(food, 'recipes') && parts.every(({ status }) => status !== 'unknown'))
      return decidedByParts(parent, parts);
    if (showsImitation(parts))
      return [{ ...parent, status: 'orange', reasons: [{ kind: 'imitation' }] }, ...parts];
  }
  if (own.status !== 'orange' || !food) return [parent, ...parts];

  const isMade = own.isImitation || (food.category === 'made' && food.origin === 'either');
  if (!isMade && food.origin === 'either') {
    const others = parts.filter(({ ingredient, status }) => ingredient !== food || status === 'green');
    const sources = groups[0].closer ? others : others.slice(0, 1);
    if (sources.length > 0 && sources.every((part) => givesSource(food, part))) {
      const reason = { kind: 'source_given', source: sources.map(quote).join(', ') } as const;
      const sourced: Judged = { ...own, status: 'green', reasons: [...own.reasons, reason] };
      return only
        ? [{ ...sourced, end, heads: [...own.heads, ...only.heads] }]
        : [{ ...sourced, counted: false }, ...others];
    }
  }
  // A general name gives way to the particular ones after it.
  const isGeneral = food.origin === 'either' && !food.eNumber;
  const isSpecified = isGeneral && parts.every((part) => isKindOf(food, part));
  if (!isSpecified && !(isMade && listsParts(parts, groups))) return [own, ...parts];
  return decidedByParts(parent, parts);
}
