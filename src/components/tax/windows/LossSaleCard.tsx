import type { ReactElement } from 'react';

import type { WashWindowResponse, WindowStatus } from '@/api/generated';
import {
  AssetMonogram,
  Card,
  Column,
  Divider,
  LabelValue,
  Notice,
  Pill,
  PillRow,
  Text,
} from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { joinCaption, useReportLocale } from '@/report/reportText';
import type { Tone } from '@/theme';

import { AmountLine } from '../AmountLine';
import { BlockingPurchases } from '../losses/BlockingPurchases';
import { DaysLeftPill } from './DaysLeftPill';
import { WindowCaveats } from './WindowCaveats';

const statusTones: Record<WindowStatus, Tone> = {
  open: 'accent',
  breached: 'negative',
  cleared: 'positive',
};

interface WindowProps {
  washWindow: WashWindowResponse;
}

export function LossSaleCard({ washWindow }: WindowProps): ReactElement {
  const { t, format } = useReportLocale();
  const { assetName, status, isActive, daysLeft } = washWindow;
  return (
    <Card testID="loss-sale">
      <EntityRow
        leading={<AssetMonogram name={assetName} type={washWindow.assetType} />}
        title={assetName}
        subtitle={t('deferred.sale', { date: format.formatDate(washWindow.saleDate) })}
      />
      {isActive && <BlockDate washWindow={washWindow} />}
      <PillRow>
        {isActive && daysLeft !== null && <DaysLeftPill daysLeft={daysLeft} tone="warning" />}
        <Pill tone={statusTones[status]} label={t(`windows.statuses.${status}`)} />
      </PillRow>
      <Divider />
      {!isActive && (
        <LabelValue label={t('windows.end')} hint={t(`windows.rules.${washWindow.windowRule}`)}>
          {format.formatDate(washWindow.blockUntil)}
        </LabelValue>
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

function BlockDate({ washWindow }: WindowProps): ReactElement {
  const { t, format } = useReportLocale();
  const { blockUntil, assetBlockUntil, windowRule } = washWindow;
  return (
    <>
      <Column accessible gap="xxs">
        <Text variant="label">{t('windows.doNotBuy')}</Text>
        <Text variant="figureLarge">{format.formatDate(blockUntil)}</Text>
        <Text variant="caption">
          {joinCaption(t('windows.inclusive'), t(`windows.rules.${windowRule}`))}
        </Text>
      </Column>
      {assetBlockUntil !== null && assetBlockUntil > blockUntil && (
        <Notice
          kind="warning"
          message={t('windows.laterSale', { date: format.formatDate(assetBlockUntil) })}
        />
      )}
    </>
  );
}
