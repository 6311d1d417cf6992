import type { DistanceUnit } from '@/api/types';
import type { WorkoutTarget } from '@/features/recording/workoutSetup';
import { convertFromMeters } from '@/units/conversions';
import { formatDuration, formatNumber, type Quantity } from '@/units/quantities';

/** Formats a target without trailing zeros: "20 min", "2.5 km", "300 kcal". */
export function formatTarget({ kind, value }: WorkoutTarget, unit: DistanceUnit): Quantity {
  if (kind === 'time') return formatDuration(value);
  if (kind === 'kcal') return formatNumber(value, 'kcal');
  return [{ value: String(Number(convertFromMeters(value, unit).toFixed(2))), unit }];
}
