import { systemClock } from '@/services/clock';

import { FREE_RIDE, PEDALLING, START_TIME_MS } from '../../../test/recording/recorderDriver';
import { RecordingHarness } from '../../../test/recording/RecordingHarness';
import { mockTimeZone } from '../../../test/timeZone';

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => jest.restoreAllMocks());

async function startRide(durationSec, harness = new RecordingHarness()) {
  harness.recording.start(FREE_RIDE);
  await harness.send(durationSec);
  return harness;
}

describe('ending', () => {
  it('saves the totals that Live showed, with one sample per second', async () => {
    const harness = await startRide(90);
    const { totals } = harness.workout;
    await harness.recording.end();
    expect(harness.saved[0].workout).toMatchObject({ ...totals, durationSec: 90 });
    expect(harness.saved[0].samples).toHaveLength(90);
  });

  it('releases the devices, the background service and the checkpoint', async () => {
    const { recording, equipment, strap, backgroundExecution, storage } = await startRide(90);
    const getHeld = () => [equipment.isHeld, strap.isHeld, backgroundExecution.isRunning];
    expect(getHeld()).toEqual([true, true, true]);
    await recording.end();
    expect(getHeld()).toEqual([false, false, false]);
    expect(storage.values.size).toBe(0);
  });

  it('saves once when end is called twice', async () => {
    const { recording, saved } = await startRide(60);
    await Promise.all([recording.end(), recording.end()]);
    expect(saved).toHaveLength(1);
  });

  it('only pauses a workout below 60 s', async () => {
    const harness = await startRide(59);
    await harness.recording.end();
    expect([harness.saved, harness.workout.pauseReason]).toEqual([[], 'user']);
  });

  it('leaves nothing after a discard', async () => {
    const harness = await startRide(45);
    await harness.recording.discard();
    expect([harness.saved, harness.workout, harness.storage.values.size]).toEqual([[], null, 0]);
  });

  it('keeps the workout when the save fails, and retries', async () => {
    const { recording, storage, saved } = await startRide(60);
    storage.isFailingWrites = true;
    await recording.end();
    expect(recording.store.getState().saveState).toBe('failed');
    storage.isFailingWrites = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(saved).toMatchObject([{ workout: { durationSec: 60 } }]);
  });

  it('saves a forgotten workout 12 hours after its start', async () => {
    const harness = await startRide(60);
    jest.advanceTimersByTime(12 * 3_600_000);
    await harness.recording.waitUntilIdle();
    expect(harness.saved).toMatchObject([{ workout: { durationSec: 359 } }]);
  });

  it('resolves waitUntilIdle only after the save', async () => {
    const harness = await startRide(30);
    const savedCount = harness.recording.waitUntilIdle().then(() => harness.saved.length);
    await harness.send(30);
    await harness.recording.end();
    expect(await savedCount).toBe(1);
  });
});

describe('recording', () => {
  it('keeps the running workout when start is called again', async () => {
    const harness = await startRide(10);
    harness.recording.start({ ...FREE_RIDE, title: 'Another ride' });
    expect(harness.workout.setup.title).toBe('Free ride');
  });

  it('publishes once per second at five notifications per second', async () => {
    const { recording, equipment } = await startRide(1);
    const listener = jest.fn();
    recording.store.subscribe(listener);
    for (let index = 0; index < 50; index += 1) {
      equipment.emit({ powerW: index });
      await jest.advanceTimersByTimeAsync(200);
    }
    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('records and checkpoints from measurements while timers are suspended', async () => {
    const clock = { ...systemClock, setTimeout: () => () => undefined };
    const harness = await startRide(61, new RecordingHarness(undefined, clock));
    expect((await harness.relaunch()).workout.totals.durationSec).toBe(60);
  });

  it('is unaffected by a change of the clock', async () => {
    const harness = await startRide(30);
    jest.setSystemTime(Date.now() + 86_400_000);
    await harness.send(30);
    await harness.recording.end();
    expect(harness.saved[0].workout.endedAt).toBe('2026-06-01T07:01:00.000Z');
  });

  it('stores the offset of a time zone that changed since the launch', async () => {
    mockTimeZone('Asia/Tokyo');
    const { recording, saved } = await startRide(60);
    await recording.end();
    expect(saved[0].workout).toMatchObject({ timeZone: 'Asia/Tokyo', utcOffsetMin: 540 });
  });

  it('reports a silent machine without its last values', async () => {
    const harness = await startRide(10);
    await jest.advanceTimersByTimeAsync(5000);
    expect([harness.workout.equipmentState, harness.workout.readings]).toEqual(['silent', {}]);
  });

  it('falls back to the watch, without pausing, when the strap is lost', async () => {
    const harness = await startRide(0);
    harness.strap.emit({ heartRateBpm: 150 });
    harness.strap.setState('connecting');
    await harness.send(5);
    expect(harness.workout.readings.hr).toBe(150);
    harness.recording.addWatchHeartRate(140);
    await harness.send(1);
    expect(harness.workout).toMatchObject({ pauseReason: null, readings: { hr: 140 } });
  });

  it('records dumbbells that never connect', async () => {
    const harness = new RecordingHarness();
    harness.equipment.setState('unavailable');
    harness.recording.start({ ...FREE_RIDE, equipment: 'dumbbell' });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(harness.workout.totals.durationSec).toBe(10);
  });
});

describe('in the background', () => {
  it.each([
    [[], false],
    [['hrm'], true],
    [['dumbbell'], true],
  ])('with %j paired and not yet connected, the service runs: %s', (pairedKinds, expected) => {
    const harness = new RecordingHarness();
    harness.pairedKinds = pairedKinds;
    harness.equipment.setState('connecting');
    harness.recording.start({ ...FREE_RIDE, equipment: 'dumbbell' });
    expect(harness.backgroundExecution.isRunning).toBe(expected);
  });

  it('counts a rest during which the phone slept at once', async () => {
    const harness = new RecordingHarness();
    harness.recording.start({ ...FREE_RIDE, equipment: 'dumbbell' });
    await jest.advanceTimersByTimeAsync(10_000);
    harness.appState.setForeground(false);
    jest.setSystemTime(Date.now() + 90_000);
    harness.appState.setForeground(true);
    expect(harness.workout.totals.durationSec).toBe(100);
  });
});

describe('disconnection', () => {
  it('times out after 30 s', async () => {
    const harness = await startRide(60);
    harness.equipment.setState('connecting');
    await jest.advanceTimersByTimeAsync(29_000);
    expect(harness.workout).toMatchObject({
      equipmentState: 'reconnecting',
      hasReconnectionTimedOut: false,
    });
    await jest.advanceTimersByTimeAsync(1000);
    expect(harness.workout.hasReconnectionTimedOut).toBe(true);
  });

  it('resumes on a reconnection after keepReconnecting', async () => {
    const harness = await startRide(60);
    harness.equipment.setState('connecting');
    await jest.advanceTimersByTimeAsync(30_000);
    harness.recording.keepReconnecting();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(harness.workout.hasReconnectionTimedOut).toBe(false);
    harness.equipment.setState('connected');
    await harness.send(10);
    expect(harness.workout.totals.durationSec).toBe(70);
  });
});

describe('resistance', () => {
  it('shows the requested level, clamped to the range, until the machine settles', async () => {
    const harness = await startRide(0);
    await harness.recording.setResistance(99);
    await harness.send(2, { ...PEDALLING, resistanceLevel: 20 });
    expect(harness.workout.resistanceLevel).toBe(32);
    await harness.send(1, { ...PEDALLING, resistanceLevel: 20 });
    expect(harness.workout.resistanceLevel).toBe(20);
  });

  it('returns to the reported level when the machine refuses', async () => {
    const harness = await startRide(0);
    await harness.send(1, { resistanceLevel: 8 });
    harness.equipment.acceptsResistance = false;
    expect(await harness.recording.setResistance(9)).toBe(false);
    expect(harness.workout.resistanceLevel).toBe(8);
  });
});
