/** A phone keeps an app's documents without being asked. */
export function askToPersist(): void {}
