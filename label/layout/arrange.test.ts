import {
  BISCUIT,
  line,
  nutritionTable,
  pageOf,
  paragraph,
  pour,
  readAcross,
  SPACING,
  STORAGE,
  textOf,
  turn,
  warp,
} from '@/test/pages';
import { arrangePage } from './arrange';

const read = (lines) => arrangePage(pageOf(lines)).text;
const flowing = (lines) => read(lines).replace(/\s+/g, ' ');
const list = paragraph(BISCUIT);
const LIST_ALONE = BISCUIT.replace('Ingredients: ', '');

test('parts words, lines and blocks, and places each word as fractions of the photo', () => {
  const lines = [line('Oats, salt,', 120, 90), line('water.', 120, 116), line('Keep dry.', 120, 270)];
  const { text, photo } = arrangePage(pageOf(lines));
  expect(text).toBe('Oats, salt,\nwater.\n\nKeep dry.');
  expect(photo.words.map(({ start, end }) => text.slice(start, end))).toEqual([
    'Oats,',
    'salt,',
    'water.',
    'Keep',
    'dry.',
  ]);
  const { x, y, w, h } = photo.words[0].box;
  [x - 0.1, y - 0.1, w - 50 / 1200, h - 20 / 900].forEach((error) => expect(error).toBeCloseTo(0, 6));
});

test('gives no text for a page without words', () => {
  expect(arrangePage(pageOf([[], line(' ', 5, 5)]))).toEqual({
    text: '',
    photo: { width: 1200, height: 900, words: [] },
  });
});

test('keeps words without a box in their place', () => {
  const lines = paragraph(BISCUIT);
  for (const word of [lines[0][0], lines[1][2], ...lines[3]]) word.box = { x: 0, y: 0, w: 0, h: 0 };
  const page = { width: 1200, height: 900, blocks: [{ lines: lines.map((words) => ({ words })) }] };
  const { text, photo } = arrangePage(page);
  expect(text.replace(/\s+/g, ' ')).toBe(BISCUIT);
  expect(photo.words).toHaveLength(lines.flat().length - 2 - lines[3].length);
});

test('leaves out rules that were read as words', () => {
  expect(read([line('| oats, salt ——', 100, 100)])).toBe('oats, salt');
});

describe.each([
  ['line by line', (lines) => lines],
  ['straight across', readAcross],
])('columns read %s', (_, recognise) => {
  test('are read one after the other', () => {
    const storage = paragraph(STORAGE, { x: 545 });
    expect(read(recognise([...storage, ...list]))).toBe(`${textOf(list)}\n\n${textOf(storage)}`);
  });

  test.each([
    ['left', -145],
    ['right', 545],
  ])('keep a table on the %s out of the list', (__, x) => {
    const lines = warp([...list, ...nutritionTable(x, 104, 31)], (across, down) => [across + 200, down]);
    expect(read(recognise(lines))).toContain(textOf(list));
  });

  test('follow a list that narrows round a table', () => {
    const wrapped = pour(`${BISCUIT} ${LIST_ALONE}`, (row) => ({
      x: 100,
      y: 100 + row * SPACING,
      width: row < 1 || row > 6 ? 600 : 350,
    }));
    expect(read(recognise([...wrapped, ...nutritionTable(480, 126)]))).toContain(textOf(wrapped));
  });

  test('read across a logo in the middle of the list', () => {
    const whole = (row) => [{ x: 100, y: 100 + row * SPACING, width: 600 }];
    const halves = (row) => [100, 460].map((x) => ({ x, y: 100 + row * SPACING, width: 240 }));
    const slots = [whole, halves, halves, halves, whole, whole].flatMap((slotsOf, row) => slotsOf(row));
    expect(flowing(recognise(pour(BISCUIT, (index) => slots[index], 'justify')))).toBe(BISCUIT);
  });

  test('carry a list on into the next column, past the text beneath it', () => {
    const lines = pour(BISCUIT, (row) => ({
      x: row < 4 ? 100 : 480,
      y: 100 + (row % 4) * SPACING,
      width: 350,
    }));
    expect(flowing(recognise([...lines, ...paragraph(STORAGE, { y: 250, width: 350 })]))).toBe(
      `${BISCUIT} ${STORAGE}`,
    );
  });

  test.each([0, 2])('put a heading before the list that it stands beside, at row %i', (row) => {
    const lines = [
      line('Ingredients', 100, 100 + row * SPACING),
      ...paragraph(LIST_ALONE, { x: 260 }),
      line('Storage', 100, 300),
      ...paragraph(STORAGE, { x: 260, y: 300 }),
    ];
    expect(flowing(recognise(lines))).toContain(`Ingredients ${LIST_ALONE}`);
  });
});

test.each(['justify', 'centre'])('keeps the lines of a paragraph set to %s whole', (align) => {
  const lines = paragraph(BISCUIT, { align, width: 330 });
  expect(read(lines)).toBe(textOf(lines));
});

test('joins the fragments of a line', () => {
  const fragments = list.flatMap((words, row) => [words.slice(0, 1 + (row % 3)), words.slice(1 + (row % 3))]);
  expect(read(fragments.reverse())).toBe(textOf(list));
});

test('keeps a list in one block over a lost line', () => {
  const lines = list.filter((_, row) => row !== 2);
  expect(read(lines)).toBe(textOf(lines));
});

test('puts a large, centred heading before its list', () => {
  const lines = [
    ...paragraph(LIST_ALONE),
    line('INGREDIENTS', 200, 40, { scale: 1.8 }),
    ...nutritionTable(560, 70),
  ];
  expect(flowing(lines)).toContain(`INGREDIENTS ${LIST_ALONE}`);
});

test('follows lines that curve round a can', () => {
  const lines = warp(list, (x, y) => [x, y + 60 - ((x - 310) / 210) ** 2 * 45]);
  expect(read(lines.reverse())).toBe(textOf(list));
});

test('reads text in each direction on one pack, the main one first', () => {
  const storage = paragraph(STORAGE);
  const sideways = warp(storage, (x, y) => [y + 460, 620 - x]);
  expect(read([...sideways, ...list])).toBe(`${textOf(list)}\n\n${textOf(storage)}`);
});

test.each([0, 90, 180, 270])('reads a list of one word a line, turned by %i°', (degrees) => {
  const lines = ['Ingredients:', 'Oats', 'Almonds', 'Honey', 'Raisins'].map((text, row) =>
    line(text, 100, 100 + row * SPACING),
  );
  expect(arrangePage(turn(pageOf(lines), degrees)).text).toBe(textOf(lines));
});

test("puts a table's amounts after their names", () => {
  expect(read(nutritionTable(100, 100))).toMatch(/^Energy 2010kJ\nTotal Fat 21g\nSaturates 9.8g\n/);
});

test('gives a lone short word the direction of the text round it', () => {
  const short = [
    line('Ingredients: wheat flour, sugar,', 100, 100),
    line('palm oil, salt, dried', 100, 126),
    line('egg', 100, 152),
  ];
  const sideways = warp(short, (x, y) => [y + 600, 620 - x]);
  expect(read([...paragraph(STORAGE), ...sideways])).toContain(textOf(short));
});

test('takes in a fragment that lies askew inside a list', () => {
  const whey = line('whey,', list[1].at(-1).box.x - 12, 139);
  expect(read([...list, whey]).split('\n\n')).toEqual([expect.stringContaining('whey,')]);
});

test("cuts a line that the recogniser ran on over a narrow gutter into the list's margin", () => {
  const lines = warp(list, (x, y) => [x + 200, y]);
  const joined = lines.map((words, row) =>
    row === 2 ? [...line('as sold per one', 130, 152, { space: 12 }), ...words] : words,
  );
  expect(read(joined)).toContain(textOf(list));
});

test('follows a list back to the margin below a table on its left', () => {
  const beside = paragraph(
    'Ingredients: wheat flour, sugar, palm oil, cocoa mass, glucose syrup, maize starch, barley malt extract, sea salt, sunflower oil, dried apple, oats, rice flour, raisins, dates,',
    { x: 360, width: 340 },
  );
  const lines = [
    ...nutritionTable(100, 100).slice(0, 2 * beside.length),
    ...beside,
    line('honey.', 100, 100 + beside.length * SPACING),
  ];
  expect(flowing(lines)).toContain('raisins, dates, honey.');
});

test.each([0, 0.5, 1])('lifts a heading that hangs in the margin, %d rows below the second', (rows) => {
  const lines = [...paragraph(LIST_ALONE, { x: 220 }), line('Ingredients', 100, 126 + rows * SPACING)];
  expect(flowing(readAcross(lines))).toBe(`Ingredients ${LIST_ALONE}`);
});

test('parts justified columns that stand no further apart than their words', () => {
  const columns = [BISCUIT, STORAGE].map((text, at) =>
    paragraph(text, { x: 100 + at * 336, width: 320, align: 'justify' }),
  );
  expect(flowing(readAcross(columns.flat()))).toBe(`${BISCUIT} ${STORAGE}`);
});
