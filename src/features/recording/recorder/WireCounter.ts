/** The largest plausible step is `base + perSecond * seconds` since the counter last changed. */
interface StepLimit {
  base: number;
  perSecond: number;
}

interface Baseline {
  value: number;
  changedAtMs: number;
}

const FALL_WINDOW_MS = 60_000;

/** Converts the cumulative values that a device reports into plausible, non-negative steps. */
export class WireCounter {
  /** Set when the counter falls twice in a minute: such a field does not hold a total. */
  isErratic = false;
  private baseline: Baseline | undefined;
  /** When the counter began to report 0 after a positive value. */
  private zeroedAtMs: number | undefined;
  private lastFallAtMs = -Infinity;

  constructor(private readonly stepLimit: StepLimit) {}

  /** Returns the increase since the previous value. A first value, a fall and a jump give 0. */
  readStep(value: number | undefined, timeMs: number): number {
    const { baseline, zeroedAtMs } = this;
    if (value === undefined) return 0;
    // A 0 is a reset or a temporarily blank field. The next positive value shows which.
    if (value === 0 && baseline?.value) {
      this.zeroedAtMs ??= timeMs;
      return 0;
    }
    this.zeroedAtMs = undefined;
    if (value === baseline?.value) return 0;
    this.baseline = { value, changedAtMs: timeMs };
    if (baseline === undefined) return 0;
    if (value > baseline.value) return this.getPlausibleStep(baseline, value, timeMs);

    this.isErratic ||= timeMs - this.lastFallAtMs <= FALL_WINDOW_MS;
    this.lastFallAtMs = timeMs;
    return zeroedAtMs === undefined
      ? 0
      : this.getPlausibleStep({ value: 0, changedAtMs: zeroedAtMs }, value, timeMs);
  }

  /**
   * Restarts the step limit of a counter that is still 0. A machine that sends zeros until it is
   * started can continue with a total from before the workout.
   */
  noteStandstill(timeMs: number): void {
    if (this.baseline?.value === 0) this.baseline.changedAtMs = timeMs;
  }

  clearBaseline(): void {
    this.baseline = undefined;
  }

  private getPlausibleStep(baseline: Baseline, value: number, timeMs: number): number {
    const step = value - baseline.value;
    const elapsedSec = (timeMs - baseline.changedAtMs) / 1000;
    return step <= this.stepLimit.base + this.stepLimit.perSecond * elapsedSec ? step : 0;
  }
}
