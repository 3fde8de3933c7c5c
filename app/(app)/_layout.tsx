import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useLanguageSync } from '@/api/auth';
import { useLiveUpdates } from '@/api/useLiveUpdates';
import { usePushRegistration } from '@/api/usePushRegistration';
import { usePendingLinkNavigation } from '@/components/alerts/pendingLink';
import { getScreenOptions } from '@/components/root/screenOptions';

// A deep link opens its screen above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

/** Mounted while a user is signed in or the demo is open. */
export default function AppLayout(): ReactElement {
  useLanguageSync();
  useLiveUpdates();
  usePushRegistration();
  usePendingLinkNavigation();
  return <Stack screenOptions={getScreenOptions} />;
}
