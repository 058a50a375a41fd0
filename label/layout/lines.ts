import type { BoxedText } from './directions';
import { gutterTest, WIDE_GAP } from './gutters';
import { indexByHeight, last, ratio } from './maths';
import { dropBetween, lineOf, middleOf, type Line, type Word } from './upright';

/** In letters: the widest gap that lost words may leave within a line. */
const WIDEST_HOLE = 30;

/** Cuts a recogniser's line wherever it might have run on into another column or row. */
function piecesOf<T extends BoxedText>(run: Word<T>[]): Line<T>[] {
  const whole = lineOf(run);
  const pieces = [[run[0]]];
  for (let index = 1; index < run.length; index++) {
    const [before, word] = [run[index - 1], run[index]];
    const step = word.y - before.y - word.slope * (middleOf(word) - middleOf(before));
    const apart = word.left - before.right > WIDE_GAP * whole.letter;
    if (apart || Math.abs(step) > Math.max(whole.size, word.size, before.size) * 0.8) pieces.push([word]);
    else last(pieces).push(word);
  }
  return pieces.length === 1 ? [whole] : pieces.map(lineOf);
}

export const sharesRow = (a: Line, b: Line) => Math.abs(dropBetween(a, b)) < (a.size + b.size) * 0.27;

function nearestOnRight<T extends BoxedText>(piece: Line<T>, candidates: Line<T>[]): Line<T> | undefined {
  let nearest: Line<T> | undefined;
  let limit = piece.right + WIDEST_HOLE * piece.letter;
  const from = Math.max(piece.right - 2.5 * piece.letter, middleOf(last(piece.words)));
  for (const other of candidates) {
    if (other.left <= from || other.left >= limit || other.left <= piece.left) continue;
    if (sharesRow(piece, other)) [nearest, limit] = [other, other.left];
  }
  return nearest;
}

/** The printed lines, each whole and within one column, however the recogniser cut or joined them. */
export function findLines<T extends BoxedText>(runs: Word<T>[][]): Line<T>[] {
  const isGutter = gutterTest(runs);
  const pieces = runs.flatMap(piecesOf);
  const startingBetween = indexByHeight(
    pieces.map((line) => ({ line, y: line.words[0].y, left: line.left })),
  );

  const previous = new Map<Line<T>, Line<T>>();
  for (const piece of pieces) {
    const { y } = last(piece.words);
    const near = startingBetween(y - 1.5 * piece.size, y + 1.5 * piece.size).map(({ line }) => line);
    const next = nearestOnRight(piece, near);
    if (!next || piece.right <= (previous.get(next)?.right ?? -Infinity)) continue;
    previous.set(next, piece);
  }

  const following = new Map<Line<T>, Line<T>>();
  for (const [next, piece] of previous) {
    const unlike = ratio(piece.size, next.size) > 2 && ratio(piece.letter, next.letter) > 1.6;
    if (unlike || isGutter(piece, next)) previous.delete(next);
    else following.set(piece, next);
  }

  return pieces
    .filter((piece) => !previous.has(piece))
    .map((first) => {
      if (!following.has(first)) return first;
      const words: Word<T>[] = [];
      for (let piece: Line<T> | undefined = first; piece; piece = following.get(piece))
        words.push(...piece.words);
      return lineOf(words);
    });
}
