import { useMemo, useState, type ReactElement } from 'react';

import type { BenchmarkResponse, ChartRange, PerformanceResponse } from '@/api/generated';
import { Amount, Column, getChangeTone, getPercentTone, Notice, Text } from '@/components';
import { ChartLegend, getTimestamp, LineChart, type LineChartData } from '@/components/charts';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangeLine } from '../ChangeLine';

interface PerformanceChartProps {
  performance: PerformanceResponse;
  range: ChartRange;
  /** When set, the chart compares time-weighted returns instead of showing the value. */
  benchmark: BenchmarkResponse | undefined;
}

function buildChartData({ performance, range, benchmark }: PerformanceChartProps): LineChartData {
  const { points, period } = performance;
  const buildPoints = (values: readonly string[], offset = 0): { x: number; y: number }[] =>
    points.map(({ date }, index) => ({ x: getTimestamp(date), y: Number(values[index]) + offset }));

  if (benchmark) {
    return {
      series: {
        points: buildPoints(points.map((point) => point.returnRate)),
        tone: getPercentTone(period?.returnRate),
      },
      overlay: { points: buildPoints(benchmark.returnRates), tone: 'info' },
    };
  }
  // Drawn from the starting value, the money added shows which steps are deposits or withdrawals,
  // and its distance to the value line is the period's gain.
  const offset =
    range === 'ALL' ? 0 : Number(points[0]?.valueEur) - Number(points[0]?.netContributionsEur);
  const contributions = buildPoints(
    points.map((point) => point.netContributionsEur),
    offset,
  );
  return {
    series: {
      points: buildPoints(points.map((point) => point.valueEur)),
      tone: getChangeTone(period?.gainEur),
    },
    overlay: { points: contributions, tone: 'accent', isDashed: true },
  };
}

export function PerformanceChart({
  performance,
  range,
  benchmark,
}: PerformanceChartProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatCompactMoney, formatDate, formatPercent } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const data = useMemo(
    () => buildChartData({ performance, range, benchmark }),
    [performance, range, benchmark],
  );
  const { points, period } = performance;
  const index = selectedIndex ?? points.length - 1;
  const point = points[index];
  if (!point || !period) return <Notice icon="chart-line" message={t('performance.noHistory')} />;

  const formatReturn = (rate: string | number | undefined): string =>
    formatPercent(rate, { showSign: true });
  const [seriesLabel, overlayLabel] = benchmark
    ? [
        `${t('performance.yourPortfolio')} ${formatReturn(point.returnRate)}`,
        `${benchmark.name} ${formatReturn(benchmark.returnRates[index])}`,
      ]
    : [
        t('figures.value'),
        t(range === 'ALL' ? 'figures.netContributions' : 'performance.startValuePlusContributions'),
      ];

  return (
    <>
      <Column accessible gap="none">
        <Text variant="label">{t('figures.portfolioValue')}</Text>
        <Amount value={point.valueEur} variant="figureLarge" />
        {selectedIndex === null ? (
          <ChangeLine
            amountEur={period.gainEur}
            rate={period.returnRate}
            caption={t(`ranges.long.${range}`)}
          />
        ) : (
          <ChangeLine rate={point.returnRate} caption={formatDate(point.date)} />
        )}
      </Column>
      <LineChart
        label={t('performance.chartLabel')}
        data={data}
        formatX={formatDate}
        formatY={benchmark ? formatReturn : formatCompactMoney}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {data.overlay && (
        <ChartLegend
          items={[
            { label: seriesLabel, tone: data.series.tone, symbol: 'line' },
            { label: overlayLabel, tone: data.overlay.tone, symbol: benchmark ? 'line' : 'dashes' },
          ]}
        />
      )}
    </>
  );
}
