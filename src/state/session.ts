import { create } from 'zustand';

/** Why a signed-out user is taken past Welcome to Sign-in. */
export type SignInReason = 'sessionExpired' | 'signUp';

export interface Session {
  status: 'restoring' | 'signedOut' | 'signedIn' | 'demo';
  token: string | null;
  signInReason: SignInReason | null;
}

export const useSession = create<Session>(() => ({
  status: 'restoring',
  token: null,
  signInReason: null,
}));

export function useIsDemo(): boolean {
  return useSession((session) => session.status === 'demo');
}

/** False in the demo. */
export function useIsSignedIn(): boolean {
  return useSession((session) => session.status === 'signedIn');
}
