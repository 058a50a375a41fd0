import type { Incompleteness, LabelText } from '@/label/types';
import { isCutOff } from './edges';
import { hasHoles } from './holes';
import { shapeOf, type FoundList } from './list-shape';

/** Whether the photo shows that part of a list was not read. Typed text is always complete. */
export function findIncompleteness(label: LabelText, lists: FoundList[]): Incompleteness | null {
  const shapes = lists.flatMap((list) => shapeOf(list, label) ?? []);
  if (shapes.some(isCutOff)) return 'cut_off';
  return shapes.some(hasHoles) ? 'missing_lines' : null;
}
