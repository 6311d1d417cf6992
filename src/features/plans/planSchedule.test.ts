import { buildSchedule, deriveState, findDueDay, getCurrentWeek } from './planSchedule';
import { getTrainingDate } from './trainingDate';
import { createEnrollment } from '../../../test/catalogue';
import { createWorkout } from '../../../test/factories';

function createProgress(doneDays: number[]) {
  const linkedWorkouts = doneDays.map((planDayNumber) => createWorkout({ planDayNumber }));
  return { enrollment: createEnrollment(), linkedWorkouts };
}

function buildTestSchedule(today: string, doneDays: number[] = []) {
  return buildSchedule(createProgress(doneDays), today);
}

test('each workout day has a number, a date and a status', () => {
  expect(buildTestSchedule('2027-01-14', [2])).toMatchObject([
    { dayNumber: 1, date: '2027-01-11', status: 'missed' },
    { dayNumber: 2, date: '2027-01-12', status: 'done' },
    { dayNumber: 4, date: '2027-01-14', status: 'open' },
    { dayNumber: 8, date: '2027-01-18', status: 'upcoming' },
  ]);
});

test.each([
  ['2027-01-11T03:59:59Z', 'upcoming'],
  ['2027-01-11T04:00:00Z', 'open'],
  ['2027-01-14T03:59:59Z', 'open'],
  ['2027-01-14T04:00:00Z', 'missed'],
])('at %s the workout of Monday 11 January is %s', (timestamp, expectedStatus) => {
  const [monday] = buildTestSchedule(getTrainingDate(Date.parse(timestamp)));
  expect(monday.status).toBe(expectedStatus);
});

test.each([
  ['the last day is open', '2027-01-20', [1, 2, 4], 'active'],
  ['the last day is done', '2027-01-18', [8], 'completed'],
  ['the last day is missed', '2027-01-21', [], 'completed'],
])('the state when %s', (_, today, doneDays, expectedState) => {
  expect(deriveState(createProgress(doneDays), today)).toBe(expectedState);
});

test.each([
  ['a workout day, although an older day is open', '2027-01-12', [], 2],
  ['a rest day with two open days', '2027-01-13', [], 1],
  ['a rest day with no open day', '2027-01-13', [1, 2], undefined],
])('the due day on %s', (_, today, doneDays, expectedDayNumber) => {
  expect(findDueDay(buildTestSchedule(today, doneDays), today)?.dayNumber).toBe(expectedDayNumber);
});

test.each([
  ['2027-01-10', 1],
  ['2027-01-17', 1],
  ['2027-01-18', 2],
  ['2027-01-26', 2],
])('%s is shown in week %i', (today, expectedWeek) => {
  expect(getCurrentWeek(createEnrollment(), today)).toBe(expectedWeek);
});
