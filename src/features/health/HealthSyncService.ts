import { createStore } from 'zustand/vanilla';

import type { BodyRecord, WorkoutSession } from '@/api/types';
import type { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import { isCategoryGranted, type HealthAccess, type HealthCategory } from '@/services/healthStore';
import type { Services } from '@/services/services';
import type { JsonStorage } from '@/storage/JsonStorage';

import { HealthBackfill } from './HealthBackfill';
import { describeBackfillResult, describeFailure, describeSuccess } from './healthMessages';
import { buildHealthWeighIn, buildHealthWorkout } from './healthRecords';
import { HealthSyncQueue } from './HealthSyncQueue';

interface AccessState {
  /** The latest answer of the OS; null until the first one arrives. */
  access: HealthAccess | null;
  hasAccessError: boolean;
}

/** Keeps the member's workouts and weigh-ins in the phone's health store, exactly once each. */
export class HealthSyncService {
  readonly store = createStore<AccessState>(() => ({ access: null, hasAccessError: false }));
  readonly workouts: HealthSyncQueue<WorkoutSession>;
  /** Observes the body records. */
  readonly weighIns: HealthSyncQueue<BodyRecord>;
  readonly backfill: HealthBackfill<WorkoutSession>;

  constructor(
    private readonly storage: JsonStorage,
    private readonly services: Pick<Services, 'clock' | 'healthStore' | 'snackbar'>,
    workoutRepository: Pick<WorkoutRepository, 'addObserver' | 'getSamples' | 'listAll'>,
  ) {
    const { clock, healthStore, snackbar } = services;
    this.workouts = this.createQueue('workouts', async (workout: WorkoutSession) => {
      const samples = await workoutRepository.getSamples(workout.id);
      await healthStore.writeWorkout(buildHealthWorkout(workout, samples, clock.getTimeMs()));
    });
    this.weighIns = this.createQueue('weighIns', async (weighIn: BodyRecord) => {
      await healthStore.writeWeighIn(buildHealthWeighIn(weighIn, clock.getTimeMs()));
    });
    this.backfill = new HealthBackfill({
      storage: storage.createScope('backfill'),
      queue: this.workouts,
      listItems: () => workoutRepository.listAll(),
      isSyncOn: () => this.isSyncOn('workouts'),
      onFinished: (progress) =>
        snackbar.show({ text: describeBackfillResult(progress, healthStore.name) }),
    });
    workoutRepository.addObserver({
      onSaved: (workout) => this.workouts.onSaved(workout),
      onRemoving: (workout) => this.workouts.onRemoving(workout),
      needsSamples: (id) => this.workouts.storage.findTask(id)?.action === 'write',
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.workouts.storage.load(), this.weighIns.storage.load()]);
  }

  /** Rechecks permission and resumes unfinished work. It never shows a permission dialog. */
  async refresh(): Promise<void> {
    await Promise.allSettled([
      this.refreshAccess().then(() => this.backfill.resume()),
      this.workouts.runner.resumeDeferredTasks(),
      this.weighIns.runner.resumeDeferredTasks(),
    ]);
  }

  /** Asks for permission. After a refusal nothing is written until the member grants it. */
  async connect(category: HealthCategory): Promise<void> {
    await this.services.healthStore.requestPermissions(category);
    await this.refreshAccess();
    await this[category].turnOn();
  }

  dispose(): void {
    this.backfill.suspend();
    this.workouts.runner.dispose();
    this.weighIns.runner.dispose();
  }

  private isSyncOn(category: HealthCategory): boolean {
    const { access } = this.store.getState();
    return this[category].isTurnedOn() && access !== null && isCategoryGranted(access, category);
  }

  private async refreshAccess(): Promise<HealthAccess> {
    try {
      const access = await this.services.healthStore.getAccess();
      this.store.setState({ access, hasAccessError: false });
      return access;
    } catch (error) {
      this.store.setState({ hasAccessError: true });
      throw error;
    }
  }

  private createQueue<Item extends { id: string }>(
    category: HealthCategory,
    writeItem: (item: Item) => Promise<void>,
  ): HealthSyncQueue<Item> {
    const { clock, healthStore, snackbar } = this.services;
    return new HealthSyncQueue(this.storage.createScope(category), clock, {
      checkPermission: async () => isCategoryGranted(await this.refreshAccess(), category),
      writeItem,
      deleteItem: (id) => healthStore.deleteRecord(category, id),
      onSucceeded: ({ action, isBackfill }) => {
        if (action === 'delete' || isBackfill) return;
        snackbar.show({ text: describeSuccess(category, healthStore.name) });
      },
      onFailed: ({ id, action, isBackfill }) => {
        if (isBackfill) return;
        snackbar.show({
          text: describeFailure(category, action, healthStore.name),
          action: { label: 'Retry', onPress: () => void this[category].retry(id) },
        });
      },
    });
  }
}
