import { buildCurvePath, createScale, findNearestIndex, getTicks, getValueRange } from './geometry';

test('the value range fits the data', () => {
  expect(getValueRange([120, 80, 100])).toEqual({ min: 80, max: 120 });
});

test('a constant series gets a range of 4% around its value', () => {
  expect(getValueRange([100, 100])).toEqual({ min: 98, max: 102 });
});

test('a series of zeros gets a non-empty range', () => {
  const { min, max } = getValueRange([0, 0]);

  expect(max).toBeGreaterThan(min);
});

test.each([
  [{ min: 9_300, max: 15_800 }, [10_000, 12_000, 14_000]],
  [{ min: -0.12, max: 0.21 }, [-0.1, 0, 0.1, 0.2]],
  [{ min: 0.25, max: 0.61 }, [0.3, 0.4, 0.5, 0.6]],
])('the ticks of %j are round values', (range, expected) => {
  expect(getTicks(range)).toEqual(expected);
});

test('a scale can invert its axis', () => {
  expect(createScale({ min: 10, max: 20 }, 200, 0)(12.5)).toBe(150);
});

test('a scale over a single value maps it to the end', () => {
  expect(createScale({ min: 5, max: 5 }, 0, 300)(5)).toBe(300);
});

test.each([
  [-50, 0],
  [54, 1],
  [56, 2],
])('the point nearest to x = %d has index %d', (x, expected) => {
  const points = [0, 10, 100].map((pointX) => ({ x: pointX, y: 0 }));

  expect(findNearestIndex(points, x)).toBe(expected);
});

test('the curve reaches the extremes and no control point passes them', () => {
  const points = [50, 51, 100, 99, 0, 1, 60].map((y, index) => ({ x: index * 30, y }));

  const coordinates = buildCurvePath(points).split(/[MC ]/).slice(1).map(Number);
  const yCoordinates = coordinates.filter((_, index) => index % 2 === 1);

  expect([Math.min(...yCoordinates), Math.max(...yCoordinates)]).toEqual([0, 100]);
});
