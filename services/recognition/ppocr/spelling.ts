import { fold } from '@/dictionary/fold';
import { bestOf, BLANK, type Mark, type Steps, textOf } from './decode';

/** Shorter words have too many neighbours for a known one to be evidence. */
const MIN_LETTERS = 4;
/** How much less likely than its first choice the reader may find a known word, as a natural logarithm. */
const DOUBT_PER_LETTER = 0.7;
const MAX_DOUBT = 5;
/** Bounds the search where the reader is unsure of every letter. */
const MAX_PATHS = 32;

/** One way to read the steps so far. */
interface Path {
  marks: Mark[];
  folded: string;
  previous: number;
  doubt: number;
}

/** The first of the sorted words that does not come before `prefix`. */
function firstFrom(words: string[], prefix: string): string | undefined {
  let low = 0;
  for (let high = words.length; low < high;) {
    const middle = (low + high) >> 1;
    if (words[middle] < prefix) low = middle + 1;
    else high = middle;
  }
  return words[low];
}

const isKnown = (words: string[], word: string) => firstFrom(words, word) === word;

function likeliestKnown(steps: Steps, span: number[], limit: number, alphabet: string[], words: string[]) {
  let paths: Path[] = [{ marks: [], folded: '', previous: BLANK, doubt: 0 }];
  for (let step = span[0]; step < span[1]; step++) {
    const scores = steps[step];
    const top = scores[bestOf(scores)];
    const next = new Map<string, Path>();
    scores.forEach((score, index) => {
      const cost = Math.log(top / score);
      for (const path of paths) {
        if (path.doubt + cost > limit) break;
        const extended = { ...path, previous: index, doubt: path.doubt + cost };
        if (index !== BLANK && index !== path.previous) {
          extended.folded += fold(alphabet[index]);
          if (!firstFrom(words, extended.folded)?.startsWith(extended.folded)) continue;
          extended.marks = [...path.marks, { character: alphabet[index], step }];
        }
        const key = `${extended.folded} ${index}`;
        if (extended.doubt < (next.get(key)?.doubt ?? Infinity)) next.set(key, extended);
      }
    });
    paths = [...next.values()].sort((a, b) => a.doubt - b.doubt).slice(0, MAX_PATHS);
  }
  return paths.find(({ folded }) => folded.length >= MIN_LETTERS && isKnown(words, folded))?.marks;
}

/**
 * Where the reader hesitated between an unknown word and one of `words` (folded and sorted), takes the known one.
 * Only letters that it saw in the photo are weighed, so clear print is never changed.
 */
export function preferKnownWords(marks: Mark[], steps: Steps, alphabet: string[], words: string[]): Mark[] {
  const result = [...marks];
  for (const { 0: word, index } of [...textOf(marks).matchAll(/[\p{L}\d]+/gu)].reverse()) {
    if (word.replace(/\d/g, '').length < MIN_LETTERS - 1 || isKnown(words, fold(word))) continue;
    let start = (marks[index - 1]?.step ?? -1) + 1;
    // The mark before may be held for several steps.
    while (start < marks[index].step && bestOf(steps[start]) !== BLANK) start++;
    const span = [start, marks[index + word.length]?.step ?? steps.length];
    const limit = Math.min(MAX_DOUBT, DOUBT_PER_LETTER * word.length);
    const known = likeliestKnown(steps, span, limit, alphabet, words);
    if (known) result.splice(index, word.length, ...known);
  }
  return result;
}
