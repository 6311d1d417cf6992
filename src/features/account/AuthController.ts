import { createStore } from 'zustand/vanilla';

import { ApiClient } from '@/api/ApiClient';
import type { AuthResult, PlatformSignIn } from '@/api/types';
import type { Services } from '@/services/services';

import { type Account, createAccount } from './createAccount';
import { CredentialStorage } from './CredentialStorage';

interface AuthState {
  isLoading: boolean;
  account: Account | null;
  /** True when the server ended the sign-in, so that the Sign-in screen can say why it shows. */
  isExpired: boolean;
}

/** Signs in and out. Signing out keeps the member's data and queued uploads on the phone. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({
    isLoading: true,
    account: null,
    isExpired: false,
  }));
  /** The client for routes that need no token. */
  readonly publicApi: ApiClient;
  private readonly credentials: CredentialStorage;

  constructor(private readonly services: Services) {
    this.publicApi = new ApiClient(services);
    this.credentials = new CredentialStorage(services);
  }

  async load(): Promise<void> {
    const credentials = await this.credentials.read();
    if (credentials) await this.openAccount(credentials);
    this.store.setState({ isLoading: false });
  }

  async requestCode(email: string): Promise<void> {
    await this.publicApi.post('/auth/email/request', { body: { email } });
  }

  async verifyCode(email: string, code: string): Promise<void> {
    await this.signIn(await this.publicApi.post('/auth/email/verify', { body: { email, code } }));
  }

  async verifyIdentity(body: PlatformSignIn): Promise<void> {
    await this.signIn(await this.publicApi.post('/auth/platform', { body }));
  }

  async signIn(credentials: AuthResult): Promise<void> {
    await this.credentials.write(credentials);
    await this.openAccount(credentials);
  }

  async signOut(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    await this.closeAccount(account);
    // Signing out works offline; the discarded token then expires on the server by itself.
    account.api.post('/auth/sign-out').catch(() => undefined);
  }

  /** Deletes the account on the server, then everything that this phone holds of it. */
  async deleteAccount(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    await account.api.delete('/me');
    await this.closeAccount(account);
    await account.storage.clear();
  }

  private async openAccount({ token, user }: AuthResult): Promise<void> {
    const api = new ApiClient(this.services, {
      token,
      onUnauthorized: () => void this.expireAccount(opening),
    });
    const opening = createAccount(this.services, api, user);
    this.store.setState({ account: await opening, isExpired: false });
  }

  /** A running workout is finished and saved first. */
  private async expireAccount(opening: Promise<Account>): Promise<void> {
    const account = await opening;
    await account.waitUntilIdle();
    if (this.store.getState().account === account) await this.closeAccount(account, true);
  }

  private async closeAccount(account: Account, isExpired = false): Promise<void> {
    this.store.setState({ account: null, isExpired });
    account.dispose();
    await this.credentials.remove();
    await this.services.reminders.cancel();
  }
}
