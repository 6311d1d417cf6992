export interface CounterTotalState {
  total: number;
  isErratic: boolean;
  /** Seconds of movement since the counter last rose, and the estimate for those seconds. */
  stallSec: number;
  stallEstimate: number;
}

const STALL_TIMEOUT_SEC = 60;

/** Sums the steps of a machine counter, and substitutes an estimate while the counter is stalled. */
export class CounterTotal {
  constructor(
    readonly state: CounterTotalState = {
      total: 0,
      isErratic: false,
      stallSec: 0,
      stallEstimate: 0,
    },
  ) {}

  addStep(step: number, isErratic: boolean): void {
    const { state } = this;
    state.isErratic ||= isErratic;
    if (step === 0) return;
    // A stalled counter either catches up in one step or continues from the value it stalled at.
    const stallEstimate = this.getStallEstimate();
    state.total += step >= stallEstimate / 2 ? step : stallEstimate;
    state.stallSec = 0;
    state.stallEstimate = 0;
  }

  addMovingSecond(estimate: number): void {
    this.state.stallSec += 1;
    this.state.stallEstimate += estimate;
  }

  /** Returns null when the counter is erratic or has never risen. */
  getTotal(): number | null {
    const { total, isErratic } = this.state;
    return isErratic || total === 0 ? null : total + this.getStallEstimate();
  }

  private getStallEstimate(): number {
    return this.state.stallSec > STALL_TIMEOUT_SEC ? this.state.stallEstimate : 0;
  }
}
