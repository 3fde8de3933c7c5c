import { useEffect } from 'react';

import { useServices } from '@/services';
import type { Notifications } from '@/services/notifications';
import { useIsOffline } from '@/state/connectivity';
import {
  createAlertChannel,
  refreshPushPermission,
  usePushPermission,
} from '@/state/pushPermission';
import { useIsSignedIn } from '@/state/session';
import { useSettings } from '@/state/settings';
import { useIsForeground } from '@/state/useIsForeground';

import { deletePushToken, registerPushToken } from './generated';

async function registerDevice(notifications: Notifications, signal: AbortSignal): Promise<void> {
  await createAlertChannel(notifications);
  // A build without a push project has no token, and shows alerts only in the list.
  const token = await notifications.getPushToken().catch(() => null);
  if (token !== null) await registerPushToken({ body: { token }, signal, throwOnError: false });
}

/**
 * Keeps the session's push token on the server in step with the permission and the setting. It runs
 * at each return to the foreground, which covers a failed request and a change in system settings.
 */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { permission } = usePushPermission();
  const isPushMuted = useSettings((settings) => settings.isPushMuted);
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const isActive = useIsForeground() && isSignedIn;

  useEffect(() => {
    if (isActive) void refreshPushPermission(notifications);
  }, [notifications, isActive]);

  useEffect(() => {
    if (!isActive || isOffline) return undefined;
    const controller = new AbortController();
    if (isPushMuted || permission === 'denied') void deletePushToken({ throwOnError: false });
    else if (permission === 'granted') void registerDevice(notifications, controller.signal);
    return () => controller.abort();
  }, [notifications, isActive, isOffline, isPushMuted, permission]);
}
