import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartRange } from '@/api/generated';
import { Column, QueryState, SegmentedControl, type QueryResult } from '@/components';
import { useTranslation } from '@/i18n';
import { opacities } from '@/theme';

const CHART_RANGES = ['1M', '6M', 'YTD', '1Y', 'ALL'] satisfies ChartRange[];

export const DEFAULT_CHART_RANGE: ChartRange = '1Y';

interface RangeChartProps<Data> {
  query: QueryResult<Data> & { isPlaceholderData: boolean };
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
  /** `dataRange` is the range that `data` covers, which differs from `range` while that loads. */
  children: (data: Data, dataRange: ChartRange) => ReactNode;
}

/** A chart above its range control. The previous range stays, dimmed, while the next one loads. */
export function RangeChart<Data>({
  query,
  range,
  onRangeChange,
  children,
}: RangeChartProps<Data>): ReactElement {
  const { t } = useTranslation('tracker');
  const [dataRange, setDataRange] = useState(range);
  if (!query.isPlaceholderData && dataRange !== range) setDataRange(range);

  return (
    <>
      <Column aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.loading}>
        <QueryState query={query} isInline>
          {(data) => <Fragment key={dataRange}>{children(data, dataRange)}</Fragment>}
        </QueryState>
      </Column>
      <SegmentedControl
        label={t('ranges.label')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`ranges.short.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: opacities.disabled },
});
