import { getActiveDurationMs } from '@/services/healthStore';

import { buildHealthWeighIn, buildHealthWorkout, MAX_SERIES_POINT_COUNT } from './healthRecords';
import { createBodyRecord } from '../../../test/bodyFactories';
import { createSamples, createWorkout } from '../../../test/factories';

const START_MS = Date.parse('2027-01-12T06:00:00Z');
const NOW_MS = Date.parse('2027-01-13T09:00:00Z');

const getTimeMs = (offsetSec) => START_MS + offsetSec * 1000;
const formatTime = (offsetSec) => new Date(getTimeMs(offsetSec)).toISOString();

function buildRecord({ endSec = 600, pauses = [], samples = [], nowMs = NOW_MS, ...overrides }) {
  const workout = createWorkout({
    startedAt: formatTime(0),
    endedAt: formatTime(endSec),
    pauseIntervals: pauses.map(([startSec, stopSec]) => ({
      startedAt: formatTime(startSec),
      endedAt: formatTime(stopSec),
    })),
    ...overrides,
  });
  return buildHealthWorkout(workout, samples, nowMs);
}

describe('buildHealthWorkout', () => {
  it('carries the totals and the zone of the recording', () => {
    expect(buildRecord({ timeZone: 'Asia/Kolkata', utcOffsetMin: 330 })).toMatchObject({
      distanceM: 9860,
      activeEnergyKcal: 212,
      timeZone: 'Asia/Kolkata',
      utcOffsetMin: 330,
    });
  });

  it('moves samples after a pause to their wall-clock time', () => {
    const samples = [59, 60, 119, 120].map((t) => ({ t, hr: 140 }));
    const pauses = [
      [60, 90],
      [150, 250],
    ];
    const timesMs = buildRecord({ pauses, samples }).heartRateBpm.map((point) => point.timeMs);
    expect(timesMs).toEqual([59, 90, 149, 250].map(getTimeMs));
  });

  it('ends at the start of a final pause', () => {
    expect(buildRecord({ pauses: [[500, 600]] })).toMatchObject({
      endMs: getTimeMs(500),
      pauses: [],
    });
  });

  it('sorts, merges and clips pauses', () => {
    const pauses = [
      [150, 220],
      [100, 200],
      [300, 300],
      [-50, 10],
      [700, 800],
    ];
    expect(buildRecord({ pauses })).toMatchObject({
      startMs: getTimeMs(10),
      endMs: getTimeMs(600),
      pauses: [{ startMs: getTimeMs(100), endMs: getTimeMs(220) }],
    });
  });

  it('rejects a workout with no active time', () => {
    expect(() => buildRecord({ pauses: [[0, 600]] })).toThrow('no active time');
  });

  it('shifts a workout that ends in the future, and keeps its duration', () => {
    const record = buildRecord({ pauses: [[60, 90]], nowMs: getTimeMs(100) });
    expect(record.endMs).toBe(getTimeMs(100));
    expect(getActiveDurationMs(record)).toBe(570_000);
  });

  it.each([
    { t: 1, hr: 0 },
    { t: 1, hr: 400 },
    { t: 1, hr: NaN },
    { t: 1, hr: null },
    { t: 1 },
    { t: -1, hr: 120 },
    { t: 600, hr: 120 },
  ])('drops the invalid sample %p', (sample) => {
    expect(buildRecord({ samples: [{ t: 0, hr: 100 }, sample] }).heartRateBpm).toEqual([
      { timeMs: START_MS, value: 100 },
    ]);
  });

  it('keeps one sample per second, in order', () => {
    const samples = [2, 1, 2].map((t) => ({ t, hr: 120 }));
    const timesMs = buildRecord({ samples }).heartRateBpm.map((point) => point.timeMs);
    expect(timesMs).toEqual([1, 2].map(getTimeMs));
  });

  it('omits a series that is zero throughout', () => {
    expect(buildRecord({ samples: [{ t: 0, power: 0 }] }).powerW).toEqual([]);
  });

  it('omits a zero distance and unknown energy', () => {
    expect(buildRecord({ distanceM: 0, kcal: null })).toMatchObject({
      distanceM: null,
      activeEnergyKcal: null,
    });
  });

  it('does not present a stroke rate as pedalling cadence', () => {
    expect(buildRecord({ equipment: 'rower', samples: createSamples(5) }).cadenceRpm).toEqual([]);
  });

  it('omits a time zone that this phone does not know', () => {
    expect(buildRecord({ timeZone: 'Mars/Olympus_Mons' }).timeZone).toBeNull();
  });

  it('keeps every sample of a one-hour workout', () => {
    const record = buildRecord({ endSec: 3600, samples: createSamples(3600) });
    expect(record.heartRateBpm).toHaveLength(3600);
  });

  it('limits the series of a 12-hour workout and keeps the peak', () => {
    const samples = createSamples(43_200);
    samples[20_005].hr = 199;
    const { heartRateBpm } = buildRecord({ endSec: 43_200, samples });
    expect(heartRateBpm).toHaveLength(MAX_SERIES_POINT_COUNT);
    expect(heartRateBpm).toContainEqual({ timeMs: getTimeMs(20_005), value: 199 });
  });
});

describe('buildHealthWeighIn', () => {
  it('uses the offset of the day of the weigh-in, not of today', () => {
    const weighIn = createBodyRecord({ measuredAt: '2026-07-01T22:50:00Z' });
    expect(buildHealthWeighIn(weighIn, NOW_MS).utcOffsetMin).toBe(60);
  });

  it('clamps a future time to now', () => {
    const weighIn = createBodyRecord({ measuredAt: '2027-01-13T12:00:00Z' });
    expect(buildHealthWeighIn(weighIn, NOW_MS).timeMs).toBe(NOW_MS);
  });

  it.each([0, 100, null])('omits bodyFatPct=%p', (bodyFatPct) => {
    expect(buildHealthWeighIn(createBodyRecord({ bodyFatPct }), NOW_MS).bodyFatPct).toBeNull();
  });

  it('marks a manual entry', () => {
    expect(buildHealthWeighIn(createBodyRecord({ source: 'manual' }), NOW_MS).isManualEntry).toBe(
      true,
    );
  });
});
