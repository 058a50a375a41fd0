import { planPhoto } from './plan';

test.each([
  ['a large photo shrinks to 1600 px', [6000, 8000], [1200, 1600]],
  ['a small one keeps its size', [800, 600], [800, 600]],
  ['one line grows to what ML Kit accepts', [240, 16], [960, 64]],
  ['a sliver never passes 1600 px or vanishes', [9000, 1], [1600, 1]],
])('%s', (_, [width, height], expected) => {
  expect(Object.values(planPhoto({ width, height }).size)).toEqual(expected);
});

test('a region is cut before scaling, and never reaches outside the photo', () => {
  expect(planPhoto({ width: 3001, height: 4001 }, { x: 0.5, y: 0.75, w: 0.5, h: 0.25 })).toEqual({
    crop: { x: 1500, y: 3000, w: 1501, h: 1001 },
    size: { width: 1501, height: 1001 },
  });
});
