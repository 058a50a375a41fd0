import { sampleScan } from '@/test/scans';
import { visibleHistory } from './limits';
import { createScanRepository } from './storage';

async function twelveScans() {
  const scans = createScanRepository();
  for (let day = 1; day <= 12; day++) {
    const createdAt = new Date(2027, 0, day).toISOString();
    await scans.save(sampleScan({ id: `${day}`, createdAt, name: day % 2 ? 'Crisps' : 'Bread' }), {
      counted: true,
    });
  }
  return { scans, free: visibleHistory(scans, false), premium: visibleHistory(scans, true) };
}
const ids = async (listing) => (await listing).map(({ id }) => id).join(' ');

test('a free user reaches the 10 newest scans, by list, page, search or link', async () => {
  const { free } = await twelveScans();
  expect(await ids(free.list({ limit: 50 }))).toBe('12 11 10 9 8 7 6 5 4 3');
  expect(await ids(free.list({ limit: 8, offset: 8 }))).toBe('4 3');
  expect(await ids(free.list({ limit: 50, search: 'bread' }))).toBe('12 10 8 6 4');
  expect(await Promise.all(['3', '2', 'absent'].map(free.isHidden))).toEqual([false, true, false]);
  expect(await free.hiddenCount()).toBe(2);
});

test('premium brings the older ones back', async () => {
  const { premium } = await twelveScans();
  expect(await ids(premium.list({ limit: 50, search: 'bread' }))).toBe('12 10 8 6 4 2');
  expect([await premium.isHidden('1'), await premium.hiddenCount()]).toEqual([false, 0]);
});
