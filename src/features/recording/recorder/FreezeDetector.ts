const MIN_TIMEOUT_MS = 6000;
/** For slow strokes and coarse distance counters, the timeout is this many step periods instead. */
const TIMEOUT_PERIOD_COUNT = 1.5;
/** A machine can keep adding distance for this long after its rates last changed. */
const COASTING_DURATION_MS = 3000;

interface Observation {
  speed?: number;
  cadence?: number;
  power?: number;
  strokeCount?: number;
  distanceStepM: number;
}

function getTimeoutMs(stepPeriodMs: number): number {
  return Math.max(MIN_TIMEOUT_MS, TIMEOUT_PERIOD_COUNT * stepPeriodMs);
}

/** Detects a machine that repeats its last rates after the user stops. Its counters do stop. */
export class FreezeDetector {
  private rateKey = '';
  private ratesChangedAtMs = -Infinity;
  private strokeCount = 0;
  private strokeCountedAtMs: number | undefined;
  private strokePeriodMs = 0;
  private distanceRoseAtMs = -Infinity;
  private distancePeriodMs = Infinity;

  update(observation: Observation, timeMs: number): void {
    const { speed, cadence, power, strokeCount = this.strokeCount } = observation;
    const rateKey = [speed, cadence, power].join();
    if (rateKey !== this.rateKey) this.ratesChangedAtMs = timeMs;
    this.rateKey = rateKey;

    if (strokeCount !== this.strokeCount) this.strokeCountedAtMs = timeMs;
    this.strokeCount = strokeCount;
    this.strokePeriodMs = cadence ? 60_000 / cadence : 0;

    if (observation.distanceStepM > 0) {
      this.distancePeriodMs = timeMs - this.distanceRoseAtMs;
      this.distanceRoseAtMs = timeMs;
    }
  }

  isFrozen(timeMs: number): boolean {
    const rateAgeMs = timeMs - this.ratesChangedAtMs;
    const distanceAgeMs = timeMs - this.distanceRoseAtMs;
    if (this.strokeCountedAtMs === undefined) {
      // A counter that stops at another time than the rates has stalled, and the rates are real.
      const haveStoppedTogether = Math.abs(distanceAgeMs - rateAgeMs) <= COASTING_DURATION_MS;
      return (
        haveStoppedTogether &&
        Math.min(distanceAgeMs, rateAgeMs) >= getTimeoutMs(this.distancePeriodMs)
      );
    }
    const strokeAgeMs = timeMs - this.strokeCountedAtMs;
    return (
      Math.min(strokeAgeMs, rateAgeMs) >= getTimeoutMs(this.strokePeriodMs) &&
      distanceAgeMs >= COASTING_DURATION_MS
    );
  }
}
