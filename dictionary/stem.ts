const SHORTEST_STEM = 4;

/** Drops the first of `endings`, which run longest first, that leaves a stem long enough to be distinctive. */
export function stem(word: string, endings: string[]): string {
  for (const ending of endings) {
    // A plain plural is safe to drop from a shorter word: `oils`.
    if (word.endsWith(ending) && word.length - ending.length >= SHORTEST_STEM - (ending === 's' ? 1 : 0)) {
      return word.slice(0, -ending.length);
    }
  }
  return word;
}
