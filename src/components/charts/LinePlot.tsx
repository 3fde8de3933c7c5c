import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, tones } from '@/theme';

import {
  CHART_HEIGHT,
  type ChartMarker,
  type LineChartLayout,
  MARKER_RADIUS,
  type PlottedSeries,
} from './lineChartLayout';

function buildMarkerPath({ x, y, direction }: ChartMarker): string {
  const tipOffset = direction === 'up' ? -MARKER_RADIUS : MARKER_RADIUS;
  return `M${x} ${y + tipOffset}l${MARKER_RADIUS} ${-1.8 * tipOffset}h${-2 * MARKER_RADIUS}Z`;
}

function SeriesLine({
  series,
  strokeWidth,
}: {
  series: PlottedSeries;
  strokeWidth: number;
}): ReactElement {
  return (
    <Path
      d={series.path}
      fill="none"
      stroke={tones[series.tone].fill}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={series.isDashed ? '4 5' : undefined}
    />
  );
}

/** Memoised, so that scrubbing redraws only the cursor. */
export const LinePlot = memo(function LinePlot({
  layout,
}: {
  layout: LineChartLayout;
}): ReactElement {
  const gradientId = useId();
  const { width, series, overlay, markers, ticks } = layout;
  const color = tones[series.tone].fill;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={series.isDashed ? 0.12 : 0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ticks.map(({ value, y }) => (
        <Line
          key={value}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.inputBorder}
          strokeDasharray="2 4"
        />
      ))}
      <Path
        d={`${series.path}V${CHART_HEIGHT}H${series.points[0]?.x}Z`}
        fill={`url(#${gradientId})`}
      />
      {overlay && <SeriesLine series={overlay} strokeWidth={1.5} />}
      <SeriesLine series={series} strokeWidth={2.25} />
      {markers.map((marker, index) => (
        <Path
          key={index}
          d={buildMarkerPath(marker)}
          fill={tones[marker.tone].fill}
          stroke={colors.surface}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
