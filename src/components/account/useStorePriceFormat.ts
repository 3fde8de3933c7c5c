import { createFormatter } from '@/format';
import type { StorePlan } from '@/services/billing';
import { useSettings } from '@/state/settings';

/** A buyer must see the price before paying, so privacy mode does not mask it. */
export function useStorePriceFormat(): (plan: StorePlan) => string {
  const language = useSettings((settings) => settings.language);
  return ({ price, currency }) => createFormatter(language).formatMoney(price, { currency });
}
