import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createScanRepository } from '@/services/storage';
import { launchApp, wait } from '../app';
import { printedPage } from '../mlkit';
import { cachedFiles } from '../native/files';
import { gallery } from '../native/gallery';
import { doubleTap, expectRating, press, storedTotals } from '../scanning';
import { sampleScan } from '../scans';

/** Opens a scan over two other screens, so that one step back too many shows. */
async function openResult() {
  await createScanRepository().save(sampleScan({ id: 'a' }), { counted: true });
  await launchApp();
  for (const url of ['/terms', '/result/a']) {
    act(() => router.push(url));
    await wait();
  }
  await expectRating('Not vegan');
}

test.each(['History', 'Settings', /scans left/])('%s opens one screen', async (name) => {
  await launchApp();
  await doubleTap(name);
  expect(screen).not.toHavePathname('/');
  act(() => router.back());
  expect(screen).toHavePathname('/');
});

test('the gallery gives one scan', async () => {
  await launchApp();
  gallery.choice = printedPage(['Ingredients: sugar, whey, salt.']);
  await doubleTap('Choose from gallery');
  await expectRating('Not vegan');
  expect([await storedTotals(), cachedFiles()]).toEqual([{ scans: 1, used: 1 }, []]);
});

test('an ingredient opens once, and Back leaves one screen', async () => {
  await openResult();
  await doubleTap('Whey, Not vegan');
  await doubleTap('Back');
  expect(screen).toHavePathname('/result/a');
});

test('saving a correction leaves one screen', async () => {
  await openResult();
  await press('Whey, Not vegan');
  await press(/Correct/);
  fireEvent.changeText(screen.getByDisplayValue('whey'), 'Ingredients: rice');
  await doubleTap(/^Save/);
  expect(screen).toHavePathname('/result/a');
});

test('deleting a scan leaves one screen', async () => {
  await openResult();
  await press('Delete');
  await doubleTap('Delete scan');
  expect(screen).toHavePathname('/terms');
});

test('a dialog is out of reach for the time of a double tap', async () => {
  await openResult();
  await press('Delete');
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
  await wait(300);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});
