import { useAccount } from '@/api/auth';
import { hasErrorCode } from '@/api/errors';
import { getAccountOptions, getAccountQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

import { openPaywall, type ProFeature } from './paywallChannel';

/** Resolves to the result of `action`, or to undefined if the user closes the Paywall. */
type RunAction = <Result>(
  feature: ProFeature,
  action: () => Result | Promise<Result>,
) => Promise<Result | undefined>;

const runAfterPurchase: RunAction = async (feature, action) =>
  (await openPaywall(feature)) ? action() : undefined;

/** For an action with a free allowance. The Paywall opens only if the server refuses it. */
export const runLimitedAction: RunAction = async (feature, action) => {
  try {
    return await action();
  } catch (error) {
    if (!hasErrorCode(error, 'pro_required', 'summary_quota_exceeded')) throw error;
    // The cached plan may have lapsed.
    await queryClient.invalidateQueries({ queryKey: getAccountQueryKey() });
    return runAfterPurchase(feature, action);
  }
};

/** For an action that always needs Pro. A free user sees the Paywall first. */
export const runProAction: RunAction = async (feature, action) => {
  // If the plan cannot be loaded, the server decides.
  const account = await queryClient.ensureQueryData(getAccountOptions()).catch(() => null);
  const runAction = account?.plan === 'free' ? runAfterPurchase : runLimitedAction;
  return runAction(feature, action);
};

/** True during the trial too. False until the account has loaded. */
export function useIsPro(): boolean {
  const { data: account } = useAccount();
  return account !== undefined && account.plan !== 'free';
}
