import { boxAround } from '@/label/layout/boxes';
import { centreOf, clamp, median, rotate, type Point } from '@/label/layout/maths';
import type { Box, PhotoGeometry } from '@/label/types';
import type { Size } from '@/services/photos/types';
import type { OutlinedItem } from './tilt';

/** A few short words are not blown up to fill the screen. In lines of print. */
const MIN_FRAME_WIDTH = 14;

export const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, w: width, h: height });

/** Where a box given as fractions of the photo falls, when the photo is drawn at `photo`. */
export function placeBox({ x, y, w, h }: Box, photo: Box): Box {
  return { x: photo.x + x * photo.w, y: photo.y + y * photo.h, w: w * photo.w, h: h * photo.h };
}

function gapBetween(a: Box, b: Box): number {
  const along = (start: 'x' | 'y', length: 'w' | 'h') =>
    Math.max(0, a[start] - b[start] - b[length], b[start] - a[start] - a[length]);
  return Math.hypot(along('x', 'w'), along('y', 'h'));
}

/** The usual height of a line of print, whichever way it runs. */
export function printHeight(boxes: Box[]): number {
  return median(boxes.map(({ w, h }) => Math.min(w, h)));
}

/** The part of the photo, in its pixels, that holds the items with some room around them. */
export function frameAround(items: OutlinedItem[], photo: PhotoGeometry): Box {
  const boxes = items.flatMap((item) => item.boxes).map((box) => placeBox(box, wholeOf(photo)));
  if (boxes.length === 0) return wholeOf(photo);
  const line = printHeight(
    items.flatMap((item) => item.outlines).map((box) => placeBox(box, wholeOf(photo))),
  );
  // The word just before the first item is usually the heading, which looks wrong cut in half.
  const heading = photo.words
    .filter(({ end }) => end <= items[0].start)
    .slice(-1)
    .map(({ box }) => placeBox(box, wholeOf(photo)))
    .filter((box) => gapBetween(box, boxes[0]) < 2 * line);
  const { x, y, w, h } = boxAround([...heading, ...boxes]);
  const across = Math.max(0.8 * line, (MIN_FRAME_WIDTH * line - w) / 2);
  const down = 1.2 * line;
  const [left, top] = [Math.max(0, x - across), Math.max(0, y - down)];
  const [right, bottom] = [Math.min(photo.width, x + w + across), Math.min(photo.height, y + h + down)];
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Where to draw the whole photo so that `frame` fills the view, leaving no more empty space than it must. */
export function placePhoto(photo: Size, frame: Box, view: Size): Box {
  const scale = Math.min(view.width / frame.w, view.height / frame.h);
  const [w, h] = [photo.width * scale, photo.height * scale];
  const offset = (centre: number, drawn: number, room: number) =>
    drawn <= room ? (room - drawn) / 2 : clamp(room / 2 - centre * scale, room - drawn, 0);
  return {
    x: offset(frame.x + frame.w / 2, w, view.width),
    y: offset(frame.y + frame.h / 2, h, view.height),
    w,
    h,
  };
}

/** The index of the item nearest to a point of the view and within `reach` of it, or null. */
export function itemNear(items: OutlinedItem[], photo: Box, point: Point, reach: number) {
  const hits = items.flatMap(({ outlines }, index) =>
    outlines.map((outline) => {
      const placed = placeBox(outline, photo);
      const { x, y } = centreOf(placed);
      const off = rotate({ x: point.x - x, y: point.y - y }, -outline.tilt);
      const gap = gapBetween(placed, { x: x + off.x, y: y + off.y, w: 0, h: 0 });
      return { index, gap, offCentre: Math.hypot(off.x / placed.w, off.y / placed.h) };
    }),
  );
  const [nearest] = hits
    .filter(({ gap }) => gap <= reach)
    .sort((a, b) => a.gap - b.gap || a.offCentre - b.offCentre);
  return nearest?.index ?? null;
}
