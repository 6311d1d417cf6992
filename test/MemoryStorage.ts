import type { KeyValueStorage } from '@/services/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  /** While true, every write and removal rejects, as on a full disk. */
  isFailingWrites = false;
  readCount = 0;
  writtenByteCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    this.readCount += 1;
    return this.values.get(key) ?? null;
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    this.assertWritable();
    for (const [key, value] of entries) {
      this.writtenByteCount += key.length + value.length;
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach((key) => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  /** Returns the contents that the next launch would find if the process were killed now. */
  clone(): MemoryStorage {
    return new MemoryStorage(new Map(this.values));
  }

  private assertWritable(): void {
    if (this.isFailingWrites) throw new Error('database or disk is full');
  }
}
