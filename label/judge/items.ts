import { isAllergen, isImitated, lexiconOf } from '@/dictionary/lexicon';
import { isAnimal, isConjunction, isHead, isUnknown, namesIngredient, type Term } from '../match/term';
import type { Group, Node } from '../parse/tree';
import type { Range } from '../types';
import { isMicrobialRennet } from './animals';
import { droppedLetterVerdict } from './dropped-letter';
import { takesSource } from './pairs';
import { judgeWords, type Quote, type Verdict } from './words';

export interface Judged extends Verdict, Range {
  terms: Term[];
  /** Counts towards the share of unrecognised items. Parents and allergen words do not. */
  counted: boolean;
}

export interface Context {
  quote: Quote;
  /** A footnote's mark, and the words in which it states a plant source. */
  footnoteSources: Map<string, Term>;
  /** A plant source stated on the class name above. */
  source?: Term;
  parent?: Node;
}

const hasRole = (terms: Term[], role: Term['role']) => terms.some((term) => term.role === role);
const isClassName = (term: Term) => term.role === 'classes' || term.role === 'vitamin';
const namesFood = (terms: Term[]) => terms.some((term) => isHead(term) || isUnknown(term));

/** The item's words without the amounts, articles and class names around them. */
function rangeOf(terms: Term[]): Range {
  const isFiller = (term: Term) =>
    term.kind !== 'word' ||
    isConjunction(term) ||
    ['links', 'with', 'amounts', 'contains', 'headings', 'originPhrases'].includes(term.role ?? '');
  const words = terms.filter((term) => isHead(term) || !isFiller(term));
  const first = words.find((term) => term.role !== 'classes' || !namesFood(words)) ?? terms[0];
  return { start: first.start, end: (words[words.length - 1] ?? first).end };
}

/** Words that only state a source: `(of plant origin)`, `(vegan)`. */
function sourceStatedBy(node: Node): Term | undefined {
  if (namesFood(node.terms) || node.groups.length > 0 || hasRole(node.terms, 'without')) return undefined;
  return node.terms.find(({ role }) => role === 'plantSource' || role === 'vegan' || role === 'vegetarian');
}

/** `caramel` under `colour:`, or `lactic` under `acids`, is the two words read together. */
function withParentWord(terms: Term[], parent: Node | undefined): Term[] {
  const above = parent?.terms.filter(({ kind }) => kind === 'word').at(-1) ?? terms.find(isClassName);
  if (!above) return terms;
  const lexicon = lexiconOf(above.language);
  return terms.map((term) => {
    const isIncomplete =
      isUnknown(term) || term.repair?.certainty === 'near' || term.ingredient?.category === 'made';
    if (!isIncomplete) return term;
    const [own, other] = [lexicon.stem(term.key), lexicon.stem(above.key)];
    const ingredient = (lexicon.byStem(own + other) ?? lexicon.byStem(other + own))?.ingredient;
    return ingredient ? { ...term, ingredient, role: undefined } : term;
  });
}

/** `hazelnuts (Turkey)`, `origin: Peru`. */
function namesOnlyPlaces(group: Group, owner: Node): boolean {
  const words = group.nodes
    .flatMap(({ terms }) => terms)
    .filter((term) => term.kind === 'word' && !isConjunction(term));
  const endsInOrigin = owner.terms.at(-1)?.role === 'originPhrases' || words[0]?.role === 'originPhrases';
  if (endsInOrigin)
    return (
      words.every((term) => !isHead(term) || term.role === 'places') &&
      group.nodes.every(({ groups }) =>
        groups.every(
          (inner) =>
            inner.kind === 'colon' &&
            !inner.nodes.some(({ terms }) => terms.some((term) => isHead(term) && term.role !== 'places')),
        ),
      )
    );
  const isCrop = owner.terms.some((term) => term.ingredient?.category === 'crop');
  return (
    isCrop &&
    words.every(({ role }) => role === 'places') &&
    group.nodes.every(({ groups }) => groups.length === 0)
  );
}

/** What counts of an allergen statement: what it reveals, not what it repeats. */
export function allergenItems(items: Judged[]): Judged[] {
  return items
    .filter(({ status, ingredient }) => status === 'red' || (status === 'orange' && ingredient?.eNumber))
    .map((item) => ({ ...item, counted: false, reasons: [...item.reasons, { kind: 'allergen_statement' }] }));
}

function isBareAllergen({ terms, ingredient }: Judged): boolean {
  return (
    ingredient !== undefined &&
    isAllergen(ingredient) &&
    terms.filter(({ kind, role }) => kind === 'word' && (!role || role === 'modifiers')).length === 1
  );
}

/** Whether the bracket lists what a made food is made of, and is not just a warning: `pasta (wheat)`. */
function listsParts(parts: Judged[], groups: Group[]): boolean {
  if (groups.some(({ kind, nodes }) => kind === 'colon' && nodes.length > 0)) return parts.length > 0;
  const lostItsBracket = groups.some(
    ({ closer, nodes }) => !closer && !nodes[0]?.terms.some(({ kind }) => kind === 'word'),
  );
  if (lostItsBracket || parts.every(isBareAllergen)) return false;
  return parts.length > 1 || parts[0].terms.length > 1 || parts[0].ingredient?.category !== 'crop';
}

function givesSource(own: Judged, part: Judged): boolean {
  if (!own.ingredient || part.status !== 'green') return false;
  if (part.ingredient === own.ingredient || own.ingredient.category === 'form') return true;
  if (own.ingredient.id === 'flavouring' && isBareAllergen(part)) return false;
  const isFrom = hasRole(part.terms, 'from') || hasRole(part.terms, 'plantSource');
  return part.heads.some(
    ({ ingredient }) =>
      takesSource(own.ingredient!, ingredient) || (isFrom && ingredient.category === 'crop'),
  );
}

/** Settles an item together with what its brackets hold. */
function withParts(own: Judged, parts: Judged[], groups: Group[], quote: Quote): Judged[] {
  const end = Math.max(own.end, groups[0].closer?.end ?? parts[0].end);
  const isSingle = parts.length === 1 && groups.length === 1;
  // A name beside its number, or beside another of its names.
  if (
    isSingle &&
    own.ingredient &&
    parts[0].ingredient === own.ingredient &&
    own.ingredient.category === 'substance'
  ) {
    return [
      { ...(parts[0].status === 'green' && own.status === 'orange' ? parts[0] : own), start: own.start, end },
    ];
  }
  const parent = { ...own, counted: false };
  if (own.status !== 'orange') return [parent, ...parts];

  const isMade = own.isImitation || own.ingredient?.category === 'made';
  if (!isMade && own.ingredient?.origin === 'either') {
    const others = parts.filter(
      ({ ingredient, status }) => ingredient !== own.ingredient || status === 'green',
    );
    const candidates = groups[0].closer ? others : others.slice(0, 1);
    if (candidates.length > 0 && candidates.every((part) => givesSource(own, part))) {
      const source = candidates
        .map((part) => quote({ ...part.terms[0], start: part.start, end: part.end }))
        .join(', ');
      const sourced: Judged = {
        ...own,
        status: 'green',
        reasons: [...own.reasons, { kind: 'source_given', source }],
      };
      if (isSingle) return [{ ...sourced, end, heads: [...own.heads, ...parts[0].heads] }];
      return [{ ...sourced, counted: false }, ...others];
    }
  }
  // A general name gives way to the particular ones after it: `enzymes (papain)`, `caramel (E150d)`.
  const isGeneral = own.ingredient?.origin === 'either' && !own.ingredient.eNumber;
  const isSpecified = isGeneral && parts.every(({ ingredient }) => ingredient?.category === 'substance');
  if (!isSpecified && !(isMade && listsParts(parts, groups))) return [own, ...parts];
  const isPlant = parts.every(({ status }) => status === 'green');
  return isPlant ? [{ ...parent, status: 'green', reasons: [{ kind: 'parts_listed' }] }, ...parts] : parts;
}

function judgeNode(node: Node, next: Node | undefined, context: Context): Judged[] {
  const groups = node.groups.filter((group) => !namesOnlyPlaces(group, node));
  const inner = groups.flatMap(({ nodes }) => nodes);
  const stated = [...inner.slice(0, 2), ...(next && !next.terms.some(namesIngredient) ? [next] : [])]
    .map(sourceStatedBy)
    .find(Boolean);
  const footnoted = node.terms
    .map(({ kind, key }) => kind === 'mark' && context.footnoteSources.get(key))
    .find(Boolean);
  const isClass = node.terms.some(isClassName) && !namesFood(node.terms);
  const ownSource = node.terms.find(({ role }) => role === 'plantSource' || role === 'vegan');
  const source = [stated, footnoted || undefined, isClass ? ownSource : undefined, context.source].find(
    (term) => term && term.role !== 'vegetarian',
  );

  const parts: Judged[] = [];
  const allergens: Judged[] = [];
  for (const group of groups) {
    const isDenied = node.terms.at(-1)?.role === 'without' && group.kind === 'colon';
    if (isDenied) continue;
    const innerContext = {
      ...context,
      parent: node,
      source: isClass || node.terms.length === 0 ? source : undefined,
    };
    const warningAt = group.closer ? group.nodes.findIndex(({ terms }) => isWarning(terms)) : -1;
    const listed = warningAt < 0 ? group.nodes : group.nodes.slice(0, warningAt);
    parts.push(...judgeNodes(listed, innerContext));
    if (warningAt < 0) continue;
    const warned = judgeNodes(group.nodes.slice(warningAt), innerContext);
    const isMoreList = warned.some(
      ({ ingredient }) => ingredient?.category === 'substance' && !isAllergen(ingredient),
    );
    if (isMoreList) parts.push(...warned);
    else allergens.push(...allergenItems(warned));
  }

  // A class name is an item only where nothing says which additive it is.
  const describesParent =
    context.parent !== undefined && namesFood(context.parent.terms) && node.groups.length === 0;
  if (
    isClass &&
    (parts.length > 0 ||
      allergens.length > 0 ||
      (describesParent && context.parent!.groups[0].nodes.length <= 2))
  )
    return [...parts, ...allergens];
  if (sourceStatedBy(node) && context.parent) return [];

  const rennet = node.terms.find(
    (term) =>
      isAnimal(term) &&
      stated &&
      (isMicrobialRennet(term, stated) || (stated.role === 'vegan' && isImitated(term.ingredient))),
  );
  const terms = withParentWord(rennet && stated ? [...node.terms, stated] : node.terms, context.parent);
  const written = judgeWords(terms, context.quote, source);
  const verdict =
    (node.groups.length === 0 && droppedLetterVerdict(terms, written, context.parent !== undefined)) ||
    written;
  if (!verdict) return [...parts, ...allergens];
  const own: Judged = { ...verdict, ...rangeOf(node.terms), terms: node.terms, counted: true };
  return [...(parts.length > 0 ? withParts(own, parts, groups, context.quote) : [own]), ...allergens];
}

function isWarning(terms: Term[]): boolean {
  const at = terms.findIndex(({ role }) => role === 'contains');
  return (
    at >= 0 &&
    !terms.slice(at + 1, at + 3).some(({ kind, role }) => kind === 'quantity' || role === 'amounts')
  );
}

export function judgeNodes(nodes: Node[], context: Context): Judged[] {
  return nodes.flatMap((node, at) => judgeNode(node, nodes[at + 1], context));
}
