import { getBodyMetric } from './bodyMetrics';
import { buildBodyRecord } from './bodyRecords';
import { buildTrend } from './trend';
import { createBodyRecord, createDailyBodyRecords } from '../../../test/bodyFactories';

const WEIGHT = getBodyMetric('weight', 'kg');

test('BMI is the weight divided by the square of the height in metres', () => {
  expect(buildBodyRecord({ weightKg: 72, heightCm: 175, measuredAtMs: 0 }).bmi).toBeCloseTo(23.51);
});

test.each([
  ['23:50', '2027-07-10T23:50:00+01:00'],
  ['00:10', '2027-07-10T00:10:00+01:00'],
])('a weigh-in at %s belongs to its own local day', (_, measuredAt) => {
  const nowMs = Date.parse('2027-07-12T12:00:00+01:00');

  const { points } = buildTrend([createBodyRecord({ measuredAt })], WEIGHT, 7, nowMs);

  expect(points[0].x).toBe(Date.parse('2027-07-10T00:00:00+01:00'));
});

test('a day shows its last reading', () => {
  const records = [
    createBodyRecord({ measuredAt: '2027-01-12T20:00:00Z', weightKg: 73 }),
    createBodyRecord({ measuredAt: '2027-01-12T07:00:00Z', weightKg: 72 }),
  ];

  expect(buildTrend(records, WEIGHT, 7, Date.now()).points).toMatchObject([{ y: 73 }]);
});

test.each([7, 30, 90, 365])(
  'ten years of daily records give %i points for that range',
  (dayCount) => {
    const { points } = buildTrend(createDailyBodyRecords(3_650), WEIGHT, dayCount, Date.now());

    expect(points).toHaveLength(dayCount);
  },
);

test('one point has no change', () => {
  expect(buildTrend([createBodyRecord()], WEIGHT, 7, Date.now()).change).toBeNull();
});

test('a record without body fat gives no body fat point', () => {
  const records = [createBodyRecord({ bodyFatPct: null })];

  expect(buildTrend(records, getBodyMetric('bodyFat', 'kg'), 7, Date.now()).points).toEqual([]);
});

test.each([
  ['kg', -1.24, 'Down 1.2 kg'],
  ['lb', 2.5, 'Up 2.5 lb'],
  ['st', -3.8, 'Down 4 lb'],
  ['kg', -0.04, 'No change'],
])('in %s, a change of %f reads "%s"', (unit, change, expectedText) => {
  expect(getBodyMetric('weight', unit).describeChange(change)).toBe(expectedText);
});
