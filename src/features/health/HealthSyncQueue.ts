import type { Clock } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';
import type { TimelineObserver } from '@/sync/SyncedTimeline';

import { getRecordStatus, type RecordSyncStatus } from './healthStatus';
import { HealthSyncStorage, type HealthTask } from './HealthSyncStorage';
import { createTask, HealthTaskRunner, type HealthTaskHandlers } from './HealthTaskRunner';

/** Mirrors the records of one category to the health store. Its methods resolve once durable. */
export class HealthSyncQueue<Item extends { id: string }> implements TimelineObserver<Item> {
  readonly storage: HealthSyncStorage<Item>;
  readonly runner: HealthTaskRunner<Item>;
  /** Keeps a running backfill from writing a record that was deleted after it was listed. */
  private readonly removedIds = new Set<string>();

  constructor(storage: JsonStorage, clock: Clock, handlers: HealthTaskHandlers<Item>) {
    this.storage = new HealthSyncStorage(storage);
    this.runner = new HealthTaskRunner(this.storage, clock, handlers);
  }

  async onSaved(item: Item): Promise<void> {
    await this.enqueueWrite(item);
  }

  /** Also covers records that this installation never wrote: an earlier one may have. */
  async onRemoving(item: Item): Promise<void> {
    this.removedIds.add(item.id);
    await this.enqueueTask(createTask(item, 'delete'));
  }

  /** Does nothing while sync is off, or for a record that is queued or complete. */
  async enqueueWrite(item: Item, { isBackfill = false } = {}): Promise<void> {
    const status = await this.getStatus(item.id);
    if (status === 'off' && this.isTurnedOn() && !this.removedIds.has(item.id)) {
      await this.enqueueTask(createTask(item, 'write', isBackfill));
    }
  }

  async retry(id: string): Promise<void> {
    const task = this.storage.findTask(id);
    if (task && (await this.storage.replaceTask(task, createTask(task.item, task.action)))) {
      this.runner.startTask(id);
    }
  }

  async turnOn(): Promise<void> {
    await this.storage.updateSettings({ preference: 'on' });
    void this.runner.resumeDeferredTasks();
  }

  /** Complete records stay in the store. The runner drops each unfinished write that it is given. */
  async turnOff(): Promise<void> {
    await this.storage.updateSettings({ preference: 'off' });
    for (const task of this.storage.store.getState().tasks) {
      if (task.action === 'write') await this.retry(task.id);
    }
  }

  isTurnedOn(): boolean {
    return this.storage.store.getState().settings.preference === 'on';
  }

  async getStatus(id: string): Promise<RecordSyncStatus> {
    await this.storage.loadCopy(id);
    return getRecordStatus(this.storage.store.getState(), id) ?? 'off';
  }

  /** Resolves with the record's first status that is not `pending`. */
  async waitUntilSettled(id: string): Promise<RecordSyncStatus> {
    const { store } = this.storage;
    const isPending = (): boolean => getRecordStatus(store.getState(), id) === 'pending';
    if (isPending()) {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(() => {
          if (isPending()) return;
          unsubscribe();
          resolve();
        });
      });
    }
    return this.getStatus(id);
  }

  /** Returns the items that are neither complete nor listed as failed. */
  async filterUnsynced(items: Item[]): Promise<Item[]> {
    const copies = await this.storage.readCopies(items.map((item) => item.id));
    return items.filter(
      (item, index) => copies[index] !== 'complete' && !this.storage.findTask(item.id)?.isFailed,
    );
  }

  private async enqueueTask(task: HealthTask<Item>): Promise<void> {
    await this.storage.putTask(task);
    this.runner.startTask(task.id);
  }
}
