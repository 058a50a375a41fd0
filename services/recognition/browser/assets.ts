/** The recogniser's files, which the build writes into public/ and the site serves beside its pages. */
export const ASSET_FOLDER = 'ocr';
export const WORKER_FILE = 'worker.js';
export const MODEL_FILES = {
  detector: 'detector.onnx',
  reader: 'reader.onnx',
  characters: 'characters.txt',
};
