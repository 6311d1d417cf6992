import { act, fireEvent, screen } from '@testing-library/react-native';

import { HEALTH_DATA_TYPES } from '@/services/healthStore';

import { createBodyRecord } from '../../../test/bodyFactories';
import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const ALL_RETRIES_MS = 40_000;

async function renderHealthScreen({
  conditions = {},
  prepare,
  services = createTestServices(),
} = {}) {
  services.healthStore.conditions.update(conditions);
  await renderApp({ url: '/settings/health', services, prepare });
  return services;
}

/** Testing Library does not recognise Android's native switch, whose state is the `on` prop. */
function isSwitchOn(name) {
  const { value, on } = screen.getByLabelText(name).props;
  return value ?? on;
}

async function setSwitch(name, value) {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await advanceTime(0);
}

const connectWorkouts = (account) => account.health.connect('workouts');

describe('turning sync on and off', () => {
  it('starts with nothing shared', async () => {
    const { healthStore } = await renderHealthScreen();
    expect(screen.getByRole('heading', { name: healthStore.name })).toBeOnTheScreen();
    expect(isSwitchOn('Workouts')).toBe(false);
    expect(screen.getByText('Nothing is shared')).toBeOnTheScreen();
  });

  it('explains before it asks', async () => {
    const { healthStore } = await renderHealthScreen();
    await setSwitch('Workouts', true);
    expect(screen.getByText(/adds each workout with its distance/)).toBeOnTheScreen();
    expect(healthStore.conditions.state.requestCount).toBe(0);
    await pressControl('Continue');
    expect(isSwitchOn('Workouts')).toBe(true);
    expect(screen.getAllByText('Shared')).toHaveLength(6);
  });

  it('does not ask after "Not now"', async () => {
    const { healthStore } = await renderHealthScreen();
    await setSwitch('Workouts', true);
    await pressControl('Not now');
    expect(healthStore.conditions.state.requestCount).toBe(0);
    expect(isSwitchOn('Workouts')).toBe(false);
  });

  it('asks for weigh-ins separately', async () => {
    const { healthStore } = await renderHealthScreen();
    await setSwitch('Weigh-ins', true);
    await pressControl('Continue');
    expect(healthStore.conditions.state.grantedTypes).toEqual(['weight', 'bodyFat']);
    expect(isSwitchOn('Workouts')).toBe(false);
  });

  it('turns off and on again without a second explanation', async () => {
    await renderHealthScreen({ prepare: connectWorkouts });
    await setSwitch('Workouts', false);
    expect(screen.getByText('Nothing is shared')).toBeOnTheScreen();
    await setSwitch('Workouts', true);
    expect(isSwitchOn('Workouts')).toBe(true);
  });

  it('reports a permission request that fails', async () => {
    const { healthStore, snackbar } = await renderHealthScreen();
    jest.spyOn(healthStore, 'requestPermissions').mockRejectedValue(new Error('No activity'));
    await setSwitch('Workouts', true);
    await pressControl('Continue');
    expect(snackbar.getTexts()).toEqual([`Couldn’t reach ${healthStore.name}. Try again.`]);
  });
});

describe('missing permission', () => {
  const refusal = { conditions: { refusedTypes: ['workout'] }, prepare: connectWorkouts };

  it('links to system settings after a refusal or a suppressed dialog', async () => {
    const { healthStore } = await renderHealthScreen(refusal);
    expect(isSwitchOn('Workouts')).toBe(false);
    await pressControl(`Open ${healthStore.name}`);
    expect(healthStore.openSettingsCount).toBe(1);
  });

  it('turns on when the member returns with the permission', async () => {
    const { healthStore, appState } = await renderHealthScreen(refusal);
    healthStore.conditions.update({ grantedTypes: [...HEALTH_DATA_TYPES.workouts] });
    act(() => appState.setForeground(true));
    await advanceTime(0);
    expect(isSwitchOn('Workouts')).toBe(true);
  });

  it('drops the notice after "Keep it off"', async () => {
    await renderHealthScreen(refusal);
    await pressControl('Keep it off');
    expect(screen.queryByText('Allow access to add workouts')).not.toBeOnTheScreen();
  });

  it('notices a revocation on return to the app', async () => {
    const { healthStore, appState } = await renderHealthScreen({ prepare: connectWorkouts });
    healthStore.conditions.update({ grantedTypes: [] });
    act(() => appState.setForeground(true));
    await advanceTime(0);
    expect(screen.getByText('Allow access to add workouts')).toBeOnTheScreen();
  });

  it('shows a partial grant with a link to change it', async () => {
    const { healthStore } = await renderHealthScreen({
      conditions: { refusedTypes: ['heartRate'] },
      prepare: connectWorkouts,
    });
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    await pressControl('Change permissions');
    expect(healthStore.openSettingsCount).toBe(1);
  });
});

describe('store availability', () => {
  it('shows a skeleton until the store answers', async () => {
    const services = createTestServices();
    services.healthStore.getAccess = () => new Promise(() => undefined);
    await renderHealthScreen({ services });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a store that does not answer', async () => {
    const services = createTestServices();
    const getAccess = jest.spyOn(services.healthStore, 'getAccess');
    getAccess.mockRejectedValue(new Error('Binder died'));
    await renderHealthScreen({ services });
    getAccess.mockRestore();
    await pressControl('Try again');
    expect(screen.getByLabelText('Workouts')).toBeOnTheScreen();
  });

  it('offers the install page when the store is missing or outdated', async () => {
    const { healthStore } = await renderHealthScreen({
      conditions: { availability: 'installRequired' },
    });
    await pressControl('Open Google Play');
    expect(healthStore.openSettingsCount).toBe(1);
  });

  it('says when the device has no store', async () => {
    await renderHealthScreen({ conditions: { availability: 'unsupported' } });
    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  });
});

describe('sync activity', () => {
  async function saveConnectedWorkout(account) {
    await connectWorkouts(account);
    await account.workouts.save(createWorkout(), createSamples(5));
  }

  it('shows the time of the last sync', async () => {
    await renderHealthScreen({ prepare: saveConnectedWorkout });
    expect(screen.getByText(/^Today, 0?9:00/)).toBeOnTheScreen();
  });

  it('shows what waits for a locked store', async () => {
    const { healthStore } = await renderHealthScreen({
      conditions: { isBusy: true },
      prepare: saveConnectedWorkout,
    });
    expect(screen.getByText(`Waiting for ${healthStore.name}`)).toBeOnTheScreen();
  });

  it('lists a failed workout and retries it', async () => {
    const { healthStore } = await renderHealthScreen({
      conditions: { failureCount: 4 },
      prepare: saveConnectedWorkout,
    });
    await advanceTime(ALL_RETRIES_MS);
    await pressControl('Retry: Free ride');
    expect(screen.queryByText('Couldn’t sync')).not.toBeOnTheScreen();
    expect(healthStore.records.getState().workouts).toHaveLength(1);
  });

  it('lists a weigh-in that could not be removed', async () => {
    await renderHealthScreen({
      conditions: { failureCount: 4 },
      prepare: async ({ health }) => {
        await health.connect('weighIns');
        await health.weighIns.onRemoving(createBodyRecord());
      },
    });
    await advanceTime(ALL_RETRIES_MS);
    expect(screen.getByText(/Not removed/)).toBeOnTheScreen();
  });

  describe('past workouts', () => {
    async function startBackfill() {
      const services = await renderHealthScreen({
        prepare: async (account) => {
          await account.workouts.save(createWorkout(), createSamples(5));
          await account.workouts.save(createWorkout(), createSamples(5));
          await connectWorkouts(account);
        },
      });
      services.healthStore.conditions.injectFault = () =>
        new Promise((resolve) => setTimeout(resolve, 500, null));
      await pressControl('Add past workouts');
      return services;
    }

    it('shows progress and then the result', async () => {
      const { healthStore, snackbar } = await startBackfill();
      await advanceTime(1_200);
      expect(screen.getByText('1 of 2 added')).toBeOnTheScreen();
      await advanceTime(1_000);
      expect(snackbar.getTexts()).toEqual([`Added 2 past workouts to ${healthStore.name}`]);
    });

    it('can be stopped', async () => {
      await startBackfill();
      await pressControl('Stop');
      expect(screen.getByRole('button', { name: 'Add past workouts' })).toBeOnTheScreen();
    });
  });
});
