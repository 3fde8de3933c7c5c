import { create } from 'zustand';

import { useIsDemo } from './session';

export const useConnectivity = create(() => ({ isOnline: true }));

/** Whether the phone has no network or the server does not answer. The demo needs neither. */
export function useIsOffline(): boolean {
  const isDemo = useIsDemo();
  return useConnectivity(({ isOnline }) => !isOnline && !isDemo);
}
