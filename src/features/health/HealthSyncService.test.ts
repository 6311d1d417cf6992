import { HEALTH_DATA_TYPES } from '@/services/healthStore';

import { DEFERRAL_DELAY_MS, RETRY_DELAYS_MS } from './HealthTaskRunner';
import { createBodyRecord } from '../../../test/bodyFactories';
import { createSamples } from '../../../test/factories';
import { HealthTestPhone } from '../../../test/health/HealthTestPhone';
import { openTestAccount } from '../../../test/openTestAccount';

const ALL_RETRIES_MS = RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs);

describe('writing', () => {
  it('writes a saved workout with no network, and says so', async () => {
    const phone = await HealthTestPhone.launch();
    phone.services.network.setOnline(false);
    const workout = await phone.saveWorkout();
    expect(phone.listStoredIds()).toEqual([workout.id]);
    expect(await phone.getStatus(workout)).toBe('done');
    expect(phone.services.snackbar.getTexts()).toEqual(['Added your workout to Apple Health']);
  });

  it('does not write again after a repeated save, a foreground event or a relaunch', async () => {
    const phone = await HealthTestPhone.launch();
    const writeWorkout = jest.spyOn(phone.services.healthStore, 'writeWorkout');
    const workout = await phone.saveWorkout();
    await phone.account.workouts.save(workout, createSamples(10));
    await phone.returnToForeground();
    await phone.relaunch();
    expect(writeWorkout).toHaveBeenCalledTimes(1);
  });

  it('writes once when two triggers coincide', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ isBusy: true });
    await phone.saveWorkout();
    phone.conditions.update({ isBusy: false });
    const writeWorkout = jest.spyOn(phone.services.healthStore, 'writeWorkout');
    await Promise.all([phone.account.health.refresh(), phone.account.health.refresh()]);
    expect(writeWorkout).toHaveBeenCalledTimes(1);
  });

  it('keeps the samples of an unsynced workout while newer ones fill the cache', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ isBusy: true });
    await phone.saveWorkouts(25);
    phone.services.network.setOnline(false);
    phone.conditions.update({ isBusy: false });
    await phone.returnToForeground();
    expect(phone.listStoredIds()).toHaveLength(25);
  });

  it('reads as many keys at launch with 30 synced workouts as with 1', async () => {
    async function countLaunchReads(workoutCount) {
      const phone = await HealthTestPhone.launch();
      await phone.saveWorkouts(workoutCount);
      const getItem = jest.spyOn(phone.services.storage, 'getItem');
      await phone.relaunch();
      return getItem.mock.calls.filter(([key]) => key.includes('/health/')).length;
    }
    expect(await countLaunchReads(30)).toBe(await countLaunchReads(1));
  });

  it('does not sync for another account on the same phone', async () => {
    const phone = await HealthTestPhone.launch();
    phone.account.dispose();
    phone.account = await openTestAccount(phone.services, { email: 'kim@homestretch.test' });
    expect(await phone.getStatus(await phone.saveWorkout())).toBe('off');
  });
});

describe('permission', () => {
  it('never asks by itself', async () => {
    const phone = await HealthTestPhone.launch({ isConnected: false });
    const workout = await phone.saveWorkout();
    await phone.relaunch();
    expect(phone.conditions.state.requestCount).toBe(0);
    expect(await phone.getStatus(workout)).toBe('off');
  });

  it('is off, with no message, after a refusal', async () => {
    const phone = await HealthTestPhone.launch({ isConnected: false });
    phone.conditions.update({ refusedTypes: ['workout'] });
    await phone.account.health.connect('workouts');
    expect(await phone.getStatus(await phone.saveWorkout())).toBe('off');
    expect(phone.services.snackbar.getTexts()).toEqual([]);
  });

  it.each([{ grantedTypes: [] }, { availability: 'installRequired' }])(
    'is off, with no message, after the change %j',
    async (changes) => {
      const phone = await HealthTestPhone.launch();
      phone.conditions.update(changes);
      expect(await phone.getStatus(await phone.saveWorkout())).toBe('off');
      expect(phone.services.snackbar.getTexts()).toEqual([]);
    },
  );

  it('syncs again once permission is granted in system settings', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ grantedTypes: [] });
    await phone.saveWorkout();
    phone.conditions.update({ grantedTypes: ['workout'] });
    expect(await phone.getStatus(await phone.saveWorkout())).toBe('done');
  });

  it('drops unfinished writes and keeps finished ones when sync is turned off', async () => {
    const phone = await HealthTestPhone.launch();
    const syncedWorkout = await phone.saveWorkout();
    // The store takes the write and then reports a failure.
    const faults = [null, 'failed'];
    phone.conditions.injectFault = async () => faults.shift() ?? null;
    const pendingWorkout = await phone.saveWorkout();
    await phone.account.health.workouts.turnOff();
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    expect(await phone.getStatus(pendingWorkout)).toBe('off');
    expect(phone.listStoredIds()).toEqual([syncedWorkout.id]);
  });
});

describe('failure', () => {
  it('retries 3 times with growing delays, then fails', async () => {
    const phone = await HealthTestPhone.launch();
    const startMs = Date.now();
    const attemptTimesMs = [];
    phone.conditions.injectFault = async () => {
      attemptTimesMs.push(Date.now() - startMs);
      return 'failed';
    };
    const workout = await phone.saveWorkout();
    await jest.advanceTimersByTimeAsync(10 * ALL_RETRIES_MS);
    expect(attemptTimesMs).toEqual([0, 2_000, 10_000, 40_000]);
    expect(await phone.getStatus(workout)).toBe('failed');
  });

  it('succeeds on the last retry', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ failureCount: 3 });
    const workout = await phone.saveWorkout();
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    expect(await phone.getStatus(workout)).toBe('done');
  });

  it('offers Retry in the failure message', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ failureCount: 4 });
    const workout = await phone.saveWorkout();
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    const [message] = phone.services.snackbar.store.getState().messages;
    expect(message.text).toBe('Couldn’t add your workout to Apple Health');
    message.action.onPress();
    await jest.advanceTimersByTimeAsync(0);
    expect(await phone.getStatus(workout)).toBe('done');
  });

  it('stays failed across a relaunch', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ failureCount: 4 });
    const workout = await phone.saveWorkout();
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    await phone.relaunch();
    expect(await phone.getStatus(workout)).toBe('failed');
  });

  it('does not use up retries on foreground events', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ failureCount: 4 });
    await phone.saveWorkout();
    await phone.returnToForeground();
    expect(phone.conditions.state.failureCount).toBe(3);
  });

  it('stops attempting a write that kills the app each time', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.injectFault = jest.fn(() => new Promise(() => undefined));
    const workout = await phone.saveWorkout();
    for (let launchCount = 0; launchCount < 6; launchCount++) await phone.relaunch();
    expect(phone.conditions.injectFault).toHaveBeenCalledTimes(4);
    expect(await phone.getStatus(workout)).toBe('failed');
  });

  it('writes later workouts while an earlier one waits for its retry', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ failureCount: 1 });
    const [, secondWorkout] = await phone.saveWorkouts(2);
    expect(phone.listStoredIds()).toEqual([secondWorkout.id]);
  });

  it.each([
    ['a foreground event', (phone) => phone.returnToForeground()],
    ['a relaunch', (phone) => phone.relaunch()],
    ['the deferral delay', () => jest.advanceTimersByTimeAsync(DEFERRAL_DELAY_MS)],
  ])('defers while the phone is locked, and resumes after %s', async (_trigger, resume) => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.update({ isBusy: true });
    const workout = await phone.saveWorkout();
    await jest.advanceTimersByTimeAsync(10 * DEFERRAL_DELAY_MS);
    expect(await phone.getStatus(workout)).toBe('pending');
    phone.conditions.update({ isBusy: false });
    await resume(phone);
    expect(await phone.getStatus(workout)).toBe('done');
  });

  it('resumes after the disk was full', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.injectFault = async () => {
      phone.services.storage.isFailingWrites = true;
      return null;
    };
    const workout = await phone.saveWorkout();
    phone.conditions.injectFault = async () => null;
    phone.services.storage.isFailingWrites = false;
    await phone.returnToForeground();
    expect(await phone.getStatus(workout)).toBe('done');
  });
});

describe('deletion', () => {
  it('deletes the copy, also after sync was turned off', async () => {
    const phone = await HealthTestPhone.launch();
    const workout = await phone.saveWorkout();
    await phone.account.health.workouts.turnOff();
    await phone.removeWorkout(workout);
    expect(phone.listStoredIds()).toEqual([]);
  });

  it('deletes a workout whose write is in flight', async () => {
    const phone = await HealthTestPhone.launch();
    phone.conditions.injectFault = () => new Promise((resolve) => setTimeout(resolve, 100, null));
    await phone.removeWorkout(await phone.saveWorkout());
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.listStoredIds()).toEqual([]);
  });

  it('keeps a deletion across a relaunch until permission returns', async () => {
    const phone = await HealthTestPhone.launch();
    const workout = await phone.saveWorkout();
    phone.conditions.update({ grantedTypes: [] });
    await phone.removeWorkout(workout);
    await phone.relaunch();
    expect(phone.listStoredIds()).toEqual([workout.id]);
    phone.conditions.update({ grantedTypes: [...HEALTH_DATA_TYPES.workouts] });
    await phone.returnToForeground();
    expect(phone.listStoredIds()).toEqual([]);
  });

  it('keeps no task for a workout that was never written', async () => {
    const phone = await HealthTestPhone.launch({ isConnected: false });
    await phone.removeWorkout(await phone.saveWorkout());
    expect(phone.account.health.workouts.storage.store.getState().tasks).toEqual([]);
  });
});

describe('weigh-ins', () => {
  it('are not written under the workouts toggle', async () => {
    const { account, services } = await HealthTestPhone.launch();
    await account.health.weighIns.onSaved(createBodyRecord({ id: 'weigh-in-1' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(services.healthStore.records.getState().weighIns).toEqual([]);
  });

  it('are written and deleted under their own toggle', async () => {
    const { account, services } = await HealthTestPhone.launch({ isConnected: false });
    const { records } = services.healthStore;
    await account.health.connect('weighIns');
    await account.health.weighIns.onSaved(createBodyRecord({ id: 'weigh-in-1' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(records.getState().weighIns).toMatchObject([{ weightKg: 72, bodyFatPct: 22 }]);
    await account.health.weighIns.onRemoving(createBodyRecord({ id: 'weigh-in-1' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(records.getState().weighIns).toEqual([]);
  });
});
