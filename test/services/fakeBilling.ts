import type { Billing } from '@/services/billing';

export function createFakeBilling(): jest.Mocked<Billing> {
  return {
    loadPlans: jest.fn(async () => []),
    purchase: jest.fn(),
    restore: jest.fn(async () => []),
  };
}
