import type { Billing, PlanId, StorePlan, StoreReceipt } from '@/services/billing';

export const storePlans: StorePlan[] = [
  { id: 'annual', price: '39.99', currency: 'EUR', trialDays: 7 },
  { id: 'monthly', price: '4.99', currency: 'EUR', trialDays: 7 },
];

export function buildReceipt(planId: PlanId): StoreReceipt {
  return { store: 'app_store', receipt: `receipt-for-${planId}` };
}

export function createFakeBilling(): jest.Mocked<Billing> {
  return {
    loadPlans: jest.fn(async () => storePlans),
    purchase: jest.fn(async (planId) => buildReceipt(planId)),
    restore: jest.fn(async () => []),
  };
}
