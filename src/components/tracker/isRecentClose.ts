import type { PriceResponse } from '@/api/generated';

/** Any other price is shown with its origin and date. */
export function isRecentClose(price: PriceResponse | null): boolean {
  return price?.origin === 'source' && !price.isStale;
}
