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

export function turnedClockwise({ data, width, height }: Raster): Raster {
  const turned = new Uint8Array(data.length);
  for (let y = 0, from = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const to = 4 * (x * height + height - 1 - y);
      for (let channel = 0; channel < 4; channel++) turned[to + channel] = data[from++];
    }
  return { data: turned, width: height, height: width };
}
