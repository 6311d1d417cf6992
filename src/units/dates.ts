import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A date, a Unix time in milliseconds or an ISO 8601 timestamp with an offset. */
type DateInput = Date | number | string;

const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * Formatters are cached, because Hermes builds each through a slow native call. A cached one keeps
 * its time zone, so they all use UTC and the date is shifted by the phone's current offset.
 */
function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  const instant = new Date(date);
  return formatter.format(instant.getTime() - instant.getTimezoneOffset() * 60_000);
}

function getYearOption(date: DateInput, nowMs: number): 'numeric' | undefined {
  return new Date(date).getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric';
}

/** "07:12" or "7:12 AM", by locale. */
export function formatTimeOfDay(date: DateInput): string {
  return formatDate(date, { timeStyle: 'short' });
}

/** "Monday". */
export function formatWeekday(date: DateInput): string {
  return formatDate(date, { weekday: 'long' });
}

/** "M". */
export function formatWeekdayInitial(date: DateInput): string {
  return formatDate(date, { weekday: 'narrow' });
}

/** "8 Jan", with the year when it differs from that of `nowMs`. */
export function formatShortDate(date: DateInput, nowMs: number): string {
  return formatDate(date, { day: 'numeric', month: 'short', year: getYearOption(date, nowMs) });
}

/** "Wednesday 13 January". */
export function formatLongDate(date: DateInput): string {
  return formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** "January", with the year when it differs from that of `nowMs`. */
export function formatMonth(date: DateInput, nowMs: number): string {
  return formatDate(date, { month: 'long', year: getYearOption(date, nowMs) });
}

/** "Today", "Yesterday", "Tomorrow", a weekday within the past week, else a short date. */
export function formatRelativeDay(date: DateInput, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, date);
  if (ageDays === -1) return 'Tomorrow';
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return ageDays > 1 && ageDays < 7 ? formatWeekday(date) : formatShortDate(date, nowMs);
}
