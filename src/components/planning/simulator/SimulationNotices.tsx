import type { ReactElement } from 'react';

import type { SaleResponse, SaleSimulationResponse } from '@/api/generated';
import { Notice } from '@/components';
import { BlockingPurchases } from '@/components/tax/losses/BlockingPurchases';
import { WindowCaveats } from '@/components/tax/windows/WindowCaveats';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { isNonZero } from '@/report/amounts';

function listOtherPortfolioNames({ lots, portfolioId }: SaleResponse): string[] {
  const otherLots = lots.filter((lot) => lot.portfolioId !== portfolioId);
  return [...new Set(otherLots.map((lot) => lot.portfolioName))];
}

export function SimulationNotices({
  simulation,
}: {
  simulation: SaleSimulationResponse;
}): ReactElement {
  const { t } = useTranslation('planning');
  const { formatDate, formatMoney } = useFormat();
  const { sale, deferredLossEur, firstDeductibleDate, blockUntil, isWindowLengthUnconfirmed } =
    simulation;
  const otherPortfolioNames = listOtherPortfolioNames(sale);
  return (
    <>
      {isNonZero(deferredLossEur) && (
        <Notice
          kind="warning"
          title={t('simulator.deferredTitle', { amount: formatMoney(deferredLossEur) })}
          message={
            firstDeductibleDate === null
              ? t('simulator.deferred')
              : t('simulator.deductibleFrom', { date: formatDate(firstDeductibleDate, 'long') })
          }
        >
          <BlockingPurchases purchases={simulation.blockingPurchases} />
        </Notice>
      )}
      {blockUntil !== null && (
        <Notice
          icon="calendar-clock-outline"
          message={t('effect.blockUntil', { date: formatDate(blockUntil, 'long') })}
        />
      )}
      <WindowCaveats sale={{ ...sale, isWindowLengthUnconfirmed }} />
      {otherPortfolioNames.length > 0 && (
        <Notice
          title={t('simulator.otherPortfolioTitle')}
          message={t('simulator.otherPortfolio', { names: otherPortfolioNames.join(', ') })}
        />
      )}
    </>
  );
}
