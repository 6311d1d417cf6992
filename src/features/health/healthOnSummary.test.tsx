import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const ALL_RETRIES_MS = 40_000;
const INVITATION = /^Add your workouts to/;

/** `connect` is the moment at which the member turned sync on, relative to saving the workout. */
async function renderSummary({ connect = 'never', conditions = {}, laterConditions = {} } = {}) {
  const services = createTestServices();
  const workout = createWorkout();
  services.healthStore.conditions.update(conditions);
  await renderApp({
    url: `/workouts/${workout.id}`,
    services,
    prepare: async ({ health, workouts }) => {
      if (connect === 'before') await health.connect('workouts');
      await workouts.save(workout, createSamples(5));
      if (connect === 'after') await health.connect('workouts');
      await jest.advanceTimersByTimeAsync(0);
      services.healthStore.conditions.update(laterConditions);
    },
  });
  await advanceTime(10);
  return services;
}

describe('the first Summary', () => {
  it('explains sync and does not ask by itself', async () => {
    const { healthStore } = await renderSummary();
    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
    expect(healthStore.conditions.state.requestCount).toBe(0);
  });

  it('adds the workout once permission is granted', async () => {
    const { healthStore } = await renderSummary();
    await pressControl(`Connect ${healthStore.name}`);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });

  it('shows Off and no error after a refusal', async () => {
    const { healthStore, snackbar } = await renderSummary({
      conditions: { refusedTypes: ['workout'] },
    });
    await pressControl(`Connect ${healthStore.name}`);
    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
    expect(snackbar.getTexts()).toEqual([]);
  });

  it('stops inviting after "Not now"', async () => {
    await renderSummary();
    await pressControl('Not now');
    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });

  it('does not invite when the store is missing', async () => {
    await renderSummary({ conditions: { availability: 'installRequired' } });
    expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
  });
});

describe('the status row', () => {
  it('leads from Off to the Health screen', async () => {
    const { healthStore } = await renderSummary();
    await pressControl(`${healthStore.name}: Off`);
    expect(screen).toHavePathname('/settings/health');
  });

  it('is pending while the store is locked', async () => {
    const { healthStore } = await renderSummary({
      connect: 'before',
      conditions: { isBusy: true },
    });
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    expect(screen.getByText(`Waiting for ${healthStore.name}`)).toBeOnTheScreen();
  });

  it('retries a failed sync', async () => {
    const { healthStore } = await renderSummary({
      connect: 'before',
      conditions: { failureCount: 4 },
    });
    await advanceTime(ALL_RETRIES_MS);
    expect(screen.getByText('Sync failed')).toBeOnTheScreen();
    await pressControl(`Retry: ${healthStore.name}`);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  it('adds a workout from before sync was turned on', async () => {
    const { healthStore } = await renderSummary({ connect: 'after' });
    await pressControl(`Add: ${healthStore.name}`);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });
});

describe('deleting a workout', () => {
  it('announces and removes the copy in the store', async () => {
    const { healthStore } = await renderSummary({ connect: 'before' });
    await pressControl('Delete workout');
    expect(screen.getByText(new RegExp(`removed from ${healthStore.name}\\.`))).toBeOnTheScreen();
    await pressControl('Delete');
    expect(healthStore.records.getState().workouts).toEqual([]);
  });

  it('says that the removal waits for a revoked permission', async () => {
    await renderSummary({ connect: 'before', laterConditions: { grantedTypes: [] } });
    await pressControl('Delete workout');
    expect(screen.getByText(/once you allow access again/)).toBeOnTheScreen();
  });

  it('does not mention the store when it has no copy', async () => {
    const { healthStore } = await renderSummary();
    await pressControl('Delete workout');
    expect(
      screen.queryByText(new RegExp(`removed from ${healthStore.name}`)),
    ).not.toBeOnTheScreen();
  });
});
