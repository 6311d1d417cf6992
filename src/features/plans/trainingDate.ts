import { parseISO } from 'date-fns/parseISO';

/** A local date as `YYYY-MM-DD`, whose day runs from 04:00 to 04:00. */
export type TrainingDate = string;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
const DAY_START_MIN = 4 * 60;

function formatUtcDate(timeMs: number): TrainingDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** `utcOffsetMin` defaults to the offset of the phone's time zone at `timeMs`. */
export function getTrainingDate(
  timeMs: number,
  utcOffsetMin = -new Date(timeMs).getTimezoneOffset(),
): TrainingDate {
  return formatUtcDate(timeMs + (utcOffsetMin - DAY_START_MIN) * MS_PER_MINUTE);
}

export function addDays(date: TrainingDate, dayCount: number): TrainingDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: TrainingDate, endDate: TrainingDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns local midnight of `date`, for the formatters in `@/units/dates`. */
export function convertToLocalTimeMs(date: TrainingDate): number {
  return parseISO(date).getTime();
}
