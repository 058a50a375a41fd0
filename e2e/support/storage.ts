import type { Page } from '@playwright/test';

/** The names of the photos that the app has stored in this browser. */
export function storedPhotos(page: Page) {
  return page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'photos')) return [];
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await settled(indexedDB.open('photos'));
    const names = await settled(db.transaction('photos').objectStore('photos').getAllKeys());
    db.close();
    return names;
  });
}
