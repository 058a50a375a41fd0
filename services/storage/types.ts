import type { Correction, LabelText, Rating, Reading } from '@/label/types';

/** What a re-run or a correction replaces. The recognised text and its geometry never change. */
export interface Interpretation {
  reading: Reading;
  corrections: Correction[];
  dictVersion: string;
}

export interface Scan extends Interpretation {
  id: string;
  /** ISO date and time. */
  createdAt: string;
  name: string | null;
  /** A name in the photo store, never a path: the app's folder moves when iOS updates it. */
  photoUri: string | null;
  label: Required<LabelText>;
}

export type ScanSummary = Pick<Scan, 'id' | 'createdAt' | 'name' | 'photoUri'> & { rating: Rating };

export interface ScanPage {
  limit: number;
  offset?: number;
  /** Part of the name, ignoring case and accents. */
  search?: string;
}
