import { expect, press, test } from './support/app';
import { storedPhotos } from './support/storage';

test('onboarding shows three panels, once', async ({ app, page }) => {
  await app.open('/', { onboardingDone: false });
  await expect(page.getByText('Photograph the ingredients')).toBeVisible();
  await press(page, 'Next');
  await expect(page.getByText('See each one marked')).toBeVisible();
  await press(page, 'Next');
  await expect(page.getByText('Get one rating')).toBeVisible();
  await press(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('acceptance 1: an empty History says so and leads to Scan', async ({ app, page }) => {
  await app.open();
  await press(page, 'History');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await press(page, 'Scan a label');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('acceptance 11: swiping to delete removes the scan and its photo', async ({ app, page }) => {
  await app.open();
  await app.scan(['Ingredients: sugar, whey, salt.']);
  await press(page, 'Back');
  await press(page, 'History');
  const row = page.getByTestId('history-row');
  await expect(row).toContainText('Not vegan');
  expect(await storedPhotos(page)).toHaveLength(1);

  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();

  await expect(page.getByText('No scans yet')).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});
