import { useMemo, useState, type ReactElement } from 'react';

import { getYearAfterMonths, type FireProjection } from '@/calc/fire';
import { Amount, Card, LabelValue } from '@/components';
import { ChartLegend, LineChart, type LineChartData } from '@/components/charts';
import { getToday, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

const MAX_POINT_COUNT = 60;

function buildChartData({ capitalByMonth, targetCapital }: FireProjection): LineChartData {
  const lastMonth = capitalByMonth.length - 1;
  const monthStep = Math.ceil(capitalByMonth.length / MAX_POINT_COUNT);
  const points = capitalByMonth
    .map((y, x) => ({ x, y }))
    .filter(({ x }) => x % monthStep === 0 || x === lastMonth);
  return {
    series: { points, tone: 'accent', isDashed: true },
    overlay: { points: [0, lastMonth].map((x) => ({ x, y: targetCapital })), tone: 'positive' },
  };
}

export function FireChart({ projection }: { projection: FireProjection }): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatCompactMoney } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const data = useMemo(() => buildChartData(projection), [projection]);
  const point = data.series.points.at(selectedIndex ?? -1);
  const today = getToday();
  const formatYear = (monthCount: number): string => String(getYearAfterMonths(today, monthCount));

  return (
    <Card>
      <LabelValue label={t('fire.capitalIn', { year: formatYear(point?.x ?? 0) })} isTotal>
        <Amount value={point?.y} kind="estimate" hideCents />
      </LabelValue>
      <LineChart
        label={t('fire.chartLabel')}
        data={data}
        formatX={formatYear}
        formatY={formatCompactMoney}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <ChartLegend
        items={[
          { label: t('fire.chartLabel'), tone: 'accent', symbol: 'dashes' },
          { label: t('fire.targetCapital'), tone: 'positive', symbol: 'line' },
        ]}
      />
    </Card>
  );
}
