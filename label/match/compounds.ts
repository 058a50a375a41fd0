import type { Lexicon } from '@/dictionary/lexicon';
import type { Meaning } from '@/dictionary/meaning';

import { lastOf } from '../lastOf';
import { isCommonAnimal, isRareAnimal } from './term';

const LONGEST_PIECE = 32;

const SHORTEST_PARTIAL_PIECE = 4;

const SHORTEST_INNER_NAME = 5;

interface Split {
  pieces: string[];
  cost: number;
}

function pieceCost(piece: string, { ingredient, role }: Meaning, lexicon: Lexicon): number | undefined {
  if (piece.length > 3) return 10;
  if (piece.length === 3) return 13;
  // Two letters turn up anywhere, so they count only as a compounding language's own noun (`Öl`, `Ei`) or a link.
  return (ingredient && lexicon.joiners.length > 0) || role === 'links' || role === 'and' ? 18 : undefined;
}

/** For each position, the cheapest way to spell the word up to there from known pieces. */
function splitPrefixes(word: string, lexicon: Lexicon): (Split | undefined)[] {
  const best: (Split | undefined)[] = [{ pieces: [], cost: 0 }];
  const offer = (end: number, before: Split, piece: string, cost: number) => {
    const rival = best[end];
    if (!rival || before.cost + cost < rival.cost) {
      best[end] = { pieces: [...before.pieces, piece], cost: before.cost + cost };
    }
  };
  for (let start = 0; start < word.length - 1; start++) {
    const before = best[start];
    if (!before) continue;
    for (let end = Math.min(word.length, start + LONGEST_PIECE); end >= start + 2; end--) {
      const piece = word.slice(start, end);
      const exact = lexicon.exact(piece);
      const meaning = exact ?? (piece.length > 3 ? lexicon.byStem(lexicon.stem(piece)) : undefined);
      const cost = meaning && pieceCost(piece, meaning, lexicon);
      if (!cost) continue;
      offer(end, before, piece, exact ? cost : cost + 1);
      for (const joiner of lexicon.joiners) {
        const next = end + joiner.length;
        if (next < word.length && word.startsWith(joiner, end)) offer(next, before, piece, cost + 2);
      }
    }
  }
  return best;
}

/** The known words that make up a compound (`Vollmilchpulver`) or a run with its spaces lost (`soylecithin`). */
export function splitCompound(word: string, lexicon: Lexicon): string[] | undefined {
  if (word.length < 4) return undefined;
  const pieces = splitPrefixes(word, lexicon)[word.length]?.pieces;
  if (!pieces) return undefined;
  // Short pieces alone spell too many unrelated words.
  const isSolid = (piece: string) =>
    piece.length > 3 || (piece.length === 3 && lexicon.exact(piece)?.ingredient);
  const isLink = (piece: string) => ['links', 'and', 'with'].includes(lexicon.word(piece)?.role ?? '');
  const endsLoosely = isLink(lastOf(pieces));
  const solidLetters = pieces.filter(isSolid).join('').length;
  // Stray short words before a rare name are an accident too: `at` + `ensis`.
  const startsLoosely =
    pieces[0].length < 3 &&
    !lexicon.exact(pieces[0])?.ingredient &&
    pieces.some((piece) => isRareAnimal(lexicon.word(piece)?.ingredient));
  return solidLetters * 2 >= word.length && !startsLoosely && !(endsLoosely && word.length < 8)
    ? pieces
    : undefined;
}

export interface PartialSplit {
  before: string[];
  rest: string;
  after: string[];
}

/** The known words at each end of a word that cannot be split whole, and what is left between them. */
export function splitEnds(word: string, lexicon: Lexicon): PartialSplit {
  const peel = (text: string, take: (length: number) => string) => {
    for (let length = Math.min(LONGEST_PIECE, text.length - 2); length >= SHORTEST_PARTIAL_PIECE; length--) {
      if (lexicon.exact(take(length))) return take(length);
    }
    return undefined;
  };
  const split: PartialSplit = { before: [], rest: word, after: [] };
  for (;;) {
    const { rest } = split;
    const head = peel(rest, (length) => rest.slice(0, length));
    const tail = head ? undefined : peel(rest, (length) => rest.slice(-length));
    if (head) split.before.push(head);
    else if (tail) split.after.unshift(tail);
    else return split;
    split.rest = rest.slice(head?.length, tail ? -tail.length : undefined);
  }
}

/** The longest animal name anywhere in a word. Where words are not compounded, only a common one counts. */
export function animalInside(word: string, lexicon: Lexicon): string | undefined {
  for (let length = Math.min(LONGEST_PIECE, word.length - 1); length >= SHORTEST_INNER_NAME; length--) {
    for (let start = 0; start + length <= word.length; start++) {
      const name = word.slice(start, start + length);
      const food = lexicon.exact(name)?.ingredient;
      if (isCommonAnimal(food) || (lexicon.joiners.length > 0 && isRareAnimal(food))) return name;
    }
  }
  return undefined;
}
