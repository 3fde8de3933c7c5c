import { useState, type ReactElement } from 'react';

import type { DividendMonthResponse } from '@/api/generated';
import { Amount, Card, Column, Divider, LabelValue, Text } from '@/components';
import { MonthlyBarChart } from '@/components/charts';
import { formatIsoDate, getSign, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

type Amounts = Pick<DividendMonthResponse, 'grossEur' | 'withholdingEur' | 'netEur'>;

interface DividendSummaryCardProps {
  label: string;
  summary: Amounts & { months: DividendMonthResponse[] };
  isForecast?: boolean;
}

/** A period's net total, its gross and withholding, and a bar for each month. */
export function DividendSummaryCard({
  label,
  summary,
  isForecast = false,
}: DividendSummaryCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate, formatMoney } = useFormat();
  const hasPayments = summary.months.map(({ grossEur }) => getSign(grossEur) !== 0);
  // Starts on the month of the next payment, or of the latest one.
  const [selectedIndex, setSelectedIndex] = useState(
    Math.max(0, isForecast ? hasPayments.indexOf(true) : hasPayments.lastIndexOf(true)),
  );
  const bars = summary.months.map(({ year, month, netEur }) => ({
    month: formatIsoDate(new Date(year, month - 1)),
    amountEur: netEur,
  }));
  const selectedMonth = summary.months[selectedIndex];
  const monthName = formatDate(bars[selectedIndex]?.month, 'monthYear');
  const kind = isForecast ? 'estimate' : 'change';

  function describeAmounts({ grossEur, withholdingEur }: Amounts): string {
    return t('dividends.grossAndWithholding', {
      gross: formatMoney(grossEur),
      withholding: formatMoney(withholdingEur),
    });
  }

  return (
    <Card>
      <Column accessible gap="none">
        <Text variant="label">{label}</Text>
        <Amount value={summary.netEur} kind={kind} variant="figureLarge" />
        <Text variant="description">{describeAmounts(summary)}</Text>
      </Column>
      <MonthlyBarChart
        label={t('dividends.chartLabel')}
        bars={bars}
        tone={isForecast ? 'accent' : 'positive'}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      {selectedMonth && (
        <Column accessible gap="xxs">
          <LabelValue isTotal label={monthName.charAt(0).toUpperCase() + monthName.slice(1)}>
            <Amount value={selectedMonth.netEur} kind={kind} />
          </LabelValue>
          <Text variant="caption">{describeAmounts(selectedMonth)}</Text>
        </Column>
      )}
    </Card>
  );
}
