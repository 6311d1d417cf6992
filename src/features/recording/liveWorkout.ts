import type { Sample } from '@/api/types';
import type { ConnectionState, ResistanceRange } from '@/bluetooth/connectionLease';

import { MIN_WORKOUT_DURATION_SEC } from './recorder/limits';
import type { PauseReason } from './recorder/PauseTracker';
import type { LoggedSet } from './recorder/StrengthLog';
import type { WorkoutTotals } from './recorder/TotalsAccumulator';
import type { Readings } from './recorder/WorkoutRecorder';
import { requiresConnection, type WorkoutSetup, type WorkoutTarget } from './workoutSetup';

/**
 * - `reconnecting`: the link was open earlier in this workout.
 * - `silent`: connected, but no measurement has arrived for 5 s.
 */
export type EquipmentState = ConnectionState | 'reconnecting' | 'silent';

/** An immutable snapshot of the running workout, for Live and any other display. */
export interface LiveWorkout {
  id: string;
  setup: WorkoutSetup;
  /** Null while recording. */
  pauseReason: PauseReason | null;
  totals: WorkoutTotals;
  readings: Readings;
  /** The samples of the last active minute, oldest first. */
  recentSamples: Sample[];

  deviceName: string | null;
  equipmentState: EquipmentState;
  /** True once a disconnection has lasted 30 s, until `keepReconnecting` is called. */
  hasReconnectionTimedOut: boolean;
  /** Null unless the machine accepts resistance commands. */
  resistanceRange: ResistanceRange | null;
  resistanceLevel: number | null;

  sets: readonly LoggedSet[];
  exercise: string;
  countedReps: number;
  reportedLoadKg: number | null;
  /** Seconds since the latest set; null before the first set and during a counted set. */
  restSec: number | null;

  /** True while the latest checkpoint could not be written. */
  hasCheckpointFailed: boolean;
}

export function canSaveWorkout({ totals }: LiveWorkout): boolean {
  return totals.durationSec >= MIN_WORKOUT_DURATION_SEC;
}

/** False for a disconnected machine, which resumes by itself when its link returns. */
export function canResumeWorkout({ pauseReason, setup }: LiveWorkout): boolean {
  if (pauseReason === 'disconnect') return !requiresConnection(setup.equipment);
  return pauseReason !== null;
}

/** Returns the total that `target` measures, in the unit of `target.value`. */
export function getTargetTotal(target: WorkoutTarget, totals: WorkoutTotals): number {
  return { time: totals.durationSec, distance: totals.distanceM, kcal: totals.kcal ?? 0 }[
    target.kind
  ];
}

/** Returns the completed fraction of `target`, at most 1. */
export function getTargetProgress(target: WorkoutTarget, totals: WorkoutTotals): number {
  return Math.min(getTargetTotal(target, totals) / target.value, 1);
}
