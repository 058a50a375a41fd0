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

function connectedCells({ probabilities, width }: TextMap): number[][] {
  const unclaimed = new Uint8Array(probabilities.length);
  for (let cell = 0; cell < unclaimed.length; cell++)
    if (probabilities[cell] >= TEXT_THRESHOLD) unclaimed[cell] = 1;
  const groups: number[][] = [];
  for (let seed = unclaimed.indexOf(1); seed >= 0; seed = unclaimed.indexOf(1, seed)) {
    const group: number[] = [];
    const claim = (cell: number) => {
      if (!unclaimed[cell]) return;
      unclaimed[cell] = 0;
      group.push(cell);
    };
    claim(seed);
    for (const cell of group) {
      if (cell % width > 0) claim(cell - 1);
      if (cell % width < width - 1) claim(cell + 1);
      claim(cell - width);
      claim(cell + width);
    }
    groups.push(group);
  }
  return groups;
}

function mean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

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
  const cellWidth = map.region.w / map.width;
  const cellHeight = map.region.h / map.height;
  const isText = (cells: number[]) =>
    cells.length >= MIN_CELLS &&
    cells.reduce((sum, cell) => sum + map.probabilities[cell], 0) >= MIN_MEAN_PROBABILITY * cells.length;
  return connectedCells(map)
    .filter(isText)
    .map((cells) =>
      measureCore(
        new Float32Array(cells.map((cell) => map.region.x + ((cell % map.width) + 0.5) * cellWidth)),
        new Float32Array(
          cells.map((cell) => map.region.y + (Math.floor(cell / map.width) + 0.5) * cellHeight),
        ),
        cells.length * cellWidth * cellHeight,
      ),
    );
}

export function mergeCores(...cores: Core[]): Core {
  return measureCore(
    new Float32Array(cores.flatMap(({ xs, centreX }) => Array.from(xs, (x) => x + centreX))),
    new Float32Array(cores.flatMap(({ ys, centreY }) => Array.from(ys, (y) => y + centreY))),
    cores.reduce((sum, core) => sum + core.area, 0),
  );
}

/** Takes a core found on a photo turned clockwise back to the photo itself. */
export function turnedBack({ xs, ys, centreX, centreY, area }: Core, photoHeight: number): Core {
  return measureCore(
    ys.map((y) => y + centreY),
    xs.map((x) => photoHeight - x - centreX),
    area,
  );
}
