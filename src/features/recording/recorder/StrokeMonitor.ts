const STROKE_TIMEOUT_MS = 6000;
const MIN_COMPARED_STROKE_COUNT = 15;
const HALF_RATE_TOLERANCE = 0.3;

/** Checks the rates of a rower or ski trainer against its stroke count. */
export class StrokeMonitor {
  private strokeCount: number | undefined;
  private changedAtMs = 0;
  private hasCounted = false;
  private countedStrokes = 0;
  private strokesByReportedRate = 0;

  update(strokeCount: number | undefined, strokeRateSpm: number | undefined, timeMs: number): void {
    if (strokeCount === undefined || strokeCount === this.strokeCount) return;
    const elapsedMs = timeMs - this.changedAtMs;
    const isNextStroke = this.strokeCount !== undefined && strokeCount === this.strokeCount + 1;
    if (isNextStroke && strokeRateSpm && elapsedMs < STROKE_TIMEOUT_MS) {
      this.countedStrokes += 1;
      this.strokesByReportedRate += (strokeRateSpm * elapsedMs) / 60_000;
    }
    this.hasCounted ||= strokeCount > 0;
    this.strokeCount = strokeCount;
    this.changedAtMs = timeMs;
  }

  /** A machine whose stroke count is always 0 never counts as stalled. */
  isStalled(timeMs: number): boolean {
    return this.hasCounted && timeMs - this.changedAtMs >= STROKE_TIMEOUT_MS;
  }

  /** Returns 2 for a machine that sends whole strokes per minute in the half-stroke field. */
  getRateScale(): number {
    if (this.countedStrokes < MIN_COMPARED_STROKE_COUNT) return 1;
    const ratio = this.countedStrokes / this.strokesByReportedRate;
    return Math.abs(ratio - 2) <= HALF_RATE_TOLERANCE ? 2 : 1;
  }
}
