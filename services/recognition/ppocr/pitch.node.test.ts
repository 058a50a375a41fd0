import { plainSteps, squeezedSteps } from './pitch';

/** A line twenty times as long as it is high, with evenly spaced upright strokes. */
function line(height, strokes) {
  const width = 20 * height;
  const data = Uint8Array.from({ length: 4 * width * height }, (_, at) =>
    ((((at >> 2) % width) * strokes) / width) % 1 < 0.4 ? 30 : 220,
  );
  const spine = [0, width].map((x) => ({ x, y: height / 2 }));
  return [
    { data, width, height },
    { spine, down: { x: 0, y: height }, length: width, height },
  ];
}

test('squeezes print as far as its strokes allow, and never stretches it', () => {
  const [dense, wide, blank] = [120, 55, 0].map((strokes) => squeezedSteps(...line(40, strokes)));
  expect(dense).toBe(plainSteps(line(40, 0)[1]));
  expect(wide).toBeLessThan(0.8 * dense);
  expect(wide).toBeGreaterThan(1.5 * 55);
  expect(blank).toBeGreaterThan(dense / 2);
});

test('leaves alone a line too low for its strokes to be counted', () => {
  const [photo, ribbon] = line(10, 20);
  expect(squeezedSteps(photo, ribbon)).toBe(plainSteps(ribbon));
});
