/** Puts off `make` until its result is first needed, which keeps the dictionary out of the app's start-up. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
