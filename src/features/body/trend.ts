import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { BodyRecord } from '@/api/types';

import type { BodyMetric } from './bodyMetrics';

export const DEFAULT_RANGE_DAYS = 30;
export const MAX_RANGE_DAYS = 365;

export interface Trend {
  /** One point per local day that has a value, oldest first: the day's last reading. */
  points: { x: number; y: number }[];
  /** The starts of the first, the middle and the last day of the range. */
  dayTicks: [number, number, number];
  /** The last point minus the first; null with fewer than two. */
  change: number | null;
}

/** Returns the start of the local day that lies `dayCount` days before `nowMs`. */
export function getDayStartMs(nowMs: number, dayCount = 0): number {
  return startOfDay(subDays(nowMs, dayCount)).getTime();
}

/** `records` are newest first. The range ends with today. */
export function buildTrend(
  records: BodyRecord[],
  metric: BodyMetric,
  rangeDays: number,
  nowMs: number,
): Trend {
  const firstDayMs = getDayStartMs(nowMs, rangeDays - 1);
  const todayMs = getDayStartMs(nowMs);
  const valuesByDay = new Map<number, number>();
  for (const record of records) {
    // A reading from a time zone further east can lie in this phone's tomorrow.
    const dayMs = Math.min(getDayStartMs(Date.parse(record.measuredAt)), todayMs);
    if (dayMs < firstDayMs) break;
    const value = metric.getValue(record);
    if (value !== null && !valuesByDay.has(dayMs)) valuesByDay.set(dayMs, value);
  }

  const points = [...valuesByDay].reverse().map(([x, y]) => ({ x, y }));
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  return {
    points,
    dayTicks: [firstDayMs, getDayStartMs(nowMs, Math.floor(rangeDays / 2)), todayMs],
    change: firstPoint && lastPoint && points.length > 1 ? lastPoint.y - firstPoint.y : null,
  };
}
