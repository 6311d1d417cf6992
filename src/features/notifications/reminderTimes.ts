import { formatTimeOfDay } from '@/units/dates';

const MINUTES_PER_DAY = 1_440;
const STEP_MINUTES = 15;

export function formatMinuteOfDay(minuteOfDay: number): string {
  // Any date without a daylight-saving change will do.
  return formatTimeOfDay(new Date(2001, 0, 1, 0, minuteOfDay));
}

export function listReminderTimes(): { value: number; label: string }[] {
  return Array.from({ length: MINUTES_PER_DAY / STEP_MINUTES }, (_, index) => ({
    value: index * STEP_MINUTES,
    label: formatMinuteOfDay(index * STEP_MINUTES),
  }));
}
