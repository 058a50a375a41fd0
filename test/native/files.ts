// Helpers over the in-memory file system that expo-file-system ships for Jest.
// A photo here is a file that holds, as JSON, the page that a recogniser would see in it.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

export function writeCacheFile(folder, content) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export const writePhoto = (folder, page) => writeCacheFile(folder, JSON.stringify(page));
export const readPhoto = (uri) => JSON.parse(new File(uri).textSync());

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.uri]));

export const cachedFiles = () => filesIn(Paths.cache);
export const storedFiles = () => filesIn(Paths.document);

export function resetFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
