export interface DecodedWord {
  text: string;
  firstStep: number;
  lastStep: number;
}

export interface DecodedLine {
  words: DecodedWord[];
  /** The mean probability of its characters. */
  confidence: number;
}

/** The reader drops letters far more often than it invents them, so "nothing here" has to win clearly. */
const BLANK_WEIGHT = 0.2;
/** It was trained mostly on Chinese, and so is shy of spaces. */
const SPACE_THRESHOLD = 0.05;

/** Turns the reader's probabilities, one row for each step, into words (greedy CTC decoding). */
export function decodeLine(probabilities: Float32Array, alphabet: string[]): DecodedLine {
  const space = alphabet.length - 1;
  const words: DecodedWord[] = [];
  let inWord = false;
  let previous = '';
  let characters = 0;
  let certainty = 0;
  for (let step = 0; step * alphabet.length < probabilities.length; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    let best = 0;
    let bestScore = row[0] * BLANK_WEIGHT;
    for (let index = 1; index < row.length; index++)
      if (row[index] > bestScore) [best, bestScore] = [index, row[index]];
    const character = alphabet[best];
    if (best === space || (best === 0 && row[space] > SPACE_THRESHOLD)) inWord = false;
    else if (best !== 0 && character !== previous) {
      if (!inWord) words.push({ text: '', firstStep: step, lastStep: step });
      const word = words[words.length - 1];
      word.text += character;
      word.lastStep = step;
      inWord = true;
      characters++;
      certainty += bestScore;
    }
    previous = character;
  }
  return { words, confidence: characters && certainty / characters };
}
