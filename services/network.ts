import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// Outside Android, NetInfo tests reachability by polling a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

function isUsable({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && (Platform.OS !== 'android' || isInternetReachable !== false);
}

/** Asks the system afresh, since NetInfo misses changes while the app is in the background. */
export async function isOnline(): Promise<boolean> {
  return isUsable(await NetInfo.refresh());
}

/** Calls back when the connection comes or goes. Returns a function that stops it. */
export function onNetworkChange(listener: (online: boolean) => void): () => void {
  let wasOnline: boolean | undefined;
  return NetInfo.addEventListener((state) => {
    const online = isUsable(state);
    const changed = wasOnline === !online;
    wasOnline = online;
    if (changed) listener(online);
  });
}
