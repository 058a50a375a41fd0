import { captureRef } from 'react-native-view-shot';
import { readBlob } from '../photos/blobs';
import { IMAGE_NAME, IMAGE_OPTIONS, IMAGE_TYPE, type Sharing } from './types';

/** False when the browser has no share sheet for files, or refuses to open it. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export function createSharing(): Sharing {
  return {
    async share(view, text) {
      const image = await captureRef(view, { ...IMAGE_OPTIONS, result: 'data-uri' });
      const files = [new File([await readBlob(image)], IMAGE_NAME, { type: IMAGE_TYPE })];
      if (await offer(text === null ? { files } : { files, text })) return 'offered';

      Object.assign(document.createElement('a'), { href: image, download: IMAGE_NAME }).click();
      if (text === null) return 'downloaded';
      try {
        await navigator.clipboard.writeText(text);
        return 'copied';
      } catch {
        // The summary is drawn in the image too.
        return 'downloaded';
      }
    },
    // The image is only ever in memory.
    discard() {},
  };
}
