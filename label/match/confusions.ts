/** What recognisers read, and what may have been printed. The commonest come first. */
const CONFUSIONS: [read: string, printed: string[]][] = [
  ['0', ['o']],
  ['1', ['l', 'i']],
  ['5', ['s']],
  ['6', ['o', 'e', 'g']],
  ['8', ['b', 'e']],
  ['3', ['e']],
  ['4', ['a']],
  ['9', ['g']],
  ['rn', ['m']],
  ['i', ['l']],
  ['l', ['i', 't']],
  ['m', ['rn', 'in', 'ni']],
  ['ri', ['n']],
  ['in', ['m']],
  ['ni', ['m']],
  ['nn', ['m']],
  ['cl', ['d']],
  ['d', ['cl', 'ci']],
  ['vv', ['w']],
  ['ii', ['u']],
  ['t', ['l', 'f', 'r']],
  ['f', ['t']],
  ['c', ['e']],
  ['e', ['c']],
  ['b', ['h', 'ss']],
  ['h', ['b', 'fi']],
  ['q', ['g', 'o']],
  ['v', ['y']],
  ['y', ['v']],
  ['n', ['u', 'ri']],
  ['u', ['n']],
  // Recognisers without the ligature read `œuf` as `ceuf` or `geuf`.
  ['ce', ['oe']],
  ['ge', ['oe']],
  ['ae', ['oe']],
  ['uf', ['oeuf']],
  ['cuf', ['oeuf']],
  ['ouf', ['oeuf']],
  ['euf', ['oeuf']],
  // Nor do they all have `ß`.
  ['wei', ['weiss']],
];
const DIGITS_AS_LETTERS: Record<string, string> = { 0: 'o', 1: 'l', 5: 's' };

/** What the word would be with one confusion undone, at one place or at all of them, likeliest first. */
export function undoConfusions(word: string): string[] {
  const readings: string[] = [];
  for (const [read, printedAs] of CONFUSIONS) {
    const first = word.indexOf(read);
    if (first < 0) continue;
    for (const printed of printedAs) {
      let places = 0;
      for (let at = first; at >= 0; at = word.indexOf(read, at + 1)) {
        readings.push(word.slice(0, at) + printed + word.slice(at + read.length));
        places++;
      }
      if (places > 1) readings.push(word.split(read).join(printed));
    }
  }
  if (/\d/.test(word)) readings.push(word.replace(/[015]/g, (digit) => DIGITS_AS_LETTERS[digit]));
  return readings;
}
