import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { WorkoutSession } from '@/api/types';

interface Totals {
  workoutCount: number;
  durationSec: number;
  distanceM: number;
}

interface WeekSummary extends Totals {
  /** Monday to Sunday. */
  days: { date: Date; durationSec: number; isToday: boolean }[];
}

function sumWorkouts(workouts: WorkoutSession[]): Totals {
  return {
    workoutCount: workouts.length,
    durationSec: workouts.reduce((sum, workout) => sum + workout.durationSec, 0),
    distanceM: workouts.reduce((sum, workout) => sum + workout.distanceM, 0),
  };
}

/** Sums the workouts that started in the local week, Monday to Sunday, that contains `nowMs`. */
export function summarizeWeek(workouts: WorkoutSession[], nowMs: number): WeekSummary {
  const monday = startOfISOWeek(nowMs);
  const nextMonday = addDays(monday, 7);
  const weekWorkouts = workouts.filter(
    ({ startedAt }) => new Date(startedAt) >= monday && new Date(startedAt) < nextMonday,
  );
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(monday, dayIndex);
    const { durationSec } = sumWorkouts(
      weekWorkouts.filter(({ startedAt }) => isSameDay(startedAt, date)),
    );
    return { date, durationSec, isToday: isSameDay(date, nowMs) };
  });
  return { ...sumWorkouts(weekWorkouts), days };
}
