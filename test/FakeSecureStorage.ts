import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { SecureStorage } from '@/services/secureStorage';

/** Keeps "secure" values unencrypted in ordinary storage. */
export class FakeSecureStorage implements SecureStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(`keychain/${key}`);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.storage.multiSet([[`keychain/${key}`, value]]);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.multiRemove([`keychain/${key}`]);
  }
}
