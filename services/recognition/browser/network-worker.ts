import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';
import { createLane } from '../ppocr/lane';

runtime.env.wasm.wasmPaths = new URL('.', location.href).href;

expose(createLane(runtime));
