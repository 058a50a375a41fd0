import type { BoxedText } from './directions';
import { dropBetween, type Line } from './line';
import { endsSentence, hasSeparator, isHeading } from './wording';

/** In the heading's letters. */
const FURTHEST_ASIDE = 14;

const follows = (upper: Line, lower: Line) =>
  dropBetween(upper, lower) < 2.2 * Math.max(upper.size, lower.size);

/** The first line of the list that stands on the heading's right. */
function listBeside<T extends BoxedText>(heading: Line, columns: Line<T>[][]) {
  let nearest: { column: Line<T>[]; row: number } | undefined;
  let limit = heading.right + FURTHEST_ASIDE * heading.letter;
  for (const column of columns) {
    const row = column.findIndex(
      (line) =>
        line.left > heading.right - heading.letter &&
        line.left < limit &&
        hasSeparator(line.text) &&
        Math.abs(dropBetween(heading, line)) < line.size,
    );
    if (row >= 0) [nearest, limit] = [{ column, row }, column[row].left];
  }
  // A heading may be centred on its paragraph.
  while (nearest?.row) {
    const [upper, lower] = nearest.column.slice(nearest.row - 1);
    if (!hasSeparator(upper.text) || endsSentence(upper.text) || !follows(upper, lower)) break;
    nearest.row--;
  }
  return nearest;
}

/** Moves a heading that has no list beneath it to the start of the list beside it. */
export function attachSideHeadings<T extends BoxedText>(columns: Line<T>[][]): Line<T>[][] {
  for (const own of columns) {
    for (const heading of own.filter(({ text }) => isHeading(text))) {
      const index = own.indexOf(heading);
      const next = own[index + 1];
      const headsItsColumn =
        next && (hasSeparator(next.text) || (follows(heading, next) && !next.text.endsWith(':')));
      const list = !headsItsColumn && listBeside(heading, columns);
      if (!list || list.column[list.row].heading) continue;
      list.column[list.row].heading = heading;
      own.splice(index, 1);
    }
  }
  return columns.filter((column) => column.length);
}
