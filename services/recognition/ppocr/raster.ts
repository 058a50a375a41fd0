/** RGBA pixels, row by row. */
export interface Raster {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** What both networks take: planes of blue, green and red, each value from -1 to 1. */
export interface Planes {
  data: Float32Array;
  width: number;
  height: number;
}

const OUTLIER_SHARE = 0.005;
const GOOD_CONTRAST = 150;
const MAX_GAIN = 8;

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export function emptyPlanes(width: number, height: number): Planes {
  return { data: new Float32Array(3 * width * height), width, height };
}

/** Fills pixel `index` of `target` with the colour at a point of the photo, between pixels too. */
export function samplePixel(photo: Raster, x: number, y: number, target: Planes, index: number): void {
  const { data, width, height } = photo;
  const exactX = clamp(x - 0.5, 0, width - 1);
  const exactY = clamp(y - 0.5, 0, height - 1);
  const column = exactX | 0;
  const row = exactY | 0;
  const rightShare = exactX - column;
  const lowerShare = exactY - row;
  const right = rightShare > 0 ? 4 : 0;
  const below = lowerShare > 0 ? 4 * width : 0;
  const planeSize = target.width * target.height;
  for (let plane = 0, at = 4 * (row * width + column) + 2; plane < 3; plane++, at--) {
    const upper = data[at] + (data[at + right] - data[at]) * rightShare;
    const lower = data[at + below] + (data[at + below + right] - data[at + below]) * rightShare;
    target.data[plane * planeSize + index] = (upper + (lower - upper) * lowerShare) / 127.5 - 1;
  }
}

function brightnessRange({ data }: Raster): [number, number] {
  const levels = new Uint8Array(Math.ceil(data.length / 4 / 13));
  for (let sample = 0; sample < levels.length; sample++) {
    const at = sample * 13 * 4;
    levels[sample] = (data[at] + 2 * data[at + 1] + data[at + 2]) / 4;
  }
  levels.sort();
  const outliers = Math.floor(levels.length * OUTLIER_SHARE);
  return [levels[outliers], levels[levels.length - 1 - outliers]];
}

/** The detector misses lines in a dim or washed-out photo, so such a photo is spread over the full range. */
export function withFullContrast(photo: Raster): Raster {
  const [darkest, brightest] = brightnessRange(photo);
  if (brightest - darkest > GOOD_CONTRAST) return photo;
  const gain = Math.min(MAX_GAIN, 255 / (brightest - darkest));
  const middle = (darkest + brightest) / 2;
  const data = new Uint8ClampedArray(photo.data.length);
  for (let at = 0; at < data.length; at++) data[at] = 128 + (photo.data[at] - middle) * gain;
  return { ...photo, data };
}
