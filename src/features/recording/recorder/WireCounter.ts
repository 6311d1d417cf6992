/** The largest plausible step is `base + perSecond * seconds` since the counter last changed. */
interface StepLimit {
  base: number;
  perSecond: number;
}

const FALL_WINDOW_MS = 60_000;

/** Converts the cumulative values that a device reports into plausible, non-negative steps. */
export class WireCounter {
  /** Set when the counter falls twice in a minute: such a field does not hold a total. */
  isErratic = false;
  private baseline: { value: number; changedAtMs: number } | undefined;
  private lastFallAtMs = -Infinity;

  constructor(private readonly stepLimit: StepLimit) {}

  /** Returns the increase since the previous value. A first value, a fall and a jump give 0. */
  readStep(value: number | undefined, timeMs: number): number {
    const previous = this.baseline;
    if (value === undefined || value === previous?.value) return 0;
    this.baseline = { value, changedAtMs: timeMs };
    if (previous === undefined) return 0;

    const step = value - previous.value;
    if (step < 0) {
      if (timeMs - this.lastFallAtMs <= FALL_WINDOW_MS) this.isErratic = true;
      this.lastFallAtMs = timeMs;
      return 0;
    }
    const elapsedSec = (timeMs - previous.changedAtMs) / 1000;
    return step <= this.stepLimit.base + this.stepLimit.perSecond * elapsedSec ? step : 0;
  }

  clearBaseline(): void {
    this.baseline = undefined;
  }
}
