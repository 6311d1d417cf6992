import type { ApiClient } from '@/api/ApiClient';
import type { Cancel } from '@/services/clock';
import type { Services } from '@/services/services';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

type ServerMessage = { type: 'subscribed' } | { type: 'changed'; boardIds: string[] };

interface LeaderboardSocketListener {
  onBoardChanged(boardId: string): void;
  /** Updates have started or stopped, so any board may be out of date. */
  onSubscriptionChanged(): void;
}

/** Keeps the server's update socket open until `close`. See docs/leaderboards.md. */
export class LeaderboardSocket {
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isSubscribed = false;
  /** Closes the connection, or cancels the timer that waits to open the next one. */
  private cancelAttempt: Cancel | null = null;
  private readonly unsubscribeFromNetwork: Cancel;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'network' | 'sockets'>,
    private readonly api: ApiClient,
    private readonly listener: LeaderboardSocketListener,
  ) {
    // After a change of network the old connection can be dead without having closed.
    this.unsubscribeFromNetwork = services.network.subscribeToReconnection(() => this.connect());
    this.connect();
  }

  close(): void {
    this.unsubscribeFromNetwork();
    this.cancelAttempt?.();
  }

  private connect(): void {
    this.cancelAttempt?.();
    const url = this.api.resolveUrl('/leaderboards/updates').replace(/^http/, 'ws');
    this.cancelAttempt = this.services.sockets.connect(url, {
      onOpen: (send) => send(JSON.stringify({ token: this.api.authentication?.token })),
      onMessage: (text) => this.handleMessage(JSON.parse(text)),
      onClose: () => this.handleClose(),
    });
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'changed') {
      message.boardIds.forEach((boardId) => this.listener.onBoardChanged(boardId));
    } else if (message.type === 'subscribed') {
      this.isSubscribed = true;
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.listener.onSubscriptionChanged();
    }
  }

  private handleClose(): void {
    // Jitter keeps the clients of a restarted server from returning all at once.
    const delayMs = this.retryDelayMs * (1 - Math.random() / 2);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.cancelAttempt = this.services.clock.setTimeout(() => this.connect(), delayMs);
    if (this.isSubscribed) this.listener.onSubscriptionChanged();
    this.isSubscribed = false;
  }
}
