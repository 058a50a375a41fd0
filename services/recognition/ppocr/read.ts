import { likeliestMarks, type Mark, preferCommas, splitWords, type Steps, textOf, toSteps } from './decode';
import type { Networks } from './networks';
import { clamp, emptyPlanes, type Planes, type Raster, samplePixel } from './raster';
import { pointOn, type Ribbon } from './ribbon';
import { preferKnownWords } from './spelling';

const STRIP_HEIGHT = 48;
/** The reader answers once for every 8 pixels of a strip. */
const STEP_WIDTH = 8;
const STEPS_PER_HEIGHT = 6;
const MAX_STEPS = 1200;
/** It was trained on short strips and drops words from long ones, so those are read in windows. */
const WINDOW_STEPS = 60;
const CONTEXT_STEPS = 4;
const SAMPLE_STEPS = 32;
/** Strips are cut this share of their height lower, to take in the tails of commas. */
const DROP = 0.04;

export interface ReadLine {
  ribbon: Ribbon;
  /** `from` and `to` are positions along the ribbon. */
  words: { text: string; from: number; to: number }[];
  /** The mean probability of its characters. */
  confidence: number;
}

function stepsAlong(ribbon: Ribbon): number {
  return clamp(Math.round((ribbon.length / ribbon.height) * STEPS_PER_HEIGHT), 2, MAX_STEPS);
}

/** Straightens some steps of a ribbon into the strip that the reader takes. */
function cutStrip(photo: Raster, ribbon: Ribbon, firstStep: number, endStep: number): Planes {
  const strip = emptyPlanes((endStep - firstStep) * STEP_WIDTH, STRIP_HEIGHT);
  const fullWidth = stepsAlong(ribbon) * STEP_WIDTH;
  for (let column = 0; column < strip.width; column++) {
    const top = pointOn(ribbon, (firstStep * STEP_WIDTH + column + 0.5) / fullWidth, DROP - 0.5);
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const depth = (row + 0.5) / STRIP_HEIGHT;
      const index = row * strip.width + column;
      samplePixel(photo, top.x + ribbon.down.x * depth, top.y + ribbon.down.y * depth, strip, index);
    }
  }
  return strip;
}

async function readSteps(
  photo: Raster,
  ribbon: Ribbon,
  start: number,
  end: number,
  networks: Networks,
): Promise<Steps> {
  const first = Math.max(0, start - CONTEXT_STEPS);
  const strip = cutStrip(photo, ribbon, first, Math.min(stepsAlong(ribbon), end + CONTEXT_STEPS));
  return toSteps(await networks.run('reader', strip), networks.alphabet).slice(start - first, end - first);
}

export async function readRibbon(photo: Raster, ribbon: Ribbon, networks: Networks): Promise<ReadLine> {
  const count = stepsAlong(ribbon);
  const windows = Math.ceil(count / WINDOW_STEPS);
  const edge = (window: number) => Math.round((window * count) / windows);
  const parts = Array.from({ length: windows }, (_, window) =>
    readSteps(photo, ribbon, edge(window), edge(window + 1), networks),
  );
  const steps = (await Promise.all(parts)).flat();
  const { marks, confidence } = likeliestMarks(steps, networks.alphabet);
  // A character is marked at about its middle.
  const place = (word: Mark[]) => ({
    text: textOf(word),
    from: (word[0].step - 0.9) / count,
    to: (word[word.length - 1].step + 1.4) / count,
  });
  const spelled = preferKnownWords(marks, steps, networks.alphabet, networks.words);
  const words = splitWords(preferCommas(spelled, steps, networks.alphabet)).map(place);
  return { ribbon, words, confidence };
}

/** Reads only a few words from the middle, which is enough to tell whether the ribbon is the right way up. */
export async function sampleRibbon(photo: Raster, ribbon: Ribbon, networks: Networks) {
  const count = stepsAlong(ribbon);
  const start = Math.max(0, Math.floor((count - SAMPLE_STEPS) / 2));
  const steps = await readSteps(photo, ribbon, start, Math.min(count, start + SAMPLE_STEPS), networks);
  return likeliestMarks(steps, networks.alphabet);
}
