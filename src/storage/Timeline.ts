import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from './JsonStorage';
import { TimelineIndex } from './TimelineIndex';

const PAGE_SIZE = 30;

interface TimelineState<Item> {
  /** The pages loaded so far, newest first. */
  items: Item[];
  hasMore: boolean;
}

/** Dated records, one key each. Launching and writing cost the same at any history size. */
export class Timeline<Item extends { id: string }> {
  readonly store = createStore<TimelineState<Item>>(() => ({ items: [], hasMore: false }));
  private readonly records: JsonStorage;
  private readonly index: TimelineIndex;
  private readonly runExclusively = pLimit(1);
  private loadedCount = PAGE_SIZE;

  /** `storage` must be a scope of the timeline's own. A record's time must never change. */
  constructor(
    storage: JsonStorage,
    private readonly getTimeMs: (item: Item) => number,
  ) {
    this.records = storage.createScope('records');
    this.index = new TimelineIndex(storage.createScope('index'), async () => {
      const items = await this.getMany(await this.records.listKeys());
      return items.map((item) => this.createEntry(item));
    });
  }

  load(): Promise<void> {
    return this.runExclusively(() => this.publishPages());
  }

  loadMore(): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.store.getState().hasMore) return;
      this.loadedCount += PAGE_SIZE;
      await this.publishPages();
    });
  }

  get(id: string): Promise<Item | null> {
    return this.records.read<Item>(id);
  }

  /** Returns the records that exist and are readable, in the order of `ids`. */
  async getMany(ids: string[]): Promise<Item[]> {
    return (await this.records.readMany<Item>(ids)).filter((item) => item !== null);
  }

  /** Returns the records at or after `sinceMs`, newest first. */
  listSince(sinceMs: number): Promise<Item[]> {
    return this.runExclusively(async () => this.getMany(await this.index.listIds({ sinceMs })));
  }

  /** Reads the whole history, newest first. */
  listAll(): Promise<Item[]> {
    return this.listSince(-Infinity);
  }

  put(items: Item[]): Promise<void> {
    return this.runExclusively(async () => {
      // An index entry without its record is skipped; a record without its entry would be lost.
      await this.index.add(items.map((item) => this.createEntry(item)));
      await this.records.writeMany(items.map((item) => [item.id, item]));
      await this.publishPages(items);
    });
  }

  erase(items: Item[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.index.remove(items.map((item) => this.createEntry(item)));
      await this.records.remove(...items.map((item) => item.id));
      await this.publishPages();
    });
  }

  private createEntry(item: Item): { id: string; timeMs: number } {
    return { id: item.id, timeMs: this.getTimeMs(item) };
  }

  /** Reads only the records that are neither published already nor in `writtenItems`. */
  private async publishPages(writtenItems: Item[] = []): Promise<void> {
    const ids = await this.index.listIds({ limit: this.loadedCount + 1 });
    const pageIds = ids.slice(0, this.loadedCount);
    const itemsById = new Map(
      [...this.store.getState().items, ...writtenItems].map((item) => [item.id, item]),
    );
    for (const item of await this.getMany(pageIds.filter((id) => !itemsById.has(id)))) {
      itemsById.set(item.id, item);
    }
    this.store.setState({
      items: pageIds.flatMap((id) => itemsById.get(id) ?? []),
      hasMore: ids.length > this.loadedCount,
    });
  }
}
