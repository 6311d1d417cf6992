import { buildShareText, listTotals } from './workoutTotals';
import { createProfile, createWorkout } from '../../../test/factories';

test('the shared text lists the totals that have a value', () => {
  const workout = createWorkout({ kcal: null, kcalSource: null, avgHr: null, maxHr: null });
  expect(buildShareText(workout, createProfile()).split('\n')).toEqual([
    'Free ride · Bike',
    'Time: 20:00',
    'Distance: 9.86 km',
    'Avg speed: 29.6 km/h',
    'Avg power: 177 W',
    'Recorded with Homestretch',
  ]);
});

test('a workout without load has no volume', () => {
  const strengthSets = [{ exercise: 'Push-up', reps: 15, loadKg: 0 }];
  const totals = listTotals(
    createWorkout({ equipment: 'dumbbell', strengthSets }),
    createProfile(),
  );
  expect(totals.slice(0, 3).map(({ label }) => label)).toEqual(['Time', 'Sets', 'Reps']);
});
