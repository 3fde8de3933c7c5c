import type { ReactElement } from 'react';

import type { ValuationResponse } from '@/api/generated';
import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

/** Says why a value is incomplete or old, most serious cause first. Renders nothing otherwise. */
export function ValuationNotice({
  valuation,
}: {
  valuation: ValuationResponse;
}): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { missingRateCurrencies, unvaluedHoldingCount, stalePriceCount } = valuation;

  if (missingRateCurrencies.length > 0) {
    return (
      <Notice
        kind="warning"
        message={t('valuation.missingRate', { currencies: missingRateCurrencies.join(', ') })}
      />
    );
  }
  if (unvaluedHoldingCount > 0) {
    return (
      <Notice kind="warning" message={t('valuation.unvalued', { count: unvaluedHoldingCount })} />
    );
  }
  if (stalePriceCount > 0) {
    return (
      <Notice icon="clock-outline" message={t('valuation.stale', { count: stalePriceCount })} />
    );
  }
  return null;
}
