import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** `captive` is Wi-Fi that leads nowhere. Android detects it and iOS does not. */
type Connection = 'online' | 'offline' | 'captive';
let connection: Connection = 'online';

const state = () => ({
  type: connection === 'offline' ? 'none' : 'wifi',
  isConnected: connection !== 'offline',
  isInternetReachable: Platform.OS === 'android' ? connection === 'online' : undefined,
  details: null,
});

// Stands in for NetInfo's native module only.
Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => state() });

export const hasInternet = () => connection === 'online';

export function setConnection(next: Connection) {
  connection = next;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
}
