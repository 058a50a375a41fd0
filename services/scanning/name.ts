export const MAX_NAME_LENGTH = 60;

/** What was typed, on one line, or null when it is blank. */
export const tidyName = (typed: string) => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;

/** Counts code points, so that a plain emoji is one character. */
export const isValidName = (name: string | null) => [...(name ?? '')].length <= MAX_NAME_LENGTH;
