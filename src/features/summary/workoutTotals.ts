import type { DistanceUnit, Profile, WorkoutSession } from '@/api/types';
import type { ColorName } from '@/theme/colors';
import { convertFromKg, getLoadUnit } from '@/units/conversions';
import { DEVICE_KIND_NAMES, EQUIPMENT_TERMS } from '@/units/equipment';
import {
  formatClock,
  formatCount,
  formatDistance,
  formatNumber,
  formatPace,
  formatSpeed,
  joinQuantity,
  MISSING_VALUE,
  PACE_UNIT,
  type Quantity,
} from '@/units/quantities';

export type UnitPreferences = Pick<Profile, 'distanceUnit' | 'weightUnit'>;

interface Total {
  label: string;
  value: Quantity;
  tone?: ColorName;
}

function listStrengthTotals(workout: WorkoutSession, { weightUnit }: UnitPreferences): Total[] {
  const loadUnit = getLoadUnit(weightUnit);
  const volumeKg = workout.strengthSets.reduce((sum, set) => sum + set.reps * set.loadKg, 0);
  const volume = formatNumber(convertFromKg(volumeKg, loadUnit), loadUnit);
  return [
    ...(volumeKg > 0 ? [{ label: 'Volume', value: volume }] : []),
    { label: 'Sets', value: formatNumber(workout.sets ?? 0) },
    { label: 'Reps', value: formatNumber(workout.reps ?? 0) },
  ];
}

function listCardioTotals(workout: WorkoutSession, { distanceUnit }: UnitPreferences): Total[] {
  const speedMps = workout.distanceM / workout.durationSec;
  const speedTotal = EQUIPMENT_TERMS[workout.equipment].usesPace
    ? { label: `Pace ${PACE_UNIT}`, value: formatPace(speedMps).map(({ value }) => ({ value })) }
    : { label: 'Avg speed', value: formatSpeed(speedMps, distanceUnit) };
  return [
    { label: 'Distance', value: formatDistance(workout.distanceM, distanceUnit) },
    speedTotal,
  ];
}

/** Returns the totals in display order, the two headline ones first. */
export function listTotals(workout: WorkoutSession, units: UnitPreferences): Total[] {
  const sensorTotals = [
    { label: 'Avg power', value: workout.avgPowerW, unit: 'W', tone: 'power' },
    { label: 'Avg heart', value: workout.avgHr, unit: 'bpm', tone: 'heartRate' },
    { label: 'Max heart', value: workout.maxHr, unit: 'bpm', tone: 'heartRate' },
  ] as const;
  return [
    { label: 'Time', value: [{ value: formatClock(workout.durationSec) }] },
    ...(workout.equipment === 'dumbbell'
      ? listStrengthTotals(workout, units)
      : listCardioTotals(workout, units)),
    { label: 'Calories', value: formatNumber(workout.kcal, 'kcal'), tone: 'energy' },
    ...sensorTotals
      .filter(({ value }) => value !== null)
      .map(({ label, value, unit, tone }) => ({ label, value: formatNumber(value, unit), tone })),
  ];
}

/** The one figure that represents a workout in a list: its reps or its distance. */
export function formatWorkoutResult(workout: WorkoutSession, distanceUnit: DistanceUnit): Quantity {
  return workout.equipment === 'dumbbell'
    ? formatCount(workout.reps ?? 0, 'rep')
    : formatDistance(workout.distanceM, distanceUnit);
}

/** Returns null when the calories are the machine's own count. */
export function getCalorieNote({ kcalSource }: WorkoutSession): string | null {
  switch (kcalSource) {
    case 'machine':
      return null;
    case 'power':
      return 'Calories are estimated from your power.';
    case 'met':
      return 'Calories are estimated from your weight.';
    case null:
      return 'Add your weight in Progress to get calorie estimates.';
  }
}

export function buildShareText(workout: WorkoutSession, units: UnitPreferences): string {
  const totalLines = listTotals(workout, units)
    .filter(({ value }) => value[0]?.value !== MISSING_VALUE)
    .map(({ label, value }) => `${label}: ${joinQuantity(value)}`);
  return [
    `${workout.title} · ${DEVICE_KIND_NAMES[workout.equipment]}`,
    ...totalLines,
    'Recorded with Homestretch',
  ].join('\n');
}
