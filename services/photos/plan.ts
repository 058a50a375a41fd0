import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE, MAX_PHOTO_PIXELS } from '@/config/photo';
import type { Box } from '@/label/types';
import { UnusableImageError, type Size } from './types';

export const JPEG_QUALITY = 0.92;

/** ML Kit refuses an image with a side under 32 px, which a crop of one line can have. */
const MIN_EDGE = 64;
const WHOLE: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Refuses a photo before any memory is spent on decoding it. */
export function checkPhotoSize({ width, height }: Size, bytes: number) {
  if (bytes > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS) throw new UnusableImageError('Too large');
}

export function refuseUndecodable(): never {
  throw new UnusableImageError('Not decodable');
}

/** The pixels to cut from an upright photo, and the size to scale them to. Cutting first keeps small print sharp. */
export function planPhoto({ width, height }: Size, region = WHOLE): { crop: Box; size: Size } {
  const x = Math.floor(region.x * width);
  const y = Math.floor(region.y * height);
  const w = Math.min(width - x, Math.ceil(region.w * width));
  const h = Math.min(height - y, Math.ceil(region.h * height));
  const scale = Math.min(MAX_PHOTO_EDGE / Math.max(w, h), Math.max(1, MIN_EDGE / Math.min(w, h)));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { crop: { x, y, w, h }, size: { width: scaled(w), height: scaled(h) } };
}
