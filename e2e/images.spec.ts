import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from './support/app';
import { marksOnTheirWords } from './support/marks';
import { storedPhotos } from './support/storage';

const LIST = ['Ingredients: sugar, whey, salt.'];

/** A small PNG whose header claims a huge square. */
function claimingSize(png, edge) {
  for (const at of [16, 20]) png.writeUInt32BE(edge, at);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const USABLE = {
  'a JPEG turned by its EXIF': [
    'jpeg',
    (image) => sharp(image).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
  ],
  'an animated WebP': [
    'webp',
    async (image) =>
      sharp([image, await sharp(image).flip().toBuffer()], { join: { animated: true } }).webp(),
  ],
  'a PNG with a transparent ground': [
    'png',
    async (image) => {
      const ink = await sharp(image)
        .negate()
        .normalise({ lower: 0, upper: 100 })
        .extractChannel(0)
        .toBuffer();
      return sharp({ create: { width: 1200, height: 900, channels: 3, background: 'black' } })
        .joinChannel(ink)
        .png();
    },
  ],
  'a photo of 48 megapixels': ['jpeg', (image) => sharp(image).resize(8000, 6000).jpeg()],
};

for (const [name, [format, convert]] of Object.entries(USABLE)) {
  test(`${name} is read, and stored upright at no more than 1600 px`, async ({ app, page }) => {
    await app.open();
    const label = await app.print(LIST);
    await app.chooseFile(await (await convert(label.image)).toBuffer(), `image/${format}`);
    await app.finishScan();
    const photo = page.getByTestId('photo-card').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', name.includes('megapixels') ? 1600 : 1200);
    await expect
      .poll(() => marksOnTheirWords(page, label))
      .toEqual(['green:salt', 'green:sugar', 'red:whey']);
  });
}

test('a sideways label is shown upright, with its rectangles on its words', async ({ app, page }) => {
  await app.open();
  const label = await app.print([...LIST, 'Store in a cool and dry place.']);
  await app.chooseFile(await sharp(label.image).rotate(90).toBuffer());
  await app.finishScan();
  await expect(page.getByTestId('label-photo')).toHaveCSS('transform', 'matrix(0, -1, 1, 0, 0, 0)');
  await expect.poll(() => marksOnTheirWords(page, label)).toEqual(['green:salt', 'green:sugar', 'red:whey']);
});

test('a tiny crop of one line is read', async ({ app, page }) => {
  await app.open();
  await app.scan(LIST, { width: 240, height: 28, fontSize: 15 });
  await expect(page.getByTestId('rating')).toHaveText('Not vegan');
});

test('a corrupt, empty, truncated, oversized or non-image file cannot be used, and nothing is saved', async ({
  app,
  page,
}) => {
  await app.open();
  const { image } = await app.print(LIST);
  const files = [
    [Buffer.from('not a picture'), 'image/jpeg'],
    [Buffer.alloc(0), 'image/png'],
    [image.subarray(0, image.length * 0.7), 'image/jpeg'],
    [claimingSize(await sharp(image).png().toBuffer(), 20_000), 'image/png'],
    [Buffer.concat([image, Buffer.alloc(20 * 1024 * 1024)]), 'image/jpeg'],
    [Buffer.from('Ingredients: whey'), 'text/plain'],
  ];
  for (const [content, type] of files) {
    await app.chooseFile(content, type);
    await expect(page.getByRole('dialog')).toContainText("Image can't be used");
    await page.getByRole('button', { name: 'Retake' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  expect(await storedPhotos(page)).toEqual([]);
});

test('with photos not kept, Result shows the photo once and is complete without it', async ({
  app,
  page,
}) => {
  await app.open('/', { keepPhotos: false });
  await app.scan(LIST);
  await expect(page.getByTestId('photo-card').locator('img')).toHaveJSProperty('naturalWidth', 1200);
  expect(await storedPhotos(page)).toEqual([]);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Whey, Not vegan' })).toBeVisible();
  await expect(page.getByTestId('photo-card')).toHaveCount(0);
});
