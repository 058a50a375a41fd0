/** The owner's published pages. Where one is not set, the app shows its own. */
export const LEGAL_URLS = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
};
