import { desc, eq, gt, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { fold } from '@/dictionary/fold';
import type { LabelItem } from '@/label/types';
import { createDatabase } from './database';
import { localDay } from './localDay';
import { interpretationColumns, nameColumns, toItemRows, toScan, toScanRow } from './rows';
import { scanItems, scans, usage } from './schema';
import type { Interpretation, Scan, ScanPage, ScanSummary } from './types';

/** Keeps a statement well under SQLite's limit on parameters. */
const ITEMS_PER_INSERT = 500;

/** A read of every scan gives way this often, so that no screen waits for the whole of it. */
const ROWS_PER_TURN = 200;

async function insertItems(db: Pick<SqliteRemoteDatabase, 'insert'>, scanId: string, items: LabelItem[]) {
  const rows = toItemRows(scanId, items);
  for (let at = 0; at < rows.length; at += ITEMS_PER_INSERT) {
    await db.insert(scanItems).values(rows.slice(at, at + ITEMS_PER_INSERT));
  }
}

export function createScanRepository() {
  const { withDatabase, deleteIfDamaged } = createDatabase();

  return {
    /** Stores the scan and its items and, if `counted`, adds one to its day's usage: all or nothing. */
    save: (scan: Scan, { counted, signal }: { counted: boolean; signal?: AbortSignal }) =>
      withDatabase((db) =>
        db.transaction(async (tx) => {
          await tx.insert(scans).values(toScanRow(scan));
          await insertItems(tx, scan.id, scan.reading.items);
          if (counted) {
            await tx
              .insert(usage)
              .values({ date: localDay(new Date(scan.createdAt)), scansToday: 1 })
              .onConflictDoUpdate({ target: usage.date, set: { scansToday: sql`${usage.scansToday} + 1` } });
          }
          if (signal?.aborted) tx.rollback();
        }),
      ),

    find: (id: string): Promise<Scan | null> =>
      withDatabase(async (db) => {
        const [row] = await db.select().from(scans).where(eq(scans.id, id));
        if (!row) return null;
        const items = await db
          .select()
          .from(scanItems)
          .where(eq(scanItems.scanId, id))
          .orderBy(scanItems.position);
        return toScan(row, items);
      }),

    /** Newest first. */
    list: ({ limit, offset = 0, search }: ScanPage): Promise<ScanSummary[]> =>
      withDatabase((db) => {
        const { id, createdAt, name, photoUri, rating, searchName } = scans;
        return db
          .select({ id, createdAt, name, photoUri, rating })
          .from(scans)
          .where(search ? sql`instr(${searchName}, ${fold(search)}) > 0` : undefined)
          .orderBy(desc(createdAt), desc(id))
          .limit(limit)
          .offset(offset);
      }),

    count: (): Promise<number> => withDatabase((db) => db.$count(scans)),

    /** The photo names that scans refer to. Any other file in the photo store is a stray. */
    async photoNames(): Promise<string[]> {
      const rowid = sql<number>`rowid`;
      const names: string[] = [];
      for (let after: number | undefined = 0; after !== undefined;) {
        const rows: { at: number; name: string | null }[] = await withDatabase((db) =>
          db
            .select({ at: rowid, name: scans.photoUri })
            .from(scans)
            .where(gt(rowid, after))
            .orderBy(rowid)
            .limit(ROWS_PER_TURN),
        );
        names.push(...rows.flatMap(({ name }) => name ?? []));
        after = rows[ROWS_PER_TURN - 1]?.at;
      }
      return names;
    },

    /** How many scans were counted on a `localDay`. Deleting a scan does not lower it. */
    usageOn: (day: string): Promise<number> =>
      withDatabase(async (db) => {
        const [row] = await db.select().from(usage).where(eq(usage.date, day));
        return row?.scansToday ?? 0;
      }),

    rename: (id: string, name: string | null) =>
      withDatabase(async (db) => {
        await db.update(scans).set(nameColumns(name)).where(eq(scans.id, id));
      }),

    replaceReading: (id: string, interpretation: Interpretation) =>
      withDatabase((db) =>
        db.transaction(async (tx) => {
          await tx.update(scans).set(interpretationColumns(interpretation)).where(eq(scans.id, id));
          await tx.delete(scanItems).where(eq(scanItems.scanId, id));
          await insertItems(tx, id, interpretation.reading.items);
        }),
      ),

    /** Removes the scan and its items. Its photo is the caller's to remove afterwards. */
    delete: (id: string) =>
      withDatabase(async (db) => {
        await db.delete(scans).where(eq(scans.id, id));
      }),

    /** Removes every scan and all usage. */
    async clear() {
      await deleteIfDamaged();
      await withDatabase((db) =>
        db.transaction(async (tx) => {
          await tx.delete(scans);
          await tx.delete(usage);
        }),
      );
    },
  };
}

export type ScanRepository = ReturnType<typeof createScanRepository>;
