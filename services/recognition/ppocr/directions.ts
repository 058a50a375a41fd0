import type { Core } from './cores';
import { type Ribbon, ribbonAround } from './ribbon';

/** The axis of anything stubbier, such as a lone digit, says nothing about its text. */
const MIN_ELONGATION = 2.5;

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

/**
 * Packs mix directions, so the lines along the prevailing axis and those across it form a group each.
 * A group's ribbons all point the same way, which may still be backwards.
 */
export function ribbonsByDirection(cores: Core[]): Ribbon[][] {
  const axis = prevailingAxis(cores);
  const isAcross = (core: Core) => hasAxis(core) && Math.abs(Math.cos(core.angle - axis)) < 0.6;
  return [
    cores.filter((core) => !isAcross(core)).map((core) => ribbonAlong(core, axis)),
    cores.filter(isAcross).map((core) => ribbonAlong(core, axis + Math.PI / 2)),
  ].filter((group) => group.length > 0);
}
