import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '../../utils/durations';
import type { Connectivity } from '../types';

// While the server answers. The app's own poll already tests the connection every minute.
const PROBE_INTERVAL_MS = 15 * MINUTE_MS;

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  function configureNetInfo(reachabilityUrl: string | null): void {
    NetInfo.configure({
      reachabilityUrl: reachabilityUrl ?? '',
      // Until the server is known, nothing is probed: the library's default is a Google address.
      reachabilityShouldRun: () => reachabilityUrl !== null,
      reachabilityMethod: 'GET',
      reachabilityLongTimeout: PROBE_INTERVAL_MS,
      reachabilityTest: async response => response.status === 200,
      // The server may be on a private network that Android reports as having no internet.
      useNativeReachability: false,
    });
    // `configure` drops the library's listeners. A null field means that the state is unknown.
    NetInfo.addEventListener(state => {
      const isUnreachable =
        reachabilityUrl !== null && state.isInternetReachable === false;
      const isNowConnected = state.isConnected !== false && !isUnreachable;
      if (isNowConnected !== isConnected) {
        isConnected = isNowConnected;
        listeners.forEach(listener => listener(isConnected));
      }
    });
  }

  configureNetInfo(null);

  return {
    setReachabilityUrl: configureNetInfo,
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
