const SHORTEST_STEM = 4;

/** Drops the first of `endings`, which run longest first, that leaves a stem long enough to be distinctive. */
export function stem(word: string, endings: string[]): string {
  for (const ending of endings) {
    if (word.length - ending.length >= SHORTEST_STEM && word.endsWith(ending)) {
      return word.slice(0, -ending.length);
    }
  }
  return word;
}
