import type { LabelText, PhotoGeometry, Range } from '@/label/types';
import { dropsIn, isSpacing, USUAL_SPACING } from './blocks';
import { dropBetween, overlapOf } from './line';
import { last, median } from './maths';
import { linesTouching, printedLines, type PrintedLine } from './printed-lines';
import { bracketsLeftOpen, endsOpen, endsSentence } from './wording';

export interface FoundList extends Range {
  /** It followed a heading, which lies just before `start`. */
  headed: boolean;
  /** An allergen, storage or nutrition statement follows it directly. */
  endedByStatement: boolean;
}

/** A list as it lies on the photo. */
export interface ListShape extends FoundList {
  photo: PhotoGeometry;
  lines: PrintedLine[];
  /** The lines before and after it in the same column. */
  above?: PrintedLine;
  below?: PrintedLine;
  /** The height of a line, in pixels. */
  size: number;
  /** From one line to the next, in pixels. */
  spacing: number;
  /** It begins as no list does: in lower case, or inside a bracket. */
  startsAbruptly: boolean;
  /** `open`: after a comma, or inside a bracket on a full line. `doubtful`: with a stop that may be a misread comma. */
  ending: 'open' | 'bare' | 'doubtful' | 'stop';
  /** Its last line is about as long as the rest, so more could follow. */
  endsFull: boolean;
}

/** In letters: the room that a long word leaves at the end of a line when it moves to the next. */
export const LONG_WORD = 11;

export const widthOf = ({ left, right }: PrintedLine) => right - left;

export const isBeneath = (upper: PrintedLine, lower: PrintedLine) =>
  upper.angle === lower.angle && overlapOf(upper, lower) > 0 && dropBetween(upper, lower) > 0;

function spacingOf(lines: PrintedLine[], surroundings: PrintedLine[], size: number): number {
  const spacingsIn = (some: PrintedLine[]) => dropsIn(some).filter((drop) => isSpacing(drop, size));
  const spacings = [lines, surroundings].map(spacingsIn).find((found) => found.length > 1);
  return spacings ? median(spacings) : size * USUAL_SPACING;
}

function endingOf(text: string, endsFull: boolean): ListShape['ending'] {
  const inBracket = bracketsLeftOpen(text.slice(text.search(/[^)\]}]*$/))) > 0;
  if (!endsSentence(text)) return endsOpen(text) || (inBracket && endsFull) ? 'open' : 'bare';
  const hasStopsForCommas = /[a-z)]\.\s?[a-z]|,\.$/i.test(text);
  return endsFull && (inBracket || hasStopsForCommas) ? 'doubtful' : 'stop';
}

function closesUnopenedBracket(text: string): boolean {
  let depth = 0;
  return [...text].some((letter) => (depth += bracketsLeftOpen(letter)) < 0);
}

export function shapeOf(list: FoundList, label: LabelText): ListShape | undefined {
  const all = printedLines(label);
  const lines = linesTouching(list, all);
  if (!label.photo || !lines.length) return undefined;

  const first = all.indexOf(lines[0]);
  const [before, after] = [all[first - 1], all[first + lines.length]];
  const final = last(lines);
  const size = median(lines.map((line) => line.size));
  const punctuation = /^(?: ?(?:\(?\d[\d.,]* ?%|[)\]*%.,;:]))*/.exec(
    label.text.slice(list.end, final.end),
  )![0];
  const text = label.text.slice(list.start, list.end).trim() + punctuation;
  const fillsLine = final.end - list.end - punctuation.length < 3;
  const widest = Math.max(...lines.slice(-3).map(widthOf));
  const endsFull = fillsLine && widest - widthOf(final) < Math.min(LONG_WORD * final.letter, widest * 0.3);
  return {
    ...list,
    photo: label.photo,
    lines,
    above: before && isBeneath(before, lines[0]) ? before : undefined,
    below: after && isBeneath(final, after) ? after : undefined,
    size,
    spacing: spacingOf(lines, all.slice(Math.max(0, first - 2), first + lines.length + 2), size),
    startsAbruptly: /^[a-zà-ÿ]/.test(text) || closesUnopenedBracket(text.split('\n')[0]),
    ending: endingOf(text, endsFull),
    endsFull,
  };
}
