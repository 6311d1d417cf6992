import { recommendByGoal, type RecommendationInputs } from './recommendByGoal';
import { createClass } from '../../../test/catalogue';
import { createWorkout } from '../../../test/factories';

const YESTERDAY = '2027-01-12T18:00:00Z';
const CLASSES = [
  createClass({ id: 'intervals', equipment: 'bike', goals: ['loseFat'] }),
  createClass({ id: 'long-ride', equipment: 'bike', goals: ['endurance'] }),
  createClass({ id: 'lift', equipment: 'dumbbell', goals: ['buildStrength'] }),
  createClass({ id: 'easy-row', equipment: 'rower', goals: ['general'] }),
];

function recommend(overrides: Partial<RecommendationInputs>) {
  return recommendByGoal({
    today: '2027-01-13',
    goal: 'endurance',
    classes: CLASSES,
    deviceKinds: ['bike', 'rower', 'dumbbell'],
    recentWorkouts: [],
    ...overrides,
  });
}

test.each([
  ['loseFat', 'intervals', 'Picked to help you lose fat.'],
  ['endurance', 'long-ride', 'Picked to build your endurance.'],
  ['buildStrength', 'lift', 'Picked to build your strength.'],
  ['general', 'easy-row', 'Picked for all-round fitness.'],
] as const)('the goal %s selects %s', (goal, classId, reason) => {
  expect(recommend({ goal })).toMatchObject({ classId, reason });
});

test('the equipment of yesterday is avoided', () => {
  const recentWorkouts = [createWorkout({ startedAt: YESTERDAY })];

  expect(recommend({ deviceKinds: ['bike', 'rower'], recentWorkouts })).toMatchObject({
    classId: 'easy-row',
    reason: 'A change from yesterday’s ride.',
  });
});

test('a workout at 03:00 today counts as yesterday', () => {
  const recentWorkouts = [createWorkout({ startedAt: '2027-01-13T03:00:00Z' })];

  expect(recommend({ recentWorkouts }).equipment).not.toBe('bike');
});

test('a member with one machine gets it on consecutive days', () => {
  const recentWorkouts = [createWorkout({ startedAt: YESTERDAY })];

  expect(recommend({ deviceKinds: ['bike', 'scale'], recentWorkouts })).toMatchObject({
    classId: 'long-ride',
    reason: 'Picked to build your endurance.',
  });
});

test('equipment that was used without pairing counts as owned', () => {
  const recentWorkouts = [createWorkout({ equipment: 'dumbbell', startedAt: YESTERDAY })];

  expect(recommend({ deviceKinds: [], recentWorkouts }).classId).toBe('lift');
});

test('free mode is recommended when no class uses the equipment', () => {
  expect(recommend({ deviceKinds: ['ski'] })).toMatchObject({ equipment: 'ski', classId: null });
});

test.each(['2027-01-13', '2027-01-14'])('a beginner gets the easier class on %s', (today) => {
  const classes = [createClass({ id: 'hard', level: 3 }), createClass({ id: 'medium', level: 2 })];

  expect(recommend({ classes, today }).classId).toBe('medium');
});

test.each(['2027-01-13', '2027-01-14'])('the latest class is not repeated on %s', (today) => {
  const classes = [createClass({ id: 'first' }), createClass({ id: 'second' })];
  const recentWorkouts = [createWorkout({ classId: 'first', startedAt: '2027-01-10T18:00:00Z' })];

  expect(recommend({ classes, recentWorkouts, today }).classId).toBe('second');
});

test('the order of the catalogue has no effect', () => {
  const classes = ['a', 'b', 'c', 'd'].map((id) => createClass({ id }));

  expect(recommend({ classes: [...classes].reverse() })).toEqual(recommend({ classes }));
});
