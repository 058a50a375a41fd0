import type { PhotoGeometry } from '@/label/types';
import type { ListShape } from './list-shape';
import { last, rotate } from './maths';
import type { PrintedLine } from './printed-lines';
import { middleOf, type Word } from './line';
import { endsOpen, endsSentence } from './wording';

const [FORWARDS, DOWN, BACKWARDS, UP] = [0, 1, 2, 3].map((quarters) => (quarters * Math.PI) / 2);

/** How far it is from a point of a word to the photo's edge, heading one way as the reader sees it. */
function roomFrom(x: number, word: Word, line: PrintedLine, way: number, photo: PhotoGeometry): number {
  const from = rotate({ x, y: word.y + word.slope * (x - middleOf(word)) }, line.angle);
  const [dx, dy] = [Math.cos(line.angle + way), Math.sin(line.angle + way)];
  return Math.min(
    (dx > 0 ? photo.width - from.x : from.x) / (Math.abs(dx) + 1e-9),
    (dy > 0 ? photo.height - from.y : from.y) / (Math.abs(dy) + 1e-9),
  );
}

/** From the middle of the line, at its nearest word. */
const roomAcross = (line: PrintedLine, way: number, photo: PhotoGeometry) =>
  Math.min(...line.words.map((word) => roomFrom(middleOf(word), word, line, way, photo)));

function lettersOfRoom(line: PrintedLine, way: number, photo: PhotoGeometry): number {
  const word = way === FORWARDS ? last(line.words) : line.words[0];
  return roomFrom(way === FORWARDS ? word.right : word.left, word, line, way, photo) / line.letter;
}

function runsOffSide({ lines, photo }: ListShape, way: number): boolean {
  const touching = lines.filter((line) => lettersOfRoom(line, way, photo) < 0.5);
  return touching.length >= lines.length / 2;
}

function runsOffBottom({ lines, photo, spacing, ending, endedByStatement }: ListShape): boolean {
  const line = last(lines);
  if (endedByStatement || endsSentence(ending) || roomAcross(line, DOWN, photo) > spacing * 1.6) return false;
  const widest = Math.max(...lines.map(({ right }) => right));
  return endsOpen(ending) || widest - line.right < 10 * line.letter;
}

function runsOffTop({ lines, photo, spacing, headed }: ListShape): boolean {
  return !headed && roomAcross(lines[0], UP, photo) < spacing * 1.6;
}

export const isCutOff = (list: ListShape) =>
  runsOffSide(list, FORWARDS) || runsOffSide(list, BACKWARDS) || runsOffBottom(list) || runsOffTop(list);
