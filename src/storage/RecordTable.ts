import pLimit from 'p-limit';

import type { JsonStorage } from './JsonStorage';

const INDEX_KEY = 'index';

/** A small set of records: one key per record, and an index of ids in insertion order. */
export class RecordTable<Item extends { id: string }> {
  private readonly records: JsonStorage;
  private readonly runExclusively = pLimit(1);

  /** `storage` must be a scope of the table's own. */
  constructor(private readonly storage: JsonStorage) {
    this.records = storage.createScope('records');
  }

  get(id: string): Promise<Item | null> {
    return this.records.read<Item>(id);
  }

  /** Returns the readable records in insertion order. */
  list(): Promise<Item[]> {
    return this.runExclusively(async () => {
      const items = await this.records.readMany<Item>(await this.readIds());
      return items.filter((item) => item !== null);
    });
  }

  put(...items: Item[]): Promise<void> {
    return this.runExclusively(async () => {
      const ids = new Set([...(await this.readIds()), ...items.map((item) => item.id)]);
      await this.storage.writeMany([
        ...items.map((item): [string, Item] => [`records/${item.id}`, item]),
        [INDEX_KEY, [...ids]],
      ]);
    });
  }

  remove(...ids: string[]): Promise<void> {
    return this.runExclusively(async () => {
      const remainingIds = (await this.readIds()).filter((id) => !ids.includes(id));
      await this.records.remove(...ids);
      await this.storage.write(INDEX_KEY, remainingIds);
    });
  }

  /** Falls back to a key scan when the index is unreadable; the next write repairs it. */
  private async readIds(): Promise<string[]> {
    try {
      return (await this.storage.readOrThrow<string[]>(INDEX_KEY)) ?? [];
    } catch {
      return this.records.listKeys();
    }
  }
}
