import { isAllergen } from '@/dictionary/lexicon';
import type { Ingredient } from '@/dictionary/types';
import { hasRole } from '../match/term';
import type { Group } from '../parse/tree';
import type { Judged } from './judged';
import { takesSource } from './pairs';
import type { Quote } from './words';

function isBareAllergen({ terms, ingredient }: Judged): boolean {
  const words = terms.filter(({ kind, role }) => kind === 'word' && (!role || role === 'modifiers'));
  return ingredient !== undefined && isAllergen(ingredient) && words.length === 1;
}

/** Whether the bracket lists what a made food is made of, and is not just a warning: `pasta (wheat)`. */
function listsParts(parts: Judged[], groups: Group[]): boolean {
  if (groups.some(({ kind, nodes }) => kind === 'colon' && nodes.length > 0)) return true;
  // `pesto (12%, salt, water`: what follows is the rest of the list.
  const lostItsBracket = ({ closer, nodes }: Group) =>
    !closer && !nodes[0]?.terms.some(({ kind }) => kind === 'word');
  if (groups.some(lostItsBracket) || parts.every(isBareAllergen)) return false;
  return parts.length > 1 || parts[0].terms.length > 1 || parts[0].ingredient?.category !== 'crop';
}

function givesSource(food: Ingredient, part: Judged): boolean {
  if (part.status !== 'green') return false;
  if (part.ingredient === food || food.category === 'form') return true;
  if (food.id === 'flavouring' && isBareAllergen(part)) return false;
  const isFrom = hasRole(part.terms, 'from') || hasRole(part.terms, 'plantSource');
  return part.heads.some(
    ({ ingredient }) => takesSource(food, ingredient) || (isFrom && ingredient.category === 'crop'),
  );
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
  if (own.status !== 'orange' || !food) return [parent, ...parts];

  const isMade = own.isImitation || food.category === 'made';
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
  // A general name gives way to the particular ones after it: `enzymes (papain)`, `caramel (E150d)`.
  const isGeneral = food.origin === 'either' && !food.eNumber;
  const isSpecified = isGeneral && parts.every(({ ingredient }) => ingredient?.category === 'substance');
  if (!isSpecified && !(isMade && listsParts(parts, groups))) return [own, ...parts];
  const isPlant = parts.every(({ status }) => status === 'green');
  return isPlant ? [{ ...parent, status: 'green', reasons: [{ kind: 'parts_listed' }] }, ...parts] : parts;
}
