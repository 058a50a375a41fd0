import { type Core, findCores } from './cores';
import type { Networks } from './networks';
import { emptyPlanes, type Raster, samplePixel } from './raster';

const DETECTION_EDGE = 1600;
const MAX_ENLARGEMENT = 1.5;
/** The detector takes only multiples of this. */
const GRID = 32;

export async function detectCores(photo: Raster, networks: Networks): Promise<Core[]> {
  const scale = Math.min(MAX_ENLARGEMENT, DETECTION_EDGE / Math.max(photo.width, photo.height));
  const [width, height] = [photo.width, photo.height].map(
    (side) => GRID * Math.max(1, Math.round((side * scale) / GRID)),
  );
  const cellWidth = photo.width / width;
  const cellHeight = photo.height / height;
  const image = emptyPlanes(width, height);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      samplePixel(photo, (x + 0.5) * cellWidth, (y + 0.5) * cellHeight, image, y * width + x);
  return findCores({ probabilities: await networks.detect(image), width, height, cellWidth, cellHeight });
}
