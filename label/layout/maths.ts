import type { Box } from '@/label/types';

export interface Point {
  x: number;
  y: number;
}

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export const last = <T>(list: T[]) => list[list.length - 1];

export function sum<T>(list: T[], valueOf: (entry: T) => number): number {
  let total = 0;
  for (const entry of list) total += valueOf(entry);
  return total;
}

/** The lower median, so always one of the values. */
export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
}

/** How many times the larger is the smaller. */
export const ratio = (a: number, b: number) => (a > b ? a / b : b / a);

/** The turn from one angle to another, between -π and π. */
export const turnBetween = (from: number, to: number) => Math.atan2(Math.sin(to - from), Math.cos(to - from));

export const centreOf = ({ x, y, w, h }: Box): Point => ({ x: x + w / 2, y: y + h / 2 });

/** The first index at which `reached` holds, given that it holds from there on. */
export function firstIndex<T>(sorted: T[], reached: (entry: T) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (reached(sorted[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns a look-up of the entries that lie between two heights, from top to bottom. */
export function indexByHeight<T extends { y: number; left: number }>(entries: T[]) {
  const sorted = [...entries].sort((a, b) => a.y - b.y || a.left - b.left);
  return (from: number, to: number) =>
    sorted.slice(
      firstIndex(sorted, ({ y }) => y >= from),
      firstIndex(sorted, ({ y }) => y > to),
    );
}

/** Clockwise on the screen, about the origin. */
export function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: y * cos + x * sin };
}
