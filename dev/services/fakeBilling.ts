import type { Billing, StorePlan, StoreReceipt } from '@/services/billing';

const PLANS: StorePlan[] = [
  { id: 'annual', price: '39.99', currency: 'EUR', trialDays: 7 },
  { id: 'monthly', price: '4.99', currency: 'EUR', trialDays: 7 },
];

const receipts: StoreReceipt[] = [];

export const fakeBilling: Billing = {
  loadPlans: async () => PLANS,
  async purchase(planId) {
    const receipt: StoreReceipt = {
      store: 'app_store',
      receipt: `fake-store:${planId}:${Date.now()}`,
    };
    receipts.push(receipt);
    return receipt;
  },
  restore: async () => receipts,
};
