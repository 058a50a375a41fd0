import { bundledLexicon } from '@/dictionary';
import { fold } from '@/dictionary/fold';
import { headingWords, languagesOfWord, lexiconOf } from '@/dictionary/lexicon';
import { once } from '@/dictionary/once';
import { LANGUAGES } from '@/dictionary/types';
import { widthOf, type ListShape } from './list-shape';
import { marginAcross, marginBeside } from './margins';
import { last } from './maths';
import type { PrintedLine } from './printed-lines';
import { hasSeparator, isHeading } from './wording';

/** Margins, in letters. Recognisers drop a half-hidden letter, and the space before it. */
const TOUCHING = 0.3;
const HIDDEN_LETTER = 1.5;
const HIDDEN_WORD = 3;
const SHORT_WORD = 5;

type Side = 'left' | 'right';

const spacedWords = once(() => ` ${headingWords().join(' ')} ${bundledLexicon().words.keys} `);

/** A tight crop leaves whole words along the edge, or misread ones. A cut leaves the start or the end of a word. */
function showsPartOfWord({ text }: PrintedLine, side: Side, margin: number, previous?: PrintedLine): boolean {
  if (margin >= HIDDEN_LETTER || (side === 'left' && previous?.text.endsWith('-'))) return false;
  const letters = (side === 'left' ? /^[a-z]+(?![a-z\d'’])/ : /[a-z]+$/).exec(fold(text))?.[0];
  if (!letters) return side === 'left' && /^[,.)\]]/.test(text);
  if (letters.length <= 2 && margin < TOUCHING) return true;
  if (languagesOfWord().has(letters)) return false;
  if (spacedWords().includes(side === 'left' ? `${letters} ` : ` ${letters}`)) return true;
  return margin < TOUCHING / 2 && !LANGUAGES.some((language) => lexiconOf(language).word(letters));
}

function runsOffSide(list: ListShape, side: Side): boolean {
  const { lines, photo, headed, startsAbruptly, ending, endsFull } = list;
  const margins = lines.map((line) => marginBeside(line, side, photo));
  const within = (letters: number) => margins.filter((margin) => margin < letters).length;
  const broken = lines.filter((line, index) =>
    showsPartOfWord(line, side, margins[index], lines[index - 1]),
  ).length;
  const mostAreNear = within(HIDDEN_WORD) >= lines.length * 0.7;
  if (broken > 0 && within(TOUCHING) > 0) return true;
  if (broken > 0 && mostAreNear && broken >= lines.length / 4) return true;
  if (!mostAreNear) return false;

  if (side === 'left') return !headed && (startsAbruptly || within(TOUCHING) >= lines.length / 2);
  if (within(TOUCHING) > Math.max(2, lines.length / 2)) return true;
  if (!endsFull || last(margins) >= HIDDEN_WORD) return false;
  return (
    ending === 'open' || (ending === 'bare' && last(margins) < (lines.length > 1 ? HIDDEN_LETTER : TOUCHING))
  );
}

/** Whether a further line would have been seen whole, had there been one. */
const hasRoomForLine = (line: PrintedLine, way: 'above' | 'below', { photo, spacing }: ListShape) =>
  marginAcross(line, way, photo) > spacing + line.size * 0.6;

/** Close on all four sides, so someone chose these edges. */
function isCroppedToList(list: ListShape): boolean {
  const { lines, above, headed, photo } = list;
  const top = headed && above && isHeading(above.text) ? above : lines[0];
  const isClose = (side: Side) => lines.some((line) => marginBeside(line, side, photo) < SHORT_WORD);
  return (
    isClose('left') &&
    isClose('right') &&
    !hasRoomForLine(top, 'above', list) &&
    !hasRoomForLine(last(lines), 'below', list)
  );
}

const isSliced = (line: PrintedLine | undefined, way: 'above' | 'below', { photo, size }: ListShape) =>
  !!line && marginAcross(line, way, photo) < size * 0.5;

function runsOffBottom(list: ListShape): boolean {
  const { lines, below, ending, endsFull, endedByStatement, end } = list;
  const final = last(lines);
  if (ending === 'stop' || hasRoomForLine(final, 'below', list)) return false;
  if (isSliced(final, 'below', list)) return true;
  // A sliced line reads as nonsense, which passes for other text.
  const belowIsSliced = isSliced(below, 'below', list);
  if (endedByStatement && (final.end > end + 3 || !belowIsSliced)) return false;
  if (ending === 'open') return true;
  if (lines.length === 1 && !hasSeparator(final.text)) return false;
  if (belowIsSliced || !isCroppedToList(list)) return true;
  const shortfall = Math.max(...lines.map(widthOf)) - widthOf(final);
  return ending === 'bare' && endsFull && lines.length > 1 && shortfall < SHORT_WORD * final.letter;
}

function runsOffTop(list: ListShape): boolean {
  const { lines, above, headed, startsAbruptly } = list;
  if (headed || hasRoomForLine(lines[0], 'above', list)) return false;
  return (
    startsAbruptly ||
    !!above ||
    isSliced(lines[0], 'above', list) ||
    hasRoomForLine(last(lines), 'below', list)
  );
}

export const isCutOff = (list: ListShape) =>
  runsOffSide(list, 'right') || runsOffSide(list, 'left') || runsOffBottom(list) || runsOffTop(list);
