import { findIngredient } from '@/dictionary';
import { GENERAL_NAMES, withFamilies } from '@/dictionary/families';
import type { AnimalKind, Ingredient } from '@/dictionary/types';
import { declaredIds } from './declared';
import type { Correction, LabelItem, LabelText, Reading } from './types';

export type VegetarianAnswer = NonNullable<Ingredient['vegetarian']>;

export interface AvoidList {
  avoidedIds: string[];
  avoidedKinds: AnimalKind[];
}

interface ReadLabel {
  label: LabelText;
  corrections: Correction[];
  reading: Reading;
}

const VEGETARIAN_KINDS: (AnimalKind | undefined)[] = ['dairy', 'egg', 'bee'];

const entriesOf = (ids: string[]) => [...new Set(ids)].flatMap((id) => findIngredient(id) ?? []);

/** An animal entry on a green item is what the item imitates: `oat milk` holds no milk. */
function contentsOf({ mentionedIds, ingredientId, status }: LabelItem): Ingredient[] {
  return entriesOf(ingredientId ? [ingredientId, ...mentionedIds] : mentionedIds).filter(
    ({ origin }) => status !== 'green' || origin !== 'animal',
  );
}

function avoidanceTest({ avoidedIds, avoidedKinds }: AvoidList): (entry: Ingredient) => boolean {
  const avoided = withFamilies(avoidedIds);
  const mayStandForOne = (id: string) =>
    GENERAL_NAMES.includes(id) && [...withFamilies([id])].some((member) => avoidedIds.includes(member));
  return ({ id, kind }) =>
    avoided.has(id) || (kind !== undefined && avoidedKinds.includes(kind)) || mayStandForOne(id);
}

/** The ids of avoided entries in the list, and of further ones in "may contain". None found proves nothing. */
export function findAvoided({ label, corrections, reading }: ReadLabel, avoidList: AvoidList) {
  const isAvoided = avoidanceTest(avoidList);
  const avoidedAmong = (entries: Ingredient[]) => [...new Set(entries.filter(isAvoided).map(({ id }) => id))];
  const declared = avoidList.avoidedIds.length > 0 ? entriesOf(declaredIds(label, corrections)) : [];
  const listed = avoidedAmong([...reading.items.flatMap(contentsOf), ...declared]);
  const traceIds = reading.notes.flatMap(({ kind, ingredientIds }) =>
    kind === 'may_contain' ? ingredientIds : [],
  );
  return { listed, traces: avoidedAmong(entriesOf(traceIds)).filter((id) => !listed.includes(id)) };
}

function answerForEntry({ vegetarian, origin, kind }: Ingredient): VegetarianAnswer {
  if (vegetarian) return vegetarian;
  if (origin === 'animal') return VEGETARIAN_KINDS.includes(kind) ? 'yes' : 'no';
  return origin === 'plant' ? 'yes' : 'unsure';
}

function answerForItem(item: LabelItem): VegetarianAnswer {
  if (item.status === 'green') return 'yes';
  const entries = contentsOf(item);
  if (item.status === 'red' && entries.some((entry) => answerForEntry(entry) === 'no')) return 'no';
  const isSettled =
    item.status === 'red'
      ? entries.every((entry) => entry.category === 'form' || answerForEntry(entry) === 'yes')
      : item.status === 'orange' &&
        item.reasons.length === 0 &&
        entries.every(({ vegetarian }) => vegetarian === 'yes');
  return entries.length > 0 && isSettled ? 'yes' : 'unsure';
}

/** Whether a Not vegan product is vegetarian, and the items behind a no or a doubt. Null for other ratings. */
export function judgeVegetarian({
  rating,
  items,
  incomplete,
}: Reading): { answer: VegetarianAnswer; causes: LabelItem[] } | null {
  if (rating !== 'not_vegan') return null;
  for (const answer of ['no', 'unsure'] as const) {
    const causes = items.filter((item) => answerForItem(item) === answer);
    if (causes.length > 0) return { answer, causes };
  }
  return { answer: incomplete ? 'unsure' : 'yes', causes: [] };
}
