import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

export function createPhotoStore(): PhotoStore {
  const folder = new Directory(Paths.document, 'photos');

  return {
    async keep(uri, name) {
      folder.create({ idempotent: true });
      await new File(uri).copy(new File(folder, name));
    },
    async uriOf(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async names() {
      return folder.exists ? folder.list().map((file) => file.name) : [];
    },
    toDataUri: async (uri) => `data:image/jpeg;base64,${await new File(uri).base64()}`,
    discard(uri) {
      // Only the cache holds our copies. Any other address could be the user's own photo.
      if (!uri.startsWith(Paths.cache.uri)) return;
      try {
        new File(uri).delete();
      } catch {
        // Already gone.
      }
    },
  };
}
