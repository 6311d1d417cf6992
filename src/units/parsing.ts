import type { WeightUnit } from '@/api/types';

import { convertToKg, LB_PER_STONE } from './conversions';

/** The parsed value, or a message for the member that names the cause. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Converts full-width, Arabic and Persian digits, which some keypads type, to ASCII. */
export function normalizeDigits(text: string): string {
  // Both Arabic digit ranges start at a multiple of 16.
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a non-negative decimal. Accepts a decimal comma and surrounding spaces. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text)
    .trim()
    .replace(/[,\u066b]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function parseInteger(text: string): number | null {
  const value = parseDecimal(text);
  return Number.isInteger(value) ? value : null;
}

/** Parses the second field of a compound unit (pounds, inches), where an empty field means 0. */
export function parseRemainder(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

const WEIGHT_RANGES: Record<WeightUnit, { min: number; max: number }> = {
  kg: { min: 10, max: 250 },
  lb: { min: 22, max: 551 },
  st: { min: 1.6, max: 39.4 },
};

/**
 * Parses a body weight to kilograms. The range is checked in the entered unit and the result is
 * then clamped, because the rounded limits in pounds and stone lie just outside 10–250 kg.
 * `poundsText` is the second field of a stone entry.
 */
export function parseWeightKg(
  text: string,
  unit: WeightUnit,
  poundsText = '',
): ParseResult<number> {
  const amount = parseDecimal(text);
  const pounds = unit === 'st' ? parseRemainder(poundsText) : 0;
  if (amount === null || pounds === null) return { error: 'Enter your weight as a number.' };
  if (pounds > 0 && !Number.isInteger(amount))
    return { error: 'Enter whole stone, then the pounds.' };
  if (pounds >= LB_PER_STONE) return { error: `Pounds must be less than ${LB_PER_STONE}.` };

  const weight = amount + pounds / LB_PER_STONE;
  const { min, max } = WEIGHT_RANGES[unit];
  if (weight < min || weight > max)
    return { error: `Enter a weight from ${min} to ${max} ${unit}.` };
  return {
    value: Math.min(
      Math.max(convertToKg(weight, unit), WEIGHT_RANGES.kg.min),
      WEIGHT_RANGES.kg.max,
    ),
  };
}
