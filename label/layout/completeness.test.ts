import { BISCUIT, crop, line, pageOf, paragraph, pour, SPACING, STORAGE, turn } from '@/test/pages';
import { arrangePage } from './arrange';
import { findIncompleteness } from './completeness';

/** Takes the list to be everything after any heading, up to any statement. */
function check(page) {
  const label = arrangePage(page);
  const start = /^Ingredients:\s/.exec(label.text)?.[0].length ?? 0;
  const statement = label.text.search(/Store|Contains/);
  const end = label.text.slice(0, statement < 0 ? undefined : statement).replace(/[.,\s]+$/, '').length;
  return findIncompleteness(label, [{ start, end, headed: start > 0, endedByStatement: statement >= 0 }]);
}

/** Seven lines, from 100 to 520 across and from 100 to 276 down. */
const list = paragraph(BISCUIT);
const without = (...rows) => list.filter((_, row) => !rows.includes(row));
const tightly = (lines, margin = 5) => {
  const boxes = lines.flat().map(({ box }) => box);
  const right = Math.max(...boxes.map(({ x, w }) => x + w)) + margin;
  return crop(lines, { left: 100 - margin, top: 100 - margin, right, bottom: boxes.pop().y + 20 + margin });
};

describe.each([0, 90, 180, 270])('turned by %i°', (degrees) => {
  test.each([
    ['in the middle of the photo', pageOf(list)],
    ['cropped tightly', tightly(list)],
    ['justified and cropped tightly', tightly(paragraph(BISCUIT, { align: 'justify' }))],
    ['without a full stop, cropped tightly', tightly(paragraph(BISCUIT.slice(0, -1)))],
    ['without a heading, cropped tightly', tightly(paragraph(BISCUIT.replace('Ingredients: w', 'W')))],
    ['of one line, cropped tightly', tightly([line('Ingredients: water, oats, salt', 100, 100)], 8)],
    ['with a trailing comma far from any edge', pageOf(paragraph('Ingredients: oats, sugar (cane, salt,'))],
  ])('a list %s is complete', (_, page) => {
    expect(check(turn(page, degrees))).toBeNull();
  });

  test.each([
    ...[260, 333, 410].map((right) => ({ right })),
    ...[135, 222, 300].map((left) => ({ left })),
    ...[125, 160, 200, 228].map((bottom) => ({ bottom })),
    ...[110, 150, 190].map((top) => ({ top })),
  ])('a list cropped at %j is cut off', (frame) => {
    expect(check(turn(crop(list, frame), degrees))).toBe('cut_off');
  });

  test.each([[[1]], [[3]], [[2, 3]]])('a list that lost rows %j has missing lines', (rows) => {
    expect(check(turn(pageOf(without(...rows)), degrees))).toBe('missing_lines');
  });
});

test('a list that lost most of a line has missing lines', () => {
  const keeping = (keep) => pageOf(list.map((words, row) => (row === 1 ? words.filter(keep) : words)));
  expect(check(keeping((_, index) => index === 0))).toBe('missing_lines');
  expect(check(keeping((_, index, words) => index === words.length - 1))).toBe('missing_lines');
});

test('a list that breaks off before a gap has missing lines', () => {
  const lines = [
    ...paragraph('Ingredients: wheat flour, sugar, palm oil, cocoa mass, glucose syrup, maize starch,'),
    ...paragraph(STORAGE, { y: 178 }),
  ];
  expect(check(pageOf(lines))).toBe('missing_lines');
});

test('the space between the parts of a list is no loss', () => {
  const filling = paragraph('Filling: sugar, palm oil, cocoa mass, sunflower lecithin.', { y: 310 });
  expect(check(pageOf([...list, ...filling]))).toBeNull();
});

test('the room left for a logo is no loss', () => {
  const lines = pour(BISCUIT, (row) => ({
    x: 100,
    y: 100 + row * SPACING,
    width: row === 1 || row === 2 ? 250 : 600,
  }));
  expect(check(pageOf(lines))).toBeNull();
});

test('typed text is complete', () => {
  expect(
    findIncompleteness({ text: 'oats (' }, [{ start: 0, end: 6, headed: false, endedByStatement: false }]),
  ).toBeNull();
});
