import type { Box } from '@/label/types';

/** The detector's answer: a grid of cells laid over a region of the photo. */
export interface TextMap {
  probabilities: Float32Array;
  width: number;
  height: number;
  region: Box;
}

/** The thin band that the detector draws along the middle of a line of text, in the photo's pixels. */
export interface Core {
  /** Of each cell, from the centre. */
  xs: Float32Array;
  ys: Float32Array;
  centreX: number;
  centreY: number;
  area: number;
  /** Of the long axis, in radians. It does not say which way the text runs. */
  angle: number;
  /** Length over thickness. */
  elongation: number;
}

const TEXT_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_CELLS = 12;

function connectedCells({ probabilities, width }: TextMap): Int32Array[] {
  const unclaimed = new Uint8Array(probabilities.length);
  for (let cell = 0; cell < unclaimed.length; cell++)
    if (probabilities[cell] >= TEXT_THRESHOLD) unclaimed[cell] = 1;
  const claimed = new Int32Array(unclaimed.length);
  let count = 0;
  const claim = (cell: number) => {
    unclaimed[cell] = 0;
    claimed[count++] = cell;
  };
  const groups: Int32Array[] = [];
  for (let seed = unclaimed.indexOf(1); seed >= 0; seed = unclaimed.indexOf(1, seed)) {
    const start = count;
    claim(seed);
    for (let next = start; next < count; next++) {
      const cell = claimed[next];
      if (cell % width > 0 && unclaimed[cell - 1]) claim(cell - 1);
      if (cell % width < width - 1 && unclaimed[cell + 1]) claim(cell + 1);
      if (cell >= width && unclaimed[cell - width]) claim(cell - width);
      if (cell + width < unclaimed.length && unclaimed[cell + width]) claim(cell + width);
    }
    groups.push(claimed.subarray(start, count));
  }
  return groups;
}

function mean(values: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

const shifted = (values: Float32Array, distance: number) => values.map((value) => value + distance);

/** Takes over `xs` and `ys`, which start as positions on the photo. */
function measureCore(xs: Float32Array, ys: Float32Array, area: number): Core {
  const centreX = mean(xs);
  const centreY = mean(ys);
  let spreadX = 0;
  let spreadY = 0;
  let covariance = 0;
  for (let index = 0; index < xs.length; index++) {
    const x = (xs[index] -= centreX);
    const y = (ys[index] -= centreY);
    spreadX += x * x;
    spreadY += y * y;
    covariance += x * y;
  }
  const spread = spreadX + spreadY;
  const imbalance = Math.hypot(spreadX - spreadY, 2 * covariance);
  return {
    xs,
    ys,
    centreX,
    centreY,
    area,
    angle: Math.atan2(2 * covariance, spreadX - spreadY) / 2,
    elongation: Math.sqrt((spread + imbalance) / Math.max(1, spread - imbalance)),
  };
}

export function findCores(map: TextMap): Core[] {
  const { probabilities, width, region } = map;
  const cellWidth = region.w / width;
  const cellHeight = region.h / map.height;
  return connectedCells(map).flatMap((cells) => {
    if (cells.length < MIN_CELLS) return [];
    const xs = new Float32Array(cells.length);
    const ys = new Float32Array(cells.length);
    let total = 0;
    for (let index = 0; index < cells.length; index++) {
      xs[index] = region.x + ((cells[index] % width) + 0.5) * cellWidth;
      ys[index] = region.y + (Math.floor(cells[index] / width) + 0.5) * cellHeight;
      total += probabilities[cells[index]];
    }
    const isText = total >= MIN_MEAN_PROBABILITY * cells.length;
    return isText ? [measureCore(xs, ys, cells.length * cellWidth * cellHeight)] : [];
  });
}

export function mergeCores(first: Core, second: Core): Core {
  const joined = (offsets: 'xs' | 'ys', centre: 'centreX' | 'centreY') => {
    const [head, tail] = [first, second].map((core) => shifted(core[offsets], core[centre]));
    const positions = new Float32Array(head.length + tail.length);
    positions.set(head);
    positions.set(tail, head.length);
    return positions;
  };
  return measureCore(joined('xs', 'centreX'), joined('ys', 'centreY'), first.area + second.area);
}

/** Takes a core found on a photo turned clockwise back to the photo itself. */
export function turnedBack({ xs, ys, centreX, centreY, area }: Core, photoHeight: number): Core {
  return measureCore(
    shifted(ys, centreY),
    xs.map((x) => photoHeight - x - centreX),
    area,
  );
}
