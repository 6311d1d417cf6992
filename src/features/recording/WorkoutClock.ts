import type { Clock } from '@/services/clock';

const DRIFT_TOLERANCE_MS = 2000;
/** A running workout reads its clock every second, so a longer gap means a suspended process. */
const SUSPENSION_GAP_MS = 2000;
/** The longest sleep in the background that can leave a gap below `SUSPENSION_GAP_MS`. */
const MAX_UNINTERRUPTED_SLEEP_MS = 15 * 60_000;

/**
 * Epoch time that ignores changes to the phone's clock. The monotonic clock alone is not enough,
 * because it stops while the phone sleeps.
 */
export class WorkoutClock {
  private wallMs: number;
  private monotonicMs: number;
  private offsetMs: number;
  private wasInBackground = false;

  /** The first reading is at least `minTimeMs`, even if the clock has been set back since then. */
  constructor(
    private readonly clock: Pick<Clock, 'getTimeMs' | 'getMonotonicMs'>,
    minTimeMs = 0,
  ) {
    this.wallMs = clock.getTimeMs();
    this.monotonicMs = clock.getMonotonicMs();
    this.offsetMs = Math.max(0, minTimeMs - this.wallMs);
  }

  /** Records that the app has been in the background since the previous reading. */
  noteBackgroundTime(): void {
    this.wasInBackground = true;
  }

  getTimeMs(): number {
    const wallMs = this.clock.getTimeMs();
    const monotonicMs = this.clock.getMonotonicMs();
    const gapMs = monotonicMs - this.monotonicMs;
    const driftMs = wallMs - this.wallMs - gapMs;
    const isShortSleep = this.wasInBackground && driftMs <= MAX_UNINTERRUPTED_SLEEP_MS;
    const hasSlept = driftMs > 0 && (gapMs > SUSPENSION_GAP_MS || isShortSleep);
    if (Math.abs(driftMs) > DRIFT_TOLERANCE_MS && !hasSlept) this.offsetMs -= driftMs;
    this.wallMs = wallMs;
    this.monotonicMs = monotonicMs;
    this.wasInBackground = false;
    return Math.round(wallMs + this.offsetMs);
  }
}
