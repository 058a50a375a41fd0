import type { Judged } from './judge/judged';
import type { List } from './locate/lists';

export interface JudgedList extends List {
  items: Judged[];
}

/** Below this share of known items, a list is in a language that the dictionary lacks, or is no list. */
const LEGIBLE = 0.4;
/** How much better another translation must read to be shown in place of the first that has its heading. */
const FIRST_LIST_ADVANTAGE = 1.6;

const knownIn = (items: Judged[]) => items.filter(({ status }) => status !== 'unknown').length;
const itemsOf = (lists: JudgedList[]) => lists.flatMap(({ items }) => items);

/** A list that runs through several languages with no heading between them is several lists. */
function byLanguage(lists: JudgedList[]): Map<string, JudgedList[]> {
  const versions = new Map<string, JudgedList[]>();
  for (const list of lists) {
    const isLegible = knownIn(list.items) >= list.items.length * LEGIBLE || list.items.length < 3;
    const languages = new Set(list.items.map(({ terms }) => terms[0].language));
    for (const language of languages) {
      const items = list.items.filter(({ terms }) => terms[0].language === language);
      const key = isLegible ? language : 'illegible';
      versions.set(key, [...(versions.get(key) ?? []), { ...list, items }]);
    }
  }
  return versions;
}

/**
 * Keeps the translation that reads best, with all its parts. Of the others it keeps each red or orange that the
 * first lacks, since that may be the word that was lost there.
 */
export function mergeTranslations(lists: JudgedList[]): { shown: JudgedList[]; others: Judged[] } {
  const versions = [...byLanguage(lists).values()];
  // With no heading, a list's start may be lost.
  const first = Math.max(
    0,
    versions.findIndex((version) => version.some(({ headed }) => headed)),
  );
  const scores = versions.map((version, at) => {
    const items = itemsOf(version);
    return (knownIn(items) ** 2 / items.length) * (at === first ? FIRST_LIST_ADVANTAGE : 1);
  });
  const shown = versions[scores.indexOf(Math.max(...scores))] ?? [];
  return { shown, others: versions.filter((version) => version !== shown).flatMap(itemsOf) };
}

/** The reds and oranges among `extra` that `items` does not have yet. */
export function newWarnings(items: Judged[], extra: Judged[]): Judged[] {
  const keyOf = ({ status, ingredient }: Judged) => `${status} ${ingredient?.id}`;
  const seen = new Set(items.map(keyOf));
  return extra.filter((item) => {
    const isNew = (item.status === 'red' || item.status === 'orange') && !seen.has(keyOf(item));
    seen.add(keyOf(item));
    return isNew;
  });
}

/** What counts of a remark on the list: a kind of animal food that the list lacks, or a doubtful substance. */
export function revealedBy(remarked: Judged[], items: Judged[]): Judged[] {
  const kinds = new Set(
    items.filter(({ status }) => status === 'red').map(({ ingredient }) => ingredient?.kind),
  );
  return remarked.filter(({ ingredient }) =>
    ingredient?.kind
      ? !kinds.has(ingredient.kind)
      : ingredient?.category === 'substance' || ingredient?.id === 'flavouring',
  );
}
