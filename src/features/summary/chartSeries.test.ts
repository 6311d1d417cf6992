import { buildChartSeries, listTimeTicks } from './chartSeries';

test('a quantity that was never above zero has no chart', () => {
  const series = buildChartSeries([{ t: 0, power: 0, cadence: 80 }], 'bike', 'km');
  expect(series.map(({ label }) => label)).toEqual(['Cadence']);
});

test('a stopped rower leaves a gap in the pace', () => {
  const samples = [4, 0, 5].map((speed, t) => ({ t, speed }));
  expect(buildChartSeries(samples, 'rower', 'km')[0].points).toEqual([
    { x: 0, y: 125 },
    { x: 2, y: 100 },
  ]);
});

test('speed is plotted in the preferred unit', () => {
  expect(buildChartSeries([{ t: 0, speed: 10 }], 'bike', 'mi')[0].points[0].y).toBeCloseTo(
    22.37,
    2,
  );
});

test.each([
  [60, [0, 30, 60]],
  [1_200, [0, 300, 600, 900, 1_200]],
  [43_200, [0, 10_800, 21_600, 32_400, 43_200]],
])('the time axis of %d s has ticks on round times', (durationSec, expected) => {
  expect(listTimeTicks(durationSec)).toEqual(expected);
});
