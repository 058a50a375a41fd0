import type { PreparedPhoto } from '../recognition/types';
import { checkPhotoSize, JPEG_QUALITY, planPhoto, refuseUndecodable } from './plan';
import { readBlob } from './read-blob';
import type { PhotoSource } from './types';

/** The manipulator's browser build scales in JavaScript on the page's thread, so this uses a canvas directly. */
export async function preparePhoto(source: PhotoSource): Promise<PreparedPhoto> {
  const file = await readBlob(source.uri).catch(refuseUndecodable);
  checkPhotoSize(source, file.size);
  const upright = await createImageBitmap(file).catch(refuseUndecodable);
  const { crop, size } = planPhoto(upright, source.region);

  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas to draw the photo on');
  // JPEG would turn a transparent ground black, under black print.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, crop.x, crop.y, crop.w, crop.h, 0, 0, size.width, size.height);
  upright.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), ...size };
}
