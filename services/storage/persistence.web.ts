/** A browser that is short of space may otherwise evict all of History. It is free to refuse. */
export function askToPersist(): void {
  navigator.storage.persist().catch(() => undefined);
}
