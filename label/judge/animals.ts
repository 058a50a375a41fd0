import { isImitated, lexiconOf } from '@/dictionary/lexicon';
import { hasRole, isAnimal, isHead, type IngredientTerm, type Term } from '../match/term';
import { formsImitation, namesCheeseFlavour } from './pairs';

/** Why an animal word does not mean the animal: the food is `plant`, or an `imitation` of unstated make. */
export type Excuse = { kind: 'plant' | 'imitation' | 'place'; by: Term };

const RENNET = 'rennet';

function neighbour(terms: Term[], from: number, step: 1 | -1): Term | undefined {
  for (let at = from + step; terms[at]; at += step) {
    const term = terms[at];
    if (term.kind === 'word' && term.role !== 'links') return term;
  }
  return undefined;
}

export function isCertain(term: Term): boolean {
  return term.repair === undefined || term.repair.certainty === 'confusion';
}

/** Whether the word states a source that this animal food can really have: microbial rennet. */
export function isMicrobialRennet(food: IngredientTerm, marker: Term): boolean {
  return food.ingredient.id === RENNET && (marker.role === 'vegetarian' || marker.role === 'plantSource');
}

/** What, among an item's own words, explains away the animal word at `at`. */
export function excuseFor(terms: Term[], at: number): Excuse | undefined {
  const food = terms[at];
  if (!isAnimal(food)) return undefined;
  const towardsSource = lexiconOf(food.language).headFirst ? 1 : -1;
  const source = neighbour(terms, at, towardsSource);
  const before = neighbour(terms, at, -1);

  if (food.role === 'places' && before) {
    const isCropOrigin = before.role === 'from' && terms.some((term) => term.ingredient?.category === 'crop');
    if (before.role === 'originPhrases' || before.role === 'places' || isCropOrigin)
      return { kind: 'place', by: before };
  }
  if (source && isHead(source) && formsImitation(food.ingredient, source.ingredient))
    return { kind: 'plant', by: source };

  const stated = terms.find(
    (term) => isCertain(term) && (term.role === 'vegan' || isMicrobialRennet(food, term)),
  );
  if (stated) return { kind: 'plant', by: stated };

  // `chicken style pieces`, `tipo cheddar`; but `Greek style yogurt` is yogurt.
  const likeness = neighbour(terms, at, -towardsSource as 1 | -1);
  if (likeness?.role === 'likeness') return { kind: 'imitation', by: likeness };
  const flavouring = terms.find(
    (term) => isHead(term) && namesCheeseFlavour(term.ingredient, food.ingredient),
  );
  if (flavouring && !hasRole(terms, 'from')) return { kind: 'imitation', by: flavouring };
  const marker = terms.find(
    (term) =>
      term.role === 'imitation' ||
      (term.role === 'plantSource' && term === source && isImitated(food.ingredient)),
  );
  return marker && isCertain(marker) ? { kind: 'imitation', by: marker } : undefined;
}
