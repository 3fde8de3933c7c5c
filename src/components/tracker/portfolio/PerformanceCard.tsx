import { useState, type ReactElement } from 'react';

import { usePerformance } from '@/api/performance';
import { Card, Chip, Column, Row, Text } from '@/components';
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
        {(data) => <PerformanceChart performance={data} range={range} benchmark={benchmark} />}
      </RangeChart>
      {benchmarks.length > 0 && (
        <Column gap="xxs">
          <Text variant="label">{t('performance.compareWith')}</Text>
          <Row wrap gap="xs">
            {benchmarks.map(({ name }) => (
              <Chip
                key={name}
                role="checkbox"
                label={name}
                isSelected={name === benchmarkName}
                onPress={() => setBenchmarkName(name === benchmarkName ? null : name)}
              />
            ))}
          </Row>
        </Column>
      )}
      <Text variant="caption">{t('explanations.timeWeightedReturn')}</Text>
    </Card>
  );
}
