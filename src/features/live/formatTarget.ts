import type { DistanceUnit } from '@/api/types';
import { getTargetTotal } from '@/features/recording/liveWorkout';
import type { WorkoutTotals } from '@/features/recording/recorder/TotalsAccumulator';
import type { WorkoutTarget } from '@/features/recording/workoutSetup';
import { convertFromMeters } from '@/units/conversions';
import {
  formatClock,
  formatDistance,
  formatDuration,
  formatNumber,
  joinQuantity,
  type Quantity,
} from '@/units/quantities';

export const TARGET_REACHED_TEXT = 'Target reached';

/** Formats a target without trailing zeros: "20 min", "2.5 km", "300 kcal". */
export function formatTarget({ kind, value }: WorkoutTarget, unit: DistanceUnit): Quantity {
  if (kind === 'time') return formatDuration(value);
  if (kind === 'kcal') return formatNumber(value, 'kcal');
  return [{ value: String(Number(convertFromMeters(value, unit).toFixed(2))), unit }];
}

function formatRemainder({ kind, value }: WorkoutTarget, unit: DistanceUnit): string {
  if (kind === 'time') return formatClock(value);
  return kind === 'kcal' ? `${Math.ceil(value)} kcal` : joinQuantity(formatDistance(value, unit));
}

/** `remainder` is null once the target is reached. */
export function describeTargetStatus(
  target: WorkoutTarget,
  totals: WorkoutTotals,
  unit: DistanceUnit,
): { remainder: string | null; caption: string } {
  const value = target.value - getTargetTotal(target, totals);
  return {
    remainder: value > 0 ? `${formatRemainder({ kind: target.kind, value }, unit)} to go` : null,
    caption: `Target ${joinQuantity(formatTarget(target, unit))}`,
  };
}
