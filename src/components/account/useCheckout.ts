import { useMutation } from '@tanstack/react-query';

import { throwStoreError, useActivatePro } from '@/api/billing';
import { useWriteGuard } from '@/api/useWriteGuard';
import { useServices } from '@/services';
import type { PlanId, StoreReceipt } from '@/services/billing';

type StoreRequest = PlanId | 'restore';

export interface Checkout {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** The store has completed the purchase, but the server has not accepted its receipt. */
  needsActivation: boolean;
  error: Error | null;
  /** While `needsActivation`, sends the same receipt again instead of buying twice. */
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

export function useCheckout(onActivated: () => void): Checkout {
  const { billing } = useServices();
  const { checkCanWrite } = useWriteGuard();
  const activation = useActivatePro();

  async function requestReceipts(request: StoreRequest): Promise<StoreReceipt[] | null> {
    if (request === 'restore') return billing.restore();
    const receipt = await billing.purchase(request);
    return receipt && [receipt];
  }

  const storeRequest = useMutation({
    mutationFn: (request: StoreRequest) => requestReceipts(request).catch(throwStoreError),
    // Unlike a callback passed to `mutate`, this also runs if the Paywall has closed meanwhile.
    onSuccess: activateReceipts,
  });

  function activateReceipts(receipts: StoreReceipt[] | null): void {
    if (receipts !== null) activation.mutate(receipts, { onSuccess: onActivated });
  }

  function startRequest(request: StoreRequest): void {
    if (!checkCanWrite()) return;
    activation.reset();
    storeRequest.mutate(request);
  }

  const isPending = storeRequest.isPending || activation.isPending;
  const isRestore = storeRequest.variables === 'restore';
  const unsentReceipts = activation.isError && !isRestore ? activation.variables : null;
  return {
    isPurchasing: isPending && !isRestore,
    isRestoring: isPending && isRestore,
    needsActivation: unsentReceipts !== null,
    error: storeRequest.error ?? activation.error,
    purchasePlan: (planId) =>
      unsentReceipts ? activateReceipts(unsentReceipts) : startRequest(planId),
    restorePurchases: () => startRequest('restore'),
  };
}
