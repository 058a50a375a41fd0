import { type Core, mergeCores } from './cores';
import { type Ribbon, ribbonAround } from './ribbon';

/** The axis of anything stubbier, such as a lone digit, says nothing about its text. */
const MIN_ELONGATION = 2.5;
/** Between the ends of two pieces of one line, in line heights. */
const MAX_GAP = 0;
const MAX_OVERLAP = 2;
const MAX_OFFSET = 0.3;
const MAX_HEIGHT_RATIO = 1.6;

const hasAxis = (core: Core) => core.elongation > MIN_ELONGATION;

function prevailingAxis(cores: Core[]): number {
  // Doubling the angles makes opposite directions add up.
  const sum = (component: (angle: number) => number) =>
    cores.filter(hasAxis).reduce((total, core) => total + core.area * component(2 * core.angle), 0);
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
}

function ribbonAlong(core: Core, direction: number): Ribbon {
  if (!hasAxis(core)) return ribbonAround(core, direction);
  return ribbonAround(core, Math.cos(core.angle - direction) < 0 ? core.angle + Math.PI : core.angle);
}

function continues(first: Ribbon, second: Ribbon): boolean {
  const shorter = Math.min(first.height, second.height);
  const taller = Math.max(first.height, second.height);
  if (first === second || taller > MAX_HEIGHT_RATIO * shorter) return false;
  const end = first.spine[first.spine.length - 1];
  const x = (second.spine[0].x - end.x) / (first.height * taller);
  const y = (second.spine[0].y - end.y) / (first.height * taller);
  const gap = x * first.down.y - y * first.down.x;
  const offset = x * first.down.x + y * first.down.y;
  return gap < MAX_GAP && gap > -MAX_OVERLAP && Math.abs(offset) < MAX_OFFSET;
}

/** The detector may break a line in the middle of a word, so pieces that touch are read as one. */
function wholeLines(cores: Core[], direction: number): Ribbon[] {
  const pieces = cores.map((core) => ({ core, ribbon: ribbonAlong(core, direction) }));
  const lines = new Set(pieces);
  for (const line of lines)
    for (let next; (next = [...lines].find((other) => continues(line.ribbon, other.ribbon)));) {
      lines.delete(next);
      line.core = mergeCores(line.core, next.core);
      line.ribbon = ribbonAlong(line.core, direction);
    }
  return [...lines].map((line) => line.ribbon);
}

/**
 * Packs mix directions, so the lines along the prevailing axis and those across it form a group each.
 * A group's ribbons all point the same way, which may still be backwards.
 */
export function ribbonsByDirection(cores: Core[]): Ribbon[][] {
  const axis = prevailingAxis(cores);
  const isAcross = (core: Core) => hasAxis(core) && Math.abs(Math.cos(core.angle - axis)) < 0.6;
  return [
    wholeLines(
      cores.filter((core) => !isAcross(core)),
      axis,
    ),
    wholeLines(cores.filter(isAcross), axis + Math.PI / 2),
  ].filter((group) => group.length > 0);
}
