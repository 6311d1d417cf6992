import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { EnrollmentUpload, Plan } from '@/api/types';
import type { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';
import type { UploadChannel, UploadQueue } from '@/sync/UploadQueue';

import { LinkedWorkoutIndex } from './LinkedWorkoutIndex';
import {
  buildEnrollment,
  buildSchedule,
  isScheduleComplete,
  type PlanProgress,
} from './planSchedule';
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
  /** Null until the member joins a plan. */
  progress: PlanProgress | null;
}

/** The member's latest enrollment. A change on this phone wins until the server has accepted it. */
export class EnrollmentRepository {
  readonly store = createStore<EnrollmentStoreState>(() => ({ progress: null }));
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
      onSaved: (workout) => this.applyChange(() => this.index.add([workout])),
      onRestored: (restoredWorkouts) => this.applyChange(() => this.index.add(restoredWorkouts)),
      onRemoving: (workout) => this.applyChange(() => this.index.remove(workout)),
    });
  }

  async load(): Promise<void> {
    const { calendar, storage } = this.dependencies;
    this.unsubscribeFromCalendar = calendar.store.subscribe(() => void this.applyChange());
    this.enrollment = await storage.read<EnrollmentUpload>(ENROLLMENT_KEY);
    await this.applyChange();
  }

  /** Leaves any active plan, and starts `plan` on the next training date. */
  join(plan: Plan): Promise<void> {
    const { calendar, generateId } = this.dependencies;
    return this.applyChange(async () => {
      await this.endEnrollment('abandoned');
      await this.save(buildEnrollment(generateId(), plan, calendar.today));
    });
  }

  leave(): Promise<void> {
    return this.applyChange(() => this.endEnrollment('abandoned'));
  }

  async refresh(): Promise<void> {
    const enrollmentBefore = this.enrollment;
    if (this.hasPendingUpload()) return;
    const enrollments = await this.dependencies.api.get('/enrollments');
    const latest = enrollments.find(({ state }) => state === 'active') ?? enrollments[0];
    if (!latest || this.isDisposed) return;
    await this.applyChange(async () => {
      if (this.enrollment !== enrollmentBefore) return;
      // `doneDays` is derived from this phone's workouts, which include those not yet uploaded.
      const { doneDays, ...enrollment } = latest;
      await this.writeEnrollment(enrollment);
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribeFromCalendar?.();
  }

  /** Runs `change`, completes the enrollment if it is due, and publishes the result. */
  private applyChange(change?: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      await change?.();
      const progress = await this.readProgress();
      const { today } = this.dependencies.calendar;
      if (progress && isScheduleComplete(buildSchedule(progress, today))) {
        // A failed write must not fail a launch or a workout's save; the next change repeats it.
        await this.endEnrollment('completed').catch(() => undefined);
      }
      this.store.setState({ progress: await this.readProgress() });
    });
  }

  private async readProgress(): Promise<PlanProgress | null> {
    const { enrollment } = this;
    return enrollment && { enrollment, linkedWorkouts: await this.index.list(enrollment.id) };
  }

  private async endEnrollment(state: 'abandoned' | 'completed'): Promise<void> {
    if (this.enrollment?.state === 'active') await this.save({ ...this.enrollment, state });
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
