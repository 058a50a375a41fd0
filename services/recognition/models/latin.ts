import type { Graph } from './graph';

/** The reader often takes Latin punctuation for its Chinese form. */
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
const END_OF_LATIN = '\u0250';

/** Cuts the reader's last layer from 6,625 characters down to the Latin ones, and returns what is left. */
export function keepLatin(reader: Graph, characterList: string): string[] {
  const classes = ['', ...characterList.split(/\r?\n/).filter(Boolean), ' '].map(
    (character) => WIDE_PUNCTUATION[character] ?? character,
  );
  const kept = [...classes.keys()].filter((index) => classes[index] < END_OF_LATIN);
  const product = reader.all('MatMul').at(-1)!;
  for (const node of [product, ...reader.readersOf(product)]) {
    const values = reader.valuesOf(node.input[1]);
    const shape = [...reader.shapeOf(node.input[1]).slice(0, -1), kept.length];
    const columns = Float32Array.from(
      { length: (values.length / classes.length) * kept.length },
      (_, at) => values[Math.floor(at / kept.length) * classes.length + kept[at % kept.length]],
    );
    node.input[1] = reader.addWeight(columns, shape);
  }
  return kept.map((index) => classes[index]);
}
