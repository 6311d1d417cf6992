import type { WatchRequest } from './protocol';

/** iOS holds requests while the app is not listening, and delivers them when it starts to. */
const MAX_REQUEST_AGE_MS = 10_000;

/** Rejects duplicate, overtaken and expired requests. */
export class RequestFilter {
  private readonly latestSequenceByStream = new Map<string, number>();

  acceptRequest({ type, senderId, sequence, sentAtMs }: WatchRequest, nowMs: number): boolean {
    // `sync` is ordered on its own, so that one which overtakes a command does not cancel it.
    const stream = `${senderId}/${type === 'sync' ? 'sync' : 'command'}`;
    if (sequence <= (this.latestSequenceByStream.get(stream) ?? -Infinity)) return false;
    this.latestSequenceByStream.set(stream, sequence);
    return nowMs - sentAtMs <= MAX_REQUEST_AGE_MS;
  }
}
