import type { Page } from '@playwright/test';

export const marks = (page: Page, status = '') => page.locator(`[data-testid^="mark:${status}"]`);

function overlap(a, b) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  const shared = Math.max(0, across) * Math.max(0, down);
  return shared / (a.width * a.height + b.width * b.height - shared);
}

/**
 * Measures on the screen how well each rectangle covers the printed word that it names, as intersection over
 * union. The photo is taken to be cut from the label at `crop`, and the label's words to be all different.
 */
export async function markFits(page: Page, label, crop = { x: 0, y: 0, width: label.width }) {
  const { photo, drawn } = await page.evaluate(() => ({
    photo: document.querySelector('[data-testid="photo-card"] img').getBoundingClientRect().toJSON(),
    drawn: [...document.querySelectorAll('[data-testid="photo-card"] [data-testid^="mark:"]')].map(
      (mark) => ({
        name: mark.getAttribute('data-testid').slice('mark:'.length),
        box: mark.getBoundingClientRect().toJSON(),
      }),
    ),
  }));
  const scale = photo.width / crop.width;
  const onScreen = ({ x, y, width, height }) => ({
    x: photo.x + (x - crop.x) * scale,
    y: photo.y + (y - crop.y) * scale,
    width: width * scale,
    height: height * scale,
  });
  return drawn.map(({ name, box }) => {
    const word = label.words.find(({ text }) => text === name.split(':')[1]);
    return { name, fit: word ? overlap(box, onScreen(word.box)) : 0 };
  });
}

/** The names, as `red:whey`, of the rectangles that lie on their words. */
export async function marksOnTheirWords(page: Page, label, crop = undefined) {
  return (await markFits(page, label, crop))
    .map(({ name, fit }) => (fit >= 0.6 ? name : `${name} (off its word)`))
    .sort();
}
