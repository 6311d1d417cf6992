import type { Range } from '@/units/numbers';

export const MIN_WORKOUT_DURATION_SEC = 60;
export const MAX_WORKOUT_SPAN_MS = 12 * 60 * 60 * 1000;

/** The API's bounds. One value outside them would make the server reject the whole workout. */
export const SAMPLE_RANGES = {
  speed: { min: 0, max: 50 },
  cadence: { min: 0, max: 400 },
  power: { min: 0, max: 3000 },
  hr: { min: 25, max: 250 },
  resistance: { min: 0, max: 1000 },
} as const satisfies Record<string, Range>;

export const REPS_RANGE: Range = { min: 1, max: 999 };
export const LOAD_RANGE_KG: Range = { min: 0, max: 500 };
export const MAX_EXERCISE_NAME_LENGTH = 60;
export const MAX_SET_COUNT = 1000;
export const MAX_DISTANCE_M = 2_000_000;
export const MAX_KCAL = 50_000;
