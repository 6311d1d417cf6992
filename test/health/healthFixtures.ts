import type { HealthWeighIn, HealthWorkout } from '@/services/healthStore';

export const START_MS = Date.parse('2025-03-04T18:00:00Z');

/** A ride of 10 active minutes with a 2-minute pause after minute 4. */
export function createHealthWorkout(overrides: Partial<HealthWorkout> = {}): HealthWorkout {
  return {
    id: 'workout-1',
    version: 1,
    title: 'Free ride',
    equipment: 'bike',
    startMs: START_MS,
    endMs: START_MS + 720_000,
    timeZone: 'America/St_Johns',
    utcOffsetMin: -210,
    pauses: [{ startMs: START_MS + 240_000, endMs: START_MS + 360_000 }],
    distanceM: 5000,
    activeEnergyKcal: 120,
    heartRateBpm: [
      { timeMs: START_MS, value: 95 },
      { timeMs: START_MS + 360_000, value: 148 },
    ],
    powerW: [{ timeMs: START_MS + 1000, value: 180 }],
    cadenceRpm: [{ timeMs: START_MS + 1000, value: 88.5 }],
    ...overrides,
  };
}

export function createHealthWeighIn(overrides: Partial<HealthWeighIn> = {}): HealthWeighIn {
  return {
    id: 'weigh-in-1',
    version: 1,
    timeMs: START_MS,
    utcOffsetMin: 60,
    weightKg: 80,
    bodyFatPct: 22,
    isManualEntry: false,
    ...overrides,
  };
}
