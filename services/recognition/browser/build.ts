// Writes the worker, the runtime and the models into public/, from where the web build serves them.
import { copyFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { readModelFiles } from '../model-files';
import { ASSET_FOLDER, MODEL_FILES, WORKER_FILE } from './assets';

const RUNTIME_FILES = ['ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];
const folder = join(__dirname, '../../../public', ASSET_FOLDER);

async function buildAssets() {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: [join(__dirname, 'worker.ts')],
    outfile: join(folder, WORKER_FILE),
    bundle: true,
    minify: true,
    format: 'esm',
    conditions: ['onnxruntime-web-use-extern-wasm'],
  });
  for (const name of RUNTIME_FILES)
    await copyFile(require.resolve(`onnxruntime-web/${name}`), join(folder, name));
  const models = await readModelFiles();
  for (const part of Object.keys(MODEL_FILES) as (keyof typeof MODEL_FILES)[])
    await writeFile(join(folder, MODEL_FILES[part]), models[part]);
}

void buildAssets();
