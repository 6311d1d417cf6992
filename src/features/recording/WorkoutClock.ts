import type { Clock } from '@/services/clock';

const DRIFT_TOLERANCE_MS = 2000;
/** A running workout reads its clock every second, so a longer gap means a suspended process. */
const SUSPENSION_GAP_MS = 2000;

/**
 * Epoch time that ignores changes to the phone's clock. The monotonic clock alone is not enough,
 * because it stops while the phone sleeps.
 */
export class WorkoutClock {
  private wallMs: number;
  private monotonicMs: number;
  private offsetMs: number;

  /** The first reading is at least `minTimeMs`, even if the clock has been set back since then. */
  constructor(
    private readonly clock: Pick<Clock, 'getTimeMs' | 'getMonotonicMs'>,
    minTimeMs = 0,
  ) {
    this.wallMs = clock.getTimeMs();
    this.monotonicMs = clock.getMonotonicMs();
    this.offsetMs = Math.max(0, minTimeMs - this.wallMs);
  }

  getTimeMs(): number {
    const wallMs = this.clock.getTimeMs();
    const monotonicMs = this.clock.getMonotonicMs();
    const gapMs = monotonicMs - this.monotonicMs;
    const driftMs = wallMs - this.wallMs - gapMs;
    const hasSlept = driftMs > 0 && gapMs > SUSPENSION_GAP_MS;
    if (Math.abs(driftMs) > DRIFT_TOLERANCE_MS && !hasSlept) this.offsetMs -= driftMs;
    this.wallMs = wallMs;
    this.monotonicMs = monotonicMs;
    return Math.round(wallMs + this.offsetMs);
  }
}
