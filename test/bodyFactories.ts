import { randomUUID } from 'node:crypto';

import type { BodyRecord } from '@/api/types';

/** A scale reading from an hour ago. */
export function createBodyRecord(overrides: Partial<BodyRecord> = {}): BodyRecord {
  return {
    id: randomUUID(),
    measuredAt: new Date(Date.now() - 3_600_000).toISOString(),
    weightKg: 72,
    bodyFatPct: 22,
    muscleKg: 52.6,
    waterPct: 55.3,
    bmi: 23.5,
    source: 'scale',
    ...overrides,
  };
}

/** One record a day up to now, newest first. The weight falls by 10 g a day, to 72 kg. */
export function createDailyBodyRecords(dayCount: number): BodyRecord[] {
  return Array.from({ length: dayCount }, (_, daysAgo) =>
    createBodyRecord({
      measuredAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
      weightKg: 72 + daysAgo / 100,
    }),
  );
}
