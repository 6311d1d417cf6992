import { summarizeWeek } from './weekSummary';
import { createWorkout } from '../../../test/factories';

function summarizeStarts(starts, now) {
  return summarizeWeek(
    starts.map((start) => createWorkout({ startedAt: start.toISOString(), durationSec: 600 })),
    now.getTime(),
  );
}

test('the week starts on Monday at local midnight', () => {
  const week = summarizeStarts(
    [new Date(2026, 6, 6, 0, 10), new Date(2026, 6, 5, 23, 50)],
    new Date(2026, 6, 8),
  );
  expect(week.workoutCount).toBe(1);
});

test('a late Sunday workout counts in the week in which the clocks go back', () => {
  const week = summarizeStarts([new Date(2026, 9, 25, 23, 30)], new Date(2026, 9, 25, 23, 50));
  expect(week.days.map((day) => day.durationSec)).toEqual([0, 0, 0, 0, 0, 0, 600]);
});
