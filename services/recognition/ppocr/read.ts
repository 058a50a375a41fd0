import { type DecodedLine, decodeLine } from './decode';
import type { Networks } from './networks';
import { clamp, emptyPlanes, type Planes, type Raster, samplePixel } from './raster';
import { pointOn, type Ribbon } from './ribbon';

const STRIP_HEIGHT = 48;
/** The reader answers once for every 8 pixels of a strip. */
const STEP_WIDTH = 8;
const MAX_STEPS = 1200;
/** It was trained on short strips and drops words from long ones, so those are read in windows. */
const WINDOW_STEPS = 50;
const CONTEXT_STEPS = 6;
const SAMPLE_STEPS = 32;

export interface ReadLine {
  ribbon: Ribbon;
  /** `from` and `to` are positions along the ribbon. */
  words: { text: string; from: number; to: number }[];
  confidence: number;
}

function stepsAlong(ribbon: Ribbon): number {
  return clamp(Math.round((ribbon.length / ribbon.height) * (STRIP_HEIGHT / STEP_WIDTH)), 2, MAX_STEPS);
}

/** Straightens some steps of a ribbon into the strip that the reader takes. */
function cutStrip(photo: Raster, ribbon: Ribbon, firstStep: number, endStep: number): Planes {
  const strip = emptyPlanes((endStep - firstStep) * STEP_WIDTH, STRIP_HEIGHT);
  const fullWidth = stepsAlong(ribbon) * STEP_WIDTH;
  for (let column = 0; column < strip.width; column++) {
    const top = pointOn(ribbon, (firstStep * STEP_WIDTH + column + 0.5) / fullWidth, -0.5);
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const depth = (row + 0.5) / STRIP_HEIGHT;
      const index = row * strip.width + column;
      samplePixel(photo, top.x + ribbon.down.x * depth, top.y + ribbon.down.y * depth, strip, index);
    }
  }
  return strip;
}

export async function readRibbon(photo: Raster, ribbon: Ribbon, networks: Networks): Promise<ReadLine> {
  const steps = stepsAlong(ribbon);
  const classes = networks.alphabet.length;
  const probabilities = new Float32Array(steps * classes);
  const windows = Math.ceil(steps / WINDOW_STEPS);
  for (let window = 0; window < windows; window++) {
    const [start, end] = [window, window + 1].map((edge) => Math.round((edge * steps) / windows));
    const first = Math.max(0, start - CONTEXT_STEPS);
    const rows = await networks.read(cutStrip(photo, ribbon, first, Math.min(steps, end + CONTEXT_STEPS)));
    probabilities.set(rows.subarray((start - first) * classes, (end - first) * classes), start * classes);
  }
  const { words, confidence } = decodeLine(probabilities, networks.alphabet);
  return {
    ribbon,
    confidence,
    // A character is reported at about its middle.
    words: words.map(({ text, firstStep, lastStep }) => ({
      text,
      from: (firstStep - 0.6) / steps,
      to: (lastStep + 1.6) / steps,
    })),
  };
}

/** Reads only a few words from the middle, which is enough to tell whether the ribbon is the right way up. */
export async function sampleRibbon(photo: Raster, ribbon: Ribbon, networks: Networks): Promise<DecodedLine> {
  const steps = stepsAlong(ribbon);
  const first = Math.max(0, Math.floor((steps - SAMPLE_STEPS) / 2));
  const strip = cutStrip(photo, ribbon, first, Math.min(steps, first + SAMPLE_STEPS));
  return decodeLine(await networks.read(strip), networks.alphabet);
}
