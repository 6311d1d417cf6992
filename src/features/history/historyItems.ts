import { isSameMonth } from 'date-fns/isSameMonth';

import type { WorkoutSession } from '@/api/types';

export interface HistoryItem {
  workout: WorkoutSession;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** Marks the local month boundaries in `workouts`, which are sorted by time. */
export function buildHistoryItems(workouts: WorkoutSession[]): HistoryItem[] {
  return workouts.map((workout, index) => {
    const isInOtherMonth = (neighbor: WorkoutSession | undefined): boolean =>
      !neighbor || !isSameMonth(neighbor.startedAt, workout.startedAt);
    return {
      workout,
      isFirstOfMonth: isInOtherMonth(workouts[index - 1]),
      isLastOfMonth: isInOtherMonth(workouts[index + 1]),
    };
  });
}
