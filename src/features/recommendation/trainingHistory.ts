import { daysInWeek } from 'date-fns/constants';

import type { ClassItem, Equipment, WorkoutSession } from '@/api/types';
import { countDaysBetween, getWorkoutDate, type TrainingDate } from '@/features/plans/trainingDate';

export const EASY_LEVEL = 1;
export const MEDIUM_LEVEL = 2;
const HARD_LEVEL = 3;

/** The workout counts from which levels 2 and 3 are recommended. */
const LEVEL_THRESHOLDS = [4, 12];
/** Older workouts do not count toward the level, so a long break lowers it. */
const LEVEL_WINDOW_DAYS = 42;
/** The number of consecutive days above the easy level after which a recovery day is due. */
const MAX_STREAK_DAYS = 3;
const MAX_HARD_CLASSES_PER_WEEK = 2;

export interface PastWorkout extends Pick<WorkoutSession, 'equipment' | 'classId'> {
  /** 1 is yesterday. */
  ageDays: number;
  level: number;
}

/**
 * Omits the workouts of `today`, so that doing a recommendation does not change it. A workout
 * without a published class counts as medium.
 */
export function listPastWorkouts(
  workouts: WorkoutSession[],
  classes: ClassItem[],
  today: TrainingDate,
): PastWorkout[] {
  return workouts
    .map((workout) => ({
      equipment: workout.equipment,
      classId: workout.classId,
      ageDays: countDaysBetween(getWorkoutDate(workout), today),
      level: classes.find(({ id }) => id === workout.classId)?.level ?? MEDIUM_LEVEL,
    }))
    .filter(({ ageDays }) => ageDays > 0);
}

/** Strength and cardio have separate levels. */
function getMemberLevel(history: PastWorkout[], equipment: Equipment): number {
  const isStrength = equipment === 'dumbbell';
  const workoutCount = history.filter(
    (workout) =>
      workout.ageDays <= LEVEL_WINDOW_DAYS && (workout.equipment === 'dumbbell') === isStrength,
  ).length;
  return EASY_LEVEL + LEVEL_THRESHOLDS.filter((threshold) => workoutCount >= threshold).length;
}

export function isRecoveryDue(history: PastWorkout[]): boolean {
  const hadHardClass = history.some(({ ageDays, level }) => ageDays === 1 && level === HARD_LEVEL);
  const streakDays = history
    .filter(({ ageDays, level }) => ageDays <= MAX_STREAK_DAYS && level > EASY_LEVEL)
    .map(({ ageDays }) => ageDays);
  return hadHardClass || new Set(streakDays).size === MAX_STREAK_DAYS;
}

/** The member's level, lowered on a recovery day and after the week's hard classes. */
export function getMaxLevel(history: PastWorkout[], equipment: Equipment): number {
  if (isRecoveryDue(history)) return EASY_LEVEL;
  const hardClassCount = history.filter(
    ({ ageDays, level }) => ageDays < daysInWeek && level === HARD_LEVEL,
  ).length;
  const weekMaxLevel = hardClassCount < MAX_HARD_CLASSES_PER_WEEK ? HARD_LEVEL : MEDIUM_LEVEL;
  return Math.min(getMemberLevel(history, equipment), weekMaxLevel);
}
