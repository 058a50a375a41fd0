import type { EdgeInsets } from 'react-native-safe-area-context';
import { clamp } from '@/label/layout/maths';
import type { Box } from '@/label/types';
import type { Size } from '@/services/photos/types';

const TOP_BAR = 72;
const HINT_AND_CONTROLS = 196;
const SIDE = 24;
const MAX_WIDTH = 880;
const MIN_HEIGHT = 120;
/** Of the guide's shorter side. People frame loosely, and a clipped word costs more than a stray one. */
const MARGIN = 0.1;

/** The clear window of the mask, in the screen's points. */
export function guideIn({ width, height }: Size, { top, bottom }: EdgeInsets): Box {
  const w = Math.min(width - 2 * SIDE, MAX_WIDTH);
  const y = top + TOP_BAR;
  return { x: (width - w) / 2, y, w, h: Math.max(MIN_HEIGHT, height - y - bottom - HINT_AND_CONTROLS) };
}

/** The part of a photo that was under the guide, plus a margin, as fractions of the photo. */
export function regionUnder(guide: Box, screen: Size, photo: Size, fit: 'cover' | 'contain'): Box {
  const scale = (fit === 'cover' ? Math.max : Math.min)(
    screen.width / photo.width,
    screen.height / photo.height,
  );
  const margin = MARGIN * Math.min(guide.w, guide.h);
  const span = (start: number, length: number, screenEdge: number, photoEdge: number) =>
    [start - margin, start + length + margin].map((point) =>
      clamp(0.5 + (point - screenEdge / 2) / (photoEdge * scale), 0, 1),
    );
  const [left, right] = span(guide.x, guide.w, screen.width, photo.width);
  const [top, bottom] = span(guide.y, guide.h, screen.height, photo.height);
  return { x: left, y: top, w: right - left, h: bottom - top };
}
