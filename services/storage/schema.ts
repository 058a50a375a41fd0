// After a change here, `npm run migration` writes the next file of migrations/.
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Language } from '@/dictionary/types';
import type {
  Box,
  Correction,
  Incompleteness,
  LabelNote,
  PlacedWord,
  Rating,
  Reason,
  Status,
} from '@/label/types';

const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();

export const scans = sqliteTable(
  'scans',
  {
    id: text().primaryKey(),
    createdAt: text().notNull(),
    name: text(),
    searchName: text().notNull(),
    photoUri: text(),
    rating: text().$type<Rating>().notNull(),
    greenCount: integer().notNull(),
    orangeCount: integer().notNull(),
    redCount: integer().notNull(),
    unknownCount: integer().notNull(),
    incomplete: text().$type<Incompleteness>(),
    dictVersion: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    // The long columns come last, so that listing and searching never read past them.
    notes: json<LabelNote[]>(),
    corrections: json<Correction[]>(),
    ocrText: text().notNull(),
    words: json<PlacedWord[]>(),
  },
  (table) => [index('scans_by_date').on(table.createdAt, table.id, table.searchName)],
);

export const scanItems = sqliteTable(
  'scanItems',
  {
    id: text().primaryKey(),
    scanId: text()
      .notNull()
      .references(() => scans.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    rawText: text().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    ingredientId: text(),
    mentionedIds: json<string[]>(),
    status: text().$type<Status>().notNull(),
    language: text().$type<Language>().notNull(),
    reasons: json<Reason[]>(),
    boxes: json<Box[]>(),
  },
  (table) => [index('items_by_scan').on(table.scanId, table.position)],
);

export const usage = sqliteTable('usage', {
  date: text().primaryKey(),
  scansToday: integer().notNull(),
});
