import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { warmUpReader } from '@/label';
import type { Reading } from '@/label/types';
import { InputError, loadRecogniser, scanPhoto, scanText } from './scan';

type Row = { id?: unknown; text?: unknown; file?: unknown };

export type Answer = { id: unknown } & (
  ({ ms: number } & (Reading | { rating: 'none'; items: [] })) | { error: string }
);

function parseRow(line: string): Row {
  try {
    return Object(JSON.parse(line));
  } catch {
    throw new InputError(
      'This is not JSON. Each line must be one object, such as {"id":"a","text":"sugar, whey"}.',
    );
  }
}

async function scanRow(
  { text, file }: Row,
  folder: string,
): Promise<{ reading: Reading | null; ms: number }> {
  const timed = async (scan: () => Reading | null | Promise<Reading | null>) => {
    const started = performance.now();
    const reading = await scan();
    return { reading, ms: Math.round((performance.now() - started) * 10) / 10 };
  };
  if (typeof text === 'string' && !file) return timed(() => scanText(text));
  if (typeof file !== 'string' || text)
    throw new InputError('A row needs either "text" or "file", as a string.');
  await (await loadRecogniser()).warmUpRecogniser();
  return timed(() => scanPhoto(resolve(folder, file)));
}

/** One answer for each row. A bad row gets an `error`, and the rows after it still run. */
export async function* scanBatch(path: string): AsyncGenerator<Answer> {
  const bytes = await readFile(path).catch(() => {
    throw new InputError(`Cannot read ${path}.`);
  });
  warmUpReader();
  for (const [index, line] of new TextDecoder()
    .decode(bytes)
    .split(/\r\n?|\n/)
    .entries()) {
    if (line.trim() === '') continue;
    let id: unknown = null;
    try {
      const row = parseRow(line);
      id = row.id ?? null;
      const { reading, ms } = await scanRow(row, dirname(path));
      yield { id, ms, ...(reading ?? { rating: 'none', items: [] }) };
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      yield { id, error: `Line ${index + 1}: ${error.message}` };
    }
  }
}
