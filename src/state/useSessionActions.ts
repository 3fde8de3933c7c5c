import { useMemo } from 'react';

import { useServices } from '@/services';

import { signIn, signOut } from './sessionActions';

export interface SessionActions {
  signIn: (token: string) => Promise<void>;
  /** Erases the account's data from the phone and opens Welcome. In the demo, leaves it. */
  signOut: () => Promise<void>;
}

export function useSessionActions(): SessionActions {
  const services = useServices();
  return useMemo(
    () => ({ signIn: (token) => signIn(services, token), signOut: () => signOut(services) }),
    [services],
  );
}
