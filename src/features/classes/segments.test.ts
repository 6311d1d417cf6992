import { buildSegmentProfile, findSegmentPosition } from './segments';
import { createClass, createDumbbellClass, createSegment } from '../../../test/catalogue';

test.each([
  [0, 'Warm-up', 60, 'Sprint'],
  [59, 'Warm-up', 1, 'Sprint'],
  [60, 'Sprint', 60, 'Cool-down'],
  [179, 'Cool-down', 1, undefined],
])('second %i is in "%s" with %i s left', (elapsedSec, title, remainingSec, nextTitle) => {
  const position = findSegmentPosition(createClass(), elapsedSec);

  expect(position).toMatchObject({ current: { title }, remainingSec });
  expect(position?.next?.title).toBe(nextTitle);
});

test('there is no position from the end of the class on', () => {
  expect(findSegmentPosition(createClass(), 180)).toBeNull();
});

test('the profile spans from the easiest to the hardest segment', () => {
  const [warmUp, sprint, coolDown] = buildSegmentProfile(createClass());

  expect(sprint).toEqual({ durationSec: 60, intensity: 1 });
  expect(warmUp.intensity).toBeGreaterThan(coolDown.intensity);
});

test('an exercise is higher in the profile than a rest', () => {
  const [, squat, rest] = buildSegmentProfile(createDumbbellClass());

  expect(squat.intensity).toBeGreaterThan(rest.intensity);
});

test('a class without targets has a level profile', () => {
  expect(buildSegmentProfile(createClass({ segments: [createSegment()] }))).toEqual([
    { durationSec: 180, intensity: 0.5 },
  ]);
});
