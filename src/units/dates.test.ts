import { formatRelativeDay, formatShortDate, formatWeekday } from './dates';

const nowMs = new Date(2027, 0, 13, 0, 10).getTime();

test('23:50 belongs to its own local day twenty minutes later', () => {
  expect(formatRelativeDay(new Date(2027, 0, 12, 23, 50), nowMs)).toBe('Yesterday');
});

test('a day six days ago is named by its weekday', () => {
  const date = new Date(2027, 0, 7);
  expect(formatRelativeDay(date, nowMs)).toBe(formatWeekday(date));
});

test('a day a week ago is named by its date', () => {
  const date = new Date(2027, 0, 6);
  expect(formatRelativeDay(date, nowMs)).toBe(formatShortDate(date, nowMs));
});

test('only a date in another year shows its year', () => {
  expect(formatShortDate(new Date(2026, 11, 20), nowMs)).toContain('2026');
  expect(formatShortDate(new Date(2027, 0, 2), nowMs)).not.toContain('2027');
});
