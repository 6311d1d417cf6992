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

test('doing the recommended class does not change it', () => {
  const classes = [createClass({ id: 'first' }), createClass({ id: 'second' })];
  const { classId } = recommend({ classes });
  const recentWorkouts = [createWorkout({ classId, startedAt: '2027-01-13T08:00:00Z' })];

  expect(recommend({ classes, recentWorkouts }).classId).toBe(classId);
});

test('the only class for the goal is not repeated on consecutive days', () => {
  const recentWorkouts = [createWorkout({ classId: 'long-ride', startedAt: YESTERDAY })];

  expect(recommend({ deviceKinds: ['bike'], recentWorkouts }).classId).toBe('intervals');
});

test.each(['2027-01-13', '2027-01-14'])('building strength prefers dumbbells on %s', (today) => {
  const classes = [...CLASSES, createClass({ id: 'hills', goals: ['buildStrength'] })];

  expect(recommend({ goal: 'buildStrength', classes, today }).classId).toBe('lift');
});

describe('levels', () => {
  const classes = [
    createClass({ id: 'easy', goals: ['general'] }),
    createClass({ id: 'hard', level: 3 }),
  ];

  /** Twelve workouts, `intervalDays` apart, of which the latest is `ageDays` old. */
  function createHistory({ ageDays = 2, intervalDays = 2, ...overrides } = {}) {
    return Array.from({ length: 12 }, (_, index) => {
      const timeMs = Date.now() - (ageDays + index * intervalDays) * 86_400_000;
      return createWorkout({ startedAt: new Date(timeMs).toISOString(), ...overrides });
    });
  }

  test.each([
    ['a beginner, although it is not for their goal', undefined, 'easy'],
    ['a regular rider', {}, 'hard'],
    ['a rider after a long break', { ageDays: 60 }, 'easy'],
    ['a lifter who is new to cardio', { equipment: 'dumbbell' }, 'easy'],
    ['a rider after three consecutive days', { ageDays: 1, intervalDays: 1 }, 'easy'],
  ])('the class for %s', (_, historyOptions, expectedClassId) => {
    const recentWorkouts = historyOptions ? createHistory(historyOptions) : [];

    const recommendation = recommend({ classes, deviceKinds: ['bike'], recentWorkouts });

    expect(recommendation.classId).toBe(expectedClassId);
  });

  test('a week has at most two advanced classes', () => {
    const recommendation = recommend({
      classes: [...classes, createClass({ id: 'also-hard', level: 3 })],
      recentWorkouts: createHistory({ classId: 'hard' }),
    });

    expect(recommendation.classId).toBe('easy');
  });

  test('an advanced class is followed by a recovery day', () => {
    const recommendation = recommend({
      classes: [...classes, createClass({ id: 'also-hard', level: 3 })],
      deviceKinds: ['bike'],
      recentWorkouts: createHistory({ ageDays: 1, classId: 'hard' }),
    });

    expect(recommendation).toMatchObject({
      classId: 'easy',
      reason: 'An easier day, to help you recover.',
    });
  });
});
