export type ChartPoint = { x: number; y: number };

export const MAX_DRAWN_POINT_COUNT = 400;

export function getExtent(values: readonly number[]): [number, number] {
  let [min, max] = [Infinity, -Infinity];
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return [min, max];
}

/** Keeps the first and last point, and the lowest and highest point of each bucket between. */
function downsample<Point extends ChartPoint>(points: Point[], maxPointCount: number): Point[] {
  if (points.length <= maxPointCount) return points;
  const interiorPoints = points.slice(1, -1);
  const bucketSize = Math.ceil(interiorPoints.length / Math.floor((maxPointCount - 2) / 2));
  const extremePoints: Point[] = [];
  for (let start = 0; start < interiorPoints.length; start += bucketSize) {
    const bucket = interiorPoints.slice(start, start + bucketSize);
    const lowest = bucket.reduce((best, point) => (point.y < best.y ? point : best));
    const highest = bucket.reduce((best, point) => (point.y > best.y ? point : best));
    extremePoints.push(...bucket.filter((point) => point === lowest || point === highest));
  }
  return [...points.slice(0, 1), ...extremePoints, ...points.slice(-1)];
}

/**
 * Returns the lines to draw for `points`, which are sorted by x. A line ends where the next point
 * is more than `maxGapX` away. Together the lines have at most `maxPointCount` points.
 */
export function buildLineSegments(
  points: readonly ChartPoint[],
  maxGapX = Infinity,
  maxPointCount = MAX_DRAWN_POINT_COUNT,
): ChartPoint[][] {
  let segmentIndex = 0;
  const indexedPoints = points.map((point, index) => {
    if (point.x - (points[index - 1] ?? point).x > maxGapX) segmentIndex += 1;
    return { ...point, segmentIndex };
  });
  const segments = new Map<number, ChartPoint[]>();
  for (const point of downsample(indexedPoints, maxPointCount)) {
    const segment = segments.get(point.segmentIndex) ?? [];
    segment.push({ x: point.x, y: point.y });
    segments.set(point.segmentIndex, segment);
  }
  return [...segments.values()];
}

export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  let nearest = points[0];
  for (const point of points) {
    if (nearest && Math.abs(point.x - x) < Math.abs(nearest.x - x)) nearest = point;
  }
  return nearest;
}
