import type { LabelText, PhotoGeometry, Range } from '@/label/types';
import { dropsIn } from './blocks';
import { last, median } from './maths';
import { linesTouching, printedLines, type PrintedLine } from './printed-lines';
import { dropBetween, overlapOf } from './line';

export interface FoundList extends Range {
  /** It followed a heading, which lies just before `start`. */
  headed: boolean;
  /** An allergen, storage or nutrition statement follows it directly. */
  endedByStatement: boolean;
}

/** A list as it lies on the photo. */
export interface ListShape extends FoundList {
  label: LabelText;
  photo: PhotoGeometry;
  text: string;
  /** With any full stop or comma that follows the list's range. */
  ending: string;
  lines: PrintedLine[];
  /** The lines before and after it in the same column. */
  above?: PrintedLine;
  below?: PrintedLine;
  /** From one line to the next, in pixels. */
  spacing: number;
}

export const isBeneath = (upper: PrintedLine, lower: PrintedLine) =>
  upper.angle === lower.angle && overlapOf(upper, lower) > 0 && dropBetween(upper, lower) > 0;

export function shapeOf(list: FoundList, label: LabelText): ListShape | undefined {
  const all = printedLines(label);
  const lines = linesTouching(list, all);
  if (!label.photo || !lines.length) return undefined;

  const first = all.indexOf(lines[0]);
  const [before, after] = [all[first - 1], all[first + lines.length]];
  const size = median(lines.map((line) => line.size));
  const isSpacing = (drop: number) => drop > size * 0.7 && drop < size * 2.6;
  const own = dropsIn(lines).filter(isSpacing);
  const nearby = dropsIn(all.slice(Math.max(0, first - 2), first + lines.length + 2)).filter(isSpacing);
  const drops = own.length > 1 ? own : nearby;
  const text = label.text.slice(list.start, list.end).trim();
  return {
    ...list,
    label,
    photo: label.photo,
    text,
    ending:
      text.slice(-4) +
      label.text
        .slice(list.end, list.end + 4)
        .match(/^ ?[)\]*.,;:]*/)![0]
        .trim(),
    lines,
    above: before && isBeneath(before, lines[0]) ? before : undefined,
    below: after && isBeneath(last(lines), after) ? after : undefined,
    spacing: drops.length > 1 ? median(drops) : size * 1.35,
  };
}
