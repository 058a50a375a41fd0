const JPEG = { start: [0xff, 0xd8], startOfScan: 0xda, end: [0xff, 0xd9] };
const PNG = { start: [0x89, 0x50, 0x4e, 0x47], end: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] };
const RIFF = { start: [0x52, 0x49, 0x46, 0x46], headerLength: 8 };

const hasAt = (bytes: Uint8Array, at: number, mark: number[]) =>
  mark.every((byte, offset) => bytes[at + offset] === byte);

/** Looks from the end, where a whole file has it unless a camera added a trailer. */
function hasAfter(bytes: Uint8Array, from: number, mark: number[]): boolean {
  for (let at = bytes.lastIndexOf(mark[0]); at > from; at = bytes.lastIndexOf(mark[0], at - 1)) {
    if (hasAt(bytes, at, mark)) return true;
  }
  return false;
}

/** Steps over the headers, since the thumbnail among them has an end mark of its own. */
function startOfPicture(jpeg: Uint8Array): number {
  let at = JPEG.start.length;
  while (at + 4 <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== JPEG.startOfScan) {
    at += jpeg[at + 1] === 0xff ? 1 : 2 + 256 * jpeg[at + 2] + jpeg[at + 3];
  }
  return at;
}

/** Whether a JPEG, PNG or WebP lacks its end. A phone would decode the rest, without the list's last lines. */
export function isTruncated(bytes: Uint8Array): boolean {
  if (hasAt(bytes, 0, JPEG.start)) return !hasAfter(bytes, startOfPicture(bytes), JPEG.end);
  if (hasAt(bytes, 0, PNG.start)) return !hasAfter(bytes, 0, PNG.end);
  if (!hasAt(bytes, 0, RIFF.start)) return false;
  const statedLength = bytes.subarray(4, 8).reduceRight((length, byte) => 256 * length + byte, 0);
  return bytes.length < RIFF.headerLength + statedLength;
}
