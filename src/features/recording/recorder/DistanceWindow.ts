import { FILL_DURATION_MS } from './Reading';

const WINDOW_MS = 5000;
const MIN_SPAN_MS = 2000;

/** Derives speed from the last seconds of the distance counter. */
export class DistanceWindow {
  private readonly points: { timeMs: number; distanceM: number }[] = [];

  addStep(stepM: number, timeMs: number): void {
    const { points } = this;
    points.push({ timeMs, distanceM: (points.at(-1)?.distanceM ?? 0) + stepM });
    while (timeMs - (points[1]?.timeMs ?? timeMs) >= WINDOW_MS) points.shift();
  }

  /** Returns metres per second, or undefined when the counter is not being reported. */
  getSpeed(timeMs: number): number | undefined {
    const first = this.points[0];
    const last = this.points.at(-1);
    if (!first || !last || timeMs - last.timeMs > FILL_DURATION_MS) return undefined;
    const spanMs = last.timeMs - first.timeMs;
    return spanMs < MIN_SPAN_MS ? undefined : ((last.distanceM - first.distanceM) * 1000) / spanMs;
  }
}
