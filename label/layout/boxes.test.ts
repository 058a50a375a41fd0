import { line, pageOf, turn } from '@/test/pages';
import { arrangePage } from './arrange';
import { boxesOf } from './boxes';

const page = pageOf(
  [line('oats, cocoa,bean and palm', 100, 100), line('oil, sea salt', 100, 126)],
  1000,
  500,
);

function pixelsOf(phrase, onPage = page) {
  const label = arrangePage(onPage);
  const start = label.text.indexOf(phrase);
  return boxesOf({ start, end: start + phrase.length }, label).map(({ x, y, w, h }) =>
    [x * onPage.width, y * onPage.height, w * onPage.width, h * onPage.height].map(Math.round),
  );
}

test('draws one box round the words of a line', () => {
  expect(pixelsOf('sea salt')).toEqual([[146, 126, 76, 20]]);
});

test('draws a box on each line that the range touches', () => {
  expect(pixelsOf('palm\noil,')).toEqual([
    [298, 100, 40, 20],
    [100, 126, 40, 20],
  ]);
});

test.each([
  [0, [214, 100, 42, 20]],
  [90, [380, 214, 20, 42]],
  [180, [744, 380, 42, 20]],
  [270, [100, 744, 20, 42]],
])('cuts a word along its line when the photo is turned by %i°', (degrees, box) => {
  expect(pixelsOf('bean', turn(page, degrees))).toEqual([box]);
});

test('cuts a slanted word both ways', () => {
  const slanted = turn(page, 30);
  const [[x, y, w, h]] = pixelsOf('cocoa,bean', slanted);
  const [[partX, partY, partW, partH]] = pixelsOf('bean', slanted);
  expect(Math.abs(partX + partW - x - w) + Math.abs(partY + partH - y - h)).toBeLessThan(3);
  expect(Math.abs(partW - 46) + Math.abs(partH - 38)).toBeLessThan(4);
});

test('gives no box for typed text, white space or an empty range', () => {
  expect(boxesOf({ start: 0, end: 4 }, { text: 'oats' })).toEqual([]);
  expect(pixelsOf(' ')).toEqual([]);
  expect(pixelsOf('')).toEqual([]);
});
