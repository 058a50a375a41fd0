import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { ROOT } from './run.mjs';
import { digestOf, filesUnder } from './stale.mjs';

const WORKER = 'offline-worker.js';
const REGISTRATION = `<script>navigator.serviceWorker?.register('/${WORKER}')</script>`;

/** Gives a fresh export a service worker that stores all its files, so that it runs with no network. */
export function makeAvailableOffline(site) {
  const page = join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTRATION}</body>`));

  const files = filesUnder(site);
  const build = {
    name: digestOf(files),
    files: files.map((file) => `/${relative(site, file).replaceAll(sep, '/')}`),
  };
  const worker = readFileSync(join(ROOT, 'scripts', WORKER), 'utf8');
  writeFileSync(join(site, WORKER), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
}
