import type { InferenceSession, TensorConstructor } from 'onnxruntime-web';
import type { Planes } from './raster';

export interface ModelFiles {
  detector: Uint8Array;
  reader: Uint8Array;
  characters: string;
}

export interface Networks {
  /** For each pixel, the probability that it lies in the core of a line of text. */
  detect(image: Planes): Promise<Float32Array>;
  /** For each step along a strip of text, the probability of each character of `alphabet`. */
  read(strip: Planes): Promise<Float32Array>;
  /** The first is empty, for "nothing new here", and the last is the space. */
  alphabet: string[];
}

interface Runtime {
  InferenceSession: typeof InferenceSession;
  Tensor: TensorConstructor;
}

const WIDE_PUNCTUATION: Record<string, string> = {
  '，': ',',
  '、': ',',
  '。': '.',
  '：': ':',
  '；': ';',
  '（': '(',
  '）': ')',
  '【': '[',
  '】': ']',
  '％': '%',
  '’': "'",
};

export async function loadNetworks(runtime: Runtime, files: ModelFiles): Promise<Networks> {
  async function load(model: Uint8Array) {
    const session = await runtime.InferenceSession.create(model, { logSeverityLevel: 3 });
    return async ({ data, width, height }: Planes) => {
      const outputs = await session.run({
        [session.inputNames[0]]: new runtime.Tensor('float32', data, [1, 3, height, width]),
      });
      return outputs[session.outputNames[0]].data as Float32Array;
    };
  }
  const detect = await load(files.detector);
  const readAnyScript = await load(files.reader);
  const classes = ['', ...files.characters.split(/\r?\n/).filter(Boolean), ' '].map(
    (character) => WIDE_PUNCTUATION[character] ?? character,
  );
  const latin = [...classes.keys()].filter((index) => classes[index] < '\u0250');
  return {
    detect,
    alphabet: latin.map((index) => classes[index]),
    async read(strip) {
      const all = await readAnyScript(strip);
      return Float32Array.from(
        { length: (all.length / classes.length) * latin.length },
        (_, at) => all[Math.floor(at / latin.length) * classes.length + latin[at % latin.length]],
      );
    },
  };
}
