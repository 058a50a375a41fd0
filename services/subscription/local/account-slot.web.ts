const PREFIX = 'localStore.account=';
const YEAR_IN_SECONDS = 365 * 24 * 3600;

/** A cookie outlives the app's own data, which is in web storage, as a store account does. */
export const accountSlot = {
  async read(): Promise<string | null> {
    const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(PREFIX));
    return cookie ? decodeURIComponent(cookie.slice(PREFIX.length)) : null;
  },
  async write(value: string): Promise<void> {
    document.cookie = `${PREFIX}${encodeURIComponent(value)}; max-age=${YEAR_IN_SECONDS}; path=/; samesite=strict`;
  },
};
