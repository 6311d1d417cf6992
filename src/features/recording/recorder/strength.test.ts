import { RecorderDriver } from '../../../../test/recording/recorderDriver';

const SQUATS = { exercise: 'Goblet squat', reps: 10, loadKg: 16 };
const createDriver = () => new RecorderDriver({ equipment: 'dumbbell' });
/** One rep every 2 s, on a counter that was already at 40. */
const lift = (index) => ({ repCount: 40 + Math.floor(index / 2), loadKg: 12 });

describe('manual sets', () => {
  it('saves sets in order after an edit and a removal', () => {
    const { recorder, timeMs } = createDriver();
    [10, 9, 8].forEach((reps) => recorder.logSet({ ...SQUATS, reps }, timeMs));
    recorder.strength.updateSet(0, { ...SQUATS, reps: 12 });
    recorder.strength.removeSet(1);
    expect(recorder.finish(timeMs, null)).toMatchObject({
      reps: 20,
      sets: 2,
      strengthSets: [
        { ...SQUATS, reps: 12 },
        { ...SQUATS, reps: 8 },
      ],
    });
  });

  it.each([{ reps: 0 }, { reps: 1.5 }, { loadKg: 501 }, { loadKg: NaN }, { exercise: ' ' }])(
    'rejects a set with %j',
    (fields) => {
      const { recorder, timeMs } = createDriver();
      expect(() => recorder.logSet({ ...SQUATS, ...fields }, timeMs)).toThrow(RangeError);
    },
  );
});

describe('counted reps', () => {
  it('counts from the first value of the rep counter', () => {
    expect(createDriver().send(17, lift).recorder.strength.state.countedReps).toBe(8);
  });

  it('logs them as a set after 15 s without a rep', () => {
    const { strength } = createDriver().send(17, lift).send(15, lift(16)).recorder;
    expect(strength.sets).toMatchObject([{ reps: 8, loadKg: 12 }]);
    expect(strength.state.countedReps).toBe(0);
  });

  it('logs them with the previous load when the load changes', () => {
    const driver = createDriver().send(17, lift).send(1, { repCount: 48, loadKg: 14 });
    expect(driver.recorder.strength.sets).toMatchObject([{ reps: 8, loadKg: 12 }]);
  });

  it('logs them when the workout ends', () => {
    const { recorder, timeMs } = createDriver().send(17, lift);
    expect(recorder.finish(timeMs, null).reps).toBe(8);
  });

  it('replaces them with a set that the user logs', () => {
    const { recorder, timeMs } = createDriver().send(17, lift);
    recorder.logSet(SQUATS, timeMs);
    expect(recorder.finish(timeMs, null).strengthSets).toEqual([SQUATS]);
  });

  it('ignores reps during a user pause', () => {
    const driver = createDriver();
    driver.recorder.pause(driver.timeMs);
    expect(driver.send(17, lift).recorder.strength.state.countedReps).toBe(0);
  });
});

it('measures an exercise name in code points, as the API does', () => {
  const { strength } = new RecorderDriver({ equipment: 'dumbbell' }).recorder;
  strength.selectExercise('💪'.repeat(60));
  expect(strength.state.exercise).toBe('💪'.repeat(60));
});
