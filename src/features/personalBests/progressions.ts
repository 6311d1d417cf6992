import type { WorkoutSession } from '@/api/types';

/** A workout's result in one category. Values are in metres, seconds, watts or kilograms. */
interface CategoryResult {
  categoryId: string;
  kind: 'distance' | 'duration' | 'power' | 'load';
  /** Set for `load` results. */
  exercise?: string;
  value: number;
}

interface ProgressionEntry {
  workoutId: string;
  timeMs: number;
  value: number;
}

/** Per category id, the workouts that beat every earlier one, oldest first. */
export type Progressions = Record<string, ProgressionEntry[]>;

export interface PersonalBest extends CategoryResult {
  /** The category's best over the whole history. */
  bestValue: number;
  /** The best that this workout beat, or null when it beat none or is the category's first. */
  previousValue: number | null;
}

function listLoadResults({ strengthSets }: WorkoutSession): CategoryResult[] {
  const results = new Map<string, CategoryResult>();
  for (const { exercise, loadKg } of strengthSets) {
    const categoryId = `load/${exercise.trim().toLowerCase()}`;
    const value = Math.round(loadKg * 1000) / 1000;
    if (value > (results.get(categoryId)?.value ?? 0))
      results.set(categoryId, { categoryId, kind: 'load', exercise, value });
  }
  return [...results.values()];
}

/** Values are rounded, so that a difference too small to display is not a new best. */
function listResults(workout: WorkoutSession): CategoryResult[] {
  const values = [
    ['distance', Math.round(workout.distanceM / 10) * 10],
    ['duration', workout.durationSec],
    ['power', Math.round(workout.best20MinPowerW ?? 0)],
  ] as const;
  return [
    ...values.map(([kind, value]) => ({ categoryId: `${kind}/${workout.equipment}`, kind, value })),
    ...listLoadResults(workout),
  ];
}

/** Idempotent, and independent of the order in which workouts are added. */
export function addWorkouts(progressions: Progressions, workouts: WorkoutSession[]): Progressions {
  const candidates = new Map(
    Object.entries(progressions).map(([id, entries]) => [id, [...entries]]),
  );
  for (const workout of workouts) {
    for (const { categoryId, value } of listResults(workout)) {
      const entries = candidates.get(categoryId) ?? [];
      entries.push({ workoutId: workout.id, timeMs: Date.parse(workout.startedAt), value });
      candidates.set(categoryId, entries);
    }
  }
  return Object.fromEntries(
    [...candidates].map(([id, entries]) => [id, selectRecordEntries(entries)]),
  );
}

function selectRecordEntries(entries: ProgressionEntry[]): ProgressionEntry[] {
  const recordEntries: ProgressionEntry[] = [];
  entries.sort((first, second) => first.timeMs - second.timeMs || second.value - first.value);
  for (const entry of entries) {
    if (entry.value > (recordEntries.at(-1)?.value ?? 0)) recordEntries.push(entry);
  }
  return recordEntries;
}

export function includesWorkout(progressions: Progressions, workoutId: string): boolean {
  return Object.values(progressions).some((entries) =>
    entries.some((entry) => entry.workoutId === workoutId),
  );
}

/** Returns the bests of the workout's equipment and exercises. */
export function listPersonalBests(
  progressions: Progressions,
  workout: WorkoutSession,
): PersonalBest[] {
  return listResults(workout).flatMap((result) => {
    const entries = progressions[result.categoryId] ?? [];
    const bestEntry = entries.at(-1);
    const index = entries.findIndex((entry) => entry.workoutId === workout.id);
    return bestEntry
      ? [
          {
            ...result,
            bestValue: bestEntry.value,
            previousValue: entries[index - 1]?.value ?? null,
          },
        ]
      : [];
  });
}
