import { type Core, findCores, turnedBack } from './cores';
import type { Networks } from './networks';
import { type Raster, turnedClockwise } from './raster';
import { mapText } from './text-map';

/** A budget by area, as the detector's time is, so that a long narrow photo keeps its detail. */
const FIRST_LOOK_PIXELS = 800_000;
const MAX_ENLARGEMENT = 2.5;
/** In the detector's cells. Lines with thinner cores than this start to merge or vanish. */
const THIN_CORE = 5.5;
const CLOSER = 1.5;
const LINE_ELONGATION = 12;
const FEW_LINES = 3;
/** Of the length of the level lines. */
const NOTABLE_SHARE = 0.25;

const isLine = (core: Core) => core.elongation > LINE_ELONGATION;
const isStanding = (core: Core) => isLine(core) && Math.abs(core.angle) > Math.PI / 4;
const isLevel = (core: Core) => isLine(core) && !isStanding(core);
const lengthOf = (cores: Core[]) =>
  cores.reduce((sum, core) => sum + Math.sqrt(core.area * core.elongation), 0);

async function lookAt(photo: Raster, networks: Networks): Promise<Core[]> {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(FIRST_LOOK_PIXELS / (photo.width * photo.height)));
  const cores = findCores(await mapText(photo, scale, networks));
  const isSmallPrint = (core: Core) =>
    isLevel(core) && Math.sqrt(core.area / core.elongation) * scale < THIN_CORE;
  if (scale > 1 || cores.filter(isSmallPrint).length < FEW_LINES) return cores;
  return findCores(await mapText(photo, CLOSER * scale, networks));
}

/** The detector loses small print that stands on end, so a photo that may hold some is also looked at turned. */
export async function detectCores(photo: Raster, networks: Networks): Promise<Core[]> {
  const upright = await lookAt(photo, networks);
  const level = upright.filter(isLevel);
  if (level.length >= FEW_LINES && lengthOf(upright.filter(isStanding)) < NOTABLE_SHARE * lengthOf(level))
    return upright;
  const turned = (await lookAt(turnedClockwise(photo), networks)).map((core) =>
    turnedBack(core, photo.height),
  );
  const standing = turned.filter(isStanding);
  return lengthOf(standing) > lengthOf(level)
    ? [...turned.filter((core) => !isLevel(core)), ...level]
    : [...upright.filter((core) => !isStanding(core)), ...standing];
}
