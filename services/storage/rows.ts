import { fold } from '@/dictionary/fold';
import type { LabelItem } from '@/label/types';
import type { scanItems, scans } from './schema';
import type { Interpretation, Scan } from './types';

type ScanRow = typeof scans.$inferSelect;
type ItemRow = typeof scanItems.$inferSelect;

export function nameColumns(name: string | null) {
  return { name, searchName: fold(name ?? '') };
}

export function interpretationColumns({ reading, corrections, dictVersion }: Interpretation) {
  const { rating, counts, notes, incomplete } = reading;
  return {
    rating,
    greenCount: counts.green,
    orangeCount: counts.orange,
    redCount: counts.red,
    unknownCount: counts.unknown,
    notes,
    incomplete,
    corrections,
    dictVersion,
  };
}

export function toScanRow(scan: Scan): ScanRow {
  const { id, createdAt, photoUri, label } = scan;
  return {
    id,
    createdAt,
    photoUri,
    ocrText: label.text,
    ...label.photo,
    ...nameColumns(scan.name),
    ...interpretationColumns(scan),
  };
}

export function toItemRows(scanId: string, items: LabelItem[]): ItemRow[] {
  return items.map((item, position) => ({ ...item, id: `${scanId}:${position}`, scanId, position }));
}

export function toScan(row: ScanRow, itemRows: ItemRow[]): Scan {
  const { id, createdAt, name, photoUri, width, height, words, corrections, dictVersion } = row;
  return {
    id,
    createdAt,
    name,
    photoUri,
    corrections,
    dictVersion,
    label: { text: row.ocrText, photo: { width, height, words } },
    reading: {
      rating: row.rating,
      counts: {
        red: row.redCount,
        orange: row.orangeCount,
        green: row.greenCount,
        unknown: row.unknownCount,
      },
      notes: row.notes,
      incomplete: row.incomplete,
      items: itemRows.map(({ id: _id, scanId: _scanId, position: _position, ...item }) => item),
    },
  };
}
