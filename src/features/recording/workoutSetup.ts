import type { Equipment, WorkoutSession } from '@/api/types';

/** `value` is in seconds, metres or kcal, according to `kind`. */
export interface WorkoutTarget {
  kind: 'time' | 'distance' | 'kcal';
  value: number;
}

export interface WorkoutSegment {
  startSec: number;
  title: string;
  targetCadence?: number | null;
  /** Percentage of the machine's resistance range. */
  targetResistance?: number | null;
  targetReps?: number | null;
  exercise?: string | null;
}

export interface WorkoutClass {
  id: string;
  durationSec: number;
  videoUrl: string | null;
  segments: WorkoutSegment[];
}

/** Everything that is decided before a workout starts. It is stored with the checkpoint. */
export interface WorkoutSetup {
  title: string;
  equipment: Equipment;
  source: WorkoutSession['source'];
  refId: string | null;
  target?: WorkoutTarget;
  workoutClass?: WorkoutClass;
  enrollmentId?: string;
  planDayNumber?: number;
}

/** The part of a workout that is constant from start to end. */
export interface WorkoutHeader {
  id: string;
  setup: WorkoutSetup;
  startedAtMs: number;
  timeZone: string;
  utcOffsetMin: number;
}

/** Dumbbell workouts can be entered manually; all other equipment needs a connection. */
export function requiresConnection(equipment: Equipment): boolean {
  return equipment !== 'dumbbell';
}
