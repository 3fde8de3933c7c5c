import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '@/theme';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartScrubber } from './ChartScrubber';
import { findNearestIndex } from './geometry';
import {
  CHART_HEIGHT,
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

export function LineChart({
  label,
  data,
  formatX,
  formatY,
  selectedIndex,
  onSelect,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => layoutLineChart(data, width), [data, width]);
  const { series, overlay, ticks, xRange } = layout;
  const index = selectedIndex ?? series.points.length - 1;
  const point = data.series.points[index];
  const xLabels = new Set(
    [xRange.min, (xRange.min + xRange.max) / 2, xRange.max].map((x) => formatX(x)),
  );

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
            style={[styles.tickLabel, { bottom: CHART_HEIGHT - y + 2 }]}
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
        <PointDot series={series} x={series.points[index]?.x} />
      </ChartScrubber>
      <Row aria-hidden justify="space-between">
        {[...xLabels].map((xLabel) => (
          <Text key={xLabel} variant="caption" maxFontSizeMultiplier={1.2}>
            {xLabel}
          </Text>
        ))}
      </Row>
    </Column>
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
  tickLabel: {
    position: 'absolute',
    left: -spacing.xs,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: colors.surfaceTranslucent,
  },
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
