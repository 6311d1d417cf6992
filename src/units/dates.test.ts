import { formatRelativeDay, formatShortDate, formatTimeOfDay, formatWeekday } from './dates';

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

test('a time is shown with the offset of its own date', () => {
  expect(formatTimeOfDay('2026-07-01T06:30:00Z')).toBe(formatTimeOfDay('2027-01-13T07:30:00Z'));
});

test('formatting a year of dates builds at most one formatter per format', () => {
  const constructFormatter = jest.spyOn(Intl, 'DateTimeFormat');

  for (let day = 0; day < 365; day += 1) formatRelativeDay(new Date(2027, 0, 13 - day), nowMs);

  expect(constructFormatter.mock.calls.length).toBeLessThanOrEqual(3);
  constructFormatter.mockRestore();
});
