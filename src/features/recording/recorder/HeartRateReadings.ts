import { SAMPLE_RANGES } from './limits';
import { Reading } from './Reading';

export type HeartRateSource = 'strap' | 'watch' | 'machine';

/** Selects the heart rate of the most accurate source that is currently reporting. */
export class HeartRateReadings {
  private readonly readings: Record<HeartRateSource, Reading> = {
    strap: new Reading(SAMPLE_RANGES.hr),
    watch: new Reading(SAMPLE_RANGES.hr),
    machine: new Reading(SAMPLE_RANGES.hr),
  };

  update(source: HeartRateSource, heartRateBpm: number | undefined, timeMs: number): void {
    this.readings[source].update(heartRateBpm, timeMs);
  }

  getValue(timeMs: number): number | undefined {
    const { strap, watch, machine } = this.readings;
    return strap.getValue(timeMs) ?? watch.getValue(timeMs) ?? machine.getValue(timeMs);
  }
}
