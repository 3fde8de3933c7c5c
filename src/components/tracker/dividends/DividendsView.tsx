import { useState, type ReactElement, type ReactNode } from 'react';

import { useDividendPayments, useDividends } from '@/api/dividends';
import type { DividendForecastResponse } from '@/api/generated';
import {
  Amount,
  ChipTrack,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  ScreenList,
  SectionTitle,
  SegmentedControl,
  Text,
} from '@/components';
import { useTranslation } from '@/i18n';

import { useEntryActions } from '../useEntryActions';
import { DividendCard } from './DividendCard';
import { DividendSummaryCard } from './DividendSummaryCard';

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
  const received =
    period === 'forecast' ? undefined : (years.find(({ year }) => year === period) ?? years[0]);
  const paymentYear = grouping === 'payments' ? received?.year : undefined;
  const payments = useDividendPayments(portfolioId, paymentYear);

  return (
    <ScreenList
      data={paymentYear === undefined ? (received?.assets ?? forecast?.payments) : payments.data}
      keyExtractor={(_dividend, index) => String(index)}
      renderItem={({ item }) => (
        <DividendCard dividend={item} portfolioId={portfolioId} isForecast={!received} />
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
              value={received?.year ?? 'forecast'}
              onChange={setPeriod}
            />
          )}
          {received ? (
            <>
              <DividendSummaryCard
                key={received.year}
                label={t('dividends.receivedIn', { year: received.year })}
                summary={received}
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

interface ForecastProps {
  forecast: DividendForecastResponse | undefined;
}

function ForecastLink({
  forecast,
  onPress,
}: ForecastProps & { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('tracker');
  if (!forecast?.payments.length) return null;
  return (
    <ListGroup>
      <ListRow
        icon="calendar-arrow-right"
        label={t('dividends.nextTwelveMonths')}
        trailing={<Amount value={forecast.netEur} kind="estimate" hideCents />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

function ForecastSummary({ forecast }: ForecastProps): ReactElement | null {
  const { t } = useTranslation('tracker');
  if (!forecast?.payments.length) return null;
  return (
    <>
      <DividendSummaryCard label={t('dividends.forecastTotal')} summary={forecast} isForecast />
      <Text variant="caption" align="center">
        {t('dividends.forecastMethod')}
      </Text>
      <SectionTitle title={t('dividends.upcomingPayments')} count={forecast.payments.length} />
    </>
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
