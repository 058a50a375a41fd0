import type { Browser } from '@playwright/test';

/**
 * Prints lines of text on a plain pack and photographs it. Returns the JPEG, its size, and each word's
 * box in pixels, without the punctuation around it.
 */
export async function printLabel(browser: Browser, lines: string[], options = {}) {
  const { width = 1200, height = 900, fontSize = 44, font = 'Arial, sans-serif', left, top } = options;
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #f1e9d6">
      <p style="font: ${fontSize}px/1.35 ${font}; color: #26211a; white-space: pre; margin: 0;
        ${left === undefined ? '' : `position: fixed; left: ${left}px; top: ${top}px`}"></p>
    </body>`);
  const words = await page.locator('p').evaluate((paragraph, text) => {
    const node = paragraph.appendChild(document.createTextNode(text));
    return [...text.matchAll(/[\p{L}\d]+/gu)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { x, y, width, height } = range.getBoundingClientRect();
      return { text: word, box: { x, y, width, height } };
    });
  }, lines.join('\n'));
  const image = await page.screenshot({ type: 'jpeg', quality: 92 });
  await page.close();
  return { image, width, height, words };
}
