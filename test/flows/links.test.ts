import { screen } from 'expo-router/testing-library';
import { createScanRepository } from '@/services/storage';
import { launchApp } from '../app';
import { sampleScan } from '../scans';

test('a link that leads nowhere says so and offers a scan', async () => {
  await launchApp({ url: '/nowhere' });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan a label' })).toBeOnTheScreen();
});

test.each([
  '/result/deleted',
  "/result/a' OR '1'='1",
  '/result/%E0%A4%A',
  '/ingredient?scan=deleted&item=0',
  '/ingredient?scan=a&scan=b&item=0',
  '/ingredient?scan=a&item=',
  '/ingredient?scan=a&item=-1',
  '/ingredient?scan=a&item=2',
])('%s finds no scan', async (url) => {
  const scans = createScanRepository();
  for (const id of ['a', 'deleted']) await scans.save(sampleScan({ id }), { counted: true });
  await scans.delete('deleted');
  await launchApp({ url });
  expect(await screen.findByText('Scan not found')).toBeOnTheScreen();
});
