import type { StrengthSet, WorkoutSession } from '@/api/types';

export const COMMON_EXERCISES: readonly string[] = [
  'Bent-over row',
  'Biceps curl',
  'Calf raise',
  'Chest fly',
  'Floor press',
  'Front squat',
  'Glute bridge',
  'Goblet squat',
  'Hammer curl',
  'Lateral raise',
  'Reverse lunge',
  'Romanian deadlift',
  'Shoulder press',
  'Thruster',
  'Triceps extension',
];

/** Maps each exercise to its sets in the latest workout that has it. `workouts` is newest first. */
export function collectLatestSets(
  workouts: readonly Pick<WorkoutSession, 'strengthSets'>[],
): Map<string, StrengthSet[]> {
  const setsByExercise = new Map<string, StrengthSet[]>();
  for (const { strengthSets } of workouts) {
    for (const { exercise } of strengthSets) {
      if (setsByExercise.has(exercise)) continue;
      setsByExercise.set(
        exercise,
        strengthSets.filter((set) => set.exercise === exercise),
      );
    }
  }
  return setsByExercise;
}
