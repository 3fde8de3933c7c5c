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
export const MARKER_RADIUS = 6;

/** Room for the end dot and the markers. */
const INSETS = { top: 10, right: 8, bottom: 10, left: 6 };

export function getYRange({ series, overlay, markers = [] }: LineChartData): Range {
  return getValueRange(
    [...series.points, ...(overlay?.points ?? []), ...markers].map(({ y }) => y),
  );
}

/** Keeps one marker per direction in each column of `MARKER_RADIUS` pixels. */
function downsampleMarkers(markers: readonly ChartMarker[]): ChartMarker[] {
  const markersByColumn = new Map(
    markers.map((marker) => [
      `${marker.direction}:${Math.floor(marker.x / MARKER_RADIUS)}`,
      marker,
    ]),
  );
  return [...markersByColumn.values()];
}

export function layoutLineChart(data: LineChartData, width: number): LineChartLayout {
  const { series, overlay, markers = [] } = data;
  const xRange = { min: series.points[0]?.x ?? 0, max: series.points.at(-1)?.x ?? 0 };
  const yRange = getYRange(data);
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
    markers: downsampleMarkers(markers.map(scalePoint)),
    ticks: getTicks(yRange).map((value) => ({ value, y: scaleY(value) })),
    xRange,
  };
}
