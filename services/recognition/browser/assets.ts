/** The recogniser's files, which the build writes into public/ and the site serves beside its pages. */
export const ASSET_FOLDER = 'ocr';
export const PAGE_WORKER = 'page-worker';
export const NETWORK_WORKER = 'network-worker';
export const DETECTOR_FILE = 'detector.onnx';
export const READER_FILE = 'reader.onnx';
export const VOCABULARY_FILE = 'vocabulary.json';
