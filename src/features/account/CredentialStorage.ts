import type { AuthResult, User } from '@/api/types';
import type { Services } from '@/services/services';
import { createRootStorage, type JsonStorage } from '@/storage/JsonStorage';

const TOKEN_KEY = 'token';
const USER_KEY = 'activeUser';

/**
 * Who is signed in. Both the user and the token must be present, because the iOS keychain
 * outlives an uninstall.
 */
export class CredentialStorage {
  private readonly storage: JsonStorage;

  constructor(private readonly services: Pick<Services, 'storage' | 'secureStorage'>) {
    this.storage = createRootStorage(services.storage);
  }

  async read(): Promise<AuthResult | null> {
    const user = await this.storage.read<User>(USER_KEY);
    // Android cannot decrypt the token after some keystore changes; signing in replaces it.
    const token = await this.services.secureStorage.getItem(TOKEN_KEY).catch(() => null);
    return user && token ? { user, token } : null;
  }

  /** Removes the previous user first, so that a crash cannot pair it with the new token. */
  async write({ user, token }: AuthResult): Promise<void> {
    await this.storage.remove(USER_KEY);
    await this.services.secureStorage.setItem(TOKEN_KEY, token);
    await this.storage.write(USER_KEY, user);
  }

  async remove(): Promise<void> {
    await this.services.secureStorage.removeItem(TOKEN_KEY);
    await this.storage.remove(USER_KEY);
  }
}
