import type { ReactElement } from 'react';

import type { PortfolioKind, PortfolioSummaryResponse } from '@/api/generated';
import { Amount, Card, IconBadge, Pill, PillRow, type IconName } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangePill } from '../ChangePill';
import { EntityRow } from '../EntityRow';
import { OwnershipPill } from '../OwnershipPill';
import { useDayCaption } from '../useDayCaption';
import { useExclusionLabel } from '../useExclusionLabel';

const iconsByKind: Record<PortfolioKind, IconName> = {
  real: 'briefcase-variant-outline',
  simulated: 'flask-outline',
  other: 'account-multiple-outline',
};

interface PortfolioCardProps {
  portfolio: PortfolioSummaryResponse;
  onPress: () => void;
}

export function PortfolioCard({ portfolio, onPress }: PortfolioCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatPercent } = useFormat();
  const dayCaption = useDayCaption(portfolio.priceDate);
  const { dayChangeRate, kind } = portfolio;
  return (
    <Card onPress={onPress}>
      <EntityRow
        leading={
          <IconBadge
            name={iconsByKind[kind]}
            size={44}
            tone={kind === 'simulated' ? 'neutral' : 'accent'}
          />
        }
        title={portfolio.name}
        subtitle={t('home.holdingCount', { count: portfolio.holdingCount })}
      >
        <Amount value={portfolio.valueEur} variant="figureSmall" hideCents />
        {dayChangeRate !== null && (
          <Amount value={portfolio.dayChangeEur} kind="change" variant="captionMedium" />
        )}
      </EntityRow>
      <PillRow>
        <Pill
          tone="accent"
          label={t('home.xirrPill', { rate: formatPercent(portfolio.xirr, { showSign: true }) })}
        />
        <ChangePill rate={dayChangeRate} caption={dayCaption} />
        <StatusPills portfolio={portfolio} />
      </PillRow>
    </Card>
  );
}

function StatusPills({ portfolio }: { portfolio: PortfolioSummaryResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const exclusionLabel = useExclusionLabel(portfolio);
  const { missingRateCurrencies, unvaluedHoldingCount, stalePriceCount } = portfolio;
  const hasValuationNotice =
    missingRateCurrencies.length + unvaluedHoldingCount + stalePriceCount > 0;
  return (
    <>
      {exclusionLabel && <Pill label={exclusionLabel} />}
      <OwnershipPill fraction={portfolio.ownershipFraction} />
      {hasValuationNotice && <Pill tone="warning" label={t('home.checkPricesPill')} />}
      {portfolio.isReadOnly && (
        <Pill icon="lock-outline" tone="warning" label={t('portfolio.readOnlyTitle')} />
      )}
    </>
  );
}
