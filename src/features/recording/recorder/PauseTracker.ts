/** `interrupted` is the time between a crash or kill and the user's decision to resume. */
export type PauseReason = 'user' | 'interrupted' | 'idle' | 'disconnect';

export type PauseSpan = readonly [startedAtMs: number, endedAtMs: number];

export interface Pause {
  reason: PauseReason;
  startedAtMs: number;
}

export interface PauseState {
  /** The total length of all completed pauses. */
  pausedMs: number;
  current: Pause | null;
}

/** Converts between timestamps and active time. */
export class PauseTracker {
  readonly spans: PauseSpan[];
  current: Pause | null;
  private pausedMs: number;

  constructor(
    private readonly startedAtMs: number,
    state: PauseState = { pausedMs: 0, current: null },
    spans: readonly PauseSpan[] = [],
  ) {
    this.pausedMs = state.pausedMs;
    this.current = state.current;
    this.spans = [...spans];
  }

  /** Starts a pause, or changes the reason of the current one. */
  pause(reason: PauseReason, timeMs: number): void {
    this.current = { reason, startedAtMs: this.current?.startedAtMs ?? timeMs };
  }

  resume(timeMs: number): void {
    if (!this.current) return;
    const { startedAtMs } = this.current;
    if (timeMs > startedAtMs) this.spans.push([startedAtMs, timeMs]);
    this.pausedMs += timeMs - startedAtMs;
    this.current = null;
  }

  isPausedAutomatically(): boolean {
    return this.current?.reason === 'idle' || this.current?.reason === 'disconnect';
  }

  /** Returns the last instant at or before `timeMs` at which the workout was running. */
  getLastActiveTimeMs(timeMs: number): number {
    return this.current?.startedAtMs ?? timeMs;
  }

  getActiveMs(timeMs: number): number {
    return this.getLastActiveTimeMs(timeMs) - this.startedAtMs - this.pausedMs;
  }

  /** Returns the timestamp at which `activeMs` is reached if there is no further pause. */
  getTimeMsAt(activeMs: number): number {
    return this.startedAtMs + this.pausedMs + activeMs;
  }

  getState(): PauseState {
    return { pausedMs: this.pausedMs, current: this.current };
  }
}
