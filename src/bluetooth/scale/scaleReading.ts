import { isInRange, roundTo, type Range } from '@/units/numbers';

import type { Measurement } from '../measurement';

/** The result of a weigh-in. A composition value is null when it is missing or implausible. */
export interface ScaleReading {
  weightKg: number;
  bodyFatPct: number | null;
  muscleKg: number | null;
  waterPct: number | null;
}

const PLAUSIBLE_FAT_PCT = { min: 2, max: 75 };
const PLAUSIBLE_MUSCLE_PCT = { min: 10, max: 95 };
const PLAUSIBLE_WATER_PCT = { min: 20, max: 80 };

function keepIfPlausible(value: number | undefined, range: Range): number | null {
  return value !== undefined && isInRange(value, range) ? value : null;
}

export function createScaleReading(weightKg: number, composition: Measurement): ScaleReading {
  const convertToPct = (massKg: number | undefined): number | undefined =>
    massKg === undefined ? undefined : (massKg / weightKg) * 100;
  const musclePct = keepIfPlausible(
    convertToPct(composition.muscleKg) ?? composition.musclePct,
    PLAUSIBLE_MUSCLE_PCT,
  );
  const waterPct = keepIfPlausible(convertToPct(composition.waterKg), PLAUSIBLE_WATER_PCT);

  return {
    weightKg: roundTo(weightKg, 2),
    bodyFatPct: keepIfPlausible(composition.bodyFatPct, PLAUSIBLE_FAT_PCT),
    muscleKg: musclePct === null ? null : roundTo((musclePct / 100) * weightKg, 2),
    waterPct: waterPct === null ? null : roundTo(waterPct, 1),
  };
}
