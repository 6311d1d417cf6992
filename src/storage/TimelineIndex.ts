import type { JsonStorage } from './JsonStorage';

const MONTHS_KEY = 'months';

interface Entry {
  id: string;
  timeMs: number;
}

/** Returns the UTC month of `timeMs`, such as "2027-01". */
function getMonth(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 7);
}

function listMonths(entries: Entry[]): string[] {
  return [...new Set(entries.map((entry) => getMonth(entry.timeMs)))];
}

/** The ids of a Timeline in time order, under one key per month. Callers serialise access. */
export class TimelineIndex {
  /** `scanEntries` reads every record; it stands in for an index key that is unreadable. */
  constructor(
    private readonly storage: JsonStorage,
    private readonly scanEntries: () => Promise<Entry[]>,
  ) {}

  /** Returns ids newest first. */
  async listIds({ sinceMs = -Infinity, limit = Infinity }): Promise<string[]> {
    const ids: string[] = [];
    for (const month of await this.readMonths()) {
      for (const entry of await this.readEntries(month)) {
        if (entry.timeMs < sinceMs || ids.length === limit) return ids;
        ids.push(entry.id);
      }
    }
    return ids;
  }

  async add(entries: Entry[]): Promise<void> {
    const months = new Set([...(await this.readMonths()), ...listMonths(entries)]);
    await this.storage.write(MONTHS_KEY, [...months]);
    await this.replaceEntries(entries, entries);
  }

  remove(entries: Entry[]): Promise<void> {
    return this.replaceEntries(entries, []);
  }

  private async replaceEntries(oldEntries: Entry[], newEntries: Entry[]): Promise<void> {
    const oldIds = new Set(oldEntries.map((entry) => entry.id));
    for (const month of listMonths(oldEntries)) {
      await this.storage.write(month, [
        ...(await this.readEntries(month)).filter((entry) => !oldIds.has(entry.id)),
        ...newEntries.filter((entry) => getMonth(entry.timeMs) === month),
      ]);
    }
  }

  private async readMonths(): Promise<string[]> {
    const months = await this.storage
      .readOrThrow<string[]>(MONTHS_KEY)
      .catch(async () => listMonths(await this.scanEntries()));
    return (months ?? []).sort().reverse();
  }

  private async readEntries(month: string): Promise<Entry[]> {
    const entries = await this.storage.readOrThrow<Entry[]>(month).catch(async () => {
      return (await this.scanEntries()).filter((entry) => getMonth(entry.timeMs) === month);
    });
    return (entries ?? []).sort((first, second) => second.timeMs - first.timeMs);
  }
}
