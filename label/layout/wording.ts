/** What a line's own text says about its place in a paragraph. */

/** The stems of "ingredients" that survive a damaged first or last letter. */
const HEADING = '^\\W*(?:[a-z]+\\W{1,2})?(?:\\w{0,2}gr[eé]d[il1]\\S*|z?utaten|sk[lł]adniki|composi\\S+)';
const HEADING_ALONE = new RegExp(`${HEADING}\\W*$`, 'i');
const HEADING_FIRST = new RegExp(HEADING, 'i');

export const isHeading = (text: string) =>
  text.length < 30 && HEADING_ALONE.test(text) && !text.includes(',');

export const opensWithHeading = (text: string) => HEADING_FIRST.test(text);

export const endsSentence = (text: string) => /[.!?][)\]*"']*$/.test(text);

export const opensSentence = (text: string) => !/^[a-zà-ÿ(]/.test(text);

/** Whether the line ends where no sentence can. */
export const endsOpen = (text: string) => /[,;:([&-]$/.test(text);

export const hasSeparator = (text: string) => /[^\d][,;·•]|[,;·•](?!\d)/.test(text);

/** Figures with their units, and the letter O that recognisers read for a zero. */
export const isAmount = (text: string) =>
  /\d|^o ?m?g$/i.test(text) && !/[a-z]/i.test(text.replace(/k?cal|kj|mcg|[mµk]?g|ml|o/gi, ''));

/** A table's cell or row: an amount, perhaps after a short name. */
export const isTabular = (text: string) =>
  !hasSeparator(text) && /\d\s*(?:[mµk]?g|k?cal|kj|ml|%)?\W?$/i.test(text) && !/[()]/.test(text);

/** A table's rule or a box's border, read as if it were a word. */
export const isRuling = (text: string) => /^(?:[|_~=\\]+|[|_~=—–-]{2,})$/.test(text);

/** Too little to tell from a speck of the picture. */
export const isScrap = (text: string) => !/[^\s.,:;-]{3}/.test(text);

export function bracketsLeftOpen(text: string): number {
  return text.replace(/[^([{]/g, '').length - text.replace(/[^)\]}]/g, '').length;
}
