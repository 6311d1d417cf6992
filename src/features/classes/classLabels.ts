import type { ClassItem, Equipment } from '@/api/types';
import type { WorkoutSegment } from '@/features/recording/workoutSetup';
import { DEVICE_KIND_NAMES, EQUIPMENT_TERMS } from '@/units/equipment';
import { formatCount, formatDuration, joinQuantity } from '@/units/quantities';

/** Indexed by `level - 1`. */
export const LEVEL_NAMES = ['Beginner', 'Intermediate', 'Advanced'];

/** "Bike · 20 min · Intermediate". */
export function describeClass({ equipment, durationSec, level }: ClassItem): string {
  const duration = joinQuantity(formatDuration(durationSec));
  return [DEVICE_KIND_NAMES[equipment], duration, LEVEL_NAMES[level - 1]].join(' · ');
}

/** "95 rpm · 40% resistance" or "8 reps"; empty for a segment without targets. */
export function describeTargets(segment: WorkoutSegment, equipment: Equipment): string {
  const { targetCadence, targetReps, targetResistance } = segment;
  return [
    targetReps && joinQuantity(formatCount(targetReps, 'rep')),
    targetCadence && `${targetCadence} ${EQUIPMENT_TERMS[equipment].cadenceUnit}`,
    typeof targetResistance === 'number' && `${targetResistance}% resistance`,
  ]
    .filter(Boolean)
    .join(' · ');
}
