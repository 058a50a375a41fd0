// Exports the iOS and Android bundles, and checks that they hold nothing meant for the browser or for tests.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { ROOT, run } from './run.mjs';
import { filesUnder } from './stale.mjs';

const OUTPUT = join(ROOT, '.cache/phone-export');
const PLATFORMS = ['ios', 'android'];
const UNWANTED_SOURCES = [
  /^\/(test|e2e|bench|cli|backend|public|dictionary\/build)\//,
  /^\/services\/(recognition\/(browser|ppocr|models|node)|subscription\/local|session\/local)/,
  /^\/(?!node_modules).*\.(web|test)\.tsx?$/,
  /\/node_modules\/(onnx|@gutenye|comlink|idb-keyval|sharp|tesseract|react-native-web\/|html2canvas|jest|@testing-library)/,
];
const ASSET_TYPES = ['png', 'ttf', 'xml'];

run(
  'npx',
  [
    ...['expo', 'export', '--source-maps', '--output-dir', relative(ROOT, OUTPUT)],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler comes for x86 and macOS only.
    ...(process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode']),
  ],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
const expected = new Set(['metadata.json']);

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/services/recognition/index.ts'), `${platform} lacks the phone's recogniser`);
  assert.deepEqual(
    sources.filter((source) => UNWANTED_SOURCES.some((pattern) => pattern.test(source))),
    [],
  );
  assert.deepEqual(
    assets.filter(({ ext }) => !ASSET_TYPES.includes(ext)),
    [],
  );
  for (const path of [bundle, `${bundle}.map`, ...assets.map(({ path }) => path)]) expected.add(path);
}

const files = filesUnder(OUTPUT).map((file) => relative(OUTPUT, file).replaceAll(sep, '/'));
assert.deepEqual(
  files.filter((file) => !expected.has(file)),
  [],
);
console.log('The phone bundles hold no browser recogniser, models or test doubles.');
