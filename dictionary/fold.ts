const SPELLED_OUT: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const NON_ASCII = /[^ -~]/;

/** Lower case without accents: the form in which aliases and label words are compared. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!NON_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '')
    .replace(/[ßœæłøđðþı]/g, (letter) => SPELLED_OUT[letter]);
}

export function wordsOf(phrase: string): string[] {
  return fold(phrase).match(/[a-z0-9]+/g) ?? [];
}
