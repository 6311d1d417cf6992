const PAGE_SIZE = 500;

interface Changes<Item> {
  items: Item[];
  deletedIds: string[];
  revision: number;
  hasMore: boolean;
}

/** One member's immutable records, with tombstones and a change feed. */
export class ChangeLog<Item extends { id: string }> {
  /** A null item is a tombstone. Entries stay in revision order. */
  private readonly entries = new Map<string, { item: Item | null; revision: number }>();
  private revision = 0;

  list(): Item[] {
    return [...this.entries.values()].flatMap(({ item }) => item ?? []);
  }

  /** Ignores an id that was stored or deleted before. */
  add(...items: Item[]): void {
    for (const item of items) {
      if (!this.entries.has(item.id))
        this.entries.set(item.id, { item, revision: ++this.revision });
    }
  }

  remove(id: string): void {
    this.entries.delete(id);
    this.entries.set(id, { item: null, revision: ++this.revision });
  }

  /** A client that is ahead, as after a restore from a backup, starts over. */
  listChanges(clientRevision = 0): Changes<Item> {
    const afterRevision = clientRevision > this.revision ? 0 : clientRevision;
    const changes = [...this.entries].filter(([, entry]) => entry.revision > afterRevision);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      items: page.flatMap(([, { item }]) => item ?? []),
      deletedIds: page.flatMap(([id, { item }]) => (item ? [] : id)),
      revision: page.at(-1)?.[1].revision ?? afterRevision,
      hasMore: changes.length > PAGE_SIZE,
    };
  }
}
