import { guideIn, regionUnder } from '@/components/scan/guide';
import { button, expect, test } from './support/app';
import { marksOnTheirWords } from './support/marks';
import { storedPhotos } from './support/storage';

test('acceptance 2: a photographed list with whey is Not vegan, with whey boxed in red', async ({
  app,
  page,
}) => {
  const label = await app.holdUp(['Ingredients: sugar, whey, salt.']);
  await app.open();
  await button(page, 'Take photo').dblclick();
  await app.finishScan();

  await expect(page.getByTestId('rating')).toHaveText('Not vegan');
  await expect(page.getByTestId('rating-banner')).toContainText('Contains whey');
  const screen = page.viewportSize();
  const region = regionUnder(guideIn(screen, { top: 0, bottom: 0 }), screen, label, 'contain');
  const crop = { x: region.x * label.width, y: region.y * label.height, width: region.w * label.width };
  await expect
    .poll(() => marksOnTheirWords(page, label, crop))
    .toEqual(['green:salt', 'green:sugar', 'red:whey']);
  await expect(page.locator('video')).toHaveCount(0);
  expect(await storedPhotos(page)).toHaveLength(1);
  await button(page, 'Back').click();
  await expect(button(page, '4 scans left today')).toHaveText(/4 left/);
});

test('acceptance 3: a gallery image with lecithin is Possibly vegan, with lecithin in orange', async ({
  app,
  page,
}) => {
  await app.open();
  const label = await app.scan(['Ingredients: flour, lecithin.']);
  await expect(page.getByTestId('rating')).toHaveText('Possibly vegan');
  await expect.poll(() => marksOnTheirWords(page, label)).toEqual(['green:flour', 'orange:lecithin']);
});

test('acceptance 4: a list of plants is Vegan, with no red or orange, also after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  const label = await app.scan(['Ingredients: water, tomatoes,', 'onion, garlic, salt.']);
  await page.reload();
  await expect(page.getByTestId('rating')).toHaveText('Vegan');
  await expect(page.getByTestId('photo-card').locator('img')).toBeVisible();
  await expect
    .poll(() => marksOnTheirWords(page, label))
    .toEqual(['green:garlic', 'green:onion', 'green:salt', 'green:tomatoes', 'green:water']);
});

test('acceptance 5: a photo with no text finds no list and saves nothing', async ({ app, page }) => {
  await app.open();
  await app.scan([]);
  await expect(page.getByRole('dialog')).toContainText('No ingredient list found');
  await button(page, 'Retake').click();
  await expect(button(page, '5 scans left today')).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('acceptance 7: Scan explains itself, and a gallery scan succeeds', async ({ app, page }) => {
    await app.open();
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
    await expect(button(page, 'Take photo')).toHaveCount(0);
    await button(page, 'Open settings').click();
    await expect(page.getByRole('alert')).toContainText('address bar');

    const label = await app.scan(['Ingredients: oats, honey.']);
    await expect(page.getByTestId('rating')).toHaveText('Not vegan');
    await expect.poll(() => marksOnTheirWords(page, label)).toEqual(['green:oats', 'red:honey']);
  });
});

test.describe('while the recogniser is slow to load', () => {
  test.use({ serviceWorkers: 'block' });
  let release;

  test.beforeEach(async ({ app, page, context }) => {
    const held = new Promise((resolve) => (release = resolve));
    await context.route('**/ocr/**', async (route) => {
      await held;
      await route.continue().catch(() => undefined);
    });
    await app.open();
    await app.chooseFile((await app.print(['Ingredients: sugar, whey.'])).image);
    await expect(page.getByText('Reading the label')).toBeVisible();
  });

  const leavings = {
    async Cancel(page) {
      await expect(page.getByText('Taking longer than usual')).toBeVisible();
      await button(page, 'Cancel').click();
    },
    "the browser's Back, then Forward": async (page) => {
      await page.goBack();
      await expect(button(page, 'Take photo')).toBeVisible();
      await page.goForward();
    },
    'a reload': (page) => page.reload(),
  };

  for (const [name, leave] of Object.entries(leavings)) {
    test(`${name} returns to Scan, and only the next scan is saved`, async ({ app, page }) => {
      await leave(page);
      release();
      await expect(button(page, 'Take photo')).toBeEnabled();
      await app.scan(['Ingredients: rice, salt.']);
      await expect(page.getByTestId('rating')).toHaveText('Vegan');
      expect(await storedPhotos(page)).toHaveLength(1);
    });
  }
});

test.describe('without the offline cache', () => {
  test.use({ serviceWorkers: 'block' });

  test('a scan outlives the failure of the load that it waited for', async ({ app, page, context }) => {
    const firstLoad = new Promise((hold) => context.route('**/ocr/page-worker.js', hold, { times: 1 }));
    await app.open();
    await app.chooseFile((await app.print(['Ingredients: sugar, whey.'])).image);
    await expect(page.getByText('Reading the label')).toBeVisible();
    await expect(page.locator('img[src^="blob:"]')).toBeVisible();
    await (await firstLoad).abort();
    await app.finishScan();
    await expect(page.getByTestId('rating')).toHaveText('Not vegan');
  });

  test('a recogniser that cannot load says so, and works at the next try', async ({ app, page, context }) => {
    await context.route('**/ocr/**', (route) => route.abort());
    await app.open();
    await app.scan(['Ingredients: rice, salt.']);
    await expect(page.getByRole('dialog')).toContainText("Couldn't read the photo");
    await context.unrouteAll();
    await button(page, 'Retake').click();
    await app.scan(['Ingredients: rice, salt.']);
    await expect(page.getByTestId('rating')).toHaveText('Vegan');
  });
});
