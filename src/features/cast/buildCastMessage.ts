import type { WorkoutSession } from '@/api/types';
import { describeTargets } from '@/features/classes/classLabels';
import { describeSegmentStatus, findLivePosition } from '@/features/classes/live/classTargets';
import { buildSegmentProfile } from '@/features/classes/segments';
import { describeTargetStatus, TARGET_REACHED_TEXT } from '@/features/live/formatTarget';
import { getLiveNotice } from '@/features/live/getLiveNotice';
import { getTargetProgress, type LiveWorkout } from '@/features/recording/liveWorkout';
import type { RecordingState } from '@/features/recording/RecordingManager';
import { listTotals, type UnitPreferences } from '@/features/summary/workoutTotals';
import type {
  CastGuidance,
  CastMessage,
  CastSummaryMessage,
  CastWorkoutMessage,
} from '@/services/castMessage';
import { formatClock } from '@/units/quantities';

import { createCastMetric, listMachineMetrics, listStrengthMetrics } from './castMetrics';

const MANUAL_PAUSE_TEXT = 'Resume on your phone when you’re ready.';

function buildGuidance(workout: LiveWorkout, units: UnitPreferences): CastGuidance | null {
  const { equipment, target, workoutClass } = workout.setup;
  if (workoutClass) {
    const { name, exercise, countdown, detail } = describeSegmentStatus(workout);
    const segment = findLivePosition(workout)?.current;
    const subtitle = segment && describeTargets(segment, equipment);
    return { title: exercise ?? name, subtitle, countdown, detail, isComplete: !segment };
  }
  const status = target && describeTargetStatus(target, workout.totals, units.distanceUnit);
  const targetText = status && (status.remainder ?? TARGET_REACHED_TEXT);
  if (equipment === 'dumbbell') {
    const { exercise, sets } = workout;
    const setNumber = sets.filter((set) => set.exercise === exercise).length + 1;
    return { title: exercise, subtitle: `Set ${setNumber}`, detail: targetText, isComplete: false };
  }
  if (!status || !targetText) return null;
  return { title: targetText, detail: status.caption, isComplete: status.remainder === null };
}

function buildWorkoutMessage(
  workout: LiveWorkout,
  units: UnitPreferences,
  apiBaseUrl: string,
): CastWorkoutMessage {
  const { pauseReason, totals } = workout;
  const { equipment, target, title, workoutClass } = workout.setup;
  const listMetrics = equipment === 'dumbbell' ? listStrengthMetrics : listMachineMetrics;
  return {
    type: 'workout',
    title,
    equipment,
    elapsedSec: totals.durationSec,
    elapsedText: formatClock(totals.durationSec),
    pauseText: pauseReason && (getLiveNotice(workout) ?? MANUAL_PAUSE_TEXT),
    guidance: buildGuidance(workout, units),
    segments: workoutClass ? buildSegmentProfile(workoutClass) : [],
    targetProgress: target ? getTargetProgress(target, totals) : null,
    videoUrl: workoutClass?.videoUrl ? `${apiBaseUrl}${workoutClass.videoUrl}` : null,
    ...listMetrics(workout, units),
  };
}

function buildSummaryMessage(workout: WorkoutSession, units: UnitPreferences): CastSummaryMessage {
  return {
    type: 'summary',
    title: workout.title,
    equipment: workout.equipment,
    totals: listTotals(workout, units).map(({ label, value, tone = 'text' }) =>
      createCastMetric({ label, tone, ...value[0] }),
    ),
  };
}

/** Returns what the TV shows for `recordingState`, in the user's units. */
export function buildCastMessage(
  { workout, savedWorkout }: RecordingState,
  units: UnitPreferences,
  apiBaseUrl: string,
): CastMessage {
  if (workout) return buildWorkoutMessage(workout, units, apiBaseUrl);
  return savedWorkout ? buildSummaryMessage(savedWorkout, units) : { type: 'idle' };
}
