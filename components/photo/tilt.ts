import { centreOf, clamp, median, sum } from '@/label/layout/maths';
import type { Box, LabelItem, PhotoGeometry } from '@/label/types';
import { placeBox, wholeOf } from './framing';

/** A rectangle that is drawn turned about its centre by `tilt`, in clockwise radians. */
export interface Outline extends Box {
  tilt: number;
}

export interface OutlinedItem extends LabelItem {
  /** One for each of `boxes`, as fractions of the photo. */
  outlines: Outline[];
}

/** Ascenders and descenders alone can tilt a level line by this much. */
const LEVEL = 0.035;
const STEEPEST = 0.6;
/** How far beyond a box its line is followed, in heights of the print. A curved line turns further on. */
const REACH = 6;

/** The words of each line, in the photo's pixels. */
function linesOf(text: string, photo: PhotoGeometry) {
  const lines: { start: number; end: number; words: Box[] }[] = [];
  for (const { start, end, box } of photo.words) {
    const line = lines.at(-1);
    const word = placeBox(box, wholeOf(photo));
    if (!line || text.slice(line.end, start).includes('\n')) lines.push({ start, end, words: [word] });
    else Object.assign(line, { end }).words.push(word);
  }
  return lines;
}

/** The angle of the straight line that best fits the words' centres. */
function slantOf(words: Box[]): number {
  const centres = words.map(centreOf);
  const x = sum(centres, (centre) => centre.x) / centres.length;
  const y = sum(centres, (centre) => centre.y) / centres.length;
  return Math.atan2(
    sum(centres, (centre) => (centre.x - x) * (centre.y - y)),
    sum(centres, (centre) => (centre.x - x) ** 2),
  );
}

/** The sides of the rectangle that just fills an upright box when it is turned. */
function sidesWithin({ w, h }: Box, tilt: number) {
  const [cos, sin] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const squeeze = cos ** 2 - sin ** 2;
  return { length: (w * cos - h * sin) / squeeze, thickness: (h * cos - w * sin) / squeeze };
}

function outlineOf(box: Box, line: Box[]): Outline {
  const centre = centreOf(box);
  const reach = box.w / 2 + REACH * median(line.map(({ h }) => h));
  const near = line.filter((word) => Math.abs(centreOf(word).x - centre.x) <= reach);
  const tilt = near.length > 1 ? slantOf(near) : 0;
  if (Math.abs(tilt) < LEVEL || Math.abs(tilt) > STEEPEST) return { ...box, tilt: 0 };

  const print = median(near.map((word) => sidesWithin(word, tilt).thickness));
  const { length, thickness } = sidesWithin(box, tilt);
  // The words' own boxes are too flat for print at that slant.
  if (print <= 0 || length <= 0) return { ...box, tilt: 0 };
  const h = clamp(thickness, print, box.h);
  return { x: centre.x - length / 2, y: centre.y - h / 2, w: length, h, tilt };
}

/** On slanted print an upright box also covers the lines above and below, so each is laid along its own line. */
export function withOutlines(text: string, photo: PhotoGeometry, items: LabelItem[]): OutlinedItem[] {
  const lines = linesOf(text, photo);
  const toFractions = { x: 0, y: 0, w: 1 / photo.width, h: 1 / photo.height };
  return items.map((item) => {
    const touched = lines.filter(({ start, end }) => start < item.end && item.start < end);
    const outlines = item.boxes.map((box, index) => {
      if (touched.length !== item.boxes.length) return { ...box, tilt: 0 };
      const outline = outlineOf(placeBox(box, wholeOf(photo)), touched[index].words);
      return { ...placeBox(outline, toFractions), tilt: outline.tilt };
    });
    return { ...item, outlines };
  });
}
