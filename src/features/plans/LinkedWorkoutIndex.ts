import type { WorkoutSession } from '@/api/types';
import type { JsonStorage } from '@/storage/JsonStorage';

import type { LinkedWorkout } from './planSchedule';

/** The saved workouts of each enrollment under one key, so that no read scans the history. */
export class LinkedWorkoutIndex {
  constructor(private readonly storage: JsonStorage) {}

  async list(enrollmentId: string): Promise<LinkedWorkout[]> {
    return (await this.storage.read<LinkedWorkout[]>(enrollmentId)) ?? [];
  }

  /** Idempotent. Ignores workouts that belong to no enrollment. */
  async add(workouts: WorkoutSession[]): Promise<void> {
    for (const { enrollmentId, id, planDayNumber, durationSec, distanceM, reps } of workouts) {
      if (!enrollmentId) continue;
      await this.storage.write(enrollmentId, [
        ...(await this.listExcept(enrollmentId, id)),
        { id, planDayNumber, durationSec, distanceM, reps },
      ]);
    }
  }

  async remove({ enrollmentId, id }: WorkoutSession): Promise<void> {
    if (!enrollmentId) return;
    await this.storage.write(enrollmentId, await this.listExcept(enrollmentId, id));
  }

  private async listExcept(enrollmentId: string, workoutId: string): Promise<LinkedWorkout[]> {
    return (await this.list(enrollmentId)).filter(({ id }) => id !== workoutId);
  }
}
