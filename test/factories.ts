import { randomUUID } from 'node:crypto';

import type { Profile, Sample, WorkoutSession } from '@/api/types';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    displayName: 'Sam',
    sex: 'female',
    birthYear: 1990,
    heightCm: 175,
    weightUnit: 'kg',
    distanceUnit: 'km',
    heightUnit: 'cm',
    goal: 'endurance',
    leaderboardOptIn: false,
    ...overrides,
  };
}

/** A 20-minute ride that started an hour ago. */
export function createWorkout(overrides: Partial<WorkoutSession> = {}): WorkoutSession {
  const { startedAt = new Date(Date.now() - 3_600_000).toISOString(), durationSec = 1_200 } =
    overrides;
  return {
    id: randomUUID(),
    source: 'free',
    refId: null,
    title: 'Free ride',
    equipment: 'bike',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationSec * 1_000).toISOString(),
    timeZone: 'Europe/London',
    utcOffsetMin: 0,
    durationSec,
    pauseIntervals: [],
    distanceM: 9_860,
    kcal: 212,
    kcalSource: 'machine',
    avgPowerW: 177,
    best20MinPowerW: null,
    avgHr: 148,
    maxHr: 171,
    reps: null,
    sets: null,
    strengthSets: [],
    classId: null,
    enrollmentId: null,
    planDayNumber: null,
    ...overrides,
  };
}

export function createSamples(sampleCount: number): Sample[] {
  return Array.from({ length: sampleCount }, (_, t) => ({
    t,
    speed: 8.2,
    cadence: 80 + (t % 15),
    power: 150 + (t % 60),
    hr: 135 + (t % 30),
    resistance: 12,
  }));
}
