import type { ReactElement } from 'react';

import type { WashWindowResponse } from '@/api/generated';
import { Card, Divider, LabelValue, Pill, PillRow } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

import { AmountLine } from '../AmountLine';
import { BlockingPurchases } from '../losses/BlockingPurchases';
import { SaleHeader } from '../sales/SaleHeader';
import { BlockDate } from './BlockDate';
import { DaysLeftPill } from './DaysLeftPill';
import { WindowCaveats } from './WindowCaveats';

const statusTones = { breached: 'negative', cleared: 'positive' } as const;

export function LossSaleCard({ washWindow }: { washWindow: WashWindowResponse }): ReactElement {
  const { t, format } = useReportLocale();
  const { status, isActive, daysLeft } = washWindow;
  return (
    <Card testID="loss-sale">
      <SaleHeader
        sale={washWindow}
        caption={t('deferred.sale', { date: format.formatDate(washWindow.saleDate) })}
      />
      {isActive && <BlockDate washWindow={washWindow} />}
      <PillRow>
        {isActive && daysLeft !== null && <DaysLeftPill daysLeft={daysLeft} tone="warning" />}
        {status !== 'open' && (
          <Pill tone={statusTones[status]} label={t(`windows.statuses.${status}`)} />
        )}
        <Pill label={t(`windows.rules.${washWindow.windowRule}`)} />
      </PillRow>
      <Divider />
      {!isActive && (
        <LabelValue label={t('windows.end')}>{format.formatDate(washWindow.blockUntil)}</LabelValue>
      )}
      {status !== 'open' && <AmountLine label={t('windows.loss')} value={washWindow.lossEur} />}
      <AmountLine label={t('figures.deferredLoss')} value={washWindow.deferredLossEur} isOptional />
      <AmountLine
        label={t('windows.atStake')}
        value={washWindow.lossAtStakeEur}
        isTotal
        isOptional
      />
      <BlockingPurchases key={washWindow.transactionId} purchases={washWindow.blockingPurchases} />
      <WindowCaveats sale={washWindow} />
    </Card>
  );
}
