import type { Sample, StrengthSet, WorkoutSession } from '@/api/types';

import type { WorkoutHeader } from '../workoutSetup';
import { findBestAveragePower } from './findBestAveragePower';
import type { PauseSpan } from './PauseTracker';
import type { WorkoutTotals } from './TotalsAccumulator';

interface RecordedWorkout {
  header: WorkoutHeader;
  endedAtMs: number;
  totals: WorkoutTotals;
  samples: readonly Sample[];
  pauseSpans: readonly PauseSpan[];
  sets: readonly StrengthSet[];
}

const BEST_POWER_WINDOW_SEC = 20 * 60;

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function countReps(sets: readonly StrengthSet[]): number {
  return sets.reduce((repCount, set) => repCount + set.reps, 0);
}

export function buildWorkoutSession(recorded: RecordedWorkout): WorkoutSession {
  const { header, totals, sets } = recorded;
  const { setup } = header;
  const isStrength = setup.equipment === 'dumbbell';
  return {
    id: header.id,
    source: setup.source,
    refId: setup.refId,
    title: setup.title,
    equipment: setup.equipment,
    startedAt: formatTimestamp(header.startedAtMs),
    endedAt: formatTimestamp(recorded.endedAtMs),
    timeZone: header.timeZone,
    utcOffsetMin: header.utcOffsetMin,
    pauseIntervals: recorded.pauseSpans.map(([startMs, endMs]) => ({
      startedAt: formatTimestamp(startMs),
      endedAt: formatTimestamp(endMs),
    })),
    ...totals,
    best20MinPowerW: findBestAveragePower(recorded.samples, BEST_POWER_WINDOW_SEC),
    reps: isStrength ? countReps(sets) : null,
    sets: isStrength ? sets.length : null,
    strengthSets: sets.map(({ exercise, reps, loadKg }) => ({ exercise, reps, loadKg })),
    classId: setup.workoutClass?.id ?? null,
    enrollmentId: setup.enrollmentId ?? null,
    planDayNumber: setup.planDayNumber ?? null,
  };
}
