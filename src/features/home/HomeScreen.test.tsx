import { act, screen } from '@testing-library/react-native';

import { createPlan } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { createProfile, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { renderJoinedPlan } from '../../../test/plans';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function renderWithBike() {
  const app = await renderApp({
    prepare: (account, services) => pairDevice(account, services, 'bike'),
  });
  await advanceTime(10);
  return app;
}

test('a new member is invited to pair a device or train', async () => {
  await renderApp();

  expect(screen.getByText('Morning, Sam')).toBeOnTheScreen();
  expect(screen.getByText('Pair a device or start free training')).toBeOnTheScreen();
});

test('the empty state leads to Free mode', async () => {
  await renderApp();

  await pressControl('Start free training');

  expect(screen.getByRole('radio', { name: 'Free mode' })).toBeChecked();
});

test('the recommendation shows its reason', async () => {
  await renderWithBike();

  expect(screen.getByText('Short Ride')).toBeOnTheScreen();
  expect(screen.getByText('Picked to build your endurance.')).toBeOnTheScreen();
});

test('with a paired machine, one tap starts the recommendation', async () => {
  const { account } = await renderWithBike();

  await pressControl('Start');
  await advanceTime(10);

  expect(account.recording.store.getState().workout?.setup).toMatchObject({
    source: 'recommendation',
    refId: 'short-ride',
  });
});

test('a recommendation that is done says so', async () => {
  const { account } = await renderWithBike();

  await act(() => account.workouts.save(createWorkout({ classId: 'short-ride' }), []));

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

test('the last workout shows its result and day', async () => {
  const workout = createWorkout({ startedAt: '2027-01-12T18:00:00Z' });
  await renderApp({ prepare: (account) => account.workouts.save(workout, []) });
  await advanceTime(10);

  expect(screen.getByLabelText('Last workout: 9.86 km')).toBeOnTheScreen();
  expect(screen.getByText('Bike · Yesterday')).toBeOnTheScreen();
});

test('day 1 of a plan replaces the recommendation at 04:00', async () => {
  jest.setSystemTime(new Date('2027-01-13T03:59:00Z'));
  await renderApp({ prepare: (account) => account.enrollments.join(createPlan()) });
  await advanceTime(10);
  expect(screen.getByText('Starts tomorrow')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Dumbbells · 2 min · Day 1 of your plan')).toBeOnTheScreen();
});

test('a rest day recommends the oldest open day', async () => {
  await renderJoinedPlan({ dayNumber: 3 });

  expect(screen.getByText(/Catch up on day 1 of your plan/)).toBeOnTheScreen();
});

test('a rest day with no open day names the next workout', async () => {
  await renderJoinedPlan({ dayNumber: 3, doneDays: [1, 2] });

  expect(screen.getByText('Next: Free ride · Tomorrow')).toBeOnTheScreen();
});

test('leaving a plan changes the recommendation at once', async () => {
  const { account } = await renderJoinedPlan({ dayNumber: 2, doneDays: [1] });

  await act(() => account.enrollments.leave());

  expect(screen.queryByText(/of your plan/)).toBeNull();
  expect(screen.getByText('Today’s workout')).toBeOnTheScreen();
});

test('a plan day whose class was unpublished becomes a free workout', async () => {
  const services = createTestServices();
  services.server.training.classes.pop();

  await renderJoinedPlan({ services, dayNumber: 1 });

  expect(screen.getByText('Free ride')).toBeOnTheScreen();
  expect(screen.getByText('Bike · 20 min · Day 1 of your plan')).toBeOnTheScreen();
});

test('the greeting uses the first word of the display name', async () => {
  await renderApp({ profile: createProfile({ displayName: 'Ana Lopez' }) });

  expect(screen.getByText('Morning, Ana')).toBeOnTheScreen();
});

test('a member without weigh-ins is led to Body', async () => {
  await renderApp();

  await pressControl(/Track weight/);

  expect(screen.getByRole('radio', { name: 'Body' })).toBeChecked();
});
