import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { StorePlan, StoreReceipt } from '@/services/billing';

import { ApiError } from './errors';
import { type AccountResponse, submitReceipt, type SubscriptionResponse } from './generated';
import { getAccountQueryKey, getSubscriptionOptions } from './generated/@tanstack/react-query.gen';
import { queryClient } from './queryClient';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function throwStoreError(cause: unknown): never {
  throw new ApiError({ code: 'store_unavailable', message: String(cause) });
}

export function useSubscription(): UseQueryResult<SubscriptionResponse> {
  return useQuery({ ...getSubscriptionOptions(), staleTime: 0 });
}

export function useStorePlans(): UseQueryResult<StorePlan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storePlans'],
    queryFn: () => billing.loadPlans().catch(throwStoreError),
    meta: { isPersisted: false },
    gcTime: 0,
  });
}

/** Submits every receipt. A refusal matters only if no other receipt gives Pro. */
async function activatePro(receipts: StoreReceipt[]): Promise<{ data: AccountResponse }> {
  const results = await Promise.allSettled(receipts.map((body) => submitReceipt({ body })));
  const activation = results
    .filter((result) => result.status === 'fulfilled')
    .find(({ value }) => value.data.plan !== 'free');
  if (activation) return activation.value;
  const refusal = results.find((result) => result.status === 'rejected');
  if (refusal) throw refusal.reason;
  throw new ApiError({
    code: 'no_active_subscription',
    message: `None of ${receipts.length} receipts belongs to an active subscription.`,
  });
}

/** Succeeds only if the user has Pro afterwards. */
export function useActivatePro(): ApiMutation<AccountResponse, StoreReceipt[]> {
  return useApiMutation({
    send: activatePro,
    onSuccess: (account) => queryClient.setQueryData(getAccountQueryKey(), account),
  });
}
