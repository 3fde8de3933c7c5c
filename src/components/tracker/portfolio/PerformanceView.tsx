import { useState, type ReactElement, type ReactNode } from 'react';

import type { PortfolioSummaryResponse } from '@/api/generated';
import { useHoldings, usePeriods } from '@/api/performance';
import {
  Amount,
  Card,
  Divider,
  EmptyState,
  LabelValue,
  Percent,
  QueryState,
  ScreenList,
  ScreenScroll,
  SectionTitle,
  Text,
} from '@/components';
import { AllocationChart } from '@/components/charts';
import { useTranslation } from '@/i18n';

import { PerformanceCard } from './PerformanceCard';
import { YearPeriodCard } from './YearPeriodCard';

interface PerformanceViewProps {
  portfolio: PortfolioSummaryResponse;
  header: ReactNode;
}

export function PerformanceView({ portfolio, header }: PerformanceViewProps): ReactElement {
  const { t } = useTranslation('tracker');
  const periods = usePeriods(portfolio.id);
  const [expandedYear, setExpandedYear] = useState<number | null>(null);

  if (portfolio.transactionCount === 0) {
    return (
      <ScreenScroll>
        {header}
        <EmptyState
          icon="chart-line"
          title={t('performance.emptyTitle')}
          message={t('holdings.emptyMessage')}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      data={periods.data?.years}
      extraData={expandedYear}
      keyExtractor={({ year }) => String(year)}
      renderItem={({ item }) => (
        <YearPeriodCard
          period={item}
          isExpanded={item.year === expandedYear}
          onToggle={() => setExpandedYear(item.year === expandedYear ? null : item.year)}
        />
      )}
      header={
        <>
          {header}
          <PerformanceCard portfolioId={portfolio.id} />
          <LifetimeFigures portfolio={portfolio} />
          <Allocation portfolioId={portfolio.id} />
          <SectionTitle title={t('periods.title')} />
          <QueryState query={periods} isInline />
        </>
      }
    />
  );
}

function LifetimeFigures({ portfolio }: { portfolio: PortfolioSummaryResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <>
      <SectionTitle title={t('performance.lifetimeTitle')} />
      <Card>
        <LabelValue label={t('figures.netContributions')}>
          <Amount value={portfolio.netContributionsEur} />
        </LabelValue>
        <LabelValue label={t('figures.totalGain')} hint={t('explanations.totalGain')}>
          <Amount value={portfolio.totalGainEur} kind="change" />
        </LabelValue>
        <LabelValue label={t('figures.value')} isTotal>
          <Amount value={portfolio.valueEur} />
        </LabelValue>
        <Divider />
        <LabelValue label={t('figures.xirr')}>
          <Percent value={portfolio.xirr} kind="change" />
        </LabelValue>
        {portfolio.cashEur === null && (
          <Text variant="caption">{t('explanations.impliedContributions')}</Text>
        )}
      </Card>
    </>
  );
}

function Allocation({ portfolioId }: { portfolioId: string }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const allocation = useHoldings(portfolioId).data?.allocation ?? [];
  if (allocation.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('allocation.title')} />
      <Card>
        <AllocationChart
          slices={allocation.map(({ type, ...figures }) => ({
            ...figures,
            category: type,
            label: t(`allocation.${type}`),
          }))}
        />
      </Card>
    </>
  );
}
