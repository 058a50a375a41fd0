import type { InferenceSession, TensorConstructor } from 'onnxruntime-web';
import type { NetworkFiles, RunNetwork } from './networks';
import { emptyPlanes } from './raster';

interface Runtime {
  InferenceSession: typeof InferenceSession;
  Tensor: TensorConstructor;
  env: { wasm: { numThreads?: number } };
}

/** Both networks on one thread. `load` comes first. */
export interface Lane {
  load(files: NetworkFiles): Promise<void>;
  run: RunNetwork;
}

/** The runtime's own threads would need shared memory, and they spin while they wait, which starves a busy machine. */
export function createLane(runtime: Runtime): Lane {
  runtime.env.wasm.numThreads = 1;
  let sessions: Record<keyof NetworkFiles, InferenceSession>;

  const run: RunNetwork = async (network, { data, width, height }) => {
    const session = sessions[network];
    const outputs = await session.run({
      [session.inputNames[0]]: new runtime.Tensor('float32', data, [1, 3, height, width]),
    });
    return outputs[session.outputNames[0]].data as Float32Array;
  };

  async function load(files: NetworkFiles) {
    const open = (model: Uint8Array) => runtime.InferenceSession.create(model, { logSeverityLevel: 3 });
    sessions = { detector: await open(files.detector), reader: await open(files.reader) };
    // WebAssembly is optimised only once it has run.
    await run('detector', emptyPlanes(128, 128));
    await run('reader', emptyPlanes(128, 48));
  }

  return { load, run };
}
