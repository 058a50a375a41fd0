import { isAllergen, lexiconOf } from '@/dictionary/lexicon';
import type { Role } from '@/dictionary/types';
import { lastOf } from '../lastOf';
import {
  hasRole,
  isClassName,
  isConjunction,
  isHead,
  isUnknown,
  namesIngredient,
  type Term,
} from '../match/term';
import type { Group, Node } from '../parse/tree';
import type { Range } from '../types';

import { damagedAnimalVerdict } from './damaged-animal';
import { allergenItems, type Judged } from './judged';
import { withParts } from './parts';
import { namesOnlyPlaces } from './places';
import { judgeWords, type Quote, type Stated, type Verdict } from './words';

export interface Context {
  quote: Quote;
  /** A footnote's mark, and the words in which it states a plant source. */
  footnoteSources: Map<string, Term>;
  /** A plant source stated on the class name above. */
  source?: Term;
  parent?: Node;
}

const FILLER_ROLES: (Role | undefined)[] = [
  'links',
  'with',
  'amounts',
  'contains',
  'headings',
  'originPhrases',
];

const namesFood = (terms: Term[]) => terms.some((term) => isHead(term) || isUnknown(term));
const statesPlant = (term: Term | undefined) => term?.role === 'plantSource' || term?.role === 'vegan';

/** The item's words without the amounts, articles and class names around them. */
function rangeOf(terms: Term[]): Range {
  const isFiller = (term: Term) =>
    term.kind !== 'word' || isConjunction(term) || FILLER_ROLES.includes(term.role);
  const words = terms.filter((term) => isHead(term) || !isFiller(term));
  const first = words.find((term) => term.role !== 'classes' || !namesFood(words)) ?? terms[0];
  return { start: first.start, end: (words.at(-1) ?? first).end };
}

/** Words that only state a source: `(of plant origin)`, `(vegan)`. */
function sourceStatedBy({ terms, groups }: Node): Term | undefined {
  if (namesFood(terms) || groups.length > 0 || hasRole(terms, 'without')) return undefined;
  return terms.find((term) => statesPlant(term) || term.role === 'vegetarian');
}

/** `caramel` under `colour:`, or `lactic` under `acids`, is the two words read together. */
function withParentWord(terms: Term[], parent: Node | undefined): Term[] {
  const above = parent?.terms.filter(({ kind }) => kind === 'word').pop() ?? terms.find(isClassName);
  if (!above) return terms;
  const lexicon = lexiconOf(above.language);
  return terms.map((term) => {
    if (!isUnknown(term) && term.ingredient?.category !== 'made') return term;
    const [own, other] = [lexicon.stem(term.key), lexicon.stem(above.key)];
    const ingredient = (lexicon.byStem(own + other) ?? lexicon.byStem(other + own))?.ingredient;
    return ingredient ? { ...term, ingredient, role: undefined } : term;
  });
}

function opensWarning({ terms }: Node): boolean {
  const at = terms.findIndex(({ role }) => role === 'contains');
  return (
    at >= 0 &&
    !terms.slice(at + 1, at + 3).some(({ kind, role }) => kind === 'quantity' || role === 'amounts')
  );
}

/** A bracket's parts, apart from any allergen warning that ends it: `(barley, contains milk)`. */
function judgeGroup({ nodes, closer }: Group, context: Context): { parts: Judged[]; allergens: Judged[] } {
  const warningAt = closer ? nodes.findIndex(opensWarning) : -1;
  if (warningAt < 0) return { parts: judgeNodes(nodes, context), allergens: [] };
  const parts = judgeNodes(nodes.slice(0, warningAt), context);
  const warned = judgeNodes(nodes.slice(warningAt), context);
  const isMoreList = warned.some(
    ({ ingredient }) => ingredient?.category === 'substance' && !isAllergen(ingredient),
  );
  return isMoreList
    ? { parts: [...parts, ...warned], allergens: [] }
    : { parts, allergens: allergenItems(warned) };
}

function judgeOwnWords(node: Node, terms: Term[], context: Context, stated: Stated): Verdict | undefined {
  const verdict = judgeWords(terms, context.quote, stated);
  const isSound = terms.every(
    (term) => !term.repair && term.gap !== 'inside' && lexiconOf(term.language).exact(term.key),
  );
  const isDoubtful = verdict
    ? verdict.status === 'unknown' || (verdict.status === 'green' && !isSound)
    : !isSound || !context.parent;
  if (!isDoubtful || terms.length === 0 || terms[0].numbered || node.groups.length > 0) return verdict;
  const written = context.quote({ start: terms[0].start, end: lastOf(terms).end });
  return damagedAnimalVerdict(written, terms[0].language) ?? verdict;
}

/** The `preservative` of `citric acid (preservative)`. */
function describesParent({ groups }: Node, { parent }: Context): boolean {
  return (
    parent !== undefined &&
    groups.length === 0 &&
    namesFood(parent.terms) &&
    parent.groups[0].nodes.length <= 2
  );
}

function judgeNode(node: Node, next: Node | undefined, context: Context): Judged[] {
  const isDenial = node.terms.at(-1)?.role === 'without';
  const groups = node.groups.filter(
    (group) => !namesOnlyPlaces(group, node) && !(isDenial && group.kind === 'colon'),
  );
  const bracketed = groups.flatMap(({ nodes }) => nodes.slice(0, 2).map(sourceStatedBy)).find(Boolean);
  const stated = bracketed ?? (next && !next.terms.some(namesIngredient) ? sourceStatedBy(next) : undefined);
  // After a comma, `vegan` may be the pack's claim.
  const remark = bracketed ?? (stated?.role === 'vegan' ? undefined : stated);
  const isClass = node.terms.some(isClassName) && !namesFood(node.terms);
  const source =
    [stated, ...(isClass ? node.terms : [])].find(statesPlant) ??
    node.terms.map(({ key }) => context.footnoteSources.get(key)).find(Boolean) ??
    context.source;

  const inner = { ...context, parent: node, source: isClass || node.terms.length === 0 ? source : undefined };
  const contents = groups.map((group) => judgeGroup(group, inner));
  const parts = contents.flatMap((content) => content.parts);
  const allergens = contents.flatMap((content) => content.allergens);

  // A class name is an item only where nothing says which additive it is.
  const isLabelOnly = isClass && (parts.length > 0 || describesParent(node, context));
  const terms = withParentWord(node.terms, context.parent);
  const verdict =
    isLabelOnly || (context.parent && sourceStatedBy(node))
      ? undefined
      : judgeOwnWords(node, terms, context, { source, remark });
  if (!verdict) return [...parts, ...allergens];
  const own: Judged = { ...verdict, ...rangeOf(node.terms), terms: node.terms, counted: true };
  return [...(parts.length > 0 ? withParts(own, parts, groups, context.quote) : [own]), ...allergens];
}

export function judgeNodes(nodes: Node[], context: Context): Judged[] {
  return nodes.flatMap((node, at) => judgeNode(node, nodes[at + 1], context));
}
