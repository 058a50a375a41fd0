import { readFileSync } from 'node:fs';
import { sqlite } from '@/test/native/sqlite';
import { sampleScan } from '@/test/scans';
import { createScanRepository } from '.';
import { DATABASE_NAME } from './database';

test('a database of format 1 is read whole, searched and written to', async () => {
  sqlite.file(DATABASE_NAME).exec(readFileSync('test/fixtures/format-1.sql', 'utf8'));
  const scans = createScanRepository();
  const stored = { id: 'first', createdAt: '2027-01-05T10:00:00.000Z', name: 'Crème', photoUri: 'first.jpg' };
  expect(await scans.find('first')).toEqual(sampleScan(stored));
  expect(await scans.list({ limit: 5, search: 'CREME' })).toEqual([{ ...stored, rating: 'not_vegan' }]);
  expect(await scans.usageOn('2027-01-05')).toBe(1);
  await scans.save(sampleScan(), { counted: true });
  expect(await scans.count()).toBe(2);
});
