import { type QueryKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { offerSignUp } from '@/demo/offerSignUp';
import { useServices } from '@/services';

import { hasErrorCode } from './errors';
import { queryClient } from './queryClient';

export type ApiMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;

export interface WriteOptions {
  headers: { 'Idempotency-Key': string };
}

interface ApiMutationOptions<Data, Variables> {
  /** Calls the generated client. A call that creates a resource spreads `writeOptions` into its options. */
  send: (variables: Variables, writeOptions: WriteOptions) => Promise<{ data: Data }>;
  /** The queries that the write makes stale. Defaults to all, as any figure may depend on the ledger. */
  invalidatedKeys?: QueryKey[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

const ALL_QUERIES: QueryKey = [];

/**
 * A write to the API. Its idempotency key stays the same until the write succeeds, so the server
 * stores a save once even if the user repeats it after a timeout.
 */
export function useApiMutation<Data, Variables = void>({
  send,
  invalidatedKeys = [ALL_QUERIES],
  onSuccess,
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const { crypto } = useServices();
  const idempotencyKey = useRef<string | null>(null);

  return useMutation({
    async mutationFn(variables) {
      idempotencyKey.current ??= crypto.generateUuid();
      const { data } = await send(variables, {
        headers: { 'Idempotency-Key': idempotencyKey.current },
      });
      idempotencyKey.current = null;
      return data;
    },
    async onSuccess(data, variables) {
      await onSuccess?.(data, variables);
      for (const queryKey of invalidatedKeys) void queryClient.invalidateQueries({ queryKey });
    },
    onError(error) {
      if (hasErrorCode(error, 'demo_read_only')) offerSignUp();
    },
  });
}
