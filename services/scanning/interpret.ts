import { dictionaryVersion } from '@/dictionary';
import { readLabel } from '@/label';
import type { Correction, LabelText } from '@/label/types';
import type { Interpretation, Scan } from '../storage/types';

/** Reads a label's text with today's dictionary. Null where it holds no ingredient list. */
export function interpret(label: LabelText, corrections: Correction[]): Interpretation | null {
  const reading = readLabel(label, corrections);
  return reading && { reading, corrections, dictVersion: dictionaryVersion() };
}

/** An update can mend the reader and leave the dictionary's version as it was. */
export function isOutdated({ dictVersion, label, corrections, reading }: Scan): boolean {
  if (dictVersion !== dictionaryVersion()) return true;
  const today = readLabel(label, corrections);
  return today !== null && today.rating !== reading.rating;
}
