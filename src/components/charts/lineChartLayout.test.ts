import { type ChartMarker, layoutLineChart } from './lineChartLayout';

const WIDTH = 300;

function buildMarker(x: number, direction: ChartMarker['direction']): ChartMarker {
  return { x, y: 100, direction, tone: 'info' };
}

function layoutMarkers(markers: ChartMarker[]) {
  const points = [0, 2600].map((x) => ({ x, y: 100 }));
  return layoutLineChart({ series: { points, tone: 'positive' }, markers }, WIDTH).markers;
}

test('daily purchases give at most one marker per six pixels', () => {
  const markers = Array.from({ length: 2600 }, (_, day) => buildMarker(day, 'up'));

  expect(layoutMarkers(markers).length).toBeLessThanOrEqual(WIDTH / 6);
});

test('a purchase and a sale on the same day both keep their marker', () => {
  expect(layoutMarkers([buildMarker(10, 'up'), buildMarker(10, 'down')])).toHaveLength(2);
});
