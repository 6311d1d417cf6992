import type { KeyValueStorage } from '@/services/keyValueStorage';

/** JSON values under one key prefix. */
export class JsonStorage {
  constructor(
    private readonly backend: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  /** Returns the storage for the keys under `name/`. */
  createScope(name: string): JsonStorage {
    return new JsonStorage(this.backend, `${this.prefix}${name}/`);
  }

  /** Returns null for a missing key. Rejects when the value is unreadable or is not JSON. */
  async readOrThrow<Value>(key: string): Promise<Value | null> {
    const text = await this.backend.getItem(this.prefix + key);
    return text === null ? null : (JSON.parse(text) as Value);
  }

  /** Returns null for a missing or unreadable value, so that one bad record hides no other. */
  read<Value>(key: string): Promise<Value | null> {
    return this.readOrThrow<Value>(key).catch(() => null);
  }

  /** Returns one entry per key, in order, by the rules of `read`. */
  readMany<Value>(keys: string[]): Promise<(Value | null)[]> {
    return Promise.all(keys.map((key) => this.read<Value>(key)));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async writeMany(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    await this.backend.multiSet(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  async remove(...keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.backend.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Scans the whole database: use it for recovery and deletion, not at launch. */
  async listKeys(): Promise<string[]> {
    const keys = await this.backend.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async clear(): Promise<void> {
    await this.remove(...(await this.listKeys()));
  }
}

const FORMAT_VERSION = 1;

/** Returns the root of everything that the app stores on the phone. */
export function createRootStorage(backend: KeyValueStorage): JsonStorage {
  return new JsonStorage(backend, `v${FORMAT_VERSION}/`);
}
