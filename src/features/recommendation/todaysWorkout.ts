import type { ClassItem, WorkoutSession } from '@/api/types';
import { createClassSetup } from '@/features/classes/classSetup';
import { createFreeSetup } from '@/features/freeMode/freeWorkout';
import { findDueDay } from '@/features/plans/planSchedule';
import type { PlanView, PlanViewDay } from '@/features/plans/planView';
import { getWorkoutDate } from '@/features/plans/trainingDate';
import type { WorkoutSetup } from '@/features/recording/workoutSetup';

import type { GoalRecommendation } from './recommendByGoal';

const FREE_TARGET = { kind: 'time', value: 20 * 60 } as const;

export interface RecommendedWorkout {
  kind: 'planDay' | 'goal';
  setup: WorkoutSetup;
  reason: string;
  /** Set once the workout is done. */
  workoutId: string | undefined;
}

export interface RestDay {
  kind: 'rest';
  nextDay: PlanViewDay | undefined;
}

/** Returns null when the plan does not cover today: it starts tomorrow, or it is over. */
export function findPlanWorkout(plan: PlanView): RecommendedWorkout | RestDay | null {
  const { days, enrollment, today } = plan;
  const dueDay = findDueDay(days, today);
  if (today < enrollment.startDate) return null;
  if (enrollment.state !== 'active' && dueDay?.status !== 'done') return null;
  if (!dueDay) return { kind: 'rest', nextDay: days.find(({ status }) => status === 'upcoming') };
  const { date, dayNumber, setup, workoutId } = dueDay;
  const reason = `${date === today ? 'Day' : 'Catch up on day'} ${dayNumber} of your plan`;
  return { kind: 'planDay', setup, reason, workoutId };
}

export function getGoalWorkout(
  { classId, date, equipment, reason }: GoalRecommendation,
  classes: ClassItem[],
  recentWorkouts: WorkoutSession[],
): RecommendedWorkout {
  const classItem = classes.find(({ id }) => id === classId);
  const setup = classItem ? createClassSetup(classItem) : createFreeSetup(equipment, FREE_TARGET);
  const doneWorkout = recentWorkouts.find(
    (workout) =>
      getWorkoutDate(workout) >= date &&
      workout.equipment === setup.equipment &&
      workout.classId === (classItem?.id ?? null),
  );
  return {
    kind: 'goal',
    setup: { ...setup, source: 'recommendation' },
    reason,
    workoutId: doneWorkout?.id,
  };
}
