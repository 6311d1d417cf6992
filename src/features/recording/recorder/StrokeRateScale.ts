const MAX_STROKE_PERIOD_MS = 6000;
const MIN_COMPARED_STROKE_COUNT = 15;
const HALF_RATE_TOLERANCE = 0.3;

/** Checks the stroke rate of a rower or ski trainer against its stroke count. */
export class StrokeRateScale {
  private strokeCount: number | undefined;
  private changedAtMs = 0;
  private countedStrokes = 0;
  private strokesByReportedRate = 0;

  update(strokeCount: number | undefined, strokeRateSpm: number | undefined, timeMs: number): void {
    if (strokeCount === undefined || strokeCount === this.strokeCount) return;
    const elapsedMs = timeMs - this.changedAtMs;
    const isNextStroke = this.strokeCount !== undefined && strokeCount === this.strokeCount + 1;
    if (isNextStroke && strokeRateSpm && elapsedMs < MAX_STROKE_PERIOD_MS) {
      this.countedStrokes += 1;
      this.strokesByReportedRate += (strokeRateSpm * elapsedMs) / 60_000;
    }
    this.strokeCount = strokeCount;
    this.changedAtMs = timeMs;
  }

  /** Returns 2 for a machine that sends whole strokes per minute in the half-stroke field. */
  getFactor(): number {
    if (this.countedStrokes < MIN_COMPARED_STROKE_COUNT) return 1;
    const ratio = this.countedStrokes / this.strokesByReportedRate;
    return Math.abs(ratio - 2) <= HALF_RATE_TOLERANCE ? 2 : 1;
  }
}
