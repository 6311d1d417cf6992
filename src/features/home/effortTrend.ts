import type { Sample } from '@/api/types';
import type { ChartPoint } from '@/components/charts/series';

const TREND_POINT_COUNT = 40;
const TREND_FIELDS = ['power', 'speed', 'cadence', 'hr'] as const;

/** Averages the first field that the workout recorded into at most `TREND_POINT_COUNT` points. */
export function buildEffortTrend(samples: Sample[]): ChartPoint[] {
  const field = TREND_FIELDS.find((name) => samples.some((sample) => sample[name]));
  const values = field ? samples.flatMap((sample) => sample[field] ?? []) : [];
  const bucketSize = Math.ceil(values.length / TREND_POINT_COUNT);
  const points: ChartPoint[] = [];
  for (let x = 0; x < values.length; x += bucketSize) {
    const bucket = values.slice(x, x + bucketSize);
    points.push({ x, y: bucket.reduce((sum, value) => sum + value) / bucket.length });
  }
  return points;
}
