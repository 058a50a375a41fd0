import type { BoxedText } from './directions';
import { indexByHeight, ratio } from './maths';
import { dropBetween, middleOf, overlapOf, type Line } from './upright';
import { endsOpen, hasSeparator, isHeading, isTabular } from './wording';

/** In line heights: far enough to carry a column over a few lost lines. */
const FURTHEST_DROP = 6;

interface Link<T extends BoxedText> {
  upper: Line<T>;
  lower: Line<T>;
  cost: number;
}

/** The lines directly beneath a line, with nothing between. */
function linesBeneath<T extends BoxedText>(upper: Line<T>, candidates: Line<T>[]) {
  const found: { lower: Line<T>; drop: number }[] = [];
  const slack = upper.letter;
  for (const lower of candidates) {
    if (lower === upper || lower.left > upper.right + slack || lower.right < upper.left - slack) continue;
    if (overlapOf(upper, lower) <= 0) continue;
    if (
      found.some((nearer) => lower.y - nearer.lower.y > 2 * upper.size && overlapOf(nearer.lower, lower) > 0)
    )
      continue;
    const drop = dropBetween(upper, lower);
    if (drop > Math.min(upper.size, lower.size) * 0.4 && drop < FURTHEST_DROP * upper.size)
      found.push({ lower, drop });
  }
  return found;
}

/** Low when the lower line looks like the next of the same paragraph. */
function costOf(upper: Line, lower: Line, drop: number): number {
  const size = Math.min(upper.size, lower.size);
  const offset = Math.min(
    Math.abs(upper.left - lower.left),
    Math.abs(middleOf(upper) - middleOf(lower)) + size / 2,
    Math.abs(upper.right - lower.right) + 2 * size,
  );
  const inList = hasSeparator(upper.text) || isHeading(upper.text);
  return (
    drop / size +
    Math.min(0.6, offset / size / 5) +
    Math.min(0.8, Math.log(ratio(upper.letter, lower.letter))) +
    (isTabular(upper.text) === isTabular(lower.text) ? 0 : 0.5) -
    (inList && hasSeparator(lower.text) ? 0.5 : 0) -
    (endsOpen(upper.text) ? 0.2 : 0) +
    (Math.min(upper.text.length, lower.text.length) < 3 ? 1.5 : 0)
  );
}

/** Threads lines into columns. Where a column forks round a table or a picture, it follows the likelier text. */
export function findColumns<T extends BoxedText>(lines: Line<T>[]): Line<T>[][] {
  const linesBetween = indexByHeight(lines);
  const links: Link<T>[] = [];
  for (const upper of linesBetween(-Infinity, Infinity)) {
    const tilt = Math.abs(upper.words[0].y - upper.y) + upper.size;
    const candidates = linesBetween(upper.y - tilt, upper.y + tilt + FURTHEST_DROP * upper.size);
    for (const { lower, drop } of linesBeneath(upper, candidates)) {
      links.push({ upper, lower, cost: costOf(upper, lower, drop) });
    }
  }

  const columnOf = new Map(lines.map((line) => [line, [line]]));
  for (const { upper, lower } of links.sort((a, b) => a.cost - b.cost)) {
    const [above, below] = [columnOf.get(upper)!, columnOf.get(lower)!];
    if (above === below || above[above.length - 1] !== upper || below[0] !== lower) continue;
    for (const line of below) {
      above.push(line);
      columnOf.set(line, above);
    }
  }
  return [...new Set(columnOf.values())];
}
