import { fold } from '@/dictionary/fold';
import { languagesOfWord, lexiconOf } from '@/dictionary/lexicon';
import { LANGUAGES } from '@/dictionary/types';
import type { ListShape } from './list-shape';
import { marginAcross, marginBeside } from './margins';
import { last } from './maths';
import type { PrintedLine } from './printed-lines';
import { hasSeparator } from './wording';

/** Margins, in letters. Recognisers drop a half-hidden letter, and the space before it. */
const TOUCHING = 0.3;
const HIDDEN_LETTER = 1.5;
const HIDDEN_WORD = 3;

type Side = 'left' | 'right';

const isWord = (word: string) =>
  languagesOfWord().has(word) || LANGUAGES.some((language) => lexiconOf(language).word(word));

/** A tight crop leaves whole words along the edge, and a cut leaves parts of them. */
function showsPartOfWord({ text }: PrintedLine, side: Side, previous?: PrintedLine): boolean {
  if (side === 'left' && previous?.text.endsWith('-')) return false;
  const letters = (side === 'left' ? /^[a-z]+(?![a-z\d'’])/ : /[a-z]+$/).exec(fold(text))?.[0];
  if (!letters) return side === 'left' && /^[,.)\]]/.test(text);
  return letters.length === 1 || !isWord(letters);
}

function runsOffSide(list: ListShape, side: Side): boolean {
  const { lines, photo, headed, startsAbruptly, ending, endsFull } = list;
  const margins = lines.map((line) => marginBeside(line, side, photo));
  const within = (letters: number) => margins.filter((margin) => margin < letters).length;
  const broken = lines.filter(
    (line, index) => margins[index] < HIDDEN_LETTER && showsPartOfWord(line, side, lines[index - 1]),
  ).length;
  const mostAreNear = within(HIDDEN_WORD) >= lines.length * 0.7;
  if (broken > 0 && within(TOUCHING) > 0) return true;
  if (broken > 0 && mostAreNear && broken >= lines.length / 3) return true;
  if (!mostAreNear) return false;

  if (side === 'left') return !headed && (startsAbruptly || within(TOUCHING) >= lines.length / 2);
  if (last(margins) >= HIDDEN_WORD || !endsFull)
    return within(TOUCHING) > lines.length / 2 && within(TOUCHING) > 2;
  return ending === 'open' || (ending === 'bare' && (lines.length > 1 || last(margins) < TOUCHING));
}

/** Whether a further line would have been seen whole, had there been one. */
const hasRoomForLine = (line: PrintedLine, way: 'above' | 'below', { photo, spacing }: ListShape) =>
  marginAcross(line, way, photo) > spacing + line.size * 0.6;

function runsOffBottom(list: ListShape): boolean {
  const { lines, photo, above, ending, endsFull, endedByStatement, end } = list;
  const final = last(lines);
  if (ending === 'stop' || hasRoomForLine(final, 'below', list)) return false;
  // A sliced line reads as nonsense, which passes for other text.
  const isSliced = (line?: PrintedLine) => !!line && marginAcross(line, 'below', photo) < line.size * 0.5;
  if (isSliced(final)) return true;
  if (endedByStatement && (final.end > end + 3 || !isSliced(list.below))) return false;
  if (ending === 'open') return true;
  return endsFull && (lines.length > 1 || (!!above && hasSeparator(final.text)));
}

function runsOffTop(list: ListShape): boolean {
  const { lines, photo, above, spacing, headed, startsAbruptly } = list;
  if (headed || hasRoomForLine(lines[0], 'above', list)) return false;
  // Someone who crops to the list crops below it too.
  const isCroppedToList = marginAcross(last(lines), 'below', photo) < 2.5 * spacing;
  return startsAbruptly || !!above || !isCroppedToList;
}

export const isCutOff = (list: ListShape) =>
  runsOffSide(list, 'right') || runsOffSide(list, 'left') || runsOffBottom(list) || runsOffTop(list);
