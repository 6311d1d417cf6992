import { type ApiClient, REQUEST_TIMEOUT_MS } from '@/api/ApiClient';
import type { Sample, WorkoutSession } from '@/api/types';
import type { JsonStorage } from '@/storage/JsonStorage';
import { SyncedTimeline, type TimelineObserver } from '@/sync/SyncedTimeline';
import type { UploadQueue } from '@/sync/UploadQueue';

import { SampleStorage } from './SampleStorage';

const CACHED_SAMPLES_WORKOUT_COUNT = 20;
/** Lets a workout of several hours upload over a 200 kbit/s link. */
const UPLOAD_TIMEOUT_MS_PER_SAMPLE = 3;

interface WorkoutObserver extends TimelineObserver<WorkoutSession> {
  /** While true, the workout's samples stay on the phone. */
  needsSamples?(workoutId: string): boolean | Promise<boolean>;
}

/** The member's saved workouts. */
export class WorkoutRepository extends SyncedTimeline<WorkoutSession, WorkoutObserver> {
  private readonly samples: SampleStorage;

  constructor(
    storage: JsonStorage,
    private readonly api: ApiClient,
    uploadQueue: UploadQueue,
  ) {
    super({
      kind: 'workout',
      storage,
      uploadQueue,
      getTimeMs: (workout) => Date.parse(workout.startedAt),
      sendItem: (workout) => this.uploadWorkout(workout),
      sendDeletion: (id) => api.delete('/sessions/{session_id}', { path: { session_id: id } }),
      fetchChanges: (afterRevision) => api.get('/sessions/changes', { query: { afterRevision } }),
    });
    this.samples = new SampleStorage(storage.createScope('samples'));
  }

  /** Resolves once the workout and its upload are on the phone's disk. Safe to repeat. */
  async save(workout: WorkoutSession, samples: Sample[]): Promise<void> {
    await this.samples.write(workout.id, samples);
    await this.add(workout);
    await this.evictSamples();
  }

  /** Reads the samples from the phone, or fetches and caches them. */
  async getSamples(workoutId: string): Promise<Sample[]> {
    const storedSamples = await this.samples.read(workoutId);
    if (storedSamples) return storedSamples;
    const samples = await this.api.get('/sessions/{session_id}/samples', {
      path: { session_id: workoutId },
    });
    // A full disk must not keep fetched samples from being shown.
    await this.cacheSamples(workoutId, samples).catch(() => undefined);
    return samples;
  }

  protected override async removeFromPhone(workouts: WorkoutSession[]): Promise<void> {
    await super.removeFromPhone(workouts);
    for (const workout of workouts) await this.samples.remove(workout.id);
  }

  private async uploadWorkout(workout: WorkoutSession): Promise<void> {
    const samples = (await this.samples.read(workout.id)) ?? [];
    await this.api.post('/sessions', {
      body: { ...workout, samples },
      timeoutMs: Math.max(REQUEST_TIMEOUT_MS, samples.length * UPLOAD_TIMEOUT_MS_PER_SAMPLE),
    });
  }

  private async cacheSamples(workoutId: string, samples: Sample[]): Promise<void> {
    await this.samples.write(workoutId, samples);
    await this.evictSamples();
  }

  /** Drops older samples that the server has and no observer needs. */
  private async evictSamples(): Promise<void> {
    const workoutIds = await this.samples.listWorkoutIds();
    for (const id of workoutIds.slice(0, -CACHED_SAMPLES_WORKOUT_COUNT)) {
      const needs = await Promise.all(
        this.observers.map((observer) => observer.needsSamples?.(id)),
      );
      if (!this.uploads.hasPending(id) && !needs.includes(true)) await this.samples.remove(id);
    }
  }
}
