import type { DistanceUnit, HeightUnit, WeightUnit } from '@/api/types';

import {
  convertFromKg,
  convertFromMeters,
  convertSpeed,
  convertToPaceSec,
  getLoadUnit,
  splitFeet,
  splitStone,
} from './conversions';

/** A displayed amount. It has two parts for compound units such as "11 st 5 lb". */
export type Quantity = readonly { value: string; unit?: string }[];

export const MISSING_VALUE = '–';

export function joinQuantity(quantity: Quantity): string {
  return quantity.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');
}

/** Formats a number with fixed decimals, or a dash when it is missing. */
export function formatNumber(
  value: number | null | undefined,
  unit?: string,
  decimalCount = 0,
): Quantity {
  return [{ value: value?.toFixed(decimalCount) ?? MISSING_VALUE, unit }];
}

/** Formats a count with its noun: "1 set", "3 sets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): Quantity {
  return formatNumber(count, count === 1 ? singular : plural);
}

/** Formats whole seconds as a stopwatch does: "7:31", "1:02:05". */
export function formatClock(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats to the nearest minute: "20 min", "1 h 5 min", "2 h". */
export function formatDuration(durationSec: number): Quantity {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    ...(hours > 0 ? formatNumber(hours, 'h') : []),
    ...(minutes > 0 || hours === 0 ? formatNumber(minutes, 'min') : []),
  ];
}

/** Shows two decimals below 10 and one from there on. */
export function formatDistance(distanceM: number, unit: DistanceUnit): Quantity {
  const distance = convertFromMeters(distanceM, unit);
  return formatNumber(distance, unit, distance < 9.995 ? 2 : 1);
}

export const SPEED_UNITS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

export function formatSpeed(speedMps: number | null | undefined, unit: DistanceUnit): Quantity {
  const speed = typeof speedMps === 'number' ? convertSpeed(speedMps, unit) : null;
  return formatNumber(speed, SPEED_UNITS[unit], 1);
}

export const PACE_UNIT = '/500 m';

export function formatPace(speedMps: number | null | undefined): Quantity {
  const paceSec = convertToPaceSec(speedMps ?? 0);
  return [
    { value: paceSec === null ? MISSING_VALUE : formatClock(Math.round(paceSec)), unit: PACE_UNIT },
  ];
}

export function formatWeight(weightKg: number, unit: WeightUnit): Quantity {
  if (unit !== 'st') return formatNumber(convertFromKg(weightKg, unit), unit, 1);
  const { stone, pounds } = splitStone(weightKg);
  return [...formatNumber(stone, 'st'), ...formatNumber(pounds, 'lb')];
}

/** Formats a dumbbell load without trailing zeros: "16 kg", "1.25 kg", "35.3 lb". */
export function formatLoad(loadKg: number, weightUnit: WeightUnit): Quantity {
  const unit = getLoadUnit(weightUnit);
  const load = convertFromKg(loadKg, unit).toFixed(unit === 'kg' ? 2 : 1);
  return [{ value: String(Number(load)), unit }];
}

export function formatHeight(heightCm: number, unit: HeightUnit): Quantity {
  if (unit === 'cm') return formatNumber(heightCm, 'cm');
  const { feet, inches } = splitFeet(heightCm);
  return [...formatNumber(feet, 'ft'), ...formatNumber(inches, 'in')];
}
