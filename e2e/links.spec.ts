import { expect, test } from './support/app';

test('a link that leads nowhere says so, in the theme of the system', async ({ app, page }) => {
  await app.open('/nowhere');
  const title = page.getByRole('heading', { name: 'Nothing here' });
  await expect(title).toHaveCSS('color', 'rgb(17, 24, 39)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(249, 250, 251)');
  await expect(page.getByRole('button', { name: 'Scan a label' })).toHaveCSS(
    'background-color',
    'rgb(16, 185, 129)',
  );
});
