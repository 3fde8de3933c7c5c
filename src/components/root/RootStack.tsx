import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';

import { useSession } from '@/state/session';

import { getScreenOptions } from './screenOptions';

// A transition would keep the account's screens visible after signing out.
const withoutTransition = { animation: 'none' } as const;

export function RootStack(): ReactElement {
  const isSignedOut = useSession(({ status }) => status === 'signedOut');
  const signInReason = useSession((session) => session.signInReason);
  const hasHadSession = useRef(false);

  useEffect(() => {
    hasHadSession.current ||= !isSignedOut;
    if (!isSignedOut || !hasHadSession.current) return;
    // The generic sheets are outside both guards, so one may still be open.
    router.dismissTo('/welcome');
    if (signInReason !== null) router.push('/sign-in');
  }, [isSignedOut, signInReason]);

  return (
    <Stack screenOptions={getScreenOptions}>
      <Stack.Protected guard={!isSignedOut}>
        <Stack.Screen name="(app)" options={withoutTransition} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedOut}>
        <Stack.Screen name="welcome" options={withoutTransition} />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
