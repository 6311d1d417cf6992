import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

function renderHistory(workouts = [], services = createTestServices()) {
  return renderApp({
    url: '/progress',
    services,
    prepare: async (account) => {
      for (const workout of workouts) await account.workouts.save(workout, []);
    },
  });
}

function createWorkouts(count, intervalMs) {
  return Array.from({ length: count }, (_, index) =>
    createWorkout({
      title: `Ride ${index + 1}`,
      startedAt: new Date(Date.now() - (index + 1) * intervalMs).toISOString(),
    }),
  );
}

function createOfflineServices() {
  const services = createTestServices();
  services.network.setOnline(false);
  return services;
}

test('an empty history leads to Train', async () => {
  await renderHistory();
  await pressControl('Start a workout');
  expect(screen.getByRole('tab', { name: 'Train' })).toBeSelected();
});

test('workouts are listed newest first under their months', async () => {
  await renderHistory([
    createWorkout({ title: 'Older', startedAt: '2026-12-30T10:00:00Z' }),
    createWorkout({ title: 'Newer' }),
  ]);
  const texts = screen
    .getAllByText(/^(January|December 2026|Older|Newer)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(['January', 'Newer', 'December 2026', 'Older']);
});

test('the week card sums this week only', async () => {
  await renderHistory([
    createWorkout(),
    createWorkout({ startedAt: '2027-01-11T07:00:00Z' }),
    createWorkout({ startedAt: '2027-01-10T07:00:00Z' }),
  ]);
  expect(screen.getByLabelText('This week: 40 min')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Active time this week: Monday 20 min, Wednesday 20 min'),
  ).toBeOnTheScreen();
});

test('the week card counts workouts beyond the first page', async () => {
  await renderHistory(createWorkouts(35, 3_600_000));
  await advanceTime(0);
  expect(screen.getByLabelText('Workouts: 35')).toBeOnTheScreen();
});

test('reaching the end of the list loads earlier workouts', async () => {
  await renderHistory(createWorkouts(35, 86_400_000));
  expect(screen.getByLabelText('Loading earlier workouts')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime(0);
  expect(screen.queryByLabelText('Loading earlier workouts')).toBeNull();
});

test('a row opens its Summary', async () => {
  await renderHistory([createWorkout()]);
  await pressControl(/Free ride/);
  expect(await screen.findByLabelText('Time: 20:00')).toBeOnTheScreen();
});

test('a workout shows as waiting until the phone reconnects', async () => {
  const { services } = await renderHistory([createWorkout()], createOfflineServices());
  expect(screen.getByText('Waiting to back up')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  services.network.setOnline(true);
  await advanceTime(0);
  expect(screen.queryByText('Waiting to back up')).toBeNull();
});

test('a rejected upload is marked', async () => {
  const services = createTestServices();
  services.server.getFault = (request) =>
    request === 'POST /sessions' ? new HttpError(422, 'invalid_request') : undefined;
  await renderHistory([createWorkout()], services);
  expect(screen.getByText('Backup failed')).toBeOnTheScreen();
});

test('pull to refresh fetches workouts from another phone', async () => {
  const { services, userId } = await renderHistory();
  services.server.workouts.getForUser(userId).log.add(createWorkout({ title: 'Hotel ride' }));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);
  expect(screen.getByText('Hotel ride')).toBeOnTheScreen();
});

test('a new phone shows a skeleton while it restores', async () => {
  const services = createTestServices();
  services.server.addRoute('get', '/sessions/changes', () => new Promise(() => undefined));
  await renderHistory([], services);
  expect(screen.getByLabelText('Restoring your workouts')).toBeOnTheScreen();
});

test('a failed restore can be retried', async () => {
  const services = createTestServices();
  services.server.getFault = () => 'timeout';
  await renderHistory([], services);
  expect(screen.getByText('Your history didn’t load')).toBeOnTheScreen();
  services.server.getFault = () => undefined;
  await pressControl('Try again');
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});
