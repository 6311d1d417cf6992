import type { ResistanceRange } from '@/bluetooth/connectionLease';
import type { LiveWorkout } from '@/features/recording/liveWorkout';

import { findSegmentPosition, type SegmentPosition } from '../segments';

const CADENCE_TOLERANCE_FRACTION = 0.06;
const MIN_CADENCE_TOLERANCE = 2;

/** Null outside a class and after its end. */
export function findLivePosition({ setup, totals }: LiveWorkout): SegmentPosition | null {
  return setup.workoutClass ? findSegmentPosition(setup.workoutClass, totals.durationSec) : null;
}

export function clampLevel(level: number, { min, max }: ResistanceRange): number {
  return Math.min(Math.max(level, min), max);
}

/** Returns the current segment's resistance as a whole level of a controllable machine. */
export function findTargetLevel(workout: LiveWorkout): number | null {
  const percent = findLivePosition(workout)?.current.targetResistance;
  const range = workout.resistanceRange;
  if (typeof percent !== 'number' || !range) return null;
  const stepCount = Math.round(((range.max - range.min) * percent) / 100 / (range.step || 1));
  return clampLevel(Math.round(range.min + stepCount * (range.step || 1)), range);
}

/** Returns the distance from the target in tolerances: from −1 to 1 is on target. */
export function getCadenceDeviation(cadence: number, targetCadence: number): number {
  const tolerance = Math.max(MIN_CADENCE_TOLERANCE, targetCadence * CADENCE_TOLERANCE_FRACTION);
  return (Math.round(cadence) - targetCadence) / tolerance;
}
