import {
  WorkoutActivityType,
  type QuantitySampleForSaving,
  type QuantityTypeIdentifierWriteable,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit/types';

import type { Equipment } from '@/api/types';
import {
  getActiveDurationMs,
  type HealthDataType,
  type HealthWorkout,
  type SeriesPoint,
} from '@/services/healthStore';

/** The library copies a workout's metadata to each of its samples, so this key tags them all. */
export const RECORD_ID_KEY = 'HomestretchRecordId';

export const IDENTIFIERS = {
  workout: ['HKWorkoutTypeIdentifier'],
  distance: [
    'HKQuantityTypeIdentifierDistanceCycling',
    'HKQuantityTypeIdentifierDistanceRowing',
    'HKQuantityTypeIdentifierDistanceCrossCountrySkiing',
  ],
  activeEnergy: ['HKQuantityTypeIdentifierActiveEnergyBurned'],
  heartRate: ['HKQuantityTypeIdentifierHeartRate'],
  power: ['HKQuantityTypeIdentifierCyclingPower'],
  cadence: ['HKQuantityTypeIdentifierCyclingCadence'],
  weight: ['HKQuantityTypeIdentifierBodyMass'],
  bodyFat: ['HKQuantityTypeIdentifierBodyFatPercentage'],
} as const satisfies Record<HealthDataType, readonly SampleTypeIdentifierWriteable[]>;

export const ACTIVITY_TYPES: Record<Equipment, WorkoutActivityType> = {
  bike: WorkoutActivityType.cycling,
  rower: WorkoutActivityType.rowing,
  ski: WorkoutActivityType.crossCountrySkiing,
  elliptical: WorkoutActivityType.elliptical,
  dumbbell: WorkoutActivityType.traditionalStrengthTraining,
};

export const DISTANCE_IDENTIFIERS: Partial<Record<Equipment, QuantityTypeIdentifierWriteable>> = {
  bike: 'HKQuantityTypeIdentifierDistanceCycling',
  rower: 'HKQuantityTypeIdentifierDistanceRowing',
  ski: 'HKQuantityTypeIdentifierDistanceCrossCountrySkiing',
};

type Quantity = QuantitySampleForSaving & { quantityType: QuantityTypeIdentifierWriteable };

export function buildWorkoutMetadata(workout: HealthWorkout): Record<string, string | boolean> {
  const pauseBoundariesMs = workout.pauses.flatMap((pause) => [pause.startMs, pause.endMs]);
  return {
    [RECORD_ID_KEY]: workout.id,
    HKIndoorWorkout: true,
    ...(workout.timeZone !== null && { HKTimeZone: workout.timeZone }),
    // The patch in patches/ removes this key and turns it into pause and resume events.
    ...(workout.pauses.length > 0 && { PauseBoundariesMs: pauseBoundariesMs.join(',') }),
  };
}

export function buildWorkoutQuantities(workout: HealthWorkout): Quantity[] {
  const distanceIdentifier = DISTANCE_IDENTIFIERS[workout.equipment];
  const isCycling = workout.equipment === 'bike';
  return [
    splitTotal(workout, IDENTIFIERS.activeEnergy[0], 'kcal', workout.activeEnergyKcal),
    distanceIdentifier ? splitTotal(workout, distanceIdentifier, 'm', workout.distanceM) : [],
    convertSeries(IDENTIFIERS.heartRate[0], 'count/min', workout.heartRateBpm),
    isCycling ? convertSeries(IDENTIFIERS.power[0], 'W', workout.powerW) : [],
    convertSeries(IDENTIFIERS.cadence[0], 'count/min', workout.cadenceRpm),
  ].flat();
}

/** Daily totals count samples only. One sample per active interval keeps pauses out of them. */
function splitTotal(
  workout: HealthWorkout,
  quantityType: QuantityTypeIdentifierWriteable,
  unit: string,
  total: number | null,
): Quantity[] {
  if (total === null) return [];
  const activeMs = getActiveDurationMs(workout);
  const startTimesMs = [workout.startMs, ...workout.pauses.map((pause) => pause.endMs)];
  return startTimesMs.map((startMs, index) => {
    const endMs = workout.pauses[index]?.startMs ?? workout.endMs;
    return {
      quantityType,
      unit,
      quantity: (total * (endMs - startMs)) / activeMs,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
    };
  });
}

function convertSeries(
  quantityType: QuantityTypeIdentifierWriteable,
  unit: string,
  points: SeriesPoint[],
): Quantity[] {
  return points.map(({ timeMs, value }) => ({
    quantityType,
    unit,
    quantity: value,
    startDate: new Date(timeMs),
    endDate: new Date(timeMs),
  }));
}
