// A worker thread of node.ts. The command line's build writes it beside the bundle.
import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import runtime from 'onnxruntime-web';
import { createLane } from './ppocr/lane';

expose(createLane(runtime), nodeEndpoint(parentPort!));
