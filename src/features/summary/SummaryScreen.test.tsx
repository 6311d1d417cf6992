import { act, screen } from '@testing-library/react-native';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createSamples, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const LAST_WEEK = '2027-01-06T09:00:00Z';
const DUMBBELL_WORKOUT = {
  equipment: 'dumbbell',
  distanceM: 0,
  reps: 37,
  sets: 3,
  strengthSets: [
    { exercise: 'Goblet squat', reps: 12, loadKg: 14 },
    { exercise: 'Push-up', reps: 15, loadKg: 0 },
    { exercise: 'Goblet squat', reps: 10, loadKg: 16 },
  ],
};

async function renderSummary(overrides = {}, { history = [], ...options } = {}) {
  const workout = createWorkout(overrides);
  const app = await renderApp({
    url: `/workouts/${workout.id}`,
    prepare: async ({ workouts }) => {
      for (const item of [...history, workout]) await workouts.save(item, createSamples(120));
    },
    ...options,
  });
  await screen.findByText('Personal bests');
  return app;
}

/** Renders a workout from another phone, whose samples only the server has. */
async function renderRestoredSummary(services) {
  const workout = createWorkout();
  await renderApp({
    url: `/workouts/${workout.id}`,
    services,
    prepare: async (account) => {
      const { log, samplesById } = services.server.workouts.getForUser(account.userId);
      log.add(workout);
      samplesById.set(workout.id, createSamples(120));
      await account.refresh();
    },
  });
  await screen.findByText('Personal bests');
}

describe('totals', () => {
  test.each([
    ['bike', 'Avg speed: 15.0 km/h'],
    ['elliptical', 'Avg speed: 15.0 km/h'],
    ['rower', 'Pace /500 m: 2:00'],
    ['ski', 'Pace /500 m: 2:00'],
  ])('a %s workout shows "%s"', async (equipment, expected) => {
    await renderSummary({ equipment, distanceM: 5_000 });
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('the distance follows the preferred unit', async () => {
    await renderSummary({}, { profile: createProfile({ distanceUnit: 'mi' }) });
    expect(screen.getByLabelText('Distance: 6.13 mi')).toBeOnTheScreen();
  });

  test.each([
    [{ kcalSource: 'power' }, 'Calories are estimated from your power.'],
    [{ kcalSource: 'met' }, 'Calories are estimated from your weight.'],
    [{ kcalSource: null, kcal: null }, 'Add your weight in Progress to get calorie estimates.'],
  ])('calories with %j are labelled', async (overrides, expected) => {
    await renderSummary(overrides);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('heart rate is left out when none was measured', async () => {
    await renderSummary({ avgHr: null, maxHr: null });
    expect(screen.queryByText('Avg heart')).toBeNull();
  });

  test('a dumbbell workout shows its volume and sets, in kilograms for a member who uses stone', async () => {
    await renderSummary(DUMBBELL_WORKOUT, { profile: createProfile({ weightUnit: 'st' }) });
    expect(screen.getByLabelText('Volume: 328 kg')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+ (×|reps)/).map(({ props }) => props.children)).toEqual([
      '12 × 14 kg',
      '10 × 16 kg',
      '15 reps',
    ]);
  });
});

describe('personal bests', () => {
  test('a new best names the previous one', async () => {
    await renderSummary(
      { best20MinPowerW: 177 },
      { history: [createWorkout({ startedAt: LAST_WEEK, best20MinPowerW: 169 })] },
    );
    expect(screen.getByText('New best 20-minute power')).toBeOnTheScreen();
    expect(screen.getByText('177 W, up from 169 W')).toBeOnTheScreen();
  });

  test('a heavier load is a new best for its exercise', async () => {
    const strengthSets = DUMBBELL_WORKOUT.strengthSets.slice(0, 1);
    await renderSummary(DUMBBELL_WORKOUT, {
      history: [createWorkout({ ...DUMBBELL_WORKOUT, startedAt: LAST_WEEK, strengthSets })],
    });
    expect(screen.getByText('New best: Goblet squat')).toBeOnTheScreen();
  });

  test('a shorter workout shows the standing best and no new one', async () => {
    await renderSummary(
      {},
      { history: [createWorkout({ startedAt: LAST_WEEK, distanceM: 21_400 })] },
    );
    expect(screen.getByText('21.4 km')).toBeOnTheScreen();
    expect(screen.queryByText(/up from/)).toBeNull();
  });
});

describe('charts', () => {
  test('a chip switches the series', async () => {
    await renderSummary();
    await pressControl('Heart rate');
    expect(
      screen.getByRole('img', { name: /^Heart rate chart.*highest 164 bpm/ }),
    ).toBeOnTheScreen();
  });

  test('a skeleton shows while the samples are fetched', async () => {
    const services = createTestServices();
    services.server.addRoute(
      'get',
      '/sessions/{session_id}/samples',
      () => new Promise(() => undefined),
    );
    await renderRestoredSummary(services);
    expect(screen.getByLabelText('Loading charts')).toBeOnTheScreen();
  });

  test('charts that were unavailable offline load on reconnection', async () => {
    const services = createTestServices();
    services.server.getFault = (request) =>
      request.endsWith('/samples') ? 'unreachable' : undefined;
    await renderRestoredSummary(services);
    expect(screen.getByText(/charts will load when you reconnect/)).toBeOnTheScreen();
    services.server.getFault = () => undefined;
    services.network.setOnline(true);
    expect(await screen.findByRole('img', { name: /^Power chart/ })).toBeOnTheScreen();
  });

  test('a failed fetch can be retried', async () => {
    const services = createTestServices();
    services.server.getFault = (request) => (request.endsWith('/samples') ? 'timeout' : undefined);
    await renderRestoredSummary(services);
    services.server.getFault = () => undefined;
    await pressControl('Retry');
    expect(await screen.findByRole('img', { name: /^Power chart/ })).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('an offline workout waits on the phone', async () => {
    const services = createTestServices();
    services.network.setOnline(false);
    await renderSummary({}, { services });
    expect(screen.getByText('Waiting to back up')).toBeOnTheScreen();
  });

  test('a rejected upload shows its reason and can be retried', async () => {
    const services = createTestServices();
    services.server.getFault = (request) =>
      request === 'POST /sessions' ? new HttpError(413, 'payload_too_large') : undefined;
    await renderSummary({}, { services });
    expect(screen.getByText(/too large to back up/)).toBeOnTheScreen();
    services.server.getFault = () => undefined;
    await pressControl('Retry backup');
    expect(screen.getByText('Saved and backed up')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('confirming deletes the workout and leaves the Summary', async () => {
    const { services, userId } = await renderSummary();
    await pressControl('Delete workout');
    await pressControl('Delete');
    await advanceTime(100);
    expect(services.server.workouts.getForUser(userId).log.list()).toEqual([]);
    expect(screen.queryByLabelText('Time: 20:00')).toBeNull();
  });

  test('cancelling keeps the workout', async () => {
    const { services, userId } = await renderSummary();
    await pressControl('Delete workout');
    await pressControl('Keep workout');
    expect(services.server.workouts.getForUser(userId).log.list()).toHaveLength(1);
  });

  test('a failed deletion is shown', async () => {
    const { services } = await renderSummary();
    services.storage.isFailingWrites = true;
    await pressControl('Delete workout');
    await pressControl('Delete');
    expect(await screen.findByText(/wasn’t deleted/)).toBeOnTheScreen();
  });
});

test('an unknown workout is explained', async () => {
  await renderApp({ url: '/workouts/unknown' });
  expect(await screen.findByText('Workout not found')).toBeOnTheScreen();
});

test('a gain too small to display is not announced as a best', async () => {
  await renderSummary(
    { distanceM: 9_862 },
    { history: [createWorkout({ startedAt: LAST_WEEK, distanceM: 9_860 })] },
  );
  expect(screen.queryByText('New best distance')).toBeNull();
});

test('an open Summary follows a change of units', async () => {
  const { account } = await renderSummary();
  await act(() => account.profile.save(createProfile({ distanceUnit: 'mi' })));
  expect(screen.getByLabelText('Distance: 6.13 mi')).toBeOnTheScreen();
});
