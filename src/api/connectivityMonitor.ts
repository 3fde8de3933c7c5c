import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '@/services/network';
import { useConnectivity } from '@/state/connectivity';
import { useSession } from '@/state/session';

import { checkHealth } from './generated';

const HEALTH_TIMEOUT_MS = 5000;
const OFFLINE_CHECK_INTERVAL_MS = 5000;

export interface ConnectivityMonitor {
  checkConnection: () => Promise<void>;
  stop: () => void;
}

function setIsOnline(isOnline: boolean): void {
  useConnectivity.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

/** Signed-out screens and the demo make no background requests. */
async function isServerReachable(): Promise<boolean> {
  if (useSession.getState().status !== 'signedIn') return true;
  return checkHealth({ timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

/**
 * Keeps `useConnectivity` and TanStack Query's online and focus state current. One failed request
 * does not mean that the server is down, so only a failed health check marks the app as offline.
 */
export function startConnectivityMonitor(network: Network): ConnectivityMonitor {
  let isChecking = false;

  async function checkConnection(): Promise<void> {
    if (isChecking) return;
    isChecking = true;
    try {
      setIsOnline((await network.isConnected()) && (await isServerReachable()));
    } finally {
      isChecking = false;
    }
  }

  const interval = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void checkConnection();
  }, OFFLINE_CHECK_INTERVAL_MS);
  const removeNetworkListener = network.addListener((isConnected) => {
    if (isConnected) void checkConnection();
    else setIsOnline(false);
  });
  const removeSessionListener = useSession.subscribe(() => void checkConnection());
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void checkConnection();
  });

  return {
    checkConnection,
    stop() {
      clearInterval(interval);
      removeNetworkListener();
      removeSessionListener();
      appStateSubscription.remove();
    },
  };
}
