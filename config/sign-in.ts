export const BACKEND_TIMEOUT_MS = 8000;

/** Where the provider sends a phone back to. Its scheme is the app's id. */
export const PHONE_REDIRECT = 'app.veganscanner:/sign-in';
