import type { DistanceUnit } from '@/api/types';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import type { ColorName } from '@/theme/colors';
import { EQUIPMENT_TERMS } from '@/units/equipment';
import {
  formatDistance,
  formatNumber,
  formatPace,
  formatSpeed,
  PACE_UNIT,
} from '@/units/quantities';

export type MetricName = 'power' | 'cadence' | 'pace' | 'speed' | 'distance' | 'kcal' | 'heartRate';

/** Holds only primitives, so a shallow comparison tells whether the display changed. */
export interface MetricDisplay {
  label: string;
  value?: string;
  unit?: string;
  tone: ColorName;
}

export function getMetricDisplay(
  name: MetricName,
  { setup, readings, totals }: LiveWorkout,
  distanceUnit: DistanceUnit,
): MetricDisplay {
  switch (name) {
    case 'power':
      return { label: 'Power', tone: 'power', ...formatNumber(readings.power, 'W')[0] };
    case 'cadence': {
      const { cadenceLabel: label, cadenceUnit } = EQUIPMENT_TERMS[setup.equipment];
      return { label, tone: 'cadence', ...formatNumber(readings.cadence, cadenceUnit)[0] };
    }
    case 'pace':
      // The unit is in the label, because a large pace fills the width of its tile.
      return {
        label: `Pace ${PACE_UNIT}`,
        tone: 'text',
        value: formatPace(readings.speed)[0]?.value,
      };
    case 'speed':
      return { label: 'Speed', tone: 'text', ...formatSpeed(readings.speed, distanceUnit)[0] };
    case 'distance':
      return {
        label: 'Distance',
        tone: 'text',
        ...formatDistance(totals.distanceM, distanceUnit)[0],
      };
    case 'kcal': {
      const isEstimate = totals.kcalSource === 'power' || totals.kcalSource === 'met';
      const label = isEstimate ? 'Est. calories' : 'Calories';
      return { label, tone: 'energy', ...formatNumber(totals.kcal, 'kcal')[0] };
    }
    case 'heartRate':
      return { label: 'Heart rate', tone: 'heartRate', ...formatNumber(readings.hr, 'bpm')[0] };
  }
}
