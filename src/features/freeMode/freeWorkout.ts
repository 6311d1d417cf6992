import type { DistanceUnit, Equipment } from '@/api/types';
import type { WorkoutSetup, WorkoutTarget } from '@/features/recording/workoutSetup';
import { convertToMeters } from '@/units/conversions';
import { EQUIPMENT_TERMS } from '@/units/equipment';

/** A target is a whole number of steps, from 1 to `maxStepCount`. */
interface TargetScale {
  step: number;
  defaultStepCount: number;
  maxStepCount: number;
}

export function getTargetScale(
  kind: WorkoutTarget['kind'],
  equipment: Equipment,
  distanceUnit: DistanceUnit,
): TargetScale {
  if (kind === 'time') return { step: 5 * 60, defaultStepCount: 4, maxStepCount: 72 };
  if (kind === 'kcal') return { step: 50, defaultStepCount: 4, maxStepCount: 60 };
  const step = convertToMeters(equipment === 'bike' ? 1 : 0.5, distanceUnit);
  return { step, defaultStepCount: equipment === 'bike' ? 10 : 4, maxStepCount: 200 };
}

export function createFreeSetup(equipment: Equipment, target?: WorkoutTarget): WorkoutSetup {
  const title = `Free ${EQUIPMENT_TERMS[equipment].workoutNoun}`;
  return { title, equipment, source: 'free', refId: null, target };
}
