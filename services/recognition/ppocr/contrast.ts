import { clamp, type Planes } from './raster';

/** The side of the squares over which light is measured. Both sides of an image must be multiples of it. */
const PATCH = 32;
/** The standard deviation that a neighbourhood is raised to. */
const CONTRAST = 0.5;
const MAX_GAIN = 5;

/** The mean of each value of a grid and its eight neighbours. */
function smoothed(grid: Float32Array, columns: number): Float32Array {
  const rows = grid.length / columns;
  return grid.map((_, at) => {
    let sum = 0;
    for (const down of [-1, 0, 1])
      for (const right of [-1, 0, 1]) {
        const row = clamp(Math.floor(at / columns) + down, 0, rows - 1);
        sum += grid[row * columns + clamp((at % columns) + right, 0, columns - 1)];
      }
    return sum / 9;
  });
}

/** Spreads a value for each patch smoothly over its pixels. */
function spread(grid: Float32Array, width: number, height: number): Float32Array {
  const columns = width / PATCH;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = clamp(y / PATCH - 0.5, 0, height / PATCH - 1);
    const [upper, lower] = [Math.floor(row) * columns, Math.ceil(row) * columns];
    const valueAt = (column: number) => {
      const at = clamp(column, 0, columns - 1);
      return grid[upper + at] + (grid[lower + at] - grid[upper + at]) * (row % 1);
    };
    for (let column = -1; column < columns; column++) {
      const left = valueAt(column);
      const slope = (valueAt(column + 1) - left) / PATCH;
      const start = (column + 0.5) * PATCH;
      for (let x = Math.max(0, start); x < Math.min(width, start + PATCH); x++)
        values[y * width + x] = left + slope * (x - start);
    }
  }
  return values;
}

/** The detector misses lines in shade and glare, so each neighbourhood is centred on grey and given contrast. */
export function evenOut({ data, width, height }: Planes): void {
  const columns = width / PATCH;
  const size = width * height;
  const planes = [0, 1, 2].map((plane) => data.subarray(plane * size, (plane + 1) * size));
  const variances = new Float32Array(size / PATCH ** 2);
  const means = planes.map((plane) =>
    variances.map((_, patch) => {
      const corner = (Math.floor(patch / columns) * width + (patch % columns)) * PATCH;
      let sum = 0;
      let squares = 0;
      for (let row = corner; row < corner + PATCH * width; row += width)
        for (let at = row; at < row + PATCH; at++) {
          sum += plane[at];
          squares += plane[at] * plane[at];
        }
      const mean = sum / PATCH ** 2;
      variances[patch] += Math.max(0, squares / PATCH ** 2 - mean * mean) / planes.length;
      return mean;
    }),
  );
  const gainFor = (variance: number) => clamp(CONTRAST / Math.sqrt(variance), 1, MAX_GAIN);
  const gains = spread(smoothed(variances, columns).map(gainFor), width, height);
  planes.forEach((plane, index) => {
    const centres = spread(smoothed(means[index], columns), width, height);
    for (let at = 0; at < size; at++) plane[at] = (plane[at] - centres[at]) * gains[at];
  });
}
