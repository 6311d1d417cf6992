import fc from 'fast-check';

import { addWorkouts, listPersonalBests } from './progressions';
import { createWorkout } from '../../../test/factories';

function createDatedWorkout(dayOfMonth, overrides) {
  return createWorkout({ startedAt: new Date(2026, 0, dayOfMonth).toISOString(), ...overrides });
}

function findBest(history, workout, kind) {
  return listPersonalBests(addWorkouts({}, history), workout).find((best) => best.kind === kind);
}

test('a workout keeps the best that it set after a later one beats it', () => {
  const history = [5_000, 6_000, 7_000].map((distanceM, index) =>
    createDatedWorkout(index + 1, { distanceM }),
  );
  expect(findBest(history, history[1], 'distance')).toMatchObject({
    value: 6_000,
    previousValue: 5_000,
    bestValue: 7_000,
  });
});

test('the first workout of a category beats nothing', () => {
  const workout = createWorkout();
  expect(findBest([workout], workout, 'distance').previousValue).toBeNull();
});

test('a difference too small to display is not a new best', () => {
  const history = [176.6, 177.2].map((best20MinPowerW, index) =>
    createDatedWorkout(index + 1, { best20MinPowerW }),
  );
  expect(findBest(history, history[1], 'power').previousValue).toBeNull();
});

test('each kind of equipment has its own bests', () => {
  const row = createDatedWorkout(2, { equipment: 'rower', distanceM: 4_000 });
  expect(
    findBest([createDatedWorkout(1, { distanceM: 20_000 }), row], row, 'distance').bestValue,
  ).toBe(4_000);
});

test('exercise names match regardless of letter case', () => {
  const history = [
    ['goblet squat', 14],
    ['Goblet Squat', 16],
  ].map(([exercise, loadKg], index) =>
    createDatedWorkout(index + 1, {
      equipment: 'dumbbell',
      strengthSets: [{ exercise, loadKg, reps: 10 }],
    }),
  );
  expect(findBest(history, history[1], 'load')).toMatchObject({ value: 16, previousValue: 14 });
});

test('adding workouts one by one, in any order and repeatedly, equals adding them at once', () => {
  const historyArbitrary = fc
    .array(fc.integer({ min: 0, max: 300 }), { minLength: 1, maxLength: 20 })
    .map((distances) =>
      distances.map((distanceM, index) => createDatedWorkout(index + 1, { distanceM })),
    )
    .chain((history) => fc.shuffledSubarray(history, { minLength: history.length }));
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const incremental = [...history, ...history].reduce(
        (progressions, workout) => addWorkouts(progressions, [workout]),
        {},
      );
      expect(incremental).toEqual(addWorkouts({}, history));
    }),
    { seed: 1, numRuns: 50 },
  );
});
