import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PasskeyCreateRequest, PasskeyGetRequest } from 'react-native-passkey';

import { useServices } from '@/services';
import { useSessionActions } from '@/state/useSessionActions';

import { ApiError } from './errors';
import {
  createPasskey,
  createPasskeyRegistrationOptions,
  createPasskeySignInOptions,
  deletePasskey,
  type PasskeyResponse,
  type TokenResponse,
  verifyPasskey,
} from './generated';
import { listPasskeysOptions, listPasskeysQueryKey } from './generated/@tanstack/react-query.gen';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function usePasskeys(): UseQueryResult<PasskeyResponse[]> {
  return useQuery({ ...listPasskeysOptions(), select: ({ items }) => items });
}

/** Takes the passkey's name. Resolves to null when the user cancels. */
export function useCreatePasskey(): ApiMutation<PasskeyResponse | null, string> {
  const { passkeys } = useServices();
  return useApiMutation<PasskeyResponse | null, string>({
    async send(name) {
      const { challengeId, options } = (await createPasskeyRegistrationOptions()).data;
      const credential = await passkeys
        .createCredential(options as unknown as PasskeyCreateRequest)
        .catch((cause: unknown) => {
          throw new ApiError({ code: 'passkey_not_created', message: String(cause) });
        });
      if (credential === null) return { data: null };
      return createPasskey({ body: { challengeId, name, credential: { ...credential } } });
    },
    invalidatedKeys: [listPasskeysQueryKey()],
  });
}

export function useDeletePasskey(): ApiMutation<unknown, string> {
  return useApiMutation({
    send: (passkeyId) => deletePasskey({ path: { passkey_id: passkeyId } }),
    invalidatedKeys: [listPasskeysQueryKey()],
  });
}

/** Signs in on success. Resolves to null when the user cancels. */
export function usePasskeySignIn(): ApiMutation<TokenResponse | null> {
  const { passkeys } = useServices();
  const { signIn } = useSessionActions();
  return useApiMutation<TokenResponse | null>({
    async send() {
      const { challengeId, options } = (await createPasskeySignInOptions()).data;
      const credential = await passkeys
        .getCredential(options as unknown as PasskeyGetRequest)
        .catch((cause: unknown) => {
          throw new ApiError({ code: 'passkey_not_found', message: String(cause) });
        });
      if (credential === null) return { data: null };
      return verifyPasskey({ body: { challengeId, credential: { ...credential } } });
    },
    onSuccess: (response) => response && signIn(response.token),
    invalidatedKeys: [],
  });
}
