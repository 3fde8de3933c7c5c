import { useState, type ReactElement, type ReactNode } from 'react';

import { useDividendPayments, useDividends } from '@/api/dividends';
import { ChipTrack, EmptyState, QueryState, ScreenList, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';

import { useEntryActions } from '../useEntryActions';
import { DividendCard } from './DividendCard';
import { DividendSummaryCard } from './DividendSummaryCard';
import { ForecastLink, ForecastSummary } from './Forecast';

const GROUPINGS = ['assets', 'payments'] as const;

type Period = number | 'forecast';

interface DividendsViewProps {
  /** When absent, every portfolio except the simulated ones. */
  portfolioId?: string;
  header?: ReactNode;
}

/** The content of a `ScreenFrame`: the dividends of one year, or the forecast. */
export function DividendsView({ portfolioId, header }: DividendsViewProps): ReactElement {
  const { t } = useTranslation('tracker');
  const dividends = useDividends(portfolioId);
  const [period, setPeriod] = useState<Period | null>(null);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('assets');
  const { years = [], forecast } = dividends.data ?? {};
  const selectedYear =
    period === 'forecast' ? undefined : (years.find(({ year }) => year === period) ?? years[0]);
  const paymentYear = grouping === 'payments' ? selectedYear?.year : undefined;
  const payments = useDividendPayments(portfolioId, paymentYear);

  return (
    <ScreenList
      data={
        paymentYear === undefined ? (selectedYear?.assets ?? forecast?.payments) : payments.data
      }
      keyExtractor={(_dividend, index) => String(index)}
      renderItem={({ item }) => (
        <DividendCard dividend={item} portfolioId={portfolioId} isForecast={!selectedYear} />
      )}
      pagination={payments}
      header={
        <>
          {header}
          <QueryState query={dividends} />
          {years.length > 0 && (
            <ChipTrack<Period>
              label={t('ranges.label')}
              options={[
                { value: 'forecast', label: t('dividends.forecast') },
                ...years.map(({ year }) => ({ value: year, label: String(year) })),
              ]}
              value={selectedYear?.year ?? 'forecast'}
              onChange={setPeriod}
            />
          )}
          {selectedYear ? (
            <>
              <DividendSummaryCard
                key={selectedYear.year}
                label={t('dividends.receivedIn', { year: selectedYear.year })}
                summary={selectedYear}
              />
              <ForecastLink forecast={forecast} onPress={() => setPeriod('forecast')} />
              <SegmentedControl
                label={t('dividends.groupingLabel')}
                options={GROUPINGS.map((value) => ({
                  value,
                  label: t(`dividends.groupings.${value}`),
                }))}
                value={grouping}
                onChange={setGrouping}
              />
            </>
          ) : (
            <ForecastSummary forecast={forecast} />
          )}
          {paymentYear !== undefined && <QueryState query={payments} isInline />}
        </>
      }
      empty={<NoDividends portfolioId={portfolioId} hasHistory={years.length > 0} />}
    />
  );
}

function NoDividends({
  portfolioId,
  hasHistory,
}: {
  portfolioId: string | undefined;
  hasHistory: boolean;
}): ReactElement {
  const { t } = useTranslation('tracker');
  const { importStatement } = useEntryActions(portfolioId);
  return hasHistory ? (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('dividends.noForecastTitle')}
      message={t('dividends.forecastMethod')}
    />
  ) : (
    <EmptyState
      icon="hand-coin-outline"
      title={t('dividends.emptyTitle')}
      message={t('dividends.emptyMessage')}
      action={importStatement}
    />
  );
}
