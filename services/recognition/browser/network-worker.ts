// Runs the networks on one thread. Several such workers need no shared memory, and so no special headers.
import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';
import { loadNetworks, type NetworkFiles, type RunNetwork } from '../ppocr/networks';
import { emptyPlanes } from '../ppocr/raster';

runtime.env.wasm.wasmPaths = new URL('.', location.href).href;
runtime.env.wasm.numThreads = 1;

let run: RunNetwork;

const api = {
  async load(files: NetworkFiles) {
    run = await loadNetworks(runtime, files);
    // The browser optimises WebAssembly only once it has run.
    await run('detector', emptyPlanes(128, 128));
    await run('reader', emptyPlanes(128, 48));
  },
  run: (...job: Parameters<RunNetwork>) => run(...job),
};

export type NetworkWorker = typeof api;

expose(api);
