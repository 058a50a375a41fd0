import type { PreparedPhoto } from '../recognition/types';
import { checkPhotoSize, JPEG_QUALITY, planPhoto, refuseUndecodable } from './plan';
import { createCanvas, encodeJpeg, readBlob } from './blobs';
import type { PhotoSource } from './types';

/** The manipulator's browser build scales in JavaScript on the page's thread, so this uses a canvas directly. */
export async function preparePhoto(source: PhotoSource): Promise<PreparedPhoto> {
  const file = await readBlob(source.uri).catch(refuseUndecodable);
  checkPhotoSize(source, file.size);
  const upright = await createImageBitmap(file).catch(refuseUndecodable);
  const { crop, size } = planPhoto(upright, source.region);

  const { canvas, context } = createCanvas(size);
  // JPEG would turn a transparent ground black, under black print.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, crop.x, crop.y, crop.w, crop.h, 0, 0, size.width, size.height);
  upright.close();

  return { uri: await encodeJpeg(canvas, JPEG_QUALITY), ...size };
}
