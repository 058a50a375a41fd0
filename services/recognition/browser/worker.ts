import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';
import { loadNetworks } from '../ppocr/networks';
import { recognisePage } from '../ppocr/page';
import type { Raster } from '../ppocr/raster';
import { MODEL_FILES } from './assets';

async function download(name: string): Promise<Response> {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`${name} could not be loaded (${response.status})`);
  return response;
}

async function load() {
  runtime.env.wasm.wasmPaths = new URL('.', location.href).href;
  runtime.env.wasm.numThreads = crossOriginIsolated ? Math.min(4, navigator.hardwareConcurrency) : 1;
  const bytes = async (name: string) => new Uint8Array(await (await download(name)).arrayBuffer());
  const [detector, reader, characters] = await Promise.all([
    bytes(MODEL_FILES.detector),
    bytes(MODEL_FILES.reader),
    download(MODEL_FILES.characters).then((response) => response.text()),
  ]);
  return loadNetworks(runtime, { detector, reader, characters });
}

async function decodePhoto(photo: Blob): Promise<Raster> {
  const bitmap = await createImageBitmap(photo);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { data: canvas.getImageData(0, 0, width, height).data, width, height };
}

const networks = load();

const api = {
  ready: async () => void (await networks),
  recognise: async (photo: Blob) => recognisePage(await decodePhoto(photo), await networks),
};

export type RecognitionWorker = typeof api;

expose(api);
