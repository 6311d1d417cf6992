import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProfile, createWorkout } from '../../../../test/factories';
import { pressControl } from '../../../../test/interactions';
import { startFreeWorkout } from '../../../../test/recording/liveScreen';
import { advanceTime } from '../../../../test/renderApp';

const startManualWorkout = (options = {}) =>
  startFreeWorkout('dumbbell', { isPaired: false, ...options });

test('a logged set is listed and starts the rest timer', async () => {
  await startManualWorkout();
  await pressControl('Increase reps');
  await pressControl('Increase load');

  await pressControl('Log set');
  await advanceTime(20_000);

  expect(screen.getByText('11 × 9 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('0:20')).toBeOnTheScreen();
});

test('the values of the last workout are prefilled', async () => {
  const strengthSets = [{ exercise: 'Goblet squat', reps: 12, loadKg: 14 }];
  const workout = createWorkout({ equipment: 'dumbbell', strengthSets });
  await startManualWorkout({ prepare: (account) => account.workouts.save(workout, []) });

  expect(screen.getByText('Set 1 · Last time 12 × 14 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load: 14 kg')).toBeOnTheScreen();
});

test('the load steps in the unit of the profile', async () => {
  await startManualWorkout({ profile: createProfile({ weightUnit: 'lb' }) });

  await pressControl('Increase load');

  expect(screen.getByLabelText('Load: 17.5 lb')).toBeOnTheScreen();
});

test('a set can be edited, with a decimal comma', async () => {
  await startManualWorkout();
  await pressControl('Log set');

  await pressControl(/^Edit Goblet squat/);
  fireEvent.changeText(screen.getByLabelText('Load'), ' 12,5 ');
  await pressControl('Save set');

  expect(screen.getByText('10 × 12.5 kg')).toBeOnTheScreen();
});

test('typed reps out of range are refused with the range', async () => {
  await startManualWorkout();

  await pressControl('Type reps and load');
  fireEvent.changeText(screen.getByLabelText('Reps'), '0');
  await pressControl('Log this set');

  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
});

test('earlier sets are listed on request', async () => {
  await startManualWorkout();
  for (let index = 0; index < 4; index += 1) await pressControl('Log set');
  expect(screen.queryByText('Goblet squat · Set 1')).toBeNull();

  await pressControl('Show all 4 sets');

  expect(screen.getByText('Goblet squat · Set 1')).toBeOnTheScreen();
});

test('Undo removes the latest set', async () => {
  await startManualWorkout();
  await pressControl('Log set');

  await pressControl('Undo last set');

  expect(screen.getByLabelText('Sets: 0')).toBeOnTheScreen();
});

test.each([
  ['  Farmer’s   carry ', 'Farmer’s carry'],
  ['biceps CURL', 'Biceps curl'],
])('typing the exercise %j selects %j', async (text, expected) => {
  await startManualWorkout();

  await pressControl('Change exercise');
  const field = screen.getByLabelText('Search or add your own');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('connected dumbbells count the reps and log the set', async () => {
  const { services } = await startFreeWorkout('dumbbell');
  await advanceTime(2000);

  services.bluetooth.equipment.dumbbell.liftReps(8);
  await advanceTime(10_000);
  expect(screen.getByLabelText('Reps: 8')).toBeOnTheScreen();

  await advanceTime(15_000);
  expect(screen.getByText('8 × 12 kg')).toBeOnTheScreen();
});

test('losing the dumbbells does not interrupt typing a set', async () => {
  const { services } = await startFreeWorkout('dumbbell');
  await advanceTime(2000);
  await pressControl('Type reps and load');
  act(() => services.bluetooth.equipment.dumbbell.dropLink());
  await advanceTime(40_000);

  fireEvent.changeText(screen.getByLabelText('Reps'), '9');
  await pressControl('Log this set');

  expect(screen.getByLabelText('Total reps: 9')).toBeOnTheScreen();
});
