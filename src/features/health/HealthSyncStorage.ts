import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '@/storage/JsonStorage';
import { RecordTable } from '@/storage/RecordTable';

const SETTINGS_KEY = 'settings';

/** Unfinished work for one record. A newer task for the same id replaces it. */
export interface HealthTask<Item> {
  id: string;
  item: Item;
  action: 'write' | 'delete';
  /** Attempts that were started, including ones that the process did not survive. */
  attemptCount: number;
  isFailed: boolean;
  /** A backfill reports its outcome once, not per record. */
  isBackfill: boolean;
}

/** What the health store holds of a record. `partial`: anything from nothing to all of it. */
export type StoredCopy = 'none' | 'partial' | 'complete';

export interface HealthSettings {
  /** The member's choice. The OS permission is separate and can change at any time. */
  preference: 'undecided' | 'on' | 'off';
  lastSyncedAtMs: number | null;
}

export interface HealthSyncState<Item> {
  settings: HealthSettings;
  tasks: HealthTask<Item>[];
  /** Only the ids that were loaded or written since launch. */
  copies: Partial<Record<string, StoredCopy>>;
}

/**
 * The durable state of one category. A launch reads the settings and the unfinished tasks; a
 * finished record costs one key, which is read on demand.
 */
export class HealthSyncStorage<Item> {
  readonly store = createStore<HealthSyncState<Item>>(() => ({
    settings: { preference: 'undecided', lastSyncedAtMs: null },
    tasks: [],
    copies: {},
  }));
  private readonly tasks: RecordTable<HealthTask<Item>>;
  private readonly copies: JsonStorage;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly storage: JsonStorage) {
    this.tasks = new RecordTable(storage.createScope('tasks'));
    this.copies = storage.createScope('copies');
  }

  async load(): Promise<void> {
    const settings = await this.storage.read<HealthSettings>(SETTINGS_KEY);
    this.store.setState({ tasks: await this.tasks.list(), ...(settings && { settings }) });
  }

  updateSettings(changes: Partial<HealthSettings>): Promise<void> {
    return this.runExclusively(async () => {
      const settings = { ...this.store.getState().settings, ...changes };
      await this.storage.write(SETTINGS_KEY, settings);
      this.store.setState({ settings });
    });
  }

  findTask(id: string): HealthTask<Item> | undefined {
    return this.store.getState().tasks.find((task) => task.id === id);
  }

  putTask(task: HealthTask<Item>): Promise<void> {
    return this.runExclusively(() => this.storeTask(task.id, task));
  }

  /** Compare-and-set: returns false, and changes nothing, if `current` was replaced meanwhile. */
  replaceTask(current: HealthTask<Item>, next: HealthTask<Item> | null): Promise<boolean> {
    return this.runExclusively(async () => {
      if (this.findTask(current.id) !== current) return false;
      await this.storeTask(current.id, next);
      return true;
    });
  }

  /** Reads one record's copy and publishes it in `store`. */
  loadCopy(id: string): Promise<StoredCopy> {
    return this.runExclusively(async () => {
      const copy = (await this.copies.read<StoredCopy>(id)) ?? 'none';
      this.publishCopy(id, copy);
      return copy;
    });
  }

  async readCopies(ids: string[]): Promise<StoredCopy[]> {
    return (await this.copies.readMany<StoredCopy>(ids)).map((copy) => copy ?? 'none');
  }

  writeCopy(id: string, copy: StoredCopy): Promise<void> {
    return this.runExclusively(async () => {
      await (copy === 'none' ? this.copies.remove(id) : this.copies.write(id, copy));
      this.publishCopy(id, copy);
    });
  }

  private async storeTask(id: string, task: HealthTask<Item> | null): Promise<void> {
    await (task ? this.tasks.put(task) : this.tasks.remove(id));
    this.store.setState(({ tasks }) => ({
      tasks: [...tasks.filter((other) => other.id !== id), ...(task ? [task] : [])],
    }));
  }

  private publishCopy(id: string, copy: StoredCopy): void {
    this.store.setState(({ copies }) => ({ copies: { ...copies, [id]: copy } }));
  }
}
