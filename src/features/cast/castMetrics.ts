import { describeCadence, findLivePosition } from '@/features/classes/live/classTargets';
import { getMetricDisplay, type MetricDisplay, type MetricName } from '@/features/live/liveMetrics';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import { countReps } from '@/features/recording/recorder/buildWorkoutSession';
import type { UnitPreferences } from '@/features/summary/workoutTotals';
import type { CastMetric, CastWorkoutMessage } from '@/services/castMessage';
import { EQUIPMENT_TERMS } from '@/units/equipment';
import {
  formatClock,
  formatLoad,
  formatNumber,
  joinQuantity,
  MISSING_VALUE,
} from '@/units/quantities';

type CastMetrics = Pick<CastWorkoutMessage, 'primaryMetrics' | 'secondaryMetrics'>;

export function createCastMetric(display: MetricDisplay): CastMetric {
  const { value = MISSING_VALUE, tone } = display;
  return { ...display, value, tone: value === MISSING_VALUE ? 'textSecondary' : tone };
}

export function listMachineMetrics(workout: LiveWorkout, units: UnitPreferences): CastMetrics {
  const { readings, recentSamples, resistanceLevel, resistanceRange, setup } = workout;
  const { usesPace } = EQUIPMENT_TERMS[setup.equipment];
  const getMetric = (name: MetricName): CastMetric =>
    createCastMetric(getMetricDisplay(name, workout, units.distanceUnit));
  const getTrend = (field: 'power' | 'speed' | 'cadence'): CastMetric['trend'] =>
    recentSamples.map((sample) => sample[field] ?? null);

  const targetCadence = findLivePosition(workout)?.current.targetCadence;
  const secondaryNames = ['heartRate', 'kcal', 'distance', usesPace ? 'power' : 'speed'] as const;
  const secondaryMetrics = secondaryNames.map(getMetric);
  if (resistanceLevel !== null) {
    const [level] = formatNumber(
      resistanceLevel,
      resistanceRange ? `of ${resistanceRange.max}` : '',
    );
    secondaryMetrics.push(createCastMetric({ label: 'Resistance', tone: 'text', ...level }));
  }
  return {
    primaryMetrics: [
      { ...getMetric(usesPace ? 'pace' : 'power'), trend: getTrend(usesPace ? 'speed' : 'power') },
      {
        ...getMetric('cadence'),
        trend: getTrend('cadence'),
        caption: targetCadence ? describeCadence(readings.cadence, targetCadence) : undefined,
      },
    ],
    secondaryMetrics,
  };
}

/** Connected dumbbells count the current set; without them the latest logged set is shown. */
function buildSetMetric(workout: LiveWorkout, { weightUnit }: UnitPreferences): CastMetric {
  const { countedReps, equipmentState, exercise, reportedLoadKg, sets } = workout;
  const latestSet = sets.at(-1);
  const isCounted = equipmentState === 'connected' || countedReps > 0;
  const set = isCounted ? { exercise, reps: countedReps, loadKg: reportedLoadKg } : latestSet;
  const load = typeof set?.loadKg === 'number' && joinQuantity(formatLoad(set.loadKg, weightUnit));
  const [reps] = formatNumber(set?.reps, load ? `× ${load}` : 'reps');
  return {
    ...createCastMetric({ label: isCounted ? 'This set' : 'Last set', tone: 'dumbbell', ...reps }),
    caption: { text: set?.exercise ?? 'Log each set on your phone', tone: 'textSecondary' },
  };
}

export function listStrengthMetrics(workout: LiveWorkout, units: UnitPreferences): CastMetrics {
  const { restSec, sets } = workout;
  const rest = restSec === null ? undefined : formatClock(restSec);
  return {
    primaryMetrics: [
      buildSetMetric(workout, units),
      {
        ...createCastMetric({ label: 'Rest', tone: 'text', value: rest }),
        caption: { text: 'Since your last set', tone: 'textSecondary' },
      },
    ],
    secondaryMetrics: [
      { label: 'Sets', value: String(sets.length), tone: 'text' as const },
      { label: 'Total reps', value: String(countReps(sets)), tone: 'text' as const },
      getMetricDisplay('heartRate', workout, units.distanceUnit),
      getMetricDisplay('kcal', workout, units.distanceUnit),
    ].map(createCastMetric),
  };
}
