import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createScanRepository } from '@/services/storage';
import { localDay } from '@/services/storage/localDay';
import { wait } from './app';
import { printedPage } from './mlkit';
import { gallery } from './native/gallery';

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait();
}

/** Both taps arrive before anything is drawn, as they do when the app is busy. */
export async function doubleTap(name) {
  const button = await screen.findByRole('button', { name });
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await wait();
  await wait();
}

/** Picks a file from the gallery: lines of print, a page, or a string of raw content. */
export async function pick(choice) {
  gallery.choice = Array.isArray(choice) ? printedPage(choice) : choice;
  await press('Choose from gallery');
  await wait();
  await wait();
}

export async function expectRating(rating) {
  expect(await screen.findByTestId('rating')).toHaveTextContent(rating);
}

export async function storedTotals() {
  const scans = createScanRepository();
  return { scans: await scans.count(), used: await scans.usageOn(localDay(new Date())) };
}

/** The rectangles on screen, as `red:whey`, each with the word of `page` under its centre if that differs. */
export function marksOver(page) {
  const { left, top, width } = screen.getByTestId('label-photo').props.style;
  const scale = width / page.width;
  const words = page.blocks.flatMap(({ lines }) => lines.flatMap((line) => line.words));
  return screen
    .getAllByTestId(/^mark:/)
    .map(({ props }) => {
      const x = (props.x + props.width / 2 - left) / scale;
      const y = (props.y + props.height / 2 - top) / scale;
      const word = words.find(({ box }) => x > box.x && x < box.x + box.w && y > box.y && y < box.y + box.h);
      const [, status, text] = props.testID.split(':');
      return word?.text.startsWith(text) ? `${status}:${text}` : `${status}:${text} over ${word?.text}`;
    })
    .sort();
}
