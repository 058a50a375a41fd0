import type { Rating, Status } from './types';

/** At most one item in five may be unrecognised in a product rated Vegan. */
const ITEMS_FOR_EACH_UNKNOWN = 5;

export function countStatuses(items: { status: Status }[]): Record<Status, number> {
  const counts = { red: 0, orange: 0, green: 0, unknown: 0 };
  for (const { status } of items) counts[status]++;
  return counts;
}

/** `counted` is false for an item that repeats another, such as a parent whose parts are listed. */
export function rate(items: { status: Status; counted: boolean }[], isComplete: boolean): Rating {
  const { red, orange } = countStatuses(items);
  if (red > 0) return 'not_vegan';
  if (orange > 0) return 'possibly';
  const { green, unknown } = countStatuses(items.filter(({ counted }) => counted));
  return isComplete && green > 0 && unknown * ITEMS_FOR_EACH_UNKNOWN <= green + unknown ? 'vegan' : 'unknown';
}
