import { type Remote, wrap } from 'comlink';
import { abortable } from './abortable';
import { ASSET_FOLDER, WORKER_FILE } from './browser/assets';
import type { RecognitionWorker } from './browser/worker';
import type { Recogniser } from './types';

function startWorker() {
  const url = `${process.env.EXPO_BASE_URL ?? ''}/${ASSET_FOLDER}/${WORKER_FILE}`;
  const thread = new Worker(url, { type: 'module' });
  const crash = new Promise<never>((_, reject) => {
    thread.onerror = () => reject(new Error('The recogniser could not run'));
  });
  return { thread, crash, api: wrap<RecognitionWorker>(thread) };
}

export function createRecogniser(): Recogniser {
  let current: ReturnType<typeof startWorker> | undefined;

  /** Any failure or abort ends the worker, so that its work stops and the next call starts afresh. */
  async function call<Result>(
    signal: AbortSignal,
    task: (api: Remote<RecognitionWorker>) => Promise<Result>,
  ) {
    const worker = (current ??= startWorker());
    try {
      return await abortable(signal, () => Promise.race([task(worker.api), worker.crash]));
    } catch (error) {
      worker.thread.terminate();
      if (current === worker) current = undefined;
      throw error;
    }
  }

  return {
    warmUp: () => call(new AbortController().signal, (api) => api.ready()).catch(() => {}),
    recognise: ({ uri }, signal) =>
      call(signal, async (api) => api.recognise(await (await fetch(uri)).blob())),
  };
}
