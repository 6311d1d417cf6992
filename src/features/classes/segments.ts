import type { ProfileSegment } from '@/components/charts/SegmentProfile';
import type { WorkoutClass, WorkoutSegment } from '@/features/recording/workoutSetup';

export interface TimedSegment extends WorkoutSegment {
  durationSec: number;
}

export interface SegmentPosition {
  index: number;
  current: TimedSegment;
  /** Undefined during the last segment. */
  next: TimedSegment | undefined;
  remainingSec: number;
}

/** The intensity of the easiest segment of a class whose segments differ. */
const MIN_INTENSITY = 0.1;
const UNIFORM_INTENSITY = 0.5;

export function listTimedSegments({ durationSec, segments }: WorkoutClass): TimedSegment[] {
  return segments.map((segment, index) => ({
    ...segment,
    durationSec: (segments[index + 1]?.startSec ?? durationSec) - segment.startSec,
  }));
}

/** Returns null from the end of the class on. `elapsedSec` is the workout's active time. */
export function findSegmentPosition(
  workoutClass: WorkoutClass,
  elapsedSec: number,
): SegmentPosition | null {
  const segments = listTimedSegments(workoutClass);
  const index = segments.findIndex(
    ({ startSec, durationSec }) => elapsedSec < startSec + durationSec,
  );
  const current = segments[index];
  if (!current) return null;
  const remainingSec = current.startSec + current.durationSec - elapsedSec;
  return { index, current, next: segments[index + 1], remainingSec };
}

/** A dumbbell segment is named after its exercise. */
export function getSegmentName({ exercise, title }: WorkoutSegment): string {
  return exercise ?? title;
}

/** Comparable only within one class. */
function estimateEffort(segment: WorkoutSegment): number {
  const { exercise, targetCadence, targetResistance, targetReps } = segment;
  if (exercise) return 20 + (targetReps ?? 10);
  if (!targetCadence && !targetResistance) return 0;
  return (targetCadence ?? 1) * (targetResistance ?? 1);
}

/** Returns the bars of the class's profile, scaled from its easiest to its hardest segment. */
export function buildSegmentProfile(workoutClass: WorkoutClass): ProfileSegment[] {
  const efforts = workoutClass.segments.map(estimateEffort);
  const minEffort = Math.min(...efforts);
  const effortRange = Math.max(...efforts) - minEffort;
  return listTimedSegments(workoutClass).map((segment) => ({
    durationSec: segment.durationSec,
    intensity:
      effortRange === 0
        ? UNIFORM_INTENSITY
        : MIN_INTENSITY +
          ((1 - MIN_INTENSITY) * (estimateEffort(segment) - minEffort)) / effortRange,
  }));
}

/**
 * Returns the exercise segment to which a logged set belongs: the latest one that has started,
 * because a set is logged in the rest after it, or the first one during the warm-up.
 */
export function findExerciseSegment(
  { segments }: WorkoutClass,
  elapsedSec: number,
): WorkoutSegment | undefined {
  const exerciseSegments = segments.filter(({ exercise }) => exercise);
  return (
    exerciseSegments.filter(({ startSec }) => startSec <= elapsedSec).at(-1) ?? exerciseSegments[0]
  );
}
