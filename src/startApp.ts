import { startConnectivityMonitor } from '@/api/connectivityMonitor';
import { isConnectionError } from '@/api/errors';
import { configureHttpClient } from '@/api/http';
import type { Services } from '@/services';
import { watchBackgroundTime } from '@/state/lock';
import { useSession } from '@/state/session';
import { endSession, restoreSession } from '@/state/sessionActions';
import { closeOfflineCache } from '@/storage/offlineCache';

const UNAUTHORIZED_STATUS = 401;

/** Connects the API client, stores and storage to `services`. Returns a function that undoes it. */
export function startApp(services: Services): () => void {
  const connectivityMonitor = startConnectivityMonitor(services.network);
  const stopWatchingBackgroundTime = watchBackgroundTime();

  configureHttpClient(services.apiConnection, (error) => {
    if (isConnectionError(error)) void connectivityMonitor.checkConnection();
    if (error.status === UNAUTHORIZED_STATUS && useSession.getState().status === 'signedIn') {
      void endSession(services, 'sessionExpired');
    }
  });
  void restoreSession(services);

  return () => {
    connectivityMonitor.stop();
    stopWatchingBackgroundTime();
    closeOfflineCache();
  };
}
