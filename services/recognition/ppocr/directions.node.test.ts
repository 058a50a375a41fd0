import { findCores } from './cores';
import { ribbonsByDirection } from './directions';
import { boxAround, pointOn, turnedOver } from './ribbon';

const SIZE = { width: 600, height: 400 };

function ribbonsOf(...shapes) {
  const probabilities = Float32Array.from({ length: SIZE.width * SIZE.height }, (_, cell) =>
    Number(shapes.some((covers) => covers(cell % SIZE.width, Math.floor(cell / SIZE.width)))),
  );
  return ribbonsByDirection(
    findCores({ probabilities, ...SIZE, region: { x: 0, y: 0, w: SIZE.width, h: SIZE.height } }),
  );
}

const band = (left, right, middle) => (x, y) => x >= left && x < right && Math.abs(y + 0.5 - middle(x)) < 4;
const level = (left, right, y) => band(left, right, () => y);

test('follows a curved line', () => {
  const curve = (x) => 100 + ((x - 300) / 50) ** 2;
  const [[ribbon]] = ribbonsOf(band(50, 550, curve));
  for (const along of [0.05, 0.3, 0.5, 0.95]) {
    const { x, y } = pointOn(ribbon, along, 0);
    expect(Math.abs(y - curve(x))).toBeLessThan(2);
  }
});

test('joins the pieces of a line, but not columns or the next line', () => {
  const [ribbons] = ribbonsOf(
    level(20, 150, 50),
    level(160, 300, 50),
    level(360, 580, 50),
    level(20, 300, 74),
  );
  expect(ribbons.map((ribbon) => Math.round(pointOn(ribbon, 0.5, 0).x))).toEqual([160, 470, 160]);
});

test('keeps lines that run across the others in a group of their own', () => {
  const standing = (x, y) => level(100, 300, 550)(y, x);
  const groups = ribbonsOf(level(20, 500, 50), level(20, 500, 80), standing);
  expect(groups.map((group) => group.length)).toEqual([2, 1]);
});

test('boxes the same stretch from either end, inside the photo', () => {
  const [[ribbon]] = ribbonsOf(level(0, 400, 5));
  const box = boxAround(ribbon, { from: 0, to: 0.25 }, SIZE);
  expect(box).toMatchObject({ x: 0, y: 0 });
  expect(boxAround(turnedOver(ribbon), { from: 0.75, to: 1 }, SIZE)).toEqual(box);
});
