import * as Linking from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod/v3';
import { create } from 'zustand';

import { useMarkAlertsRead } from '@/api/alerts';
import { useServices } from '@/services';
import { useLock } from '@/state/lock';
import { useIsSignedIn, useSession } from '@/state/session';

import { getAlertHref } from './getAlertHref';

interface PendingLink {
  href: Href;
  /** The alert to mark as read once its screen opens. */
  alertId?: string;
}

const APP_URL_PATTERN = /^plusvalo:\/\/\/?(?!welcome|sign-in)(\w.*)$/;

const pushDataSchema = z
  .object({ alertId: z.string(), kind: z.string(), assetId: z.string(), portfolioId: z.string() })
  .partial()
  .catch({});

const usePendingLink = create<{ link: PendingLink | null }>(() => ({ link: null }));

/** The router opens a link by itself unless the user is signed out. */
function captureUrl(url: string | null): void {
  const path = APP_URL_PATTERN.exec(url ?? '')?.[1];
  if (path === undefined || useSession.getState().status !== 'signedOut') return;
  usePendingLink.setState({ link: { href: `/${path}` as Href } });
}

/** Records notification taps and `plusvalo://` links. Mounted for the life of the app. */
export function useLinkCapture(): void {
  const { notifications } = useServices();
  const isSessionRestored = useSession(({ status }) => status !== 'restoring');

  useEffect(() => {
    if (!isSessionRestored) return undefined;
    void Linking.getInitialURL().then(captureUrl);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => captureUrl(url));
    const removeTapListener = notifications.addTapListener((data) => {
      const { alertId, ...target } = pushDataSchema.parse(data);
      usePendingLink.setState({ link: { href: getAlertHref(target), alertId } });
    });
    return () => {
      urlSubscription.remove();
      removeTapListener();
    };
  }, [notifications, isSessionRestored]);
}

/** Opens the recorded link once the user has signed in and unlocked the app. */
export function usePendingLinkNavigation(): void {
  const { link } = usePendingLink();
  const isSignedIn = useIsSignedIn();
  const isLocked = useLock((lock) => lock.isLocked);
  const { mutate: markAlertsRead } = useMarkAlertsRead();

  useEffect(() => {
    if (link === null || !isSignedIn || isLocked) return;
    usePendingLink.setState({ link: null });
    router.navigate(link.href);
    if (link.alertId) markAlertsRead({ alertId: link.alertId });
  }, [link, isSignedIn, isLocked, markAlertsRead]);
}
