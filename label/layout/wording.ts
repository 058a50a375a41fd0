/** What a line's own text says about its place in a paragraph. */

const HEADING = /^\W*(?:[a-z]+ )?(?:ingr[eé]?di[eë]n\w*|zutaten|sk[lł]adniki|composi\w+)\W*$/i;

export const isHeading = (text: string) => HEADING.test(text);

export const endsSentence = (text: string) => /[.!?][)\]*"']*$/.test(text);

/** Whether the line ends where no sentence can. */
export const endsOpen = (text: string) => /[,;:([&-]$/.test(text);

export const hasSeparator = (text: string) => /[^\d][,;·•]|[,;·•](?!\d)/.test(text);

/** A table's cell or row: an amount, perhaps after a short name. */
export const isTabular = (text: string) =>
  !hasSeparator(text) && /\d\s*(?:[mµk]?g|k?cal|kj|ml|%)?\W?$/i.test(text) && !/[()]/.test(text);
