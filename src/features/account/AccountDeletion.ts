import pLimit from 'p-limit';

import type { ApiClient } from '@/api/ApiClient';
import { hasErrorCode } from '@/api/ApiError';
import type { JsonStorage } from '@/storage/JsonStorage';

const IS_REQUESTED_KEY = 'isDeletionRequested';

/**
 * The request to delete the account. Deletion revokes the token, so after a lost response the only
 * sign of success is a 401. A stored flag tells that 401 from an expired sign-in.
 */
export class AccountDeletion {
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly storage: JsonStorage,
    private readonly api: ApiClient,
  ) {}

  /** Resolves when the account no longer exists on the server. */
  send(): Promise<void> {
    return this.runExclusively(async () => {
      const isRepeat = await this.readFlag();
      // A full disk must not prevent the deletion.
      await this.storage.write(IS_REQUESTED_KEY, true).catch(() => undefined);
      try {
        await this.api.delete('/me');
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        if (isRepeat) return;
        await this.storage.remove(IS_REQUESTED_KEY);
        throw error;
      }
    });
  }

  /** True when a deletion was sent and the server has not accepted the token since. */
  isRequested(): Promise<boolean> {
    return this.runExclusively(() => this.readFlag());
  }

  /** A token that still works proves that an unanswered request deleted nothing. */
  refresh(): Promise<void> {
    return this.runExclusively(async () => {
      if (!(await this.readFlag())) return;
      await this.api.get('/me');
      await this.storage.remove(IS_REQUESTED_KEY);
    });
  }

  /** False after a failed read, because that answer keeps the member's data. */
  private async readFlag(): Promise<boolean> {
    return (await this.storage.read<boolean>(IS_REQUESTED_KEY).catch(() => null)) === true;
  }
}
