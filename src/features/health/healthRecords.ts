import type { BodyRecord, Sample, WorkoutSession } from '@/api/types';
import { SAMPLE_RANGES } from '@/features/recording/recorder/limits';
import {
  assignWallClockTimes,
  listActiveIntervals,
  type TimedSample,
} from '@/features/workouts/activeTime';
import type {
  HealthWeighIn,
  HealthWorkout,
  SeriesPoint,
  TimeInterval,
} from '@/services/healthStore';
import { isInRange } from '@/units/numbers';
import { getUtcOffsetMin } from '@/units/utcOffset';

/** One hour at full resolution. It keeps a Health Connect series far below 1 MB per record. */
export const MAX_SERIES_POINT_COUNT = 3600;

export function buildHealthWorkout(
  workout: WorkoutSession,
  samples: Sample[],
  nowMs: number,
): HealthWorkout {
  // Health Connect rejects future times, so a workout that ends after `nowMs` (the phone's clock
  // was set back) is shifted, which keeps its duration.
  const shiftMs = Math.min(0, Math.floor(nowMs) - Date.parse(workout.endedAt));
  const activeIntervals = listActiveIntervals(workout, shiftMs);
  const firstInterval = activeIntervals[0];
  const lastInterval = activeIntervals.at(-1);
  if (!firstInterval || !lastInterval) {
    throw new RangeError(
      `Workout id=${workout.id} has no active time between startedAt and endedAt`,
    );
  }
  const timedSamples = assignWallClockTimes(samples, activeIntervals);

  return {
    id: workout.id,
    version: Math.floor(nowMs),
    title: workout.title,
    equipment: workout.equipment,
    startMs: firstInterval.startMs,
    endMs: lastInterval.endMs,
    timeZone: isKnownTimeZone(workout.timeZone) ? workout.timeZone : null,
    utcOffsetMin: workout.utcOffsetMin,
    pauses: listGaps(activeIntervals),
    distanceM: getPositiveOrNull(workout.distanceM),
    activeEnergyKcal: getPositiveOrNull(workout.kcal),
    heartRateBpm: buildSeries(timedSamples, 'hr'),
    powerW: buildSeries(timedSamples, 'power'),
    cadenceRpm: workout.equipment === 'bike' ? buildSeries(timedSamples, 'cadence') : [],
  };
}

export function buildHealthWeighIn(weighIn: BodyRecord, nowMs: number): HealthWeighIn {
  const timeMs = Math.min(Date.parse(weighIn.measuredAt), nowMs);
  const bodyFatPct = getPositiveOrNull(weighIn.bodyFatPct);
  return {
    id: weighIn.id,
    version: Math.floor(nowMs),
    timeMs,
    utcOffsetMin: getUtcOffsetMin(timeMs),
    weightKg: weighIn.weightKg,
    bodyFatPct: bodyFatPct !== null && bodyFatPct < 100 ? bodyFatPct : null,
    isManualEntry: weighIn.source === 'manual',
  };
}

function listGaps(intervals: TimeInterval[]): TimeInterval[] {
  return intervals.flatMap((interval, index) => {
    const nextInterval = intervals[index + 1];
    return nextInterval ? [{ startMs: interval.endMs, endMs: nextInterval.startMs }] : [];
  });
}

function buildSeries(samples: TimedSample[], field: keyof typeof SAMPLE_RANGES): SeriesPoint[] {
  const points = samples.flatMap(({ timeMs, [field]: value }) =>
    typeof value === 'number' && isInRange(value, SAMPLE_RANGES[field]) ? [{ timeMs, value }] : [],
  );
  // A machine without the sensor reports a constant zero.
  return points.some((point) => point.value > 0) ? downsampleSeries(points) : [];
}

/** Keeps every nth measured point, and the peak so that the store's maximum equals the app's. */
function downsampleSeries(points: SeriesPoint[]): SeriesPoint[] {
  const stride = Math.ceil(points.length / MAX_SERIES_POINT_COUNT);
  const peak = points.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const peakRemainder = points.indexOf(peak) % stride;
  return points.filter((_, index) => index % stride === peakRemainder);
}

function getPositiveOrNull(value: number | null | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) && value > 0 ? value : null;
}

/** HealthKit raises an uncatchable exception for an unknown `HKTimeZone` value. */
function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions();
    return true;
  } catch {
    return false;
  }
}
