import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MOST_TABS = 30;

/** Runs in the page: what is too small for a thumb, sticks out sideways, or takes Tab from a hidden screen. */
function layoutFaults() {
  const describe = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[inert]'),
    );
  const controls = shown('button, input, [role=link], [role=radio], [role=checkbox], [role=switch]');
  const small = controls.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
  const hidden = controls.filter((control) => control.closest('[aria-hidden=true]'));
  const wide = [...controls, ...shown('[dir=auto]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -0.5 || right > innerWidth + 0.5;
  });
  return Object.entries({ small, hidden, wide }).flatMap(([fault, all]) =>
    all.map((element) => `${fault}: ${describe(element)}`),
  );
}

/** Checks the screen as it stands, once `landmark` shows. Only colours differ in the dark. */
export async function audit(page: Page, landmark: Locator) {
  await expect(landmark).toBeVisible();
  const faults = await page.evaluate(layoutFaults);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    // Legacy mode opens no second page for each run, and the app has no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe.withRules('color-contrast') : axe.withTags(WCAG)
    ).analyze();
    faults.push(
      ...violations.map(
        ({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
      ),
    );
  }
  expect.soft(faults, String(landmark)).toEqual([]);
}

/** Reaches the control with Tab alone, checks that the focus shows, and presses the key. */
export async function operate(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const element = await control.elementHandle();
  for (let tabs = 0; !(await element.evaluate((each) => each.matches(':focus-visible'))); tabs++) {
    expect(tabs, `Tab never reaches ${control}`).toBeLessThan(MOST_TABS);
    await keyboard.press('Tab');
  }
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press(key);
}

/** Opens a dialog by keyboard and audits it. It must hold the focus, close on Escape and give the focus back. */
export async function tryDialog(opener: Locator) {
  const page = opener.page();
  const dialog = page.getByRole('dialog');
  await operate(opener, 'Space');
  await audit(page, dialog);
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await expect(dialog.locator(':focus:not([aria-hidden])')).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();
}
