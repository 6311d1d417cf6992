import { buildEffortTrend } from './effortTrend';

test('a long workout is averaged into 40 points', () => {
  const samples = Array.from({ length: 80 }, (_, t) => ({ t, power: t % 2 ? 200 : 100 }));

  expect(buildEffortTrend(samples).map(({ y }) => y)).toEqual(Array(40).fill(150));
});

test('a machine that reports no power shows its speed', () => {
  expect(buildEffortTrend([{ t: 0, power: 0, speed: 7 }])).toEqual([{ x: 0, y: 7 }]);
});

test('a workout without samples has no points', () => {
  expect(buildEffortTrend([])).toEqual([]);
});
