/** The reader's answer for a line: for each step along it, a score for each character of the alphabet. */
export type Steps = Float32Array[];

export interface Mark {
  character: string;
  step: number;
}

export const BLANK = 0;
/** The reader drops letters far more often than it invents them, so "nothing here" has to win clearly. */
const BLANK_WEIGHT = 0.15;
/** A comma's tail is the first thing that blur takes. */
const COMMA_WEIGHT = 5;
const WEIGHTS = new Map([
  ['', BLANK_WEIGHT],
  [',', COMMA_WEIGHT],
]);
/** The reader was trained mostly on Chinese, and so is shy of spaces. */
const SPACE_THRESHOLD = 0.025;
const SLIGHT_CHANCE = 0.02;

/** Splits probabilities into steps, pools those of a character that the alphabet has twice, and corrects their biases. */
export function toSteps(probabilities: Float32Array, alphabet: string[]): Steps {
  const firsts = alphabet.map((character) => alphabet.indexOf(character));
  const weights = alphabet.map((character) => WEIGHTS.get(character) ?? 1);
  return Array.from({ length: probabilities.length / alphabet.length }, (_, step) => {
    const scores = new Float32Array(alphabet.length);
    for (let index = 0; index < alphabet.length; index++)
      scores[firsts[index]] += probabilities[step * alphabet.length + index] * weights[index];
    return scores;
  });
}

export function bestOf(scores: Float32Array): number {
  let best = 0;
  for (let index = 1; index < scores.length; index++) if (scores[index] > scores[best]) best = index;
  return best;
}

/** The likeliest character at each step, less blanks and repeats (greedy CTC decoding). */
export function likeliestMarks(steps: Steps, alphabet: string[]): { marks: Mark[]; confidence: number } {
  const space = alphabet.indexOf(' ');
  const marks: Mark[] = [];
  let previous = BLANK;
  let printed = 0;
  let certainty = 0;
  steps.forEach((scores, step) => {
    let best = bestOf(scores);
    if (best === BLANK && scores[space] > SPACE_THRESHOLD) best = space;
    if (best !== BLANK && best !== previous) {
      marks.push({ character: alphabet[best], step });
      if (best !== space) {
        printed++;
        certainty += Math.min(1, scores[best]);
      }
    }
    previous = best;
  });
  return { marks, confidence: printed && certainty / printed };
}

export const textOf = (marks: Mark[]) => marks.map((mark) => mark.character).join('');

/** A full stop seldom comes before a small letter, so there a slight chance of a comma is enough. */
export function preferCommas(marks: Mark[], steps: Steps, alphabet: string[]): Mark[] {
  const comma = alphabet.indexOf(',');
  const text = textOf(marks);
  return marks.map((mark, index) =>
    /^\. ?\p{Ll}/u.test(text.slice(index, index + 3)) && steps[mark.step][comma] > SLIGHT_CHANCE
      ? { ...mark, character: ',' }
      : mark,
  );
}

/** Words end at spaces, and where a letter follows a comma or colon, since that space is often lost. */
export function splitWords(marks: Mark[]): Mark[][] {
  return [...textOf(marks).matchAll(/\S+?(?:(?<=[,;:])(?=\p{L})|(?!\S))/gu)].map(({ 0: word, index }) =>
    marks.slice(index, index + word.length),
  );
}
