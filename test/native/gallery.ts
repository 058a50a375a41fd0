// Stands in for expo-image-picker's native module, which hands over a copy in the cache.
import { writeCacheFile } from './files';

export const gallery = {
  /** The page that the user picks, a string for a corrupt file, or null to cancel. */
  choice: null,
  fileSize: 2_000_000,
  denied: false,
  reset() {
    Object.assign(gallery, { choice: null, fileSize: 2_000_000, denied: false });
  },
};

globalThis.expo.modules.ExponentImagePicker = {
  async launchImageLibraryAsync() {
    const { choice, fileSize, denied } = gallery;
    if (denied)
      throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    if (!choice) return { canceled: true, assets: null };
    const uri = writeCacheFile('ImagePicker', typeof choice === 'string' ? choice : JSON.stringify(choice));
    return {
      canceled: false,
      assets: [{ uri, fileSize, width: choice.width ?? 0, height: choice.height ?? 0 }],
    };
  },
};
