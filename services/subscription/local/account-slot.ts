import * as SecureStore from 'expo-secure-store';

const KEY = 'localStore.account';

/** The keychain outlives the app's own data, as a store account does. */
export const accountSlot = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value),
};
