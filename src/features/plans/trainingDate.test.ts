import { addDays, countDaysBetween, getTrainingDate, getWorkoutDate } from './trainingDate';
import { createWorkout } from '../../../test/factories';

test.each([
  ['03:59 belongs to the previous date', '2027-01-13T03:59:59Z', '2027-01-12'],
  ['04:00 starts the date', '2027-01-13T04:00:00Z', '2027-01-13'],
  ['03:59 after clocks go forward', '2027-03-28T03:59:59+01:00', '2027-03-27'],
  ['04:00 after clocks go forward', '2027-03-28T04:00:00+01:00', '2027-03-28'],
  ['03:59 after clocks go back', '2027-10-31T03:59:59Z', '2027-10-30'],
  ['04:00 after clocks go back', '2027-10-31T04:00:00Z', '2027-10-31'],
])('%s', (_, timestamp, expectedDate) => {
  expect(getTrainingDate(Date.parse(timestamp))).toBe(expectedDate);
});

test.each([
  [-480, '2027-01-12'],
  [345, '2027-01-13'],
])('at UTC offset %i min, 09:00 UTC belongs to %s', (utcOffsetMin, expectedDate) => {
  expect(getTrainingDate(Date.parse('2027-01-13T09:00:00Z'), utcOffsetMin)).toBe(expectedDate);
});

test('date arithmetic counts whole days across a daylight-saving change', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(countDaysBetween('2027-10-30', '2027-11-01')).toBe(2);
});

test('a workout that crosses 04:00 belongs to the date on which it started', () => {
  const workout = createWorkout({ startedAt: '2027-01-13T03:50:00Z', durationSec: 1_200 });
  expect(getWorkoutDate(workout)).toBe('2027-01-12');
});

test('a workout keeps the date of the time zone in which it was recorded', () => {
  const workout = createWorkout({ startedAt: '2027-01-12T22:00:00Z', utcOffsetMin: 540 });
  expect(getWorkoutDate(workout)).toBe('2027-01-13');
});
