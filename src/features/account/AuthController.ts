import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { ApiClient } from '@/api/ApiClient';
import type { AuthResult, PlatformSignIn } from '@/api/types';
import type { Services } from '@/services/services';

import { type Account, createAccount } from './createAccount';
import { CredentialStorage } from './CredentialStorage';
import { TokenRevoker } from './TokenRevoker';

interface AuthState {
  /** `failed`: the phone's storage could not be read. `load` can be called again. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  account: Account | null;
  /** True when the server ended the sign-in, so that the Sign-in screen can say why it shows. */
  isExpired: boolean;
}

type CloseReason = 'signedOut' | 'expired' | 'deleted';

/** Signs in and out. Signing out keeps the member's data and queued uploads on the phone. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({
    loadStatus: 'loading',
    account: null,
    isExpired: false,
  }));
  /** The client for routes that need no token. */
  readonly publicApi: ApiClient;
  private readonly credentials: CredentialStorage;
  private readonly tokenRevoker: TokenRevoker;
  /** Two account objects must never be open at once: both would write the same keys. */
  private readonly runExclusively = pLimit(1);

  constructor(private readonly services: Services) {
    this.publicApi = new ApiClient(services);
    this.credentials = new CredentialStorage(services);
    this.tokenRevoker = new TokenRevoker(services);
  }

  /** Opens the stored sign-in. Never rejects. */
  load(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.store.getState().loadStatus === 'loaded') return;
      try {
        const credentials = await this.credentials.read();
        if (credentials) await this.openAccount(credentials);
        this.store.setState({ loadStatus: 'loaded' });
      } catch {
        this.store.setState({ loadStatus: 'failed' });
      }
      void this.tokenRevoker.flush();
    });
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

  /** The later of two overlapping sign-ins replaces the earlier one. */
  signIn(credentials: AuthResult): Promise<void> {
    return this.runExclusively(async () => {
      await this.revokeAndCloseAccount();
      await this.credentials.write(credentials);
      await this.openAccount(credentials);
    });
  }

  /** Works offline, and never rejects. */
  signOut(): Promise<void> {
    return this.runExclusively(() => this.revokeAndCloseAccount());
  }

  /** Deletes the account on the server, then everything that this phone holds of it. */
  async deleteAccount(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    await account.deletion.send();
    await this.runExclusively(() => this.closeAccount(account, 'deleted'));
  }

  private async openAccount({ token, user }: AuthResult): Promise<void> {
    const api = new ApiClient(this.services, {
      token,
      onUnauthorized: () => void opening.then((account) => this.handleUnauthorized(account)),
    });
    const opening = createAccount(this.services, api, user);
    this.store.setState({ account: await opening, isExpired: false });
  }

  /** A running workout is finished and saved first. */
  private async handleUnauthorized(account: Account): Promise<void> {
    await account.waitUntilIdle();
    const reason = (await account.deletion.isRequested()) ? 'deleted' : 'expired';
    await this.runExclusively(() => this.closeAccount(account, reason));
  }

  private async revokeAndCloseAccount(): Promise<void> {
    const { account } = this.store.getState();
    if (!account?.api.authentication) return;
    await this.tokenRevoker.add(account.api.authentication.token);
    await this.closeAccount(account, 'signedOut');
    void this.tokenRevoker.flush();
  }

  /** Each step runs even if another fails. Does nothing for an account that is closed already. */
  private async closeAccount(account: Account, reason: CloseReason): Promise<void> {
    if (this.store.getState().account !== account) return;
    this.store.setState({ account: null, isExpired: reason === 'expired' });
    account.dispose();
    // Before the credentials: after a kill in between, the next launch gets a 401 and finishes.
    if (reason === 'deleted') await Promise.allSettled([account.storage.destroy()]);
    await Promise.allSettled([
      this.credentials.remove(),
      this.services.reminders.cancel(),
      this.services.share.deleteSharedFiles(),
    ]);
  }
}
