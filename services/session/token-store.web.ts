import { del, get, set } from 'idb-keyval';

const KEY = 'session';

/** A browser has no keychain. Only this origin can read its IndexedDB. */
export const tokenStore = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (token: string) => set(KEY, token),
  clear: () => del(KEY),
};
