import type { DistanceUnit, WorkoutSession } from '@/api/types';
import type { DeviceManager } from '@/features/devices/DeviceManager';
import { createFreeSetup } from '@/features/freeMode/freeWorkout';
import { getMetricDisplay, type MetricDisplay, type MetricName } from '@/features/live/liveMetrics';
import {
  canResumeWorkout,
  canSaveWorkout,
  type LiveWorkout,
} from '@/features/recording/liveWorkout';
import { countReps } from '@/features/recording/recorder/buildWorkoutSession';
import type { PauseReason } from '@/features/recording/recorder/PauseTracker';
import type { RecordingState } from '@/features/recording/RecordingManager';
import { requiresConnection } from '@/features/recording/workoutSetup';
import { DEVICE_KIND_NAMES, EQUIPMENT_KINDS, EQUIPMENT_TERMS } from '@/units/equipment';
import {
  formatClock,
  formatCount,
  formatDistance,
  joinQuantity,
  MISSING_VALUE,
  PACE_UNIT,
} from '@/units/quantities';

import type { StartOption, WatchMetric, WatchNotice, WatchWorkout } from './protocol';

const PAUSE_LABELS: Record<PauseReason, string> = {
  user: 'Paused',
  interrupted: 'Paused',
  idle: 'Auto-paused',
  disconnect: 'Reconnecting',
};

const SAVE_LABELS: Record<RecordingState['saveState'], string | undefined> = {
  idle: undefined,
  saving: 'Saving',
  failed: 'Not saved yet. Check your iPhone.',
};

/** Lists the paired machines, then dumbbells, which need no device. */
export function listStartOptions(devices: DeviceManager): StartOption[] {
  return EQUIPMENT_KINDS.flatMap((equipment) => {
    const device = devices.findPairedDevice(equipment);
    if (!device && requiresConnection(equipment)) return [];
    const subtitle = device?.name ?? DEVICE_KIND_NAMES[equipment];
    return { equipment, title: createFreeSetup(equipment).title, subtitle };
  });
}

export function describeWorkout(
  workout: LiveWorkout,
  saveState: RecordingState['saveState'],
  distanceUnit: DistanceUnit,
): WatchWorkout {
  const { id, setup, totals, pauseReason } = workout;
  return {
    id,
    equipment: setup.equipment,
    title: setup.title,
    durationSec: Math.floor(totals.durationSec),
    time: formatClock(totals.durationSec),
    pauseLabel: SAVE_LABELS[saveState] ?? (pauseReason ? PAUSE_LABELS[pauseReason] : undefined),
    canResume: canResumeWorkout(workout) && saveState === 'idle',
    canSave: canSaveWorkout(workout),
    metrics: [
      describeMetric('heartRate', workout, distanceUnit),
      describeMainMetric(workout, distanceUnit),
      describeMetric('kcal', workout, distanceUnit),
    ],
  };
}

export function describeSavedWorkout(
  { equipment, durationSec, distanceM, reps }: WorkoutSession,
  distanceUnit: DistanceUnit,
): WatchNotice {
  const total =
    equipment === 'dumbbell'
      ? formatCount(reps ?? 0, 'rep')
      : formatDistance(distanceM, distanceUnit);
  const message = `${formatClock(durationSec)} · ${joinQuantity(total)}`;
  return { kind: 'success', title: 'Workout saved', message };
}

function describeMainMetric(workout: LiveWorkout, distanceUnit: DistanceUnit): WatchMetric {
  const { setup, readings, sets, countedReps } = workout;
  if (setup.equipment === 'dumbbell') {
    const [reps] = formatCount(countReps(sets) + countedReps, 'rep');
    return createMetric({ label: 'Reps', tone: 'power', ...reps });
  }
  if (EQUIPMENT_TERMS[setup.equipment].usesPace) {
    const pace = describeMetric('pace', workout, distanceUnit);
    return { ...pace, label: 'Pace', unit: PACE_UNIT, tone: 'power' };
  }
  const hasOnlyCadence = readings.power === undefined && readings.cadence !== undefined;
  return describeMetric(hasOnlyCadence ? 'cadence' : 'power', workout, distanceUnit);
}

function describeMetric(
  name: MetricName,
  workout: LiveWorkout,
  distanceUnit: DistanceUnit,
): WatchMetric {
  return createMetric(getMetricDisplay(name, workout, distanceUnit));
}

function createMetric({ label, value, unit, tone }: MetricDisplay): WatchMetric {
  return { label, value: value ?? MISSING_VALUE, unit: unit ?? '', tone };
}
