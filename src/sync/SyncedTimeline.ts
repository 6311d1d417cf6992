import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '@/storage/JsonStorage';
import { Timeline } from '@/storage/Timeline';

import type { UploadChannel, UploadQueue } from './UploadQueue';

const REVISION_KEY = 'revision';

interface Changes<Item> {
  items: Item[];
  deletedIds: string[];
  revision: number;
  hasMore: boolean;
}

interface SyncOptions<Item> {
  /** Names the records in the upload queue. */
  kind: string;
  storage: JsonStorage;
  uploadQueue: UploadQueue;
  getTimeMs: (item: Item) => number;
  sendItem: (item: Item) => Promise<unknown>;
  sendDeletion: (id: string) => Promise<unknown>;
  fetchChanges: (afterRevision: number) => Promise<Changes<Item>>;
}

/** Each call is awaited, so an observer can store its own state before the caller continues. */
export interface TimelineObserver<Item> {
  /** A record is being added on this phone. A save that is repeated after a crash calls it again. */
  onSaved?(item: Item): Promise<void>;
  /** Records arrived from the server. They can include ones that this phone already has. */
  onRestored?(items: Item[]): Promise<void>;
  /** A record is about to be deleted, here or because the server reported its deletion. */
  onRemoving?(item: Item): Promise<void>;
}

export interface RestoreState {
  /** False until this phone has read the server's history to its end once. */
  isRestored: boolean;
  /** The failure of the latest refresh, or null. */
  error: unknown;
}

/** Immutable records that are saved on the phone first, uploaded, and restored from the server. */
export class SyncedTimeline<
  Item extends { id: string },
  Observer extends TimelineObserver<Item> = TimelineObserver<Item>,
> extends Timeline<Item> {
  readonly restoreStore = createStore<RestoreState>(() => ({ isRestored: false, error: null }));
  protected readonly observers: Observer[] = [];
  /** A null payload is a deletion. */
  protected readonly uploads: UploadChannel<Item | null>;
  private readonly runRefresh = pLimit(1);
  /** Keeps the steps of one change apart from those of another. Never held during a request. */
  private readonly runChange = pLimit(1);
  /** A response that the server built before a deletion can arrive after it was uploaded. */
  private readonly removedIds = new Set<string>();
  private revision = 0;
  private isDisposed = false;

  constructor(private readonly options: SyncOptions<Item>) {
    super(options.storage, options.getTimeMs);
    this.uploads = options.uploadQueue.defineKind(options.kind, (item: Item | null, id) =>
      item ? options.sendItem(item) : options.sendDeletion(id),
    );
  }

  override async load(): Promise<void> {
    const revision = await this.options.storage.read<number>(REVISION_KEY);
    this.revision = revision ?? 0;
    this.restoreStore.setState({ isRestored: revision !== null });
    await super.load();
  }

  addObserver(observer: Observer): void {
    this.observers.push(observer);
  }

  /** The upload is stored first, and serves as the write-ahead log for the remaining steps. */
  add(item: Item): Promise<void> {
    return this.runChange(async () => {
      await this.uploads.enqueue(item.id, item);
      await this.addToPhone(item);
    });
  }

  remove(item: Item): Promise<void> {
    return this.runChange(async () => {
      await this.uploads.enqueue(item.id, null);
      await this.removeFromPhone([item]);
    });
  }

  /** Applies the server's changes. A failure is published in `restoreStore`, not thrown. */
  refresh(): Promise<void> {
    return this.runRefresh(async () => {
      try {
        await this.runChange(() => this.completeInterruptedWrites());
        await this.pullChanges();
        this.restoreStore.setState({ isRestored: true, error: null });
      } catch (error) {
        this.restoreStore.setState({ error });
      }
    });
  }

  dispose(): void {
    this.isDisposed = true;
  }

  protected async removeFromPhone(items: Item[]): Promise<void> {
    for (const item of items) {
      this.removedIds.add(item.id);
      for (const observer of this.observers) await observer.onRemoving?.(item);
    }
    await this.erase(items);
  }

  /** The record is written last, so that its presence proves that every observer has seen it. */
  private async addToPhone(item: Item): Promise<void> {
    for (const observer of this.observers) await observer.onSaved?.(item);
    await this.put([item]);
  }

  /** Finishes each `add` and `remove` that was interrupted after its upload was stored. */
  private async completeInterruptedWrites(): Promise<void> {
    const operations = this.uploads.listPending();
    const storedItems = await this.getMany(operations.map(({ recordId }) => recordId));
    for (const { recordId, payload } of operations) {
      const storedItem = storedItems.find((item) => item.id === recordId);
      if (!payload) this.removedIds.add(recordId);
      if (payload && !storedItem) await this.addToPhone(payload);
      if (!payload && storedItem) await this.removeFromPhone([storedItem]);
    }
  }

  private async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const changes = await this.options.fetchChanges(this.revision);
      if (this.isDisposed) return;
      if (changes.revision < this.revision) await this.uploadMissingItems();
      await this.runChange(() => this.applyChanges(changes));
      await this.options.storage.write(REVISION_KEY, changes.revision);
      this.revision = changes.revision;
      hasMore = changes.hasMore;
    }
  }

  /** A revision falls only when the server was restored from a backup, which lacks later records. */
  private async uploadMissingItems(): Promise<void> {
    const serverIds = new Set<string>();
    let changes: Changes<Item> | undefined;
    do {
      changes = await this.options.fetchChanges(changes?.revision ?? 0);
      changes.items.forEach((item) => serverIds.add(item.id));
      changes.deletedIds.forEach((id) => serverIds.add(id));
    } while (changes.hasMore);
    await this.runChange(async () => {
      for (const item of await this.listAll()) {
        if (serverIds.has(item.id) || this.uploads.hasPending(item.id)) continue;
        await this.uploads.enqueue(item.id, item);
      }
    });
  }

  /** Idempotent, because a crash before the revision is stored repeats the page. */
  private async applyChanges({ items, deletedIds }: Changes<Item>): Promise<void> {
    const restoredItems = items.filter(
      ({ id }) => !this.uploads.hasPending(id) && !this.removedIds.has(id),
    );
    if (restoredItems.length > 0) {
      await this.put(restoredItems);
      for (const observer of this.observers) await observer.onRestored?.(restoredItems);
    }
    const deletedItems = await this.getMany(deletedIds);
    if (deletedItems.length > 0) await this.removeFromPhone(deletedItems);
  }
}
