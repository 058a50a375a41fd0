import { wordsOf } from '@/dictionary/fold';
import { isTableNutrient, lexiconOf } from '@/dictionary/lexicon';
import { overlapOf, sharesRow } from './line';
import { widthOf, type ListShape } from './list-shape';
import type { PrintedLine } from './printed-lines';
import { isBeneath } from './spacing';

/** In letters. */
const WIDEST_GLARE = 30;

function blockAround({ start, end }: PrintedLine, text: string): string {
  const next = text.indexOf('\n\n', end);
  return text.slice(text.lastIndexOf('\n\n', start) + 1, next < 0 ? undefined : next).trim();
}

/**
 * Whether words of the list were read, but placed outside it, where they are not rated. They show as food on one of
 * the list's rows: within the list's width, or beside it in a block that starts or ends in mid-sentence.
 */
export function hasOrphans({ lines, page, language, text }: ListShape): boolean {
  const foodsIn = (phrase: string) =>
    wordsOf(phrase).flatMap((word) => lexiconOf(language).word(word)?.ingredient ?? []);
  const isOneColumn = lines.slice(1).every((lower, index) => isBeneath(lines[index], lower));
  const extent = {
    left: Math.min(...lines.map(({ left }) => left)),
    right: Math.max(...lines.map(({ right }) => right)),
  };

  return page.some((piece) => {
    const isWithin = isOneColumn && overlapOf(piece, extent) > widthOf(piece) - piece.letter;
    if (!(isWithin || piece.text.includes(',')) || lines.includes(piece)) return false;
    const isBeside = (line: PrintedLine) =>
      line.angle === piece.angle &&
      overlapOf(line, piece) > -WIDEST_GLARE * line.letter &&
      sharesRow(line, piece);
    if (!lines.some(isBeside)) return false;
    if (isWithin && foodsIn(piece.text).some((food) => food.origin === 'animal' && !isTableNutrient(food)))
      return true;
    const listsFood = (piece.text.match(/[^\s,]+,/g) ?? []).some((word) => foodsIn(word).length > 0);
    return listsFood && (isWithin || /^[a-zà-ÿ,;)]|,$/.test(blockAround(piece, text)));
  });
}
