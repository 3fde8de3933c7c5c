import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isConnected: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}

// isInternetReachable is ignored: the health check decides whether the server is reachable.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),
  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
