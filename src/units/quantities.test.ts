import {
  formatClock,
  formatCount,
  formatDistance,
  formatDuration,
  formatHeight,
  formatLoad,
  formatPace,
  formatSpeed,
  formatWeight,
  joinQuantity,
} from './quantities';

test.each([
  [72, 'st', '11 st 5 lb'],
  [63.4, 'st', '10 st 0 lb'],
  [75.98, 'st', '12 st 0 lb'],
  [72, 'lb', '158.7 lb'],
  [80, 'kg', '80.0 kg'],
] as const)('a weight of %d kg in %s is "%s"', (weightKg, unit, expected) => {
  expect(joinQuantity(formatWeight(weightKg, unit))).toBe(expected);
});

test.each([
  [16, 'st', '16 kg'],
  [1.25, 'kg', '1.25 kg'],
  [15.876, 'lb', '35 lb'],
] as const)('a load of %d kg with weight unit %s is "%s"', (loadKg, unit, expected) => {
  expect(joinQuantity(formatLoad(loadKg, unit))).toBe(expected);
});

test.each([
  [0, '0:00'],
  [451.9, '7:31'],
  [3725, '1:02:05'],
])('the clock at %d s is "%s"', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [1200, '20 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('a duration of %d s is "%s"', (durationSec, expected) => {
  expect(joinQuantity(formatDuration(durationSec))).toBe(expected);
});

test.each([
  [9860, 'km', '9.86 km'],
  [9994, 'km', '9.99 km'],
  [9995, 'km', '10.0 km'],
  [9999, 'km', '10.0 km'],
  [1609.344, 'mi', '1.00 mi'],
] as const)('a distance of %d m in %s is "%s"', (distanceM, unit, expected) => {
  expect(joinQuantity(formatDistance(distanceM, unit))).toBe(expected);
});

test.each([
  [10, 'km', '36.0 km/h'],
  [10, 'mi', '22.4 mph'],
  [null, 'km', '– km/h'],
] as const)('a speed of %s m/s in %s is "%s"', (speedMps, unit, expected) => {
  expect(joinQuantity(formatSpeed(speedMps, unit))).toBe(expected);
});

test.each([
  [4, '2:05 /500 m'],
  [4.18, '2:00 /500 m'],
  [0, '– /500 m'],
])('the pace at %d m/s is "%s"', (speedMps, expected) => {
  expect(joinQuantity(formatPace(speedMps))).toBe(expected);
});

test('a height just under six feet rounds up instead of showing 12 inches', () => {
  expect(joinQuantity(formatHeight(182.5, 'ftIn'))).toBe('6 ft 0 in');
});

test('a count of one takes the singular noun', () => {
  expect([1, 2].map((count) => joinQuantity(formatCount(count, 'set')))).toEqual([
    '1 set',
    '2 sets',
  ]);
});
