import type { StrengthSet } from '@/api/types';
import { LOAD_RANGE_KG, REPS_RANGE } from '@/features/recording/recorder/limits';
import { convertFromKg, convertToKg, type LoadUnit } from '@/units/conversions';
import { isInRange } from '@/units/numbers';
import { parseDecimal, parseInteger, type ParseResult } from '@/units/parsing';
import { formatLoad, joinQuantity } from '@/units/quantities';

export type SetValues = Pick<StrengthSet, 'reps' | 'loadKg'>;

const LOAD_STEPS: Record<LoadUnit, number> = { kg: 1, lb: 2.5 };
const DEFAULT_LOADS: Record<LoadUnit, number> = { kg: 8, lb: 15 };
const DEFAULT_REPS = 10;

export function getDefaultSetValues(unit: LoadUnit): SetValues {
  return { reps: DEFAULT_REPS, loadKg: convertToKg(DEFAULT_LOADS[unit], unit) };
}

/** Formats a set as "10 × 16 kg". */
export function formatSet({ reps, loadKg }: SetValues, unit: LoadUnit): string {
  return `${reps} × ${joinQuantity(formatLoad(loadKg, unit))}`;
}

/** Returns the next multiple of the unit's step in `direction`, within `LOAD_RANGE_KG`. */
export function stepLoadKg(loadKg: number, direction: 1 | -1, unit: LoadUnit): number {
  const step = LOAD_STEPS[unit];
  // Rounding removes the error of the unit conversion before the next multiple is chosen.
  const stepCount = Number((convertFromKg(loadKg, unit) / step).toFixed(2));
  const nextCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextLoadKg = convertToKg(nextCount * step, unit);
  return Math.min(Math.max(nextLoadKg, LOAD_RANGE_KG.min), LOAD_RANGE_KG.max);
}

export function parseReps(text: string): ParseResult<number> {
  const value = parseInteger(text);
  return value !== null && isInRange(value, REPS_RANGE)
    ? { value }
    : { error: `Enter a whole number from ${REPS_RANGE.min} to ${REPS_RANGE.max}.` };
}

export function parseLoadKg(text: string, unit: LoadUnit): ParseResult<number> {
  const value = convertToKg(parseDecimal(text) ?? NaN, unit);
  const maxLoad = Math.floor(convertFromKg(LOAD_RANGE_KG.max, unit));
  return isInRange(value, LOAD_RANGE_KG)
    ? { value }
    : { error: `Enter a load from 0 to ${maxLoad} ${unit}.` };
}
