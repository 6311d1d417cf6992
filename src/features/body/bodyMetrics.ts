import type { BodyRecord, WeightUnit } from '@/api/types';
import { convertFromKg, convertToKg } from '@/units/conversions';
import { formatNumber, formatWeight, joinQuantity, type Quantity } from '@/units/quantities';

export const BODY_METRIC_NAMES = ['weight', 'bodyFat', 'muscle', 'water', 'bmi'] as const;

export type BodyMetricName = (typeof BODY_METRIC_NAMES)[number];

/** One measured quantity, in the member's unit. Stone is counted in pounds. */
export interface BodyMetric {
  name: BodyMetricName;
  label: string;
  getValue: (record: BodyRecord) => number | null;
  formatValue: (value: number | null) => Quantity;
  formatTick: (value: number) => string;
  /** Returns, for example, "Down 4 lb" or "No change". */
  describeChange: (change: number) => string;
  /** The smallest range of a chart's y axis. */
  minSpan: number;
}

const DEFINITIONS = {
  weight: { label: 'Weight', field: 'weightKg', unit: 'mass' },
  bodyFat: { label: 'Body fat', field: 'bodyFatPct', unit: '%' },
  muscle: { label: 'Muscle mass', field: 'muscleKg', unit: 'mass' },
  water: { label: 'Water', field: 'waterPct', unit: '%' },
  bmi: { label: 'BMI', field: 'bmi', unit: undefined },
} as const;

function describeChange(change: number, unit: string | undefined, decimalCount: number): string {
  if (Number(change.toFixed(decimalCount)) === 0) return 'No change';
  const amount = joinQuantity(formatNumber(Math.abs(change), unit, decimalCount));
  return `${change < 0 ? 'Down' : 'Up'} ${amount}`;
}

export function getBodyMetric(name: BodyMetricName, weightUnit: WeightUnit): BodyMetric {
  const { label, field, unit } = DEFINITIONS[name];
  if (unit !== 'mass') {
    return {
      name,
      label,
      getValue: (record) => record[field],
      formatValue: (value) => formatNumber(value, value === null ? undefined : unit, 1),
      formatTick: String,
      describeChange: (change) => describeChange(change, unit, 1),
      minSpan: 2,
    };
  }

  const isStone = weightUnit === 'st';
  const baseUnit = isStone ? 'lb' : weightUnit;
  const formatValue = (value: number | null): Quantity =>
    value === null ? formatNumber(null) : formatWeight(convertToKg(value, baseUnit), weightUnit);
  return {
    name,
    label,
    getValue: ({ [field]: massKg }) => massKg && convertFromKg(massKg, baseUnit),
    formatValue,
    formatTick: isStone ? (value) => joinQuantity(formatValue(value)).replace(' lb', '') : String,
    describeChange: (change) => describeChange(change, baseUnit, isStone ? 0 : 1),
    minSpan: baseUnit === 'kg' ? 2 : 4,
  };
}
