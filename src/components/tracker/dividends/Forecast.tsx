import type { ReactElement } from 'react';

import type { DividendForecastResponse } from '@/api/generated';
import { Amount, ListGroup, ListRow, SectionTitle, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { DividendSummaryCard } from './DividendSummaryCard';

interface ForecastProps {
  forecast: DividendForecastResponse | undefined;
}

export function ForecastLink({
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

export function ForecastSummary({ forecast }: ForecastProps): ReactElement | null {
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
