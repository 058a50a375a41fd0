import { indexByHeight, last, ratio } from './maths';
import type { Line, Word } from './upright';

/** Gaps are measured in letters, and reach in line heights. */
export const WIDE_GAP = 1.2;
const COLUMN_GAP = 4;
const REACH = 7;

interface Channel {
  /** The rows of text that the white space passes. */
  rows: number;
  /** The words that begin where the word after the gap begins. */
  alignedStarts: Word[];
  alignedEnds: number;
  /** Whether the very next row runs across the gap. */
  bridged: boolean;
}

/** Follows the white space between two words through `others`, which are ordered away from them. */
function followChannel(before: Word, after: Word, others: Word[], letter: number, size: number): Channel {
  const channel: Channel = { rows: 0, alignedStarts: [], alignedEnds: 0, bridged: false };
  const narrowest = Math.min(letter, (after.left - before.right) * 0.6);
  let [left, right] = [before.right, after.left];
  let [start, end] = [after.left, before.right];
  let rowAt = 0;
  for (const word of others) {
    if (word.right < left - 3 * letter || word.left > right + 3 * letter) continue;
    const distance = Math.abs(word.y - (word.left > left ? after.y : before.y));
    if (distance < size * 0.55) continue;
    const isNewRow = distance - rowAt > size * 0.55;
    const startsHere = Math.abs(word.left - start) < letter * 0.7;
    if (word.right > left && word.left < right && !(startsHere && narrowest < letter / 2)) {
      if (Math.max(word.left - left, right - word.right) < narrowest) {
        if (!isNewRow && channel.rows) channel.rows--;
        channel.bridged = channel.rows === 0 && distance < size * 2.4;
        break;
      }
      if (word.left - left > right - word.right) right = word.left;
      else left = word.right;
    }
    if (isNewRow) [channel.rows, rowAt] = [channel.rows + 1, distance];
    if (startsHere) {
      channel.alignedStarts.push(word);
      start = word.left;
    } else if (Math.abs(word.right - end) < letter * 0.7) {
      channel.alignedEnds++;
      end = word.right;
    }
  }
  channel.alignedStarts.length = Math.min(channel.alignedStarts.length, channel.rows);
  channel.alignedEnds = Math.min(channel.alignedEnds, channel.rows);
  return channel;
}

/**
 * Returns a test of whether the gap between two pieces of a row divides columns. Justified text and lost words
 * leave wide gaps too, but only a gutter carries on through the rows above and below.
 */
export function gutterTest(runs: Word[][]): (before: Line, after: Line) => boolean {
  const wordsBetween = indexByHeight(runs.flat());
  const openers = new Set(runs.filter((run) => run.length > 1).map((run) => run[0]));

  return (before, after) => {
    const [a, b] = [last(before.words), after.words[0]];
    const { letter, size } = before.text.length > after.text.length ? before : after;
    const gap = (b.left - a.right) / letter;
    const up = followChannel(a, b, wordsBetween(b.y - REACH * size, b.y).reverse(), letter, size);
    const down = followChannel(a, b, wordsBetween(b.y, b.y + REACH * size), letter, size);
    const starts = [...up.alignedStarts, ...down.alignedStarts];
    if (gap < WIDE_GAP) return starts.filter((word) => openers.has(word)).length >= 2;

    const rows = up.rows + down.rows;
    const unlike = ratio(before.size, after.size) > 1.5 && ratio(before.letter, after.letter) > 1.3;
    if (unlike || rows >= 4 || starts.length >= 2 || up.alignedEnds + down.alignedEnds >= 3) return true;
    if (gap < COLUMN_GAP) return false;
    return rows >= 2 || starts.length > 0 || !(up.bridged || down.bridged);
  };
}
