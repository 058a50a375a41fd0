import type { Size } from './types';

export async function readBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

/** Gives an object URL. `toBlob` would wait for idle time, up to a second while a spinner or a video runs. */
export async function encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<string> {
  return URL.createObjectURL(await readBlob(canvas.toDataURL('image/jpeg', quality)));
}

export function createCanvas({ width, height }: Size) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw the photo on');
  return { canvas, context };
}
