export type PlanId = 'monthly' | 'annual';

export interface StorePlan {
  id: PlanId;
  /** A decimal string. */
  price: string;
  currency: string;
  /** 0 when the store account has already used its trial. */
  trialDays: number;
}

export interface StoreReceipt {
  store: 'app_store' | 'google_play';
  /** A StoreKit 2 signed transaction or a Google Play purchase token. */
  receipt: string;
}

export interface Billing {
  /** Resolves to an empty list when purchases are unavailable. */
  loadPlans: () => Promise<StorePlan[]>;
  /** Resolves to null when the user cancels. */
  purchase: (planId: PlanId) => Promise<StoreReceipt | null>;
  restore: () => Promise<StoreReceipt[]>;
}

/** The app includes no store billing library, so a release offers no plans. */
export const unavailableBilling: Billing = {
  loadPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`Cannot purchase planId=${planId}: this build has no store billing.`);
  },
  restore: async () => [],
};
