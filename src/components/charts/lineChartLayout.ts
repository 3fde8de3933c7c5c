import type { Tone } from '@/theme';

import {
  buildCurvePath,
  createScale,
  getTicks,
  getValueRange,
  type Point,
  type Range,
} from './geometry';

export interface LineSeries {
  /** Sorted by `x`. */
  points: readonly Point[];
  tone: Tone;
  /** Marks a forecast or a reference. */
  isDashed?: boolean;
}

export interface ChartMarker extends Point {
  direction: 'up' | 'down';
  tone: Tone;
}

export interface LineChartData {
  /** The filled line that a finger scrubs. It sets the horizontal range. */
  series: LineSeries;
  overlay?: LineSeries;
  markers?: readonly ChartMarker[];
}

export interface PlottedSeries extends LineSeries {
  path: string;
}

/** `LineChartData` in pixels. */
export interface LineChartLayout {
  width: number;
  series: PlottedSeries;
  overlay: PlottedSeries | undefined;
  markers: ChartMarker[];
  ticks: { value: number; y: number }[];
  xRange: Range;
}

export const CHART_HEIGHT = 200;

/** Room for the top tick's label, the end dot and the markers. */
const INSETS = { top: 20, right: 8, bottom: 12, left: 2 };

export function layoutLineChart(
  { series, overlay, markers = [] }: LineChartData,
  width: number,
): LineChartLayout {
  const xRange = { min: series.points[0]?.x ?? 0, max: series.points.at(-1)?.x ?? 0 };
  const yRange = getValueRange(
    [...series.points, ...(overlay?.points ?? []), ...markers].map(({ y }) => y),
  );
  const scaleX = createScale(xRange, INSETS.left, width - INSETS.right);
  const scaleY = createScale(yRange, CHART_HEIGHT - INSETS.bottom, INSETS.top);

  function scalePoint<Value extends Point>(point: Value): Value {
    return { ...point, x: scaleX(point.x), y: scaleY(point.y) };
  }

  function plotSeries(source: LineSeries): PlottedSeries {
    const points = source.points.map(scalePoint);
    return { ...source, points, path: buildCurvePath(points) };
  }

  return {
    width,
    series: plotSeries(series),
    overlay: overlay && plotSeries(overlay),
    markers: markers.map(scalePoint),
    ticks: getTicks(yRange).map((value) => ({ value, y: scaleY(value) })),
    xRange,
  };
}
