import type { BoxedText } from './directions';
import { dropBetween, lineOf, type Line } from './line';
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
  return nearest && paragraphStart(nearest.column, nearest.row);
}

/** A heading may be centred on its paragraph, so it belongs before the lines above it too. */
function paragraphStart<T extends BoxedText>(column: Line<T>[], row: number): Line<T> {
  const leadsInto = (upper: Line | undefined, lower: Line) =>
    !!upper && hasSeparator(upper.text) && !endsSentence(upper.text) && follows(upper, lower);
  while (leadsInto(column[row - 1], column[row])) row--;
  return column[row];
}

/** Takes out a heading that hangs in its paragraph's margin, and was read as part of a line or as one between two. */
function liftHangingHeading<T extends BoxedText>(column: Line<T>[]): void {
  const row = column.findIndex(({ words: [first], letter }, at) => {
    const upper = column[at - 1];
    return !!upper && first.right < upper.left + letter && hasSeparator(upper.text) && isHeading(first.text);
  });
  if (row < 0 || endsSentence(column[row - 1].text) || !follows(column[row - 1], column[row])) return;
  const [heading, ...rest] = column[row].words;
  if (rest.length && Math.abs(rest[0].left - column[row - 1].left) > 2 * column[row].letter) return;
  paragraphStart(column, row - 1).heading = lineOf([heading]);
  column.splice(row, 1, ...(rest.length ? [lineOf(rest)] : []));
}

/** Moves a heading that has no list beneath it to the start of the list beside it. */
export function attachSideHeadings<T extends BoxedText>(columns: Line<T>[][]): Line<T>[][] {
  for (const own of columns) {
    liftHangingHeading(own);
    for (const heading of own.filter(({ text }) => isHeading(text))) {
      const index = own.indexOf(heading);
      const next = own[index + 1];
      const headsItsColumn =
        next && (hasSeparator(next.text) || (follows(heading, next) && !next.text.endsWith(':')));
      const list = !headsItsColumn && listBeside(heading, columns);
      if (!list || list.heading) continue;
      list.heading = heading;
      own.splice(index, 1);
    }
  }
  return columns.filter((column) => column.length);
}
