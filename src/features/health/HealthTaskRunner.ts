import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import type { Cancel, Clock } from '@/services/clock';
import { HealthStoreError } from '@/services/healthStore';

import type { HealthSyncStorage, HealthTask } from './HealthSyncStorage';

/** The delay after the first, second and third failed attempt. The fourth is the last. */
export const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
export const DEFERRAL_DELAY_MS = 60_000;

/** Why a pending task is not running. Only `backoff` follows a consumed attempt. */
export type WaitReason = 'backoff' | 'busy' | 'offline' | 'denied';

export interface HealthTaskHandlers<Item> {
  /** Asks the OS whether the category's required type may be written now. */
  checkPermission(): Promise<boolean>;
  writeItem(item: Item): Promise<void>;
  deleteItem(id: string): Promise<void>;
  onSucceeded(task: HealthTask<Item>): void;
  onFailed(task: HealthTask<Item>): void;
}

export function createTask<Item extends { id: string }>(
  item: Item,
  action: HealthTask<Item>['action'],
  isBackfill = false,
): HealthTask<Item> {
  return { id: item.id, item, action, attemptCount: 0, isFailed: false, isBackfill };
}

/**
 * Runs stored tasks one at a time, each at least once: a task is removed only after the health
 * store confirmed it. The store's writes are idempotent, which makes the result exactly one copy.
 */
export class HealthTaskRunner<Item extends { id: string }> {
  readonly waits = createStore<Partial<Record<string, WaitReason>>>(() => ({}));
  private readonly timers = new Map<string, Cancel>();
  private readonly runExclusively = pLimit(1);
  private isDisposed = false;

  constructor(
    private readonly storage: HealthSyncStorage<Item>,
    private readonly clock: Clock,
    private readonly handlers: HealthTaskHandlers<Item>,
  ) {}

  /** Runs every task that is due. Never rejects. */
  runDueTasks(): Promise<void> {
    return this.runExclusively(async () => {
      for (let task = this.findDueTask(); task; task = this.findDueTask()) {
        const { id } = task;
        // Only the phone's own storage can reject here, as on a full disk.
        await this.runTask(task).catch(() => this.startWait(id, 'busy', DEFERRAL_DELAY_MS));
      }
    });
  }

  /** Ends every wait except backoff, so that switching apps does not use up the retries. */
  resumeDeferredTasks(): Promise<void> {
    for (const [id, reason] of Object.entries(this.waits.getState())) {
      if (reason !== 'backoff') this.endWait(id);
    }
    return this.runDueTasks();
  }

  /** Runs the task for `id` without waiting, because it is new or was retried by hand. */
  startTask(id: string): void {
    this.endWait(id);
    void this.runDueTasks();
  }

  dispose(): void {
    this.isDisposed = true;
    this.timers.forEach((cancel) => cancel());
  }

  private findDueTask(): HealthTask<Item> | undefined {
    if (this.isDisposed) return undefined;
    const waits = this.waits.getState();
    return this.storage.store.getState().tasks.find((task) => !task.isFailed && !waits[task.id]);
  }

  private async runTask(task: HealthTask<Item>): Promise<void> {
    const isTurnedOn = this.storage.store.getState().settings.preference === 'on';
    if ((task.action === 'write' && !isTurnedOn) || !(await this.isPermitted())) {
      return this.abandonTask(task);
    }
    if (!hasAttemptsLeft(task)) return this.failTask(task);

    // Counted in advance, so that a call that crashes the app cannot do so at every launch.
    const attempt = { ...task, attemptCount: task.attemptCount + 1 };
    if (!(await this.storage.replaceTask(task, attempt))) return;
    if (task.action === 'write') await this.storage.writeCopy(task.id, 'partial');

    const [result] = await Promise.allSettled([
      task.action === 'write'
        ? this.handlers.writeItem(task.item)
        : this.handlers.deleteItem(task.id),
    ]);
    if (this.isDisposed) return;
    if (result.status === 'fulfilled') await this.completeTask(attempt);
    else await this.handleError(attempt, result.reason);
  }

  /** When the check itself fails, the attempt goes ahead and reports the cause. */
  private isPermitted(): Promise<boolean> {
    return this.handlers.checkPermission().catch(() => true);
  }

  private async completeTask(task: HealthTask<Item>): Promise<void> {
    await this.storage.writeCopy(task.id, task.action === 'write' ? 'complete' : 'none');
    await this.storage.updateSettings({ lastSyncedAtMs: this.clock.getTimeMs() });
    if (await this.storage.replaceTask(task, null)) this.handlers.onSucceeded(task);
  }

  private async handleError(task: HealthTask<Item>, error: unknown): Promise<void> {
    const deferralReason = getDeferralReason(error);
    const retryDelayMs = RETRY_DELAYS_MS[task.attemptCount - 1];
    if (deferralReason) {
      const refundedTask = { ...task, attemptCount: task.attemptCount - 1 };
      if (await this.storage.replaceTask(task, refundedTask)) {
        this.startWait(task.id, deferralReason, DEFERRAL_DELAY_MS);
      }
    } else if (!(await this.isPermitted())) {
      await this.abandonTask(task);
    } else if (retryDelayMs === undefined) {
      await this.failTask(task);
    } else if (this.storage.findTask(task.id) === task) {
      this.startWait(task.id, 'backoff', retryDelayMs);
    }
  }

  private async failTask(task: HealthTask<Item>): Promise<void> {
    if (await this.storage.replaceTask(task, { ...task, isFailed: true })) {
      this.handlers.onFailed(task);
    }
  }

  /** Sync is off or denied. Data that must leave the store keeps a task until it can. */
  private async abandonTask(task: HealthTask<Item>): Promise<void> {
    const copy = await this.storage.loadCopy(task.id);
    if (task.action === 'write') {
      const cleanupTask = copy === 'partial' ? createTask(task.item, 'delete') : null;
      await this.storage.replaceTask(task, cleanupTask);
    } else if (copy === 'none') {
      await this.storage.replaceTask(task, null);
    } else if (this.storage.findTask(task.id) === task) {
      // No timer: permission changes outside the app, and the return to it resumes the task.
      this.waits.setState({ [task.id]: 'denied' });
    }
  }

  private startWait(id: string, reason: WaitReason, delayMs: number): void {
    if (this.isDisposed) return;
    this.waits.setState({ [id]: reason });
    this.timers.set(
      id,
      this.clock.setTimeout(() => this.startTask(id), delayMs),
    );
  }

  private endWait(id: string): void {
    this.timers.get(id)?.();
    this.timers.delete(id);
    this.waits.setState(({ [id]: _endedWait, ...otherWaits }) => otherWaits, true);
  }
}

function hasAttemptsLeft(task: HealthTask<unknown>): boolean {
  return task.attemptCount <= RETRY_DELAYS_MS.length;
}

function getDeferralReason(error: unknown): WaitReason | null {
  if (error instanceof HealthStoreError && error.reason === 'busy') return 'busy';
  // Only a past workout whose samples have left the phone needs the server.
  if (error instanceof ApiError && !error.isPermanent) return 'offline';
  return null;
}
