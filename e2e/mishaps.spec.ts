import { button, expect, press, test } from './support/app';
import { storedPhotos } from './support/storage';

const WHEY = ['Ingredients: sugar, whey, salt.'];
const UNSAVED = "This scan couldn't be saved";

test('a second tab waits, takes over when asked, and hands everything back when closed', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.scan(WHEY);
  const second = await context.newPage();
  await second.goto('/history');
  await expect(second.getByText('Open in another tab')).toBeVisible();

  await press(second, 'Use this tab');
  await expect(second.getByTestId('history-row')).toHaveCount(1);
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await press(second, 'Settings');
  await press(second, 'Get Premium');
  await press(second, 'Subscribe');
  await expect(second.getByText('Premium is active')).toBeVisible();

  // Headless tabs are all in sight, so the first is told that it is not.
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true, configurable: true }));
  await second.reload();
  await expect(button(second, 'Manage subscription')).toBeVisible();

  await second.close();
  await page.evaluate(() => delete document.hidden && document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('rating')).toHaveText('Not vegan');
  await press(page, 'Back');
  await expect(button(page, 'Take photo')).toBeVisible();
  await expect(button(page, /scans? left/)).toHaveCount(0);
  await app.scan(WHEY);
  expect(await storedPhotos(page)).toHaveLength(2);
});

test('a double click presses nothing that its first half brought up', async ({ app, page }) => {
  await app.open();
  await app.scan(WHEY);
  await button(page, 'Delete').dblclick({ delay: 60 });
  await press(page, 'Cancel');
  await button(page, 'Whey, Not vegan').click();
  await button(page, 'Back').last().dblclick({ delay: 60 });
  await button(page, 'Back').dblclick({ delay: 60 });
  await expect(button(page, 'Take photo')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a withdrawn camera and full storage are each explained, and cost nothing', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.open();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await app.scan(WHEY);
  await expect(page.getByText(UNSAVED)).toBeVisible();
  await press(page, 'Back');

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.scan(WHEY);
  await press(page, 'Back');
  await expect(button(page, /4 (free )?scans left/)).toBeVisible();
  expect(await storedPhotos(page)).toHaveLength(1);
});

test('with storage blocked, a scan still answers', async ({ app, page }) => {
  // The database runs in a worker, out of the page's reach.
  await page.route('**/wa-sqlite*.wasm', (route) => route.abort());
  await page.addInitScript(() => {
    const refuse = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
    for (const name of ['localStorage', 'indexedDB']) Object.defineProperty(window, name, { get: refuse });
    navigator.locks.request = async () => refuse();
  });
  await page.goto('/');
  for (const name of ['Next', 'Next', 'Continue']) await press(page, name);
  await app.scan(WHEY);
  await expect(page.getByTestId('rating')).toHaveText('Not vegan');
  await expect(page.getByText(UNSAVED)).toBeVisible();
  await expect(page.getByTestId('photo-card')).toBeVisible();
});

/** Runs in a worker, and holds the first of the database's pool of files open, as expo-sqlite does. */
async function startPool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const file = await pool.getFileHandle('first', { create: true });
  Object.assign(self, { held: await file.createSyncAccessHandle() });
}

test('History opens after a first visit that is slow to end, and had made only some files', async ({
  app,
  page,
  context,
}) => {
  const before = await context.newPage();
  await before.goto('/backend.json');
  const holder = before.waitForEvent('worker');
  await before.evaluate(
    () => void Object.assign(window, { kept: new Worker(URL.createObjectURL(new Blob())) }),
  );
  await (await holder).evaluate(startPool);

  const database = page.waitForEvent('worker', (worker) => !worker.url().includes('/ocr/'));
  await app.open('/history');
  await database;
  await page.waitForTimeout(1000);
  await before.close();
  await expect(page.getByText('No scans yet')).toBeVisible();
});
