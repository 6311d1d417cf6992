import {
  PEDALLING,
  RecorderDriver,
  STANDING_STILL,
} from '../../../../test/recording/recorderDriver';

describe('pauses', () => {
  it('counts active seconds only, and stores the pause interval', () => {
    const driver = new RecorderDriver().send(60, PEDALLING);
    driver.recorder.pause(driver.timeMs);
    driver.wait(30).recorder.resume(driver.timeMs);
    driver.send(10, PEDALLING);
    expect(driver.recorder.samples.at(-1).t).toBe(69);
    expect(driver.recorder.finish(driver.timeMs, null)).toMatchObject({
      durationSec: 70,
      endedAt: '2026-06-01T07:01:40.000Z',
      pauseIntervals: [
        { startedAt: '2026-06-01T07:01:00.000Z', endedAt: '2026-06-01T07:01:30.000Z' },
      ],
    });
  });

  it('ends a paused workout at the start of its pause', () => {
    const driver = new RecorderDriver().send(60, PEDALLING);
    driver.recorder.pause(driver.timeMs);
    expect(driver.wait(600).recorder.finish(driver.timeMs, null)).toMatchObject({
      endedAt: '2026-06-01T07:01:00.000Z',
      pauseIntervals: [],
    });
  });

  it('does not resume a user pause on movement', () => {
    const driver = new RecorderDriver();
    driver.recorder.pause(driver.timeMs);
    expect(driver.send(5, PEDALLING).recorder.pauseReason).toBe('user');
  });
});

describe('disconnection', () => {
  it('pauses at once, clears the readings and resumes on reconnection', () => {
    const { recorder, timeMs } = new RecorderDriver().send(10, PEDALLING);
    recorder.setConnected(false, timeMs);
    expect([recorder.pauseReason, recorder.getReadings()]).toEqual(['disconnect', {}]);
    recorder.setConnected(true, timeMs + 20_000);
    expect([recorder.pauseReason, recorder.activeMs]).toEqual([null, 10_000]);
  });

  it('stays paused on reconnection when the user paused', () => {
    const { recorder, timeMs } = new RecorderDriver();
    recorder.setConnected(false, timeMs);
    recorder.pause(timeMs + 1000);
    recorder.setConnected(true, timeMs + 2000);
    expect(recorder.pauseReason).toBe('user');
  });

  it.each([
    ['bike', 'disconnect'],
    ['dumbbell', null],
  ])('resuming without the %s gives the pause reason %s', (equipment, expected) => {
    const { recorder, timeMs } = new RecorderDriver({ equipment });
    recorder.setConnected(false, timeMs);
    recorder.resume(timeMs + 1000);
    expect(recorder.pauseReason).toBe(expected);
  });
});

describe('idle pause', () => {
  it.each([
    ['bike', 300],
    ['dumbbell', 900],
  ])(
    'pauses a %s workout after %i s, also within one suspended interval',
    (equipment, expected) => {
      const driver = new RecorderDriver({ equipment }).wait(3600);
      expect(driver.recorder.pauseReason).toBe('idle');
      expect(driver.getTotals().durationSec).toBe(expected);
    },
  );

  it('is not postponed by a reconnection', () => {
    const driver = new RecorderDriver().wait(200);
    driver.recorder.setConnected(false, driver.timeMs);
    driver.recorder.setConnected(true, driver.timeMs);
    expect(driver.wait(200).getTotals().durationSec).toBe(300);
  });

  it('restarts its timeout on Resume', () => {
    const driver = new RecorderDriver().wait(400);
    driver.recorder.resume(driver.timeMs);
    expect(driver.wait(400).getTotals().durationSec).toBe(600);
  });

  it('resumes on movement', () => {
    const driver = new RecorderDriver().send(400, STANDING_STILL);
    expect(driver.recorder.pauseReason).toBe('idle');
    expect(driver.send(1, { powerW: 30 }).recorder.pauseReason).toBeNull();
  });

  it('resumes on a new set', () => {
    const { recorder, timeMs } = new RecorderDriver({ equipment: 'dumbbell' }).wait(1000);
    recorder.logSet({ exercise: 'Row', reps: 10, loadKg: 12 }, timeMs);
    expect(recorder.pauseReason).toBeNull();
  });

  it('waits until the end of a class', () => {
    const workoutClass = { id: 'class-1', durationSec: 1200, videoUrl: null, segments: [] };
    expect(new RecorderDriver({ workoutClass }).wait(3600).getTotals().durationSec).toBe(1200);
  });
});

it('stops recording 12 hours after the start', () => {
  const { recorder } = new RecorderDriver().send(43_210, PEDALLING);
  expect(recorder.hasExpired).toBe(true);
  expect(recorder.samples.at(-1).t).toBe(43_199);
});
