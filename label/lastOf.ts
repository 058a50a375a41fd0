/** For a list that is known not to be empty. */
export function lastOf<T>(list: readonly T[]): T {
  return list[list.length - 1];
}
