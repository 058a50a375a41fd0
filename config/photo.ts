export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
/** Past this, decoding alone could exhaust a phone's memory. */
export const MAX_PHOTO_PIXELS = 120_000_000;
/** The long edge of a prepared photo. */
export const MAX_PHOTO_EDGE = 1600;
