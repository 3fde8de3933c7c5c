import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '@/state/connectivity';
import { useIsSignedIn } from '@/state/session';
import { useSettings } from '@/state/settings';
import { useSessionActions } from '@/state/useSessionActions';

import {
  type AccountResponse,
  requestCode,
  type SignInCodeVerification,
  type TokenResponse,
  updateAccount,
  verifyCode,
} from './generated';
import { getAccountOptions } from './generated/@tanstack/react-query.gen';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useAccount(): UseQueryResult<AccountResponse> {
  return useQuery(getAccountOptions());
}

export function useRequestCode(): ApiMutation<unknown, string> {
  const language = useSettings((settings) => settings.language);
  return useApiMutation({
    send: (email) => requestCode({ body: { email, language } }),
    invalidatedKeys: [],
  });
}

/** Signs in on success. */
export function useVerifyCode(): ApiMutation<TokenResponse, SignInCodeVerification> {
  const { signIn } = useSessionActions();
  return useApiMutation({
    send: (body) => verifyCode({ body }),
    onSuccess: ({ token }) => signIn(token),
    invalidatedKeys: [],
  });
}

/** Tells the server which language to use in emails, push messages and summaries. */
export function useLanguageSync(): void {
  const language = useSettings((settings) => settings.language);
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();

  useEffect(() => {
    // A failed update is repeated at the next launch or reconnection.
    if (isSignedIn && !isOffline) void updateAccount({ body: { language }, throwOnError: false });
  }, [language, isSignedIn, isOffline]);
}
