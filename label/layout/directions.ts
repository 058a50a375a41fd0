import type { Box } from '@/label/types';
import { centreOf, last, sum, turnBetween } from './maths';

export interface BoxedText {
  text: string;
  /** Upright, in pixels. */
  box: Box;
}

/** The lines that run roughly one way. Angles are clockwise from left-to-right, in radians. */
export interface Direction<T> {
  angle: number;
  runs: T[][];
}

const QUARTER = Math.PI / 2;
const SAME_WAY = Math.PI / 4;

const lettersIn = (run: BoxedText[]) => sum(run, ({ text }) => text.length);

function angleBetween(from: Box, to: Box): number {
  const [a, b] = [centreOf(from), centreOf(to)];
  return Math.atan2(b.y - a.y, b.x - a.x);
}

/** Whether the boxes are long in the direction of the angle, as words are. Scraps of a picture often are not. */
function liesAlong(run: BoxedText[], angle: number): boolean {
  const wide = sum(run, ({ text, box }) => (text.length > 3 ? Math.log(box.w / box.h) : 0));
  return wide * Math.cos(2 * angle) > -0.3;
}

function angleOf(run: BoxedText[]): number | undefined {
  const [from, to] = [run[0].box, last(run).box];
  const [a, b] = [centreOf(from), centreOf(to)];
  if (Math.hypot(b.x - a.x, b.y - a.y) < Math.min(from.w, from.h, to.w, to.h) / 2) return undefined;
  const angle = angleBetween(from, to);
  return liesAlong(run, angle) ? angle : undefined;
}

interface Vote<T> {
  run: T[];
  angle: number;
  weight: number;
}

/** The weighted median angle of the quarter turn that holds the most text. */
function leadingAngle<T>(votes: Vote<T>[]): number {
  const support = (angle: number) =>
    sum(votes, (vote) => vote.weight * Math.max(0, Math.cos(vote.angle - angle)) ** 4);
  const supports = Array.from({ length: 8 }, (_, eighth) => support(eighth * SAME_WAY));
  const rough = supports.indexOf(Math.max(...supports)) * SAME_WAY;
  const near = votes
    .map(({ angle, weight }) => ({ turn: turnBetween(rough, angle), weight }))
    .filter(({ turn }) => Math.abs(turn) < QUARTER)
    .sort((a, b) => a.turn - b.turn);
  let remaining = sum(near, ({ weight }) => weight) / 2;
  return rough + (near.find(({ weight }) => (remaining -= weight) < 0) ?? last(near)).turn;
}

/** A word alone shows its axis but not its way, so the order of such lines decides: each lies below the last. */
function guessAngle(runs: BoxedText[][]): number {
  if (liesAlong(runs.flat(), 0) && runs.length === 1) return 0;
  const axis = liesAlong(runs.flat(), 0) ? 0 : -QUARTER;
  const downwards = sum(runs.slice(1), ([{ box }]) => Math.sin(angleBetween(runs[0][0].box, box) - axis));
  return downwards < -runs.length / 2 ? axis + Math.PI : axis;
}

/** Groups a page's lines by the way that they run, the direction with the most text first. */
export function findDirections<T extends BoxedText>(runs: T[][]): Direction<T>[] {
  let votes: Vote<T>[] = [];
  const undecided: T[][] = [];
  for (const run of runs) {
    const angle = angleOf(run);
    if (angle === undefined) undecided.push(run);
    else votes.push({ run, angle, weight: lettersIn(run) });
  }

  const directions: Direction<T>[] = [];
  while (votes.length) {
    const angle = leadingAngle(votes);
    const agrees = (vote: Vote<T>) => Math.cos(vote.angle - angle) > Math.cos(SAME_WAY);
    directions.push({ angle, runs: votes.filter(agrees).map(({ run }) => run) });
    votes = votes.filter((vote) => !agrees(vote));
  }

  let strays = undecided;
  for (let index = 0; strays.length; index++) {
    const isNew = index === directions.length;
    if (isNew) directions.push({ angle: guessAngle(strays), runs: [] });
    const { angle, runs: members } = directions[index];
    const fitting = new Set(strays.filter((run) => liesAlong(run, angle)));
    for (const run of fitting) members.push(run);
    strays = strays.filter((run) => !fitting.has(run));
  }
  return directions;
}
