import type { BoxedText } from './directions';
import { splitIntoBlocks } from './blocks';
import { last } from './maths';
import type { Line } from './upright';

/** Blocks in reading order: each column from top to bottom, and columns that stand side by side from the left. */
export function orderBlocks<T extends BoxedText>(columns: Line<T>[][]): Line<T>[][] {
  const sorted = [...columns].sort((a, b) => a[0].y - b[0].y || a[0].left - b[0].left);
  const bands: { bottom: number; columns: Line<T>[][] }[] = [];
  for (const column of sorted) {
    if (!bands.length || column[0].y > last(bands).bottom) bands.push({ bottom: -Infinity, columns: [] });
    const band = last(bands);
    band.columns.push(column);
    band.bottom = Math.max(band.bottom, last(column).y + last(column).size / 2);
  }
  return bands.flatMap((band) => band.columns.sort((a, b) => a[0].left - b[0].left)).flatMap(splitIntoBlocks);
}
