import type { DistanceUnit, EnrollmentUpload, Equipment } from '@/api/types';
import { formatTarget } from '@/features/live/formatTarget';
import type { WorkoutSetup } from '@/features/recording/workoutSetup';
import { formatRelativeDay, formatWeekday } from '@/units/dates';
import { formatCount, formatDuration, joinQuantity } from '@/units/quantities';

import { DAYS_PER_WEEK, type DayStatus } from './planSchedule';
import { convertToLocalTimeMs, countDaysBetween, type TrainingDate } from './trainingDate';

export const STATUS_NAMES: Record<DayStatus, string> = {
  done: 'Done',
  open: 'To do',
  missed: 'Missed',
  upcoming: 'Upcoming',
};

/** As `formatRelativeDay`, and a weekday within the coming week. */
export function formatPlanDate(date: TrainingDate, today: TrainingDate): string {
  const daysAhead = countDaysBetween(today, date);
  return daysAhead > 1 && daysAhead < DAYS_PER_WEEK
    ? formatWeekday(convertToLocalTimeMs(date))
    : formatRelativeDay(convertToLocalTimeMs(date), convertToLocalTimeMs(today));
}

/** A class's duration or a free workout's target: "20 min", "5 km". */
export function formatWorkoutLength(setup: WorkoutSetup, distanceUnit: DistanceUnit): string {
  const { target, workoutClass } = setup;
  if (workoutClass) return joinQuantity(formatDuration(workoutClass.durationSec));
  return target ? joinQuantity(formatTarget(target, distanceUnit)) : 'No target';
}

/** "4 weeks · 4 days a week · Cardio and strength". */
export function describePlan({ weeks, days }: EnrollmentUpload, equipment: Equipment[]): string {
  const daysPerWeek = Math.max(1, Math.round(days.length / weeks));
  const hasStrength = equipment.includes('dumbbell');
  const hasCardio = equipment.some((kind) => kind !== 'dumbbell');
  const strengthMix = hasCardio ? 'Cardio and strength' : 'Strength';
  return [
    joinQuantity(formatCount(weeks, 'week')),
    `${joinQuantity(formatCount(daysPerWeek, 'day'))} a week`,
    hasStrength ? strengthMix : 'Cardio',
  ].join(' · ');
}
