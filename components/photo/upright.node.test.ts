import { uprightView } from './upright';

const UPRIGHT = [0.125, 0.5].map((x) => ({ x, y: 0.25, w: 0.25, h: 0.125 }));

function scanWith(boxes, width, height) {
  const words = boxes.map((box, index) => ({ start: 6 * index, end: 6 * index + 5, box }));
  const items = words.map(({ start, end, box }) => ({ start, end, boxes: [box] }));
  return [{ text: 'sugar honey', photo: { width, height, words } }, items];
}

test.each([
  ['upright print', 0, scanWith(UPRIGHT, 800, 600)],
  [
    'print that runs upwards',
    1,
    scanWith(
      [0.625, 0.25].map((y) => ({ x: 0.25, y, w: 0.125, h: 0.25 })),
      600,
      800,
    ),
  ],
  [
    'upside-down print',
    2,
    scanWith(
      [0.625, 0.25].map((x) => ({ x, y: 0.625, w: 0.25, h: 0.125 })),
      800,
      600,
    ),
  ],
  [
    'print that runs downwards',
    3,
    scanWith(
      [0.125, 0.5].map((y) => ({ x: 0.625, y, w: 0.125, h: 0.25 })),
      600,
      800,
    ),
  ],
])('%s takes %d quarter turns, and its boxes follow', (_, turns, [label, items]) => {
  const view = uprightView(label, items);
  expect(view).toMatchObject({ turns, photo: { width: 800, height: 600 } });
  expect(view.items.flatMap(({ boxes }) => boxes)).toEqual(UPRIGHT);
});

test('one word a line gives no direction, so the photo stays as it is', () => {
  const [label, items] = scanWith(
    [0.125, 0.5].map((y) => ({ x: 0.1, y, w: 0.3, h: 0.1 })),
    800,
    600,
  );
  expect(uprightView({ ...label, text: 'sugar\nhoney' }, items).turns).toBe(0);
});
