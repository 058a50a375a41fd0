// Stands in for expo-image-picker's native module, which hands over a copy in the cache.
import { writeCacheFile } from './files';

export const gallery = {
  /** The page that the user picks, a string for a file's raw content, or null to cancel. */
  choice: null,
  denied: false,
  reset() {
    Object.assign(gallery, { choice: null, denied: false });
  },
};

globalThis.expo.modules.ExponentImagePicker = {
  async launchImageLibraryAsync() {
    const { choice, denied } = gallery;
    if (denied)
      throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    if (!choice) return { canceled: true, assets: null };
    const uri = writeCacheFile('ImagePicker', typeof choice === 'string' ? choice : JSON.stringify(choice));
    return {
      canceled: false,
      assets: [{ uri, width: choice.width ?? 0, height: choice.height ?? 0 }],
    };
  },
};
