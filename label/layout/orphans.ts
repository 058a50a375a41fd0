import { wordsOf } from '@/dictionary/fold';
import { lexiconOf } from '@/dictionary/lexicon';
import { overlapOf, sharesRow } from './line';
import { widthOf, type ListShape } from './list-shape';
import type { PrintedLine } from './printed-lines';
import { isBeneath } from './spacing';

/** In letters. */
const WIDEST_GLARE = 30;

/**
 * Whether words of the list were read, but placed outside it, where nobody rates them. They show as a food and its
 * comma on one of the list's rows: within the list's width, or beside it in a block that starts in mid-sentence.
 */
export function hasOrphans({ lines, page, language, text }: ListShape): boolean {
  const namesFood = (piece: PrintedLine) =>
    (piece.text.match(/[^\s,]+,/g) ?? []).some(
      (word) => lexiconOf(language).word(wordsOf(word).join(''))?.ingredient,
    );
  const isOneColumn = lines.slice(1).every((lower, index) => isBeneath(lines[index], lower));
  const extent = {
    left: Math.min(...lines.map(({ left }) => left)),
    right: Math.max(...lines.map(({ right }) => right)),
  };

  return page.some((piece) => {
    if (!piece.text.includes(',') || lines.includes(piece)) return false;
    const isBeside = (line: PrintedLine) =>
      line.angle === piece.angle &&
      overlapOf(line, piece) > -WIDEST_GLARE * line.letter &&
      sharesRow(line, piece);
    if (!lines.some(isBeside) || !namesFood(piece)) return false;
    const isWithin = isOneColumn && overlapOf(piece, extent) > widthOf(piece) - piece.letter;
    const blockStart = text.lastIndexOf('\n\n', piece.start);
    return isWithin || /^[a-zà-ÿ,;)]/.test(text.slice(Math.max(0, blockStart), piece.start + 1).trimStart());
  });
}
