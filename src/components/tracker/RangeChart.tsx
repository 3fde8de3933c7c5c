import { parseISO } from 'date-fns/parseISO';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartRange } from '@/api/generated';
import { Column, QueryState, SegmentedControl, type QueryResult } from '@/components';
import { useTranslation } from '@/i18n';
import { opacities } from '@/theme';

const CHART_RANGES = ['1M', '6M', 'YTD', '1Y', 'ALL'] satisfies ChartRange[];

export const DEFAULT_CHART_RANGE: ChartRange = '1Y';

/** The horizontal coordinate of an ISO date. */
export function getTimestamp(date: string): number {
  return parseISO(date).getTime();
}

interface RangeChartProps<Data> {
  query: QueryResult<Data> & { isPlaceholderData: boolean };
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
  children: (data: Data) => ReactNode;
}

/** A chart above its range control. The previous range stays, dimmed, while the next one loads. */
export function RangeChart<Data>({
  query,
  range,
  onRangeChange,
  children,
}: RangeChartProps<Data>): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <>
      <Column aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.loading}>
        <QueryState query={query} isInline>
          {(data) => <Fragment key={range}>{children(data)}</Fragment>}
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
