import type { DistanceUnit, Equipment, Sample } from '@/api/types';
import type { ChartPoint } from '@/components/charts/series';
import type { ColorName } from '@/theme/colors';
import { convertSpeed, convertToPaceSec } from '@/units/conversions';
import { EQUIPMENT_TERMS } from '@/units/equipment';
import {
  formatClock,
  formatNumber,
  joinQuantity,
  PACE_UNIT,
  SPEED_UNITS,
} from '@/units/quantities';

interface SeriesDefinition {
  label: string;
  tone: ColorName;
  getValue: (sample: Sample) => number | null | undefined;
  formatY: (y: number) => string;
  formatYTick?: (y: number) => string;
  startsAtZero?: boolean;
  isInverted?: boolean;
  minYSpan?: number;
}

type ChartSeries = Omit<SeriesDefinition, 'getValue'> & { points: ChartPoint[] };

function createFormatter(unit: string, decimalCount = 0): (y: number) => string {
  return (y) => joinQuantity(formatNumber(y, unit, decimalCount));
}

function listDefinitions(equipment: Equipment, distanceUnit: DistanceUnit): SeriesDefinition[] {
  const { cadenceLabel, cadenceUnit, usesPace } = EQUIPMENT_TERMS[equipment];
  const pace: SeriesDefinition = {
    label: 'Pace',
    tone: equipment,
    getValue: ({ speed }) => convertToPaceSec(speed ?? 0),
    formatY: (y) => `${formatClock(Math.round(y))} ${PACE_UNIT}`,
    formatYTick: formatClock,
    isInverted: true,
    minYSpan: 20,
  };
  const speed: SeriesDefinition = {
    label: 'Speed',
    tone: equipment,
    getValue: (sample) => sample.speed && convertSpeed(sample.speed, distanceUnit),
    formatY: createFormatter(SPEED_UNITS[distanceUnit], 1),
    startsAtZero: true,
  };
  return [
    ...(usesPace ? [pace] : []),
    {
      label: 'Power',
      tone: 'power',
      getValue: ({ power }) => power,
      formatY: createFormatter('W'),
      startsAtZero: true,
    },
    {
      label: 'Heart rate',
      tone: 'heartRate',
      getValue: ({ hr }) => hr,
      formatY: createFormatter('bpm'),
      minYSpan: 20,
    },
    {
      label: cadenceLabel,
      tone: 'cadence',
      getValue: ({ cadence }) => cadence,
      formatY: createFormatter(cadenceUnit),
      startsAtZero: true,
    },
    ...(usesPace ? [] : [speed]),
    {
      label: 'Resistance',
      tone: 'textSecondary',
      getValue: ({ resistance }) => resistance,
      formatY: (y) => `Level ${y}`,
      startsAtZero: true,
    },
  ];
}

/** Returns one series for each quantity that has a positive value in `samples`. */
export function buildChartSeries(
  samples: Sample[],
  equipment: Equipment,
  distanceUnit: DistanceUnit,
): ChartSeries[] {
  return listDefinitions(equipment, distanceUnit)
    .map(({ getValue, ...definition }) => ({
      formatYTick: String,
      ...definition,
      points: samples.flatMap((sample) => {
        const y = getValue(sample);
        return typeof y === 'number' ? [{ x: sample.t, y }] : [];
      }),
    }))
    .filter(({ points }) => points.some(({ y }) => y > 0));
}

const TICK_STEPS_MIN = [0.5, 1, 2, 5, 10, 15, 30, 60, 120, 180];
const MAX_TICK_COUNT = 5;

/** Returns ticks in seconds, on round minutes from 0. */
export function listTimeTicks(durationSec: number): number[] {
  const stepSec =
    TICK_STEPS_MIN.map((stepMin) => stepMin * 60).find(
      (step) => durationSec / step < MAX_TICK_COUNT,
    ) ?? durationSec;
  return Array.from(
    { length: Math.floor(durationSec / stepSec) + 1 },
    (_, index) => index * stepSec,
  );
}
