import pLimit from 'p-limit';

import { ApiClient } from '@/api/ApiClient';
import { hasErrorCode } from '@/api/ApiError';
import type { Services } from '@/services/services';

const TOKENS_KEY = 'tokensToRevoke';

/**
 * Keeps the token of each sign-out until the server has revoked it, which also drops the phone's
 * push token. No method rejects: at worst, a token expires on the server by itself.
 */
export class TokenRevoker {
  private readonly runWrite = pLimit(1);

  /** Its subscriptions last as long as the process. */
  constructor(
    private readonly services: Pick<
      Services,
      'apiBaseUrl' | 'appState' | 'httpAdapter' | 'network' | 'secureStorage'
    >,
  ) {
    services.appState.subscribeToForeground(() => void this.flush());
    services.network.subscribeToReconnection(() => void this.flush());
  }

  async add(token: string): Promise<void> {
    await Promise.allSettled([this.updateTokens((tokens) => [...tokens, token])]);
  }

  async flush(): Promise<void> {
    const tokens = await this.readTokens();
    await Promise.allSettled(tokens.map((token) => this.revokeToken(token)));
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await new ApiClient(this.services, { token }).post('/auth/sign-out');
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    await this.updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  private async readTokens(): Promise<string[]> {
    const text = await this.services.secureStorage.getItem(TOKENS_KEY).catch(() => null);
    return text ? text.split(' ') : [];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const { secureStorage } = this.services;
    return this.runWrite(async () => {
      const tokens = update(await this.readTokens());
      if (tokens.length > 0) await secureStorage.setItem(TOKENS_KEY, tokens.join(' '));
      else await secureStorage.removeItem(TOKENS_KEY);
    });
  }
}
