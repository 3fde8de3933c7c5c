import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, useIsCompact } from '@/theme';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartScrubber } from './ChartScrubber';
import { findNearestIndex, getTicks, type Range } from './geometry';
import {
  CHART_HEIGHT,
  getYRange,
  layoutLineChart,
  type LineChartData,
  type LineSeries,
} from './lineChartLayout';
import { LinePlot } from './LinePlot';

interface LineChartProps {
  /** The accessible name. */
  label: string;
  /** Memoise it. `data.series` needs at least one point. */
  data: LineChartData;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The index in `data.series.points` under the finger, or null. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const DOT_SIZE = 10;
const TICK_CHARACTER_WIDTH = 6;

export function LineChart({
  label,
  data,
  formatX,
  formatY,
  selectedIndex,
  onSelect,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const tickLabelLengths = getTicks(getYRange(data)).map((value) => formatY(value).length);
  const axisWidth = Math.max(0, ...tickLabelLengths) * TICK_CHARACTER_WIDTH + spacing.xs;
  const layout = useMemo(() => layoutLineChart(data, width - axisWidth), [data, width, axisWidth]);
  const { series, overlay, ticks, xRange } = layout;
  const index = selectedIndex ?? series.points.length - 1;
  const point = data.series.points[index];

  return (
    <Column gap="xs">
      <ChartScrubber
        label={label}
        valueText={point ? `${formatX(point.x)}: ${formatY(point.y)}` : ''}
        index={index}
        itemCount={series.points.length}
        getIndexAt={(x) => findNearestIndex(series.points, x)}
        onSelect={onSelect}
        onRelease={() => onSelect(null)}
        onWidthChange={setWidth}
        style={styles.plot}
      >
        {width > 0 && <LinePlot layout={layout} />}
        {ticks.map(({ value, y }) => (
          <Text
            key={value}
            variant="micro"
            allowFontScaling={false}
            style={[styles.tickLabel, { top: y }]}
          >
            {formatY(value)}
          </Text>
        ))}
        {selectedIndex !== null && (
          <View style={[styles.cursor, { left: series.points[index]?.x }]} />
        )}
        {selectedIndex !== null && overlay && (
          <PointDot series={overlay} x={series.points[index]?.x} />
        )}
        {width > 0 && <PointDot series={series} x={series.points[index]?.x} />}
      </ChartScrubber>
      <XAxisLabels range={xRange} formatX={formatX} rightInset={axisWidth} />
    </Column>
  );
}

interface XAxisLabelsProps {
  range: Range;
  formatX: (x: number) => string;
  rightInset: number;
}

function XAxisLabels({ range: { min, max }, formatX, rightInset }: XAxisLabelsProps): ReactElement {
  const values = useIsCompact() ? [min, max] : [min, (min + max) / 2, max];
  const labels = new Set(values.map((x) => formatX(x)));
  return (
    <Row aria-hidden justify="space-between" style={{ paddingRight: rightInset }}>
      {[...labels].map((label) => (
        <Text key={label} variant="micro" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

function PointDot({
  series,
  x,
}: {
  series: LineSeries;
  x: number | undefined;
}): ReactElement | null {
  const point = series.points.find((candidate) => candidate.x === x);
  if (!point) return null;
  const color = tones[series.tone].fill;
  const position = { left: point.x - DOT_SIZE / 2, top: point.y - DOT_SIZE / 2 };
  return (
    <View
      style={[
        styles.dot,
        position,
        { backgroundColor: color, boxShadow: `0px 0px 0px 3px ${color}33` },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  tickLabel: { position: 'absolute', right: 0, marginTop: -7 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});
