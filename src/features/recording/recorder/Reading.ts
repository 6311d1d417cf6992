import { isInRange, type Range } from '@/units/numbers';

export const FILL_DURATION_MS = 5000;

/** The latest value of one measurement field, which expires after `FILL_DURATION_MS`. */
export class Reading {
  private value: number | undefined;
  private updatedAtMs = -Infinity;

  constructor(private readonly range: Range) {}

  /** Ignores a `value` that is absent or outside the range. */
  update(value: number | undefined, timeMs: number): void {
    if (value === undefined || !isInRange(value, this.range)) return;
    this.value = value;
    this.updatedAtMs = timeMs;
  }

  getValue(timeMs: number): number | undefined {
    return timeMs - this.updatedAtMs <= FILL_DURATION_MS ? this.value : undefined;
  }
}
