/** Signs that stand for a letter inside a word, as the digit or letter that the repair step knows how to undo. */
const SIGNS: Record<string, string> = { '|': '1', '!': '1', '@': '4', $: '5', '€': 'e', '£': 'e' };
const SIGN_IN_WORD = new RegExp(
  [
    // `oats|milk` are two words, so a bar needs a stump on one side: `m|lk`.
    /(?<=(?:^|[^a-z])[a-z]{1,2})[|!](?=[a-z])/,
    /(?<=[a-z])[|!](?=[a-z]{1,2}(?![a-z]))/,
    /(?<=[a-z])[@$€](?=[a-z]+(?![a-z]|\.[a-z]))/,
    /[€£](?=\d{3}(?![\d.,]\d))/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

const FOREIGN = 'АВЕІКМНОРСТХУаеіорсхуΑΒΕΙΚΜΝΟΡΤΧο';
const LATIN = 'ABEIKMHOPCTXYaeiopcxyABEIKMNOPTXo';
const LATIN_LOOKING_WORD = new RegExp(
  `(?<![\\u0370-\\u04ff])[a-zA-Z\\d${FOREIGN}]+(?![\\u0370-\\u04ff])`,
  'g',
);

function inLatinLetters(word: string): string {
  if (!/[a-z\d]/i.test(word)) return word;
  return [...word].map((letter) => LATIN[FOREIGN.indexOf(letter)] ?? letter).join('');
}

/** Swaps characters that only look like a word's letters (`M|LK`, `£120`, a Cyrillic `Е120`). Offsets stay the same. */
export function undoLookalikes(text: string): string {
  const latin = /[\u0370-\u04ff]/.test(text) ? text.replace(LATIN_LOOKING_WORD, inLatinLetters) : text;
  return /[|!@$€£]/.test(latin) ? latin.replace(SIGN_IN_WORD, (sign) => SIGNS[sign]) : latin;
}
