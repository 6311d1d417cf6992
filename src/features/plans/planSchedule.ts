import type { EnrollmentUpload, Plan, PlanDay, WorkoutSession } from '@/api/types';

import { addDays, countDaysBetween, type TrainingDate } from './trainingDate';

export const DAYS_PER_WEEK = 7;
/** The number of days after its own on which a plan day can still be done. */
const GRACE_DAY_COUNT = 2;

/** The part of a saved workout that a plan needs. */
export type LinkedWorkout = Pick<
  WorkoutSession,
  'id' | 'planDayNumber' | 'durationSec' | 'distanceM' | 'reps'
>;

export interface PlanProgress {
  enrollment: EnrollmentUpload;
  linkedWorkouts: LinkedWorkout[];
}

/** `open`: due today or within the grace period, and not done. */
export type DayStatus = 'done' | 'open' | 'missed' | 'upcoming';

export interface ScheduledDay {
  dayNumber: number;
  date: TrainingDate;
  planDay: PlanDay;
  status: DayStatus;
  /** Set when `status` is `done`. */
  workoutId: string | undefined;
}

/** Returns a snapshot of `plan` that starts on the next training date. */
export function buildEnrollment(id: string, plan: Plan, today: TrainingDate): EnrollmentUpload {
  const { id: planId, title: planTitle, weeks, days } = plan;
  return { id, planId, planTitle, weeks, days, startDate: addDays(today, 1), state: 'active' };
}

function getDayNumber({ week, day }: PlanDay): number {
  return (week - 1) * DAYS_PER_WEEK + day;
}

/** Returns the workout days in order. A day number that is absent is a rest day. */
export function buildSchedule(
  { enrollment, linkedWorkouts }: PlanProgress,
  today: TrainingDate,
): ScheduledDay[] {
  return enrollment.days
    .map((planDay): ScheduledDay => {
      const dayNumber = getDayNumber(planDay);
      const date = addDays(enrollment.startDate, dayNumber - 1);
      const workoutId = linkedWorkouts.find(({ planDayNumber }) => planDayNumber === dayNumber)?.id;
      const status = workoutId ? 'done' : getPendingStatus(date, today);
      return { dayNumber, date, planDay, status, workoutId };
    })
    .sort((first, second) => first.dayNumber - second.dayNumber);
}

function getPendingStatus(date: TrainingDate, today: TrainingDate): DayStatus {
  const ageDays = countDaysBetween(date, today);
  if (ageDays > GRACE_DAY_COUNT) return 'missed';
  return ageDays >= 0 ? 'open' : 'upcoming';
}

export function countDays(schedule: ScheduledDay[], status: DayStatus): number {
  return schedule.filter((day) => day.status === status).length;
}

/**
 * An enrollment that was not abandoned is complete while every day is done or missed. So deleting
 * the last workout, or correcting the phone's clock, makes it active again.
 */
export function deriveState(
  progress: PlanProgress,
  today: TrainingDate,
): EnrollmentUpload['state'] {
  if (progress.enrollment.state === 'abandoned') return 'abandoned';
  const isComplete = buildSchedule(progress, today).every(
    ({ status }) => status === 'done' || status === 'missed',
  );
  return isComplete ? 'completed' : 'active';
}

/** Returns today's workout day, or on a rest day the oldest open one. */
export function findDueDay<Day extends ScheduledDay>(
  schedule: Day[],
  today: TrainingDate,
): Day | undefined {
  return (
    schedule.find(({ date }) => date === today) ?? schedule.find(({ status }) => status === 'open')
  );
}

/** Returns the plan week that contains `today`, clamped to 1–`weeks`. */
export function getCurrentWeek(
  { startDate, weeks }: EnrollmentUpload,
  today: TrainingDate,
): number {
  const week = Math.floor(countDaysBetween(startDate, today) / DAYS_PER_WEEK) + 1;
  return Math.min(Math.max(week, 1), weeks);
}
