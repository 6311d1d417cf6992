import fc from 'fast-check';

import { buildLineSegments, findNearestPoint, getExtent, MAX_DRAWN_POINT_COUNT } from './series';

const seriesArbitrary = fc
  .array(fc.integer({ min: 0, max: 3000 }), { minLength: 1, maxLength: 3000, size: 'max' })
  .map((values) => values.map((y, index) => ({ x: index + 10 * Math.floor(index / 7), y })));
const parameters = { seed: 1, numRuns: 30 };

test('no series is drawn with more than the maximum point count', () => {
  fc.assert(
    fc.property(seriesArbitrary, (points) => {
      expect(buildLineSegments(points, 1).flat().length).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
    }),
    parameters,
  );
});

test('downsampling keeps the lowest and the highest value', () => {
  fc.assert(
    fc.property(seriesArbitrary, (points) => {
      const drawnValues = buildLineSegments(points)
        .flat()
        .map((point) => point.y);
      expect(getExtent(drawnValues)).toEqual(getExtent(points.map((point) => point.y)));
    }),
    parameters,
  );
});

test('a line ends at a gap wider than maxGapX', () => {
  const points = [0, 1, 9, 10].map((x) => ({ x, y: 5 }));
  expect(buildLineSegments(points, 5)).toEqual([points.slice(0, 2), points.slice(2)]);
});

test('findNearestPoint selects by distance on the x axis', () => {
  const points = [0, 10, 100].map((x) => ({ x, y: 5 }));
  expect(findNearestPoint(points, 50)).toBe(points[1]);
});
