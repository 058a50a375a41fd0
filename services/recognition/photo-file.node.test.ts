import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const LINES = [
  'Ingredients: sugar, wheat flour, rapeseed oil, whey powder,',
  'barley syrup, salt, gelatine, apple pectin, paprika, spelt,',
  'glucose, poppy seeds, turmeric, ginger, black pepper',
];
const folder = mkdtempSync(join(tmpdir(), 'recognition-'));
const answers = {};
const inkOf = {};

/** Prints each word by itself, so that the box of its ink is known. */
async function renderLabel(size) {
  const layers = [];
  for (const [row, line] of LINES.entries()) {
    let x = size;
    for (const text of line.split(' ')) {
      const svg = `<svg width="${12 * size}" height="${2 * size}"><text x="4" y="${1.2 * size}" font-family="Arial, sans-serif" font-size="${size}">${text}</text></svg>`;
      const { data, info } = await sharp(Buffer.from(svg)).trim().png().toBuffer({ resolveWithObject: true });
      const y = Math.round((2 + 1.35 * row) * size) - info.trimOffsetTop;
      layers.push({ input: data, left: x, top: y, text, box: { x, y, w: info.width, h: info.height } });
      x += info.width + Math.round(0.4 * size);
    }
  }
  const paper = { width: 34 * size, height: 24 * size, channels: 3, background: '#f2ead8' };
  return { png: await sharp({ create: paper }).composite(layers).png().toBuffer(), words: layers };
}

/** The runtime's threads cannot start inside Jest. A process of its own also shows that it exits by itself. */
function recogniseAll(names) {
  const script = `
    const { recognisePhotoFile } = require(${JSON.stringify(join(__dirname, 'node.ts'))});
    Promise.all(process.argv.slice(1).map((path) => recognisePhotoFile(path).catch(({ name, reason }) => ({ name, reason }))))
      .then((answers) => console.log(JSON.stringify(answers)));`;
  const paths = names.map((name) => join(folder, name));
  const run = spawnSync(process.execPath, ['-r', 'tsx/cjs', '-e', script, ...paths], { timeout: 170_000 });
  if (run.status !== 0) throw new Error(`The recogniser did not end cleanly: ${run.stderr}`);
  JSON.parse(run.stdout).forEach((answer, index) => (answers[names[index]] = answer));
}

beforeAll(async () => {
  const [small, large] = [await renderLabel(18), await renderLabel(44)];
  Object.assign(inkOf, { small: small.words, large: large.words });
  const files = {
    small: small.png,
    large: large.png,
    sideways: await sharp(small.png).rotate(90).toBuffer(),
    'upside down': await sharp(small.png).rotate(180).toBuffer(),
    pixel: await sharp(small.png).resize(1, 1).toBuffer(),
    corrupt: 'not an image',
    huge: Buffer.alloc(21 * 1024 * 1024),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  recogniseAll([...Object.keys(files), 'absent']);
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true }));

const linesOf = (name) => answers[name].blocks.flatMap((block) => block.lines.map((line) => line.words));

function overlap(a, b) {
  const common = (start, size) =>
    Math.max(0, Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]));
  const shared = common('x', 'w') * common('y', 'h');
  return shared / (a.w * a.h + b.w * b.h - shared);
}

test.each(['small', 'large', 'sideways', 'upside down'])('reads every word and comma of %s print', (name) => {
  const lines = linesOf(name).map((words) => words.map((word) => word.text).join(' '));
  expect(lines.sort()).toEqual([...LINES].sort());
});

test.each(['small', 'large'])('boxes the words of %s print', (name) => {
  const boxes = linesOf(name).flatMap((words) => words.map((word) => word.box));
  const overlaps = inkOf[name].map((word) => Math.max(...boxes.map((box) => overlap(box, word.box))));
  expect(overlaps.filter((share) => share >= 0.6).length / overlaps.length).toBeGreaterThanOrEqual(0.95);
});

test('finds nothing in a single pixel', () => {
  expect(answers.pixel).toEqual({ width: 1, height: 1, blocks: [] });
});

test.each([
  ['corrupt', 'unreadable'],
  ['huge', 'too_large'],
  ['absent', 'missing'],
])('refuses a file that is %s', (name, reason) => {
  expect(answers[name]).toEqual({ name: 'PhotoFileError', reason });
});
