import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { WorkoutSession } from '@/api/types';
import { getUtcOffsetMin } from '@/units/utcOffset';

/** A local date as `YYYY-MM-DD`, whose day runs from 04:00 to 04:00. */
export type TrainingDate = string;

const DAY_START_MIN = 4 * 60;

function formatUtcDate(timeMs: number): TrainingDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** `utcOffsetMin` defaults to the offset of the phone's time zone at `timeMs`. */
export function getTrainingDate(
  timeMs: number,
  utcOffsetMin = getUtcOffsetMin(timeMs),
): TrainingDate {
  return formatUtcDate(timeMs + (utcOffsetMin - DAY_START_MIN) * millisecondsInMinute);
}

/** The date on which the workout started, in the time zone in which it was recorded. */
export function getWorkoutDate({ startedAt, utcOffsetMin }: WorkoutSession): TrainingDate {
  return getTrainingDate(Date.parse(startedAt), utcOffsetMin);
}

export function addDays(date: TrainingDate, dayCount: number): TrainingDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: TrainingDate, endDate: TrainingDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns local midnight of `date`, for the formatters in `@/units/dates`. */
export function convertToLocalTimeMs(date: TrainingDate): number {
  return parseISO(date).getTime();
}
