import { AppState } from 'react-native';
import { create } from 'zustand';

import { useSession } from './session';
import { useSettings } from './settings';

const LOCK_DELAY_MS = 60_000;

interface Lock {
  isLocked: boolean;
  /** Whether the app is out of the foreground with the lock on, as in the app switcher. */
  isObscured: boolean;
}

export const useLock = create<Lock>(() => ({ isLocked: false, isObscured: false }));

export function unlockApp(): void {
  useLock.setState({ isLocked: false });
}

function isLockEnabled(): boolean {
  return useSession.getState().status === 'signedIn' && useSettings.getState().isBiometricLockOn;
}

/** Locks the app after LOCK_DELAY_MS in the background. Returns a function that stops watching. */
export function watchBackgroundTime(): () => void {
  let backgroundedAt: number | null = null;

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      if (appState === 'background') backgroundedAt ??= Date.now();
      useLock.setState({ isObscured: isLockEnabled() });
      return;
    }
    const elapsedMs = backgroundedAt === null ? 0 : Date.now() - backgroundedAt;
    backgroundedAt = null;
    // A negative value means that the clock was set back.
    const hasExpired = elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0;
    useLock.setState(({ isLocked }) => ({
      isLocked: isLocked || (hasExpired && isLockEnabled()),
      isObscured: false,
    }));
  });
  return () => subscription.remove();
}
