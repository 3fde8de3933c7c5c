import type { InMemoryApi } from '../api';

type NetworkListener = (isConnected: boolean) => void;

export function createFakeNetwork(api: InMemoryApi) {
  const listeners = new Set<NetworkListener>();
  let isAirplaneModeOn = false;
  return {
    isConnected: async () => !isAirplaneModeOn,
    addListener(listener: NetworkListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setAirplaneMode(isOn: boolean) {
      isAirplaneModeOn = isOn;
      api.isReachable = !isOn;
      listeners.forEach((listener) => listener(!isOn));
    },
  };
}
