import fc from 'fast-check';

import { FREE_RIDE, START_TIME_MS } from '../../../test/recording/recorderDriver';
import { RecordingHarness } from '../../../test/recording/RecordingHarness';

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));

async function startRide(durationSec, setup = FREE_RIDE) {
  const harness = new RecordingHarness();
  harness.recording.start(setup);
  await harness.send(durationSec);
  return harness;
}

it('loses at most 5 s to a kill at any second, however often it happens', async () => {
  const leg = fc.record({
    durationSec: fc.integer({ min: 0, max: 100 }),
    pauseSec: fc.integer({ min: 0, max: 7 }),
    downtimeSec: fc.integer({ min: 0, max: 600 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(leg, { minLength: 1, maxLength: 4 }), async (legs) => {
      let harness = await startRide(60);
      for (const { durationSec, pauseSec, downtimeSec } of legs) {
        harness.recording.pause();
        await harness.send(pauseSec);
        harness.recording.resume();
        await harness.send(durationSec);
        await jest.advanceTimersByTimeAsync(0);
        const expectedSec = harness.workout.totals.durationSec;
        harness = await harness.relaunch(downtimeSec);
        expect(expectedSec - harness.workout.totals.durationSec).toBeLessThanOrEqual(5);
        expect(harness.workout.totals.durationSec).toBeLessThanOrEqual(expectedSec);
      }
      await harness.recording.end();

      const [{ workout, samples }] = harness.saved;
      const getSpanSec = (span) => (Date.parse(span.endedAt) - Date.parse(span.startedAt)) / 1000;
      const pausedSec = workout.pauseIntervals.reduce((sum, span) => sum + getSpanSec(span), 0);
      expect(samples.map(({ t }) => t)).toEqual([...Array(workout.durationSec).keys()]);
      expect(workout.distanceM).toBe(workout.durationSec * 10);
      expect(getSpanSec(workout) - pausedSec).toBe(workout.durationSec);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('restores the setup, paused and without taking the equipment', async () => {
  const setup = { ...FREE_RIDE, target: { kind: 'time', value: 600 }, planDayNumber: 3 };
  const harness = await (await startRide(10, setup)).relaunch(60);
  expect(harness.workout).toMatchObject({ setup, pauseReason: 'interrupted' });
  expect(harness.equipment.isHeld).toBe(false);
});

it('restores every logged, edited and removed set', async () => {
  const harness = await startRide(0, { ...FREE_RIDE, equipment: 'dumbbell' });
  for (let reps = 1; reps <= 25; reps += 1) {
    harness.recording.logSet({ exercise: 'Row', reps, loadKg: 10 });
  }
  harness.recording.updateSet(2, { exercise: 'Curl', reps: 8, loadKg: 6 });
  harness.recording.removeSet(0);
  await jest.advanceTimersByTimeAsync(0);
  const { sets } = harness.workout;
  expect((await harness.relaunch()).workout.sets).toEqual(sets);
});

it('reports a failed checkpoint and writes the backlog once storage recovers', async () => {
  const harness = await startRide(10);
  harness.storage.isFailingWrites = true;
  await harness.send(80);
  harness.recording.pause();
  await harness.send(2);
  expect(harness.workout.hasCheckpointFailed).toBe(true);
  harness.storage.isFailingWrites = false;
  await harness.send(6);
  expect(harness.workout.hasCheckpointFailed).toBe(false);
  const next = await harness.relaunch();
  await next.recording.end();
  expect(next.saved[0].samples).toHaveLength(90);
});

it('keeps the totals and the other samples when one chunk is unreadable', async () => {
  const harness = await startRide(100);
  harness.storage.values.set('v1/samples/1', '[{"t":3');
  const next = await harness.relaunch();
  await next.recording.end();
  expect(next.saved[0].workout.distanceM).toBe(1000);
  expect(next.saved[0].samples).toHaveLength(70);
});

it('saves an ended workout at the next launch, without offering to resume it', async () => {
  const harness = await startRide(62);
  harness.isFailingSaves = true;
  await harness.recording.end();
  const next = await harness.relaunch();
  expect(next.workout).toBeNull();
  expect(next.saved).toMatchObject([{ workout: { durationSec: 62 } }]);
});

it('saves a restored workout that is older than 12 hours', async () => {
  const harness = await (await startRide(60)).relaunch(13 * 3600);
  await harness.recording.waitUntilIdle();
  expect(harness.saved).toMatchObject([{ workout: { endedAt: '2026-06-01T07:01:00.000Z' } }]);
});

it('never stores an ended workout as resumable while saving it again', async () => {
  const harness = await startRide(62);
  harness.isFailingSaves = true;
  await harness.recording.end();
  const next = new RecordingHarness(harness.storage.clone());
  const multiSet = jest.spyOn(next.storage, 'multiSet');
  await next.recording.load();
  const heads = multiSet.mock.calls.flat(2).filter(([key]) => key === 'v1/head');
  expect(new Set(heads.map(([, text]) => JSON.parse(text).isEnded))).toEqual(new Set([true]));
});

describe('after a failed read of the checkpoint', () => {
  async function relaunchWithReadFailure(failingKey) {
    const previous = await startRide(90);
    previous.recording.dispose();
    const harness = new RecordingHarness(previous.storage.clone());
    const getItem = jest.spyOn(harness.storage, 'getItem').mockImplementation(async (key) => {
      if (key !== failingKey) return harness.storage.values.get(key) ?? null;
      getItem.mockRestore();
      throw new Error('database is locked');
    });
    await harness.recording.load();
    return harness;
  }

  it.each(['v1/head', 'v1/header', 'v1/samples/1'])(
    'a refresh restores every sample when %s failed',
    async (key) => {
      const harness = await relaunchWithReadFailure(key);
      await harness.recording.refresh();
      await harness.recording.end();
      expect(harness.saved[0].samples).toHaveLength(90);
    },
  );

  it.each(['end', 'discard'])('the workout survives a new start and %s', async (action) => {
    const harness = await relaunchWithReadFailure('v1/head');
    harness.recording.start(FREE_RIDE);
    await harness.send(70);
    await harness.recording[action]();
    expect((await harness.relaunch()).workout.totals.durationSec).toBe(90);
  });

  it('both workouts survive a kill during the new one', async () => {
    const harness = await relaunchWithReadFailure('v1/head');
    harness.recording.start(FREE_RIDE);
    await harness.send(70);
    const { recording, saved } = await harness.relaunch();
    await recording.end();
    await recording.refresh();
    await recording.end();
    expect(saved.map(({ samples }) => samples.length)).toEqual([90, 70]);
  });
});
