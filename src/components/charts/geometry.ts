import { parseISO } from 'date-fns/parseISO';

export interface Point {
  x: number;
  y: number;
}

export interface Range {
  min: number;
  max: number;
}

/** Without a minimum span, a move of 0.1% would fill the chart's height. */
const MIN_RELATIVE_SPAN = 0.04;
const MAX_TICK_COUNT = 5;

/** The horizontal coordinate of an ISO date. */
export function getTimestamp(date: string): number {
  return parseISO(date).getTime();
}

export function getValueRange(values: readonly number[]): Range {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minSpan = Math.max(Math.abs(min), Math.abs(max)) * MIN_RELATIVE_SPAN || MIN_RELATIVE_SPAN;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Returns the linear map that takes `domain.min` to `start` and `domain.max` to `end`. */
export function createScale(domain: Range, start: number, end: number): (value: number) => number {
  const span = domain.max - domain.min;
  return (value) => (span === 0 ? end : start + ((value - domain.min) / span) * (end - start));
}

/** Returns the multiples of a round step (1, 2 or 5 times a power of ten) within `range`. */
export function getTicks({ min, max }: Range): number[] {
  const minStep = (max - min) / MAX_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude > minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

export function findNearestIndex(points: readonly Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

function getSlope(from: Point, to: Point): number {
  return to.x === from.x ? 0 : (to.y - from.y) / (to.x - from.x);
}

/** The harmonic mean of the adjacent slopes, and zero at an extreme, so the curve never overshoots. */
function getTangent(previous: Point | undefined, point: Point, next: Point | undefined): number {
  if (!previous || !next) return getSlope(previous ?? point, next ?? point);
  const incoming = getSlope(previous, point);
  const outgoing = getSlope(point, next);
  return incoming * outgoing > 0 ? (2 * incoming * outgoing) / (incoming + outgoing) : 0;
}

function formatCoordinates(...coordinates: number[]): string {
  return coordinates.map((coordinate) => Number(coordinate.toFixed(2))).join(' ');
}

/** Returns the SVG path of a monotone cubic curve through `points`, which are sorted by `x`. */
export function buildCurvePath(points: readonly Point[]): string {
  return points
    .map((end, index) => {
      const start = points[index - 1];
      if (!start) return `M${formatCoordinates(end.x, end.y)}`;
      const offset = (end.x - start.x) / 3;
      const startRise = offset * getTangent(points[index - 2], start, end);
      const endRise = offset * getTangent(start, end, points[index + 1]);
      return `C${formatCoordinates(start.x + offset, start.y + startRise, end.x - offset, end.y - endRise, end.x, end.y)}`;
    })
    .join('');
}
