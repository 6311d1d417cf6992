import fc from 'fast-check';

import { isInRange } from '@/units/numbers';

import { findBestAveragePower } from './findBestAveragePower';
import { SAMPLE_RANGES } from './limits';
import { PEDALLING, RecorderDriver } from '../../../../test/recording/recorderDriver';

describe('sampling', () => {
  it('takes one sample per second from five notifications per second', () => {
    const { recorder, timeMs } = new RecorderDriver();
    for (let index = 0; index <= 15; index += 1) {
      recorder.addMeasurement({ powerW: index }, timeMs + index * 200);
    }
    expect(recorder.samples).toEqual([
      { t: 0, power: 4 },
      { t: 1, power: 9 },
      { t: 2, power: 14 },
    ]);
  });

  it('fills a dropout for 5 s and leaves later samples empty', () => {
    const { recorder } = new RecorderDriver().send(1, { powerW: 150 }).wait(6);
    expect(recorder.samples.map(({ power }) => power)).toEqual([
      ...Array(5).fill(150),
      undefined,
      undefined,
    ]);
  });

  it('ages each field separately', () => {
    const { recorder } = new RecorderDriver().send(1, PEDALLING).send(6, { powerW: 120 });
    expect(recorder.samples[2]).toEqual({ t: 2, speed: 10, cadence: 90, power: 120 });
    expect(recorder.samples[6]).toEqual({ t: 6, power: 120 });
  });

  it('takes the samples that fell due while timers were suspended', () => {
    expect(new RecorderDriver().send(1, PEDALLING).wait(99).recorder.samples).toHaveLength(100);
  });

  it('ignores a timestamp that is earlier than the previous one', () => {
    const driver = new RecorderDriver().send(10, PEDALLING);
    driver.recorder.advanceTo(driver.timeMs - 60_000);
    expect(driver.recorder.activeMs).toBe(10_000);
  });

  it('converts pace to speed and stroke rate to cadence', () => {
    const { recorder } = new RecorderDriver({ equipment: 'rower' }).send(1, {
      paceSecPer500m: 125,
      strokeRateSpm: 24,
    });
    expect(recorder.samples).toEqual([{ t: 0, speed: 4, cadence: 24 }]);
  });

  it.each([{ speedKph: 0 }, {}])('derives speed from distance given %j', (speedField) => {
    const { recorder } = new RecorderDriver().send(10, (index) => ({
      ...speedField,
      distanceM: index * 2,
    }));
    expect(recorder.getReadings().speed).toBe(2);
  });

  it('keeps every sample within the API bounds for any measurement', () => {
    const value = fc.oneof(fc.double(), fc.integer({ min: -100, max: 70_000 }));
    const keys = ['speedKph', 'paceSecPer500m', 'cadenceRpm', 'strokeRateSpm', 'powerW'];
    const otherKeys = ['resistanceLevel', 'heartRateBpm', 'distanceM', 'energyKcal', 'strokeCount'];
    const measurement = fc.dictionary(fc.constantFrom(...keys, ...otherKeys), value);
    fc.assert(
      fc.property(fc.array(measurement, { maxLength: 40 }), (measurements) => {
        const driver = new RecorderDriver().send(measurements.length, (i) => measurements[i]);
        for (const { t: _t, ...fields } of driver.recorder.samples) {
          for (const [key, fieldValue] of Object.entries(fields)) {
            expect(isInRange(fieldValue, SAMPLE_RANGES[key])).toBe(true);
          }
        }
        expect(Object.values(driver.getTotals(70))).not.toContain(NaN);
      }),
      { seed: 1 },
    );
  });
});

describe('rowers', () => {
  const rowing = { paceSecPer500m: 125, strokeRateSpm: 20, powerW: 180 };
  const createStroke = (index) => ({
    ...rowing,
    strokeCount: Math.floor(index / 3) + 1,
    distanceM: index * 4,
  });

  it('zeroes rates that stay frozen after the counters stop', () => {
    const driver = new RecorderDriver().send(30, createStroke).send(7, createStroke(29));
    expect(driver.recorder.getReadings()).toEqual({ speed: 0, cadence: 0, power: 0 });
  });

  it('keeps the rates while only the stroke count is stalled', () => {
    const driver = new RecorderDriver().send(30, (i) => ({ ...createStroke(i), strokeCount: 5 }));
    expect(driver.recorder.getReadings().power).toBe(180);
  });

  it('keeps rates that change while every counter is stalled', () => {
    const driver = new RecorderDriver().send(30, (i) => ({ ...createStroke(9), powerW: 150 + i }));
    expect(driver.recorder.getReadings().power).toBe(179);
  });

  it('keeps the rates between strokes that are more than 6 s apart', () => {
    const driver = new RecorderDriver().send(30, (index) => ({
      ...rowing,
      strokeRateSpm: 7.5,
      strokeCount: Math.floor(index / 8) + 1,
    }));
    expect(driver.getTotals().avgPowerW).toBe(180);
  });

  it('does not fill the pace of a rower at rest', () => {
    const driver = new RecorderDriver().send(10, rowing).send(10, { strokeRateSpm: 0, powerW: 0 });
    expect(driver.getTotals().distanceM).toBe(40);
  });

  it('doubles a stroke rate that is half of what the stroke count shows', () => {
    const driver = new RecorderDriver().send(60, (i) => ({
      ...createStroke(i),
      strokeRateSpm: 10,
    }));
    expect(driver.recorder.getReadings().cadence).toBe(20);
  });

  it('keeps a stroke rate that agrees with the stroke count', () => {
    expect(new RecorderDriver().send(60, createStroke).recorder.getReadings().cadence).toBe(20);
  });
});

describe('machines without a stroke count', () => {
  const createRevolution = (index) => ({
    ...PEDALLING,
    powerW: 150 + index,
    distanceM: index * 10,
  });

  it('zeroes rates that freeze together with the distance', () => {
    const driver = new RecorderDriver().send(30, createRevolution).send(7, createRevolution(29));
    expect(driver.recorder.getReadings()).toEqual({ speed: 0, cadence: 0, power: 0 });
  });

  it('keeps constant rates while the distance rises', () => {
    const driver = new RecorderDriver().send(60, (i) => ({ ...PEDALLING, distanceM: i * 10 }));
    expect(driver.getTotals().avgPowerW).toBe(200);
  });
});

describe('heart rate', () => {
  it('prefers the strap, then the watch, then the machine', () => {
    const driver = new RecorderDriver();
    const { recorder } = driver;
    recorder.addHeartRate('strap', 150, driver.timeMs);
    recorder.addHeartRate('watch', 140, driver.timeMs);
    driver.send(3, { heartRateBpm: 130 });
    recorder.addHeartRate('watch', 140, driver.timeMs);
    driver.send(7, { heartRateBpm: 130 });
    expect(recorder.samples.map(({ hr }) => hr)).toEqual([
      150, 150, 150, 150, 150, 140, 140, 140, 130, 130,
    ]);
  });

  it('averages only the seconds that have a reading', () => {
    const driver = new RecorderDriver().wait(10).send(5, { heartRateBpm: 120 });
    driver.send(5, { heartRateBpm: 160 });
    expect(driver.getTotals()).toMatchObject({ avgHr: 140, maxHr: 160 });
  });
});

describe('findBestAveragePower', () => {
  const createSamples = (powers) => powers.map((power, t) => ({ t, power }));

  it('finds the best window, counting a gap as 0 W', () => {
    expect(findBestAveragePower(createSamples([400, undefined, 100, 200, 300]), 3)).toBe(200);
  });

  it('returns null for a workout shorter than the window', () => {
    expect(findBestAveragePower(createSamples([400, 400]), 3)).toBeNull();
  });
});
