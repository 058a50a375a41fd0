import type { BoxedText, Direction } from './directions';
import { centreOf, clamp, last, median, sum, type Point } from './maths';

/** A word as seen with the photo turned so that its text runs from left to right. In pixels. */
export interface Word<T extends BoxedText = BoxedText> {
  source: T;
  text: string;
  left: number;
  right: number;
  /** Of its middle. */
  y: number;
  /** The height of its letters. */
  size: number;
  /** How far its line drops for each pixel to the right, near this word. */
  slope: number;
}

export interface Line<T extends BoxedText = BoxedText> {
  words: Word<T>[];
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  /** The width of a letter. Unlike a box's height, it is much the same from every recogniser. */
  letter: number;
}

const LETTER_ASPECT = 0.5;
const STEEPEST = 0.7;

export const middleOf = ({ left, right }: { left: number; right: number }) => (left + right) / 2;

/** Negative for the width of the gap between the two. */
export const overlapOf = (a: { left: number; right: number }, b: { left: number; right: number }) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export function turnUpright({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** The slanted word that an upright box holds. Near 45° the box cannot tell, and the count of letters does. */
function extentOf({ text, box }: BoxedText, angle: number) {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const total = (box.w + box.h) / (cos + sin);
  const guessed = total / (1 + LETTER_ASPECT * text.length);
  const trust = (cos - sin) ** 2;
  const measured = (total * trust - (box.w - box.h) * (cos - sin)) / 2;
  const doubt = 0.3 * (cos * sin) ** 2;
  const size = clamp(
    (measured + guessed * doubt) / (trust + doubt),
    Math.min(guessed, box.w, box.h) / 2,
    total * 0.95,
  );
  return { length: total - size, size };
}

/** Measured over several words, and drawn towards level, since ascenders shift a box's middle. */
function slopeAt(centres: Point[], index: number, thickness: number): number {
  const from = centres[Math.max(0, index - 2)];
  const to = centres[Math.min(centres.length - 1, index + 2)];
  const run = to.x - from.x;
  return clamp(((to.y - from.y) * run) / (run * run + 4 * thickness * thickness), -STEEPEST, STEEPEST);
}

export function uprightWords<T extends BoxedText>({ angle, runs }: Direction<T>): Word<T>[][] {
  return runs.map((run) => {
    const centres = run.map(({ box }) => turnUpright(centreOf(box), angle));
    return run.map((source, index) => {
      const slope = slopeAt(centres, index, Math.min(source.box.w, source.box.h));
      const { length, size } = extentOf(source, angle + Math.atan(slope));
      const half = length / Math.sqrt(1 + slope * slope) / 2;
      const { x, y } = centres[index];
      return { source, text: source.text, left: x - half, right: x + half, y, size, slope };
    });
  });
}

export function lineOf<T extends BoxedText>(words: Word<T>[]): Line<T> {
  const full = words.filter(({ text }) => text.length > 2);
  const typical = full.length ? full : words;
  return {
    words,
    text: words.map(({ text }) => text).join(' '),
    left: words[0].left,
    right: Math.max(words[0].right, last(words).right),
    y: (words[0].y + last(words).y) / 2,
    size: median(typical.map(({ size }) => size)),
    letter: sum(typical, ({ left, right }) => right - left) / sum(typical, ({ text }) => text.length),
  };
}

/** The height of a line at `x`, following its curve, and its slope beyond its ends. */
export function heightAt({ words }: Line, x: number): number {
  let index = 0;
  while (index < words.length - 1 && words[index + 1].left + words[index].right < 2 * x) index++;
  const word = words[index];
  return word.y + word.slope * (x - middleOf(word));
}

/** How far the second line lies below the first, where they overlap or come closest. */
export function dropBetween(upper: Line, lower: Line): number {
  const from = Math.max(upper.left, lower.left);
  const to = Math.min(upper.right, lower.right);
  const dropAt = (x: number) => heightAt(lower, x) - heightAt(upper, x);
  if (to <= from) return dropAt((from + to) / 2);
  const step = (to - from) / 6;
  const [a, b, c] = [dropAt(from + step), dropAt(from + 3 * step), dropAt(to - step)];
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}
