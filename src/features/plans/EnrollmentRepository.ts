import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { EnrollmentUpload, Plan, WorkoutSession } from '@/api/types';
import type { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';
import type { UploadChannel, UploadQueue } from '@/sync/UploadQueue';

import { LinkedWorkoutIndex } from './LinkedWorkoutIndex';
import { buildEnrollment, deriveState, type PlanProgress } from './planSchedule';
import type { TrainingCalendar } from './TrainingCalendar';

const ENROLLMENT_KEY = 'latest';

interface EnrollmentDependencies {
  api: ApiClient;
  calendar: TrainingCalendar;
  generateId: () => string;
  storage: JsonStorage;
  uploadQueue: UploadQueue;
  workouts: WorkoutRepository;
}

interface EnrollmentStoreState {
  /** Null until the member joins a plan. Its `state` is derived; see `deriveState`. */
  progress: PlanProgress | null;
  /** True once the server has reported no enrollments. Until then, a null `progress` is unknown. */
  isConfirmedEmpty: boolean;
}

/** The member's latest enrollment. A change on this phone wins until the server has accepted it. */
export class EnrollmentRepository {
  readonly store = createStore<EnrollmentStoreState>(() => ({
    progress: null,
    isConfirmedEmpty: false,
  }));
  private readonly index: LinkedWorkoutIndex;
  private readonly uploads: UploadChannel<EnrollmentUpload>;
  private readonly runExclusively = pLimit(1);
  private enrollment: EnrollmentUpload | null = null;
  private unsubscribeFromCalendar: Cancel | undefined;
  private isDisposed = false;

  constructor(private readonly dependencies: EnrollmentDependencies) {
    const { api, storage, uploadQueue, workouts } = dependencies;
    this.index = new LinkedWorkoutIndex(storage.createScope('linkedWorkouts'));
    this.uploads = uploadQueue.defineKind('enrollment', (body: EnrollmentUpload) =>
      api.post('/enrollments', { body }),
    );
    workouts.addObserver({
      onSaved: (workout) => this.linkWorkout(workout),
      onRestored: (restoredWorkouts) => this.applyChange(() => this.index.add(restoredWorkouts)),
      onRemoving: (workout) => this.applyChange(() => this.index.remove(workout)),
    });
  }

  async load(): Promise<void> {
    const { calendar, storage } = this.dependencies;
    this.unsubscribeFromCalendar = calendar.store.subscribe(() => {
      // After a failed read, the next refresh publishes the progress.
      this.applyChange().catch(() => undefined);
    });
    this.enrollment = await storage.read<EnrollmentUpload>(ENROLLMENT_KEY);
    await this.applyChange();
  }

  /** Leaves any other active plan, and starts `plan` on the next training date. */
  join(plan: Plan): Promise<void> {
    const { calendar, generateId } = this.dependencies;
    return this.applyChange(async () => {
      const current = (await this.readProgress())?.enrollment;
      if (current?.state === 'active' && current.planId === plan.id) return;
      await this.saveCompletion();
      await this.abandonEnrollment();
      await this.save(buildEnrollment(generateId(), plan, calendar.today));
    });
  }

  leave(): Promise<void> {
    return this.applyChange(() => this.abandonEnrollment());
  }

  async refresh(): Promise<void> {
    // Without its workouts, a restored enrollment would show its done days as missed.
    if (!(await this.restoreWorkouts()) || this.hasPendingUpload()) return;
    const enrollmentBefore = this.enrollment;
    const enrollments = await this.dependencies.api.get('/enrollments');
    const latest = enrollments.find(({ state }) => state === 'active') ?? enrollments[0];
    this.store.setState({ isConfirmedEmpty: !latest });
    if (!latest || this.isDisposed) return;
    // `doneDays` is derived from this phone's workouts, which include those not yet uploaded.
    const { doneDays, ...enrollment } = latest;
    // The server keeps `completed` for an enrollment that was reopened and then abandoned.
    if (enrollmentBefore?.id === latest.id && enrollmentBefore.state === 'abandoned') return;
    await this.applyChange(async () => {
      if (this.enrollment !== enrollmentBefore) return;
      await this.writeEnrollment(enrollment);
      await this.saveCompletion();
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribeFromCalendar?.();
  }

  private async linkWorkout(workout: WorkoutSession): Promise<void> {
    if (!workout.enrollmentId) return;
    await this.applyChange(async () => {
      await this.index.add([workout]);
      // A failed write must not fail the workout's save; the next refresh repeats it.
      await this.saveCompletion().catch(() => undefined);
    });
  }

  /** Runs `change` and publishes the result. */
  private applyChange(change?: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      try {
        await change?.();
      } finally {
        this.store.setState({ progress: await this.readProgress() });
      }
    });
  }

  private async readProgress(): Promise<PlanProgress | null> {
    const { enrollment } = this;
    if (!enrollment) return null;
    const linkedWorkouts = await this.index.list(enrollment.id);
    const state = deriveState({ enrollment, linkedWorkouts }, this.dependencies.calendar.today);
    return { enrollment: { ...enrollment, state }, linkedWorkouts };
  }

  /** Resolves to false if this phone still lacks part of the member's history. */
  private async restoreWorkouts(): Promise<boolean> {
    const { workouts } = this.dependencies;
    if (!workouts.restoreStore.getState().isRestored) await workouts.refresh();
    return workouts.restoreStore.getState().isRestored;
  }

  /** Not called for a change of date alone, because another phone may have left the plan. */
  private async saveCompletion(): Promise<void> {
    const current = (await this.readProgress())?.enrollment;
    if (current?.state === 'completed' && this.enrollment?.state === 'active') {
      await this.save(current);
    }
  }

  private async abandonEnrollment(): Promise<void> {
    const current = (await this.readProgress())?.enrollment;
    if (current?.state === 'active') await this.save({ ...current, state: 'abandoned' });
  }

  private async save(enrollment: EnrollmentUpload): Promise<void> {
    await this.uploads.enqueue(enrollment.id, enrollment);
    await this.writeEnrollment(enrollment);
  }

  private async writeEnrollment(enrollment: EnrollmentUpload): Promise<void> {
    await this.dependencies.storage.write(ENROLLMENT_KEY, enrollment);
    this.enrollment = enrollment;
  }

  private hasPendingUpload(): boolean {
    return this.enrollment !== null && this.uploads.hasPending(this.enrollment.id);
  }
}
