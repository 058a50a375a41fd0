import { overlaps } from '@/label/text/corrections';
import type { Correction, Range, Reading } from '@/label/types';
import type { Scan } from '../storage/types';

export const MAX_CORRECTION_LENGTH = 120;

export const isValidCorrection = (text: string) =>
  text.length <= MAX_CORRECTION_LENGTH && /[\p{L}\d]/u.test(text);

/** With no row to tap, a correction could never be undone. */
export const leavesAnItem = (correction: Correction, { items }: Reading) =>
  items.some((item) => overlaps(item, correction));

/** The scan's corrections with the range's own replaced by `text`, or taken back when that is null. */
export function withCorrection(
  { corrections }: Scan,
  { start, end }: Range,
  text: string | null,
): Correction[] {
  const others = corrections.filter((correction) => !overlaps(correction, { start, end }));
  return text === null ? others : [...others, { start, end, text: text.trim() }];
}

/** The words of a range as they now stand, on one line. */
export function correctedText({ label, corrections }: Scan, range: Range): string {
  const inside = corrections
    .filter((correction) => overlaps(correction, range))
    .sort((a, b) => a.start - b.start);
  let text = '';
  let at = range.start;
  for (const correction of inside) {
    text += label.text.slice(at, correction.start) + correction.text;
    at = correction.end;
  }
  return (text + label.text.slice(at, range.end)).replace(/\s+/g, ' ');
}
