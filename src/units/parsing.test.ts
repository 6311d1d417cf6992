import { parseDecimal, parseInteger, parseWeightKg } from './parsing';

test.each(['93,5', '93.5', ' 93.5\n', '９３．５', '٩٣٫٥', '۹۳٫۵'])(
  'parseDecimal reads %j as 93.5',
  (text) => {
    expect(parseDecimal(text)).toBe(93.5);
  },
);

test.each(['', ' ', '.', '-1', '1e3', '1,2,3', '7 2', 'Infinity'])(
  'parseDecimal rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('parseInteger rejects a fraction', () => {
  expect(parseInteger('8,5')).toBeNull();
});

test.each([
  ['22', 'lb', 10],
  ['551', 'lb', 249.93],
  ['1.6', 'st', 10.16],
  ['39.4', 'st', 250],
] as const)('a weight of %s %s is accepted as %d kg', (text, unit, expectedKg) => {
  expect(parseWeightKg(text, unit).value).toBeCloseTo(expectedKg, 2);
});

test('stone and pounds are added', () => {
  expect(parseWeightKg('11', 'st', '5').value).toBeCloseTo(72.12, 2);
});

test('a weight out of range names the range in the entered unit', () => {
  expect(parseWeightKg('552', 'lb').error).toBe('Enter a weight from 22 to 551 lb.');
});

test('14 pounds in a stone entry are rejected', () => {
  expect(parseWeightKg('9', 'st', '14').error).toBe('Pounds must be less than 14.');
});

test('a fraction of a stone cannot be combined with pounds', () => {
  expect(parseWeightKg('11.5', 'st', '5').error).toBe('Enter whole stone, then the pounds.');
});
