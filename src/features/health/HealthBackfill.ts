import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '@/storage/JsonStorage';

import type { HealthSyncQueue } from './HealthSyncQueue';

const IS_REQUESTED_KEY = 'isRequested';
/** A store that rejects everything must not turn the whole history into failed tasks. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface BackfillProgress {
  /** Null while the history is being read. */
  totalCount: number | null;
  addedCount: number;
  failedCount: number;
}

interface BackfillOptions<Item extends { id: string }> {
  storage: JsonStorage;
  queue: HealthSyncQueue<Item>;
  listItems(): Promise<Item[]>;
  /** Returns false once the category is turned off or its permission is revoked. */
  isSyncOn(): boolean;
  onFinished(progress: BackfillProgress): void;
}

/**
 * Feeds past records to the queue one at a time, so the stored queue stays small at any history
 * size. Only the request is stored: after a restart, it continues with what is still missing.
 */
export class HealthBackfill<Item extends { id: string }> {
  readonly store = createStore<{ progress: BackfillProgress | null }>(() => ({ progress: null }));
  private activeRun: symbol | null = null;

  constructor(private readonly options: BackfillOptions<Item>) {}

  async start(): Promise<void> {
    await this.options.storage.write(IS_REQUESTED_KEY, true);
    await this.resume();
  }

  /** Starts a run in the background if one was requested and none is active. */
  async resume(): Promise<void> {
    if (!(await this.options.storage.read<boolean>(IS_REQUESTED_KEY)) || this.activeRun) return;
    const run = Symbol('backfill');
    this.activeRun = run;
    // After a storage error the request is still stored, so the next refresh resumes it.
    this.addItems(run).catch(() => this.activeRun === run && this.suspend());
  }

  async stop(): Promise<void> {
    await this.options.storage.remove(IS_REQUESTED_KEY);
    this.suspend();
  }

  /** Ends the active run and keeps the request. */
  suspend(): void {
    this.activeRun = null;
    this.store.setState({ progress: null });
  }

  private async addItems(run: symbol): Promise<void> {
    const { queue, listItems, isSyncOn, onFinished } = this.options;
    const progress: BackfillProgress = { totalCount: null, addedCount: 0, failedCount: 0 };
    this.store.setState({ progress: { ...progress } });
    const items = await queue.filterUnsynced(await listItems());
    progress.totalCount = items.length;

    let consecutiveFailureCount = 0;
    for (const item of items) {
      if (this.activeRun !== run) return;
      if (!isSyncOn()) return this.stop();
      this.store.setState({ progress: { ...progress } });
      await queue.enqueueWrite(item, { isBackfill: true });
      const status = await queue.waitUntilSettled(item.id);
      if (status === 'done') progress.addedCount += 1;
      if (status === 'failed') progress.failedCount += 1;
      consecutiveFailureCount = status === 'failed' ? consecutiveFailureCount + 1 : 0;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
    if (this.activeRun !== run) return;
    await this.stop();
    if (isSyncOn()) onFinished(progress);
  }
}
