import { dictionaryVersion } from '@/dictionary';
import { readLabel } from '@/label';
import type { Correction, LabelText } from '@/label/types';
import type { Interpretation } from '../storage/types';

/** Reads a label's text with today's dictionary. Null where it holds no ingredient list. */
export function interpret(label: LabelText, corrections: Correction[]): Interpretation | null {
  const reading = readLabel(label, corrections);
  return reading && { reading, corrections, dictVersion: dictionaryVersion() };
}
