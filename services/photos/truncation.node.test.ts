import sharp from 'sharp';
import { isTruncated } from './truncation';

const picture = () =>
  sharp(Buffer.from(Array.from({ length: 48 * 48 }, (_, at) => (at * at) % 251)), {
    raw: { width: 48, height: 48, channels: 1 },
  });

async function jpegWithThumbnail() {
  const jpeg = await picture().jpeg().toBuffer();
  const length = jpeg.length + 2;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, length >> 8, length),
    jpeg,
    jpeg.subarray(2),
  ]);
}

test.each([
  ['a JPEG', () => picture().jpeg().toBuffer()],
  ['a progressive JPEG', () => picture().jpeg({ progressive: true }).toBuffer()],
  ['a JPEG with a thumbnail', jpegWithThumbnail],
  ['a PNG', () => picture().png().toBuffer()],
  ['a WebP', () => picture().webp().toBuffer()],
])('%s is whole with or without a trailer, and truncated wherever it is cut', async (_, encode) => {
  const file = await encode();
  expect([file, Buffer.concat([file, Buffer.alloc(99, 0xff)])].map(isTruncated)).toEqual([false, false]);
  const lengths = Array.from({ length: file.length - 4 }, (__, at) => at + 4);
  expect(lengths.filter((length) => !isTruncated(file.subarray(0, length)))).toEqual([]);
});

test('another format is left to the decoder', async () => {
  expect(isTruncated(await picture().gif().toBuffer())).toBe(false);
});
