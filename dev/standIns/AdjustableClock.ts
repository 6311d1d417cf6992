import type { Cancel, Clock } from '@/services/clock';

interface Timer {
  callback: () => void;
  dueMs: number;
  intervalMs: number | null;
}

/** Simulated time between two yields to the event loop while fast-forwarding. */
const YIELD_INTERVAL_MS = 500;

/** A clock that runs in real time and can skip ahead. */
export class AdjustableClock implements Clock {
  private readonly timers = new Set<Timer>();
  private skippedMs = 0;
  private wakeUpTimerId?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly initialOffsetMs: number,
    private readonly onOffsetChange: (offsetMs: number) => void,
  ) {}

  getTimeMs(): number {
    return Math.round(Date.now() + this.initialOffsetMs + this.skippedMs);
  }

  getMonotonicMs(): number {
    return performance.now() + this.skippedMs;
  }

  setTimeout(callback: () => void, delayMs: number): Cancel {
    return this.addTimer({ callback, dueMs: this.getMonotonicMs() + delayMs, intervalMs: null });
  }

  setInterval(callback: () => void, intervalMs: number): Cancel {
    return this.addTimer({ callback, dueMs: this.getMonotonicMs() + intervalMs, intervalMs });
  }

  /** Skips ahead through every timer in order, as if the time had passed. */
  async fastForward(durationMs: number): Promise<void> {
    const endMs = this.getMonotonicMs() + durationMs;
    let nextYieldMs = 0;
    while (this.getMonotonicMs() < endMs) {
      this.jump(Math.max(0, Math.min(this.getNextDueMs(), endMs) - this.getMonotonicMs()));
      if (this.getMonotonicMs() < nextYieldMs) continue;
      await new Promise((resolve) => setTimeout(resolve));
      nextYieldMs = this.getMonotonicMs() + YIELD_INTERVAL_MS;
    }
  }

  /** Skips ahead at once, as if the app had been suspended: each overdue timer fires one time. */
  jump(durationMs: number): void {
    this.skippedMs += durationMs;
    this.onOffsetChange(this.initialOffsetMs + this.skippedMs);
    this.runDueTimers();
  }

  private addTimer(timer: Timer): Cancel {
    this.timers.add(timer);
    this.scheduleWakeUp();
    return () => void this.timers.delete(timer);
  }

  private getNextDueMs(): number {
    return Math.min(...[...this.timers].map((timer) => timer.dueMs));
  }

  private runDueTimers(): void {
    const nowMs = this.getMonotonicMs();
    const dueTimers = [...this.timers].filter((timer) => timer.dueMs <= nowMs);
    for (const timer of dueTimers.sort((first, second) => first.dueMs - second.dueMs)) {
      if (!this.timers.has(timer)) continue;
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueMs = nowMs + timer.intervalMs - ((nowMs - timer.dueMs) % timer.intervalMs);
      timer.callback();
    }
    this.scheduleWakeUp();
  }

  private scheduleWakeUp(): void {
    clearTimeout(this.wakeUpTimerId);
    if (this.timers.size === 0) return;
    const delayMs = Math.ceil(this.getNextDueMs() - this.getMonotonicMs());
    this.wakeUpTimerId = setTimeout(() => this.runDueTimers(), delayMs);
  }
}
