import { revokeSession } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { dismissDialogs } from '@/components/overlays/dialog';
import { dismissToast } from '@/components/overlays/toast';
import type { Services } from '@/services';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '@/storage/credentials';
import { deleteOfflineCache, openOfflineCache } from '@/storage/offlineCache';

import { useLock } from './lock';
import { type Session, type SignInReason, useSession } from './session';
import { useSettings } from './settings';

function replaceSession(session: Partial<Session> & Pick<Session, 'status'>): void {
  dismissDialogs();
  dismissToast();
  useSession.setState({ token: null, signInReason: null, ...session });
}

async function openSession(services: Services, { token, cacheKey }: Credentials): Promise<void> {
  queryClient.clear();
  await openOfflineCache(services.crypto, cacheKey);
  replaceSession({ status: 'signedIn', token });
}

/** Runs at launch. It reads only the phone's storage, so it never waits for the network. */
export async function restoreSession(services: Services): Promise<void> {
  await useSettings.persist.rehydrate();
  const { hasStoredSession, isBiometricLockOn } = useSettings.getState();
  const credentials = hasStoredSession ? await loadCredentials(services.secureStorage) : null;
  if (credentials === null) {
    replaceSession({ status: 'signedOut' });
    return;
  }
  useLock.setState({ isLocked: isBiometricLockOn });
  await openSession(services, credentials);
}

/** Each session has its own cache key, so it cannot read a cache that another session left. */
export async function signIn(services: Services, token: string): Promise<void> {
  const credentials = { token, cacheKey: await services.crypto.generateKey() };
  await saveCredentials(services.secureStorage, credentials);
  useSettings.setState({ hasStoredSession: true });
  await openSession(services, credentials);
}

/** Erases the token, the cache and every exported or picked file from the phone. */
export async function endSession(
  services: Services,
  signInReason: SignInReason | null = null,
): Promise<void> {
  replaceSession({ status: 'signedOut', signInReason });
  useSettings.setState({ hasStoredSession: false });
  queryClient.clear();
  await Promise.all([
    deleteOfflineCache(),
    deleteCredentials(services.secureStorage),
    services.fileStorage.deleteAllFiles(),
    // The lock goes last, so that signing out from the lock screen reveals nothing.
  ]).finally(() => useLock.setState(useLock.getInitialState()));
}

export function startDemo(): void {
  queryClient.clear();
  replaceSession({ status: 'demo' });
}

export function leaveDemo(signInReason: SignInReason | null = null): void {
  replaceSession({ status: 'signedOut', signInReason });
  queryClient.clear();
}

/** Signs out and resets every setting except the language. In the demo, leaves it. */
export async function signOut(services: Services): Promise<void> {
  const { token } = useSession.getState();
  if (token === null) {
    leaveDemo();
    return;
  }
  await endSession(services);
  useSettings.setState({ isBiometricLockOn: false, isPrivacyModeOn: false, isPushMuted: false });
  // Signing out works offline. A token that could not be revoked exists nowhere and expires.
  void revokeSession({ headers: { Authorization: `Bearer ${token}` }, throwOnError: false });
}
