import { dropBetween } from './line';
import { isBeneath, LONG_WORD, widthOf, type ListShape } from './list-shape';
import { last, median, ratio } from './maths';
import type { PrintedLine } from './printed-lines';
import { endsOpen, endsSentence, hasSeparator, isHeading } from './wording';

/** In line spacings. One lost line makes two. */
const LOST_LINE = 1.7;
/** What must be gone from a line, beyond the room for the next word: as a share of it, and in letters. */
const LARGE_PART = 0.2;
const FEWEST_LETTERS = 8;

const opensPart = ({ text }: PrintedLine) => /^[A-ZÀ-Þ*][^,(]{2,25}:/.test(text);

const isGap = (upper: PrintedLine | undefined, lower: PrintedLine | undefined, spacing: number) =>
  !!upper && !!lower && isBeneath(upper, lower) && dropBetween(upper, lower) > spacing * LOST_LINE;

/** A list in parts leaves a short line and a space before each, and that is no loss. */
function lostWholeLine({ lines, spacing }: ListShape): boolean {
  const widest = Math.max(...lines.map(widthOf));
  return lines.slice(1).some((lower, index) => {
    const upper = lines[index];
    if (!isGap(upper, lower, spacing) || upper.text.endsWith(':') || isHeading(upper.text)) return false;
    if (endsOpen(upper.text)) return true;
    const isShort = widest - widthOf(upper) > LONG_WORD * upper.letter;
    if (opensPart(lower) || (isShort && hasSeparator(upper.text))) return false;
    return !endsSentence(upper.text) || (!isShort && hasSeparator(lower.text) && lines.length > 2);
  });
}

/** The width of a line less any hole in it. Justified text spreads its spaces evenly, and has none. */
function widthRead(line: PrintedLine): number {
  const gaps = line.words.slice(1).map((word, index) => {
    const before = line.words[index];
    return word.source.start - before.source.end > 1 ? 0 : word.left - before.right;
  });
  const widest = Math.max(...gaps);
  return widthOf(line) - (gaps.length > 1 && widest > 3 * median(gaps) ? widest : 0);
}

/** One line far shorter than those round it. Text that makes way for a logo does so for several lines. */
function lostPartOfLine({ lines }: ListShape): boolean {
  const full = lines.slice(0, -1);
  return full.some((line, index) => {
    const next = lines[index + 1];
    if (endsSentence(line.text) || line.text.endsWith(':') || opensPart(next) || index === 0) return false;
    const around = [full[index - 1], full[index + 1] ?? full[index - 2] ?? next];
    if (!around.every(({ text }) => hasSeparator(text))) return false;
    const usual = Math.min(...around.map(widthRead));
    const wrapped = next.words[0].right - next.words[0].left;
    return usual - widthRead(line) - wrapped > Math.max(FEWEST_LETTERS * line.letter, usual * LARGE_PART);
  });
}

/** The first line may go, and the heading with it. */
function lostStart({ lines: [first], above, spacing, start, headed, startsAbruptly }: ListShape): boolean {
  if (!above || !isGap(above, first, spacing) || (headed && start > first.start + 3)) return false;
  const fitsOneLine = dropBetween(above, first) < spacing * 2.4 && ratio(above.size, first.size) < 1.2;
  return headed ? startsAbruptly && fitsOneLine : startsAbruptly || (fitsOneLine && !isHeading(above.text));
}

const lostEnd = ({ lines, below, spacing, ending, endsFull }: ListShape) =>
  ending === 'open' && endsFull && isGap(last(lines), below, spacing);

export const hasHoles = (list: ListShape) =>
  lostStart(list) || lostEnd(list) || lostWholeLine(list) || lostPartOfLine(list);
