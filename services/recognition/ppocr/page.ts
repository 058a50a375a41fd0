import type { RecognisedPage } from '@/label/types';
import { detectCores } from './detect';
import { ribbonsByDirection } from './directions';
import type { Networks } from './networks';
import type { Raster } from './raster';
import { type ReadLine, readRibbon, sampleRibbon } from './read';
import { boxAround, type Ribbon, turnedOver } from './ribbon';

const VOTERS = 4;
/** Print that is upside down never reads this well. */
const SURE = 0.93;
const ENOUGH_CHARACTERS = 30;
const DOUBTFUL = 0.75;
const MIN_CONFIDENCE = 0.5;
/** In line heights. A shorter line, such as "69", may read well either way up. */
const MIN_LENGTH_TO_TURN = 5;

const lengthInHeights = (ribbon: Ribbon) => ribbon.length / ribbon.height;

async function confidenceIn(photo: Raster, ribbons: Ribbon[], networks: Networks) {
  const samples = await Promise.all(ribbons.map((ribbon) => sampleRibbon(photo, ribbon, networks)));
  const characters = samples.reduce((sum, { marks }) => sum + marks.length, 0);
  const certainty = samples.reduce((sum, { marks, confidence }) => sum + marks.length * confidence, 0);
  const mean = characters && certainty / characters;
  return { mean, evidence: characters * mean ** 4, characters };
}

async function rightWayUp(photo: Raster, ribbons: Ribbon[], networks: Networks): Promise<Ribbon[]> {
  const voters = [...ribbons].sort((a, b) => lengthInHeights(b) - lengthInHeights(a)).slice(0, VOTERS);
  const forwards = await confidenceIn(photo, voters, networks);
  if (forwards.mean > SURE && forwards.characters > ENOUGH_CHARACTERS) return ribbons;
  const backwards = await confidenceIn(photo, voters.map(turnedOver), networks);
  return forwards.evidence >= backwards.evidence ? ribbons : ribbons.map(turnedOver);
}

/** A pack's flaps are printed upside down to each other, so a line that reads badly is tried the other way up too. */
async function readEitherWay(photo: Raster, ribbon: Ribbon, networks: Networks): Promise<ReadLine> {
  const line = await readRibbon(photo, ribbon, networks);
  if (line.confidence > DOUBTFUL || lengthInHeights(ribbon) < MIN_LENGTH_TO_TURN) return line;
  const { confidence, marks } = await sampleRibbon(photo, turnedOver(ribbon), networks);
  return confidence > SURE && marks.length > MIN_LENGTH_TO_TURN
    ? readRibbon(photo, turnedOver(ribbon), networks)
    : line;
}

/** Each line is a block of its own: putting lines in reading order is left to label/. */
export async function recognisePage(photo: Raster, networks: Networks): Promise<RecognisedPage> {
  const readGroup = async (group: Ribbon[]) => {
    const ribbons = await rightWayUp(photo, group, networks);
    return Promise.all(ribbons.map((ribbon) => readEitherWay(photo, ribbon, networks)));
  };
  const groups = await Promise.all(ribbonsByDirection(await detectCores(photo, networks)).map(readGroup));
  const blocks = groups
    .flat()
    .filter((line) => line.confidence >= MIN_CONFIDENCE)
    .map(({ ribbon, words }) => ({
      lines: [{ words: words.map((word) => ({ text: word.text, box: boxAround(ribbon, word, photo) })) }],
    }));
  return { width: photo.width, height: photo.height, blocks };
}
