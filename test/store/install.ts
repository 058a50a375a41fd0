import { Platform } from 'react-native';
import '../app-state';
import { setConnection } from '../network';
import * as apple from './app-store';
import * as google from './play';
import { store } from './simulator';

// Stands in for expo-iap's native module only: the library's own JavaScript still runs.
globalThis.expo.modules.ExpoIap = Platform.OS === 'ios' ? apple.appStore : google.play;
store.toPurchase = Platform.OS === 'ios' ? apple.toPurchase : google.toPurchase;

beforeEach(() => {
  store.reset();
  setConnection('online');
});
