import type { RecognisedPage } from '@/label/types';
import { detectCores } from './detect';
import { ribbonsByDirection } from './directions';
import type { Networks } from './networks';
import { type Raster, withFullContrast } from './raster';
import { readRibbon, sampleRibbon } from './read';
import { boxAround, type Ribbon, turnedOver } from './ribbon';

const VOTERS = 4;
const MIN_CONFIDENCE = 0.5;

async function legibility(photo: Raster, ribbons: Ribbon[], networks: Networks): Promise<number> {
  let total = 0;
  for (const ribbon of ribbons) {
    const { words, confidence } = await sampleRibbon(photo, ribbon, networks);
    total += words.reduce((sum, word) => sum + word.text.length, 0) * confidence ** 4;
  }
  return total;
}

async function rightWayUp(photo: Raster, ribbons: Ribbon[], networks: Networks): Promise<Ribbon[]> {
  const voters = [...ribbons].sort((a, b) => b.length / b.height - a.length / a.height).slice(0, VOTERS);
  const forwards = await legibility(photo, voters, networks);
  const backwards = await legibility(photo, voters.map(turnedOver), networks);
  return forwards >= backwards ? ribbons : ribbons.map(turnedOver);
}

/** Each line is a block of its own: putting lines in reading order is left to label/. */
export async function recognisePage(original: Raster, networks: Networks): Promise<RecognisedPage> {
  const photo = withFullContrast(original);
  const blocks: RecognisedPage['blocks'] = [];
  for (const group of ribbonsByDirection(await detectCores(photo, networks)))
    for (const ribbon of await rightWayUp(photo, group, networks)) {
      const line = await readRibbon(photo, ribbon, networks);
      if (line.confidence < MIN_CONFIDENCE) continue;
      const words = line.words.map((word) => ({ text: word.text, box: boxAround(ribbon, word, photo) }));
      blocks.push({ lines: [{ words }] });
    }
  return { width: photo.width, height: photo.height, blocks };
}
