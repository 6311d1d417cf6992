import type { DistanceUnit, WeightUnit } from '@/api/types';

export type LoadUnit = 'kg' | 'lb';

const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
export const LB_PER_STONE = 14;

const KG_PER_UNIT: Record<WeightUnit, number> = {
  kg: 1,
  lb: KG_PER_LB,
  st: KG_PER_LB * LB_PER_STONE,
};
const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}

/** Converts metres per second to km/h or mph. */
export function convertSpeed(speedMps: number, unit: DistanceUnit): number {
  return convertFromMeters(speedMps * 3600, unit);
}

/** Below this speed the pace exceeds 10 minutes per 500 m, which means the athlete has stopped. */
const MIN_PACE_SPEED_MPS = 500 / 600;

/** Returns the seconds per 500 m, or null when `speedMps` is too low to have a pace. */
export function convertToPaceSec(speedMps: number): number | null {
  return speedMps < MIN_PACE_SPEED_MPS ? null : 500 / speedMps;
}

/** Rounds the total pounds before splitting, so `pounds` is never 14. */
export function splitStone(weightKg: number): { stone: number; pounds: number } {
  const totalPounds = Math.round(convertFromKg(weightKg, 'lb'));
  return { stone: Math.floor(totalPounds / LB_PER_STONE), pounds: totalPounds % LB_PER_STONE };
}

/** Rounds the total inches before splitting, so `inches` is never 12. */
export function splitFeet(heightCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertFeetToCm(feet: number, inches: number): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Dumbbell load is never shown in stone. */
export function getLoadUnit(weightUnit: WeightUnit): LoadUnit {
  return weightUnit === 'lb' ? 'lb' : 'kg';
}
