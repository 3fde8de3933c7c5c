import { useState, type ReactElement } from 'react';

import { usePerformance } from '@/api/performance';
import { Card, ChipTrack, Column, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { DEFAULT_CHART_RANGE, RangeChart } from '../RangeChart';
import { PerformanceChart } from './PerformanceChart';

export function PerformanceCard({ portfolioId }: { portfolioId: string }): ReactElement {
  const { t } = useTranslation('tracker');
  const [range, setRange] = useState(DEFAULT_CHART_RANGE);
  const [benchmarkName, setBenchmarkName] = useState<string | null>(null);
  const performance = usePerformance(portfolioId, range);
  const benchmarks = performance.data?.benchmarks ?? [];
  const benchmark = benchmarks.find(({ name }) => name === benchmarkName);

  return (
    <Card>
      <RangeChart query={performance} range={range} onRangeChange={setRange}>
        {(data, dataRange) => (
          <PerformanceChart performance={data} range={dataRange} benchmark={benchmark} />
        )}
      </RangeChart>
      {benchmarks.length > 0 && (
        <Column gap="xxs">
          <Text variant="label">{t('performance.compareWith')}</Text>
          <ChipTrack<string | null>
            label={t('performance.compareWith')}
            options={[
              { value: null, label: t('performance.noBenchmark') },
              ...benchmarks.map(({ name }) => ({ value: name, label: name })),
            ]}
            value={benchmark?.name ?? null}
            onChange={setBenchmarkName}
          />
        </Column>
      )}
      <Text variant="caption">{t('explanations.timeWeightedReturn')}</Text>
    </Card>
  );
}
