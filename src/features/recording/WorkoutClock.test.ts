import { WorkoutClock } from './WorkoutClock';

const HOUR_MS = 3_600_000;

function measureElapsedMs({ wallMs, monotonicMs, isInBackground = false }) {
  const time = { wallMs: 10 * HOUR_MS, monotonicMs: 0 };
  const clock = new WorkoutClock({
    getTimeMs: () => time.wallMs,
    getMonotonicMs: () => time.monotonicMs,
  });
  const startMs = clock.getTimeMs();
  if (isInBackground) clock.noteBackgroundTime();
  time.wallMs += wallMs;
  time.monotonicMs += monotonicMs;
  return clock.getTimeMs() - startMs;
}

it.each([HOUR_MS, 60_000, -HOUR_MS])('ignores a clock change of %i ms', (changeMs) => {
  expect(measureElapsedMs({ wallMs: 1000 + changeMs, monotonicMs: 1000 })).toBe(1000);
});

it('ignores a clock that was set back while the app was suspended', () => {
  expect(measureElapsedMs({ wallMs: -HOUR_MS, monotonicMs: 60_000 })).toBe(60_000);
});

it('counts the time in which the phone slept and its monotonic clock stopped', () => {
  expect(measureElapsedMs({ wallMs: 90_000, monotonicMs: 10_000 })).toBe(90_000);
});

it('counts a sleep between two notifications in the background', () => {
  expect(measureElapsedMs({ wallMs: 4000, monotonicMs: 100, isInBackground: true })).toBe(4000);
});

it('ignores a clock that is set forward while recording in the background', () => {
  expect(measureElapsedMs({ wallMs: HOUR_MS, monotonicMs: 1000, isInBackground: true })).toBe(1000);
});

it('starts no earlier than minTimeMs', () => {
  const clock = new WorkoutClock({ getTimeMs: () => 1000, getMonotonicMs: () => 0 }, HOUR_MS);
  expect(clock.getTimeMs()).toBe(HOUR_MS);
});
