// Draws the app icon, the splash mark and the favicon into assets/.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './run.mjs';

const CORNER = '<path d="M-290-150v-70a70 70 0 0 1 70-70h70" />';

/** A leaf inside the scanner's four corner brackets, centred on the origin. */
const MARK = `
  <mask id="vein">
    <rect x="-300" y="-300" width="600" height="600" fill="#fff" />
    <path d="M-88 72Q-28 0 62-58" fill="none" stroke="#000" stroke-width="26" stroke-linecap="round" />
  </mask>
  <path d="M165-165C180 40 80 165-50 148-150 134-178 30-135-50-85-140 40-140 165-165Z" fill="#fff" mask="url(#vein)" />
  <g fill="none" stroke="#fff" stroke-linecap="round">
    <path d="M-168 186Q-142 140-112 102" stroke-width="26" />
    <g stroke-width="46">${[0, 90, 180, 270].map((turn) => `<g transform="rotate(${turn})">${CORNER}</g>`).join('')}</g>
  </g>`;

const ground = (radius) => `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#10B981" /><stop offset="1" stop-color="#047857" /></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="url(#ground)" />`;

const draw = (content) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`),
  );

const folder = join(ROOT, 'assets');
mkdirSync(folder, { recursive: true });
await draw(ground(0) + MARK)
  .removeAlpha()
  .toFile(join(folder, 'icon.png'));
// Android crops an adaptive icon to a circle of two thirds of its width.
await draw(`<g transform="scale(0.72)">${MARK}</g>`).toFile(join(folder, 'icon-foreground.png'));
await draw(`${ground(220)}<g transform="scale(1.2)">${MARK}</g>`)
  .resize(96)
  .toFile(join(folder, 'favicon.png'));
