import pLimit from 'p-limit';

import type { WorkoutSession } from '@/api/types';
import type { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import type { JsonStorage } from '@/storage/JsonStorage';

import {
  addWorkouts,
  includesWorkout,
  listPersonalBests,
  type PersonalBest,
  type Progressions,
} from './progressions';

const PROGRESSIONS_KEY = 'personalBests';

/**
 * Keeps the progression of record-setting workouts. The whole history is read only when the
 * stored progressions are missing, which is also how the deletion of such a workout is handled.
 */
export class PersonalBestRepository {
  private readonly runExclusively = pLimit(1);
  /** Observers are told of a deletion while the workout is still in the history. */
  private readonly removedIds = new Set<string>();

  constructor(
    private readonly storage: JsonStorage,
    private readonly workouts: Pick<WorkoutRepository, 'addObserver' | 'listAll'>,
  ) {
    workouts.addObserver({
      onSaved: (workout) => this.addWorkouts([workout]),
      onRestored: (restoredWorkouts) => this.addWorkouts(restoredWorkouts),
      onRemoving: (workout) => this.removeWorkout(workout.id),
    });
  }

  listForWorkout(workout: WorkoutSession): Promise<PersonalBest[]> {
    return this.runExclusively(async () =>
      listPersonalBests(await this.readProgressions(), workout),
    );
  }

  private addWorkouts(workouts: WorkoutSession[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.write(
        PROGRESSIONS_KEY,
        addWorkouts(await this.readProgressions(), workouts),
      );
    });
  }

  private removeWorkout(workoutId: string): Promise<void> {
    return this.runExclusively(async () => {
      this.removedIds.add(workoutId);
      const progressions = await this.storage.read<Progressions>(PROGRESSIONS_KEY);
      if (progressions && includesWorkout(progressions, workoutId))
        await this.storage.remove(PROGRESSIONS_KEY);
    });
  }

  private async readProgressions(): Promise<Progressions> {
    const storedProgressions = await this.storage.read<Progressions>(PROGRESSIONS_KEY);
    if (storedProgressions) return storedProgressions;
    const history = await this.workouts.listAll();
    const progressions = addWorkouts(
      {},
      history.filter(({ id }) => !this.removedIds.has(id)),
    );
    await this.storage.write(PROGRESSIONS_KEY, progressions);
    return progressions;
  }
}
