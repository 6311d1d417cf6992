import { createFreeSetup } from '@/features/freeMode/freeWorkout';

import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { createProfile } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Signs in with a connected watch and paired `kinds`, whose links have closed again. */
async function openAccountWithWatch(kinds = [], profile = createProfile()) {
  const services = createTestServices();
  services.watch.setStatus('connected');
  const account = await openTestAccount(services, { profile });
  for (const kind of kinds) await pairDevice(account, services, kind);
  await advanceSeconds(15);
  const { watch } = services;
  return {
    account,
    services,
    watch,
    getReply: () => watch.store.getState().reply,
    getWorkout: () => account.recording.store.getState().workout,
    async startOnPhone(equipment, durationSec) {
      account.recording.start(createFreeSetup(equipment));
      await advanceSeconds(durationSec);
    },
    async startOnWatch(equipment, durationSec) {
      watch.openApp();
      watch.sendCommand({ type: 'start', equipment });
      await advanceSeconds(durationSec);
    },
  };
}

describe('starting on the watch', () => {
  it('offers the paired machines and dumbbells', async () => {
    const { watch, getReply } = await openAccountWithWatch(['rower', 'scale']);
    watch.openApp();
    expect(getReply().options.map(({ title }) => title)).toEqual(['Free row', 'Free lift']);
  });

  it('connects the machine and records', async () => {
    const { startOnWatch, getWorkout } = await openAccountWithWatch(['bike']);
    await startOnWatch('bike', 5);
    expect(getWorkout()).toMatchObject({ setup: { title: 'Free ride' }, pauseReason: null });
  });

  it('waits for a sleeping machine, and starts when it wakes', async () => {
    const { services, startOnWatch, getReply, getWorkout } = await openAccountWithWatch(['bike']);
    services.bluetooth.equipment.bike.dropLink();
    await startOnWatch('bike', 10);
    expect(getReply().notice).toMatchObject({ kind: 'progress', title: 'Connecting to your bike' });
    expect(getWorkout()).toBeNull();

    services.bluetooth.equipment.bike.restoreLink();
    await advanceSeconds(15);
    expect(getReply().workout.title).toBe('Free ride');
  });

  it('times out after 30 s, and does not start when the machine wakes later', async () => {
    const { services, startOnWatch, getReply, getWorkout } = await openAccountWithWatch(['bike']);
    services.bluetooth.equipment.bike.dropLink();
    await startOnWatch('bike', 31);
    services.bluetooth.equipment.bike.restoreLink();
    await advanceSeconds(15);
    expect(getReply().notice.title).toBe('We couldn’t find your bike');
    expect(getWorkout()).toBeNull();
  });

  it('names Bluetooth as the cause when it is off', async () => {
    const { services, startOnWatch, getReply } = await openAccountWithWatch(['bike']);
    services.bluetooth.setState('off');
    await startOnWatch('bike', 2);
    expect(getReply().notice.message).toMatch(/turn on Bluetooth/);
  });

  it('cancels a waiting start on dismiss', async () => {
    const { services, watch, startOnWatch, getWorkout } = await openAccountWithWatch(['bike']);
    services.bluetooth.equipment.bike.dropLink();
    await startOnWatch('bike', 2);
    watch.sendCommand({ type: 'dismiss' });
    services.bluetooth.equipment.bike.restoreLink();
    await advanceSeconds(20);
    expect(getWorkout()).toBeNull();
  });

  it('releases the machine after the workout', async () => {
    const { account, startOnWatch } = await openAccountWithWatch(['bike']);
    await startOnWatch('bike', 5);
    await account.recording.discard();
    await advanceSeconds(15);
    const connection = account.devices.getConnectionStore(account.devices.findPairedDevice('bike'));
    expect(connection.getState().state).toBe('disconnected');
  });

  it('asks a user without a profile to finish on the phone', async () => {
    const { startOnWatch, getReply, getWorkout } = await openAccountWithWatch([], null);
    await startOnWatch('dumbbell', 2);
    expect(getReply().notice.message).toMatch(/Finish setting up/);
    expect(getWorkout()).toBeNull();
  });
});

describe('mirroring the phone', () => {
  it.each([
    ['bike', { label: 'Power', value: expect.stringMatching(/^\d+$/), unit: 'W' }],
    ['rower', { label: 'Pace', value: expect.stringMatching(/^\d:\d\d$/), unit: '/500 m' }],
  ])('opens the watch app and shows the main metric of a %s', async (equipment, metric) => {
    const { startOnPhone, getReply } = await openAccountWithWatch([equipment]);
    await startOnPhone(equipment, 10);
    expect(getReply().workout.metrics[1]).toMatchObject(metric);
  });

  it('totals the reps of all sets', async () => {
    const { account, startOnPhone, getReply } = await openAccountWithWatch();
    await startOnPhone('dumbbell', 5);
    account.recording.logSet({ exercise: 'Curl', reps: 12, loadKg: 8 });
    account.recording.logSet({ exercise: 'Press', reps: 9, loadKg: 8 });
    await advanceSeconds(1);
    expect(getReply().workout.metrics[1]).toMatchObject({ value: '21', unit: 'reps' });
  });

  it('offers no resume while the machine is reconnecting', async () => {
    const { services, startOnPhone, getReply } = await openAccountWithWatch(['bike']);
    await startOnPhone('bike', 5);
    services.bluetooth.equipment.bike.dropLink();
    await advanceSeconds(2);
    expect(getReply().workout).toMatchObject({ pauseLabel: 'Reconnecting', canResume: false });
  });

  it('reports the saved distance in the user’s unit', async () => {
    const profile = createProfile({ distanceUnit: 'mi' });
    const { account, startOnPhone, getReply } = await openAccountWithWatch(['bike'], profile);
    await startOnPhone('bike', 90);
    await account.recording.end();
    await advanceSeconds(1);
    expect(getReply().notice.message).toMatch(/^1:\d\d · 0\.\d\d mi$/);
  });

  it('does not report a workout as saved while its save fails', async () => {
    const { account, startOnPhone, getReply } = await openAccountWithWatch();
    await startOnPhone('dumbbell', 90);
    jest.spyOn(account.workouts, 'save').mockRejectedValue(new Error('The disk is full'));
    await account.recording.end();
    await advanceSeconds(1);
    expect(getReply().workout.pauseLabel).toBe('Not saved yet. Check your iPhone.');
  });

  it('opens the watch app for a recovered workout only once it is resumed', async () => {
    const { account, services, startOnPhone } = await openAccountWithWatch();
    await startOnPhone('dumbbell', 70);
    account.dispose();
    services.watch.closeApp();

    const { recording } = await openTestAccount(services);
    await advanceSeconds(3);
    expect(services.watch.store.getState().isAppOpen).toBe(false);
    recording.resume();
    await advanceSeconds(1);
    expect(services.watch.store.getState().reply.workout.time).toBe('1:11');
  });

  it('launches no watch app that is not installed', async () => {
    const { watch, startOnPhone } = await openAccountWithWatch();
    watch.setStatus('appNotInstalled');
    await startOnPhone('dumbbell', 2);
    expect(watch.store.getState().isAppOpen).toBe(false);
  });
});

describe('heart rate', () => {
  it('is saved with the workout', async () => {
    const { account, startOnWatch } = await openAccountWithWatch();
    await startOnWatch('dumbbell', 90);
    await account.recording.end();
    expect(account.recording.store.getState().savedWorkout).toMatchObject({ avgHr: 142 });
  });

  it('is dropped outside the plausible range', async () => {
    const { watch, startOnWatch, getWorkout } = await openAccountWithWatch();
    watch.store.setState({ heartRateBpm: 900 });
    await startOnWatch('dumbbell', 5);
    expect(getWorkout().totals.maxHr).toBeNull();
  });

  it('ends with the link, while recording continues', async () => {
    const { watch, startOnWatch, getWorkout } = await openAccountWithWatch();
    await startOnWatch('dumbbell', 10);
    watch.store.setState({ isInRange: false });
    await advanceSeconds(10);
    expect(getWorkout()).toMatchObject({ pauseReason: null, totals: { durationSec: 20 } });
    expect(getWorkout().readings.hr).toBeUndefined();
  });
});

it.each(['getStatus', 'launchApp'])('keeps recording when %s throws', async (methodName) => {
  const { watch, startOnPhone, getWorkout } = await openAccountWithWatch();
  const method = jest.spyOn(watch, methodName).mockImplementation(() => {
    throw new Error('The watch session is not activated');
  });
  await startOnPhone('dumbbell', 5);
  expect(method).toHaveBeenCalled();
  expect(getWorkout()).toMatchObject({ pauseReason: null, totals: { durationSec: 5 } });
});

it('stops replying once the account is closed', async () => {
  const { account, watch, getReply } = await openAccountWithWatch();
  account.dispose();
  watch.openApp();
  expect(getReply()).toBeNull();
});
