import type { ResistanceRange } from '@/bluetooth/connectionLease';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import type { ColorName } from '@/theme/colors';
import { formatClock } from '@/units/quantities';

import { findSegmentPosition, getSegmentName, type SegmentPosition } from '../segments';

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

/** There is no `countdown` after the end of the class. */
export function describeSegmentStatus(workout: LiveWorkout): {
  name: string;
  exercise?: string | null;
  countdown?: string;
  detail: string;
} {
  const position = findLivePosition(workout);
  if (!position) return { name: 'Class complete', detail: 'End when you’re ready' };
  const { current, next, remainingSec } = position;
  return {
    name: current.title,
    exercise: current.exercise,
    countdown: formatClock(remainingSec),
    detail: next
      ? `Next: ${getSegmentName(next)} · ${formatClock(next.durationSec)}`
      : 'Last segment',
  };
}

/** Compares the cadence with its target: "Speed up · 95". */
export function describeCadence(
  cadence: number | undefined,
  targetCadence: number,
): { text: string; tone: ColorName } {
  if (cadence === undefined) return { text: `Target · ${targetCadence}`, tone: 'textSecondary' };
  const deviation = getCadenceDeviation(cadence, targetCadence);
  return Math.abs(deviation) <= 1
    ? { text: `On target · ${targetCadence}`, tone: 'textSecondary' }
    : { text: `${deviation < 0 ? 'Speed up' : 'Ease off'} · ${targetCadence}`, tone: 'warning' };
}
