import { isImitated, isInGroup, lexiconOf } from '@/dictionary/lexicon';
import type { AnimalKind } from '@/dictionary/types';
import { formsImitation, isLeadingPlural, namesCheeseFlavour } from '../match/pairs';
import {
  hasRole,
  isAnimal,
  isCertain,
  isConjunction,
  isHead,
  type IngredientTerm,
  type Term,
} from '../match/term';
import { startsLine } from '../text/tokens';

/** Why an animal word does not mean the animal: the food is `plant`, or an `imitation` of unstated make. */
export type Excuse = { kind: 'plant' | 'imitation' | 'place'; by: Term };

/** Where a word stands from another: before it or after it. */
type Side = 1 | -1;

const RENNET = 'rennet';
const SOYA = 'soya';
const FLESH: (AnimalKind | undefined)[] = ['meat', 'fish', 'shellfish'];
const LONGEST_GRADE = 2;

function neighbour(terms: Term[], from: number, step: Side): Term | undefined {
  for (let at = from + step; terms[at]; at += step) {
    const term = terms[at];
    if (term.kind === 'word' && term.role !== 'links') return term;
  }
  return undefined;
}

/** Whether the word states a source that this animal food can really have: microbial rennet. */
function isMicrobialRennet(food: IngredientTerm, marker: Term): boolean {
  return food.ingredient.id === RENNET && (marker.role === 'vegetarian' || marker.role === 'plantSource');
}

/** `figs from Greece and Turkey`, but not `British turkey`. */
function introducesPlace(terms: Term[], at: number): Term | undefined {
  const intro = terms
    .slice(0, at)
    .filter(
      (term) =>
        term.kind === 'word' && term.role !== 'places' && term.role !== 'links' && !isConjunction(term),
    )
    .pop();
  const isCropOrigin = intro?.role === 'from' && terms.some((term) => term.ingredient?.category === 'crop');
  return intro?.role === 'originPhrases' || isCropOrigin ? intro : undefined;
}

/**
 * Whether `vegan` is surely said of the food. It may be a logo that follows the list, or belong to a nearer food
 * whose comma is lost: `honey VEGAN`, `vegan chocolate honey`.
 */
function qualifies(terms: Term[], marker: Term, foodAt: number, side: Side): boolean {
  const markerAt = terms.indexOf(marker);
  if (Math.sign(markerAt - foodAt) !== side) return false;
  const isOtherFood = (term: Term) =>
    isHead(term) &&
    term.ingredient.origin !== 'animal' &&
    term.ingredient.category !== 'crop' &&
    term.ingredient.id !== 'flavouring';
  return !terms.slice(Math.min(markerAt, foodAt), Math.max(markerAt, foodAt)).some(isOtherFood);
}

/** `chicken style pieces` and `tipo cheddar`, but `Greek style yogurt` is yogurt and `gelatine type B` is gelatine. */
function likenessOf(terms: Term[], at: number, side: Side): Term | undefined {
  const word = neighbour(terms, at, -side as Side);
  if (word?.role !== 'likeness') return undefined;
  const after = terms[terms.indexOf(word) + 1];
  return after && (after.kind === 'number' || after.key.length <= LONGEST_GRADE) && after !== terms[at]
    ? undefined
    : word;
}

/** `vegetarian oyster sauce` and `tofu sausage` hold no flesh, though they are often bound with egg. */
function namesMeatless({ ingredient: food }: IngredientTerm, source: Term): boolean {
  if (!FLESH.includes(food.kind)) return false;
  const isBase = source.ingredient?.id === SOYA || isInGroup(source.ingredient, 'imitationBases');
  return source.role === 'vegetarian' || (isBase && isImitated(food));
}

/** What explains away the animal word at `at`: its item's other words, or a `remark` in its bracket. */
export function excuseFor(terms: Term[], at: number, remark: Term | undefined): Excuse | undefined {
  const food = terms[at];
  if (!isAnimal(food)) return undefined;
  const side = lexiconOf(food.language).headFirst ? 1 : -1;
  const source = neighbour(terms, at, side);

  const origin = food.role === 'places' && introducesPlace(terms, at);
  if (origin) return { kind: 'place', by: origin };
  if (source && isHead(source) && formsImitation(food, source))
    return { kind: isLeadingPlural(source, food) ? 'imitation' : 'plant', by: source };

  const isVeganMark = (term: Term) => term.role === 'vegan' && isCertain(term);
  const isRennetSource = (term: Term) => isMicrobialRennet(food, term) && isCertain(term);
  if (remark && (isVeganMark(remark) || isRennetSource(remark))) return { kind: 'plant', by: remark };
  const stated = terms.find(
    (term) => isRennetSource(term) || (isVeganMark(term) && qualifies(terms, term, at, side)),
  );
  if (stated) return { kind: 'plant', by: stated };

  if (source && namesMeatless(food, source)) return { kind: 'imitation', by: source };
  const likeness = likenessOf(terms, at, side);
  if (likeness) return { kind: 'imitation', by: likeness };
  const flavouring = terms.find(
    (term) => isHead(term) && namesCheeseFlavour(term.ingredient, food.ingredient),
  );
  if (flavouring && !hasRole(terms, 'from')) return { kind: 'imitation', by: flavouring };
  const marker = terms.find(
    (term) =>
      term.role === 'imitation' ||
      (term.role === 'vegan' && (term.start < food.start || !startsLine(term))) ||
      (term.role === 'plantSource' && term === source && isImitated(food.ingredient)),
  );
  return marker && isCertain(marker) ? { kind: 'imitation', by: marker } : undefined;
}
