import type { KeyValueStorage } from '@/services/keyValueStorage';

/** JSON values under one key prefix. */
export class JsonStorage {
  private isDestroyed = false;

  constructor(
    private readonly backend: KeyValueStorage,
    private readonly prefix: string,
    private readonly parent?: JsonStorage,
  ) {}

  /** Returns the storage for the keys under `name/`. */
  createScope(name: string): JsonStorage {
    return new JsonStorage(this.backend, `${this.prefix}${name}/`, this);
  }

  /** Returns null for a missing key. Rejects when the value is unreadable or is not JSON. */
  async readOrThrow<Value>(key: string): Promise<Value | null> {
    const text = await this.backend.getItem(this.prefix + key);
    return text === null ? null : (JSON.parse(text) as Value);
  }

  /**
   * Returns null for a missing or corrupt value. A failed read rejects: it can be transient, and a
   * caller that took it for a missing value would overwrite or upload the wrong state.
   */
  read<Value>(key: string): Promise<Value | null> {
    return this.readOrThrow<Value>(key).catch((error: unknown) => {
      if (error instanceof SyntaxError) return null;
      throw error;
    });
  }

  /** Returns one entry per key, null for each unreadable one, so that it hides no other. */
  readMany<Value>(keys: string[]): Promise<(Value | null)[]> {
    return Promise.all(keys.map((key) => this.readOrThrow<Value>(key).catch(() => null)));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async writeMany(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0 || !this.isWritable()) return;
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

  /** Clears the storage, and discards every later write through it or one of its scopes. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    await this.clear();
  }

  private isWritable(): boolean {
    return !this.isDestroyed && (this.parent?.isWritable() ?? true);
  }
}

const FORMAT_VERSION = 1;

/** Returns the root of everything that the app stores on the phone. */
export function createRootStorage(backend: KeyValueStorage): JsonStorage {
  return new JsonStorage(backend, `v${FORMAT_VERSION}/`);
}
