import type { ReactElement } from 'react';

import type { PortfolioKind, PortfolioSummaryResponse } from '@/api/generated';
import { Amount, Card, getChangeTone, IconBadge, Pill, PillRow, type IconName } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { useDayCaption } from '../useDayCaption';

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
  const { dayChangeRate } = portfolio;
  const isSimulated = portfolio.kind === 'simulated';
  return (
    <Card onPress={onPress}>
      <EntityRow
        leading={
          <IconBadge
            name={iconsByKind[portfolio.kind]}
            size={44}
            tone={isSimulated ? 'neutral' : 'accent'}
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
        {dayChangeRate !== null && (
          <Pill
            tone={getChangeTone(dayChangeRate)}
            label={`${formatPercent(dayChangeRate, { showSign: true })} · ${dayCaption}`}
          />
        )}
        {isSimulated && <Pill label={t('home.simulatedPill')} />}
        {!isSimulated && !portfolio.includeInTax && <Pill label={t('home.excludedFromTaxPill')} />}
        {portfolio.isReadOnly && (
          <Pill icon="lock-outline" tone="warning" label={t('portfolio.readOnlyTitle')} />
        )}
      </PillRow>
    </Card>
  );
}
