import type { Sample, WorkoutSession } from '@/api/types';
import type { TimeInterval } from '@/services/healthStore';

export type TimedSample = Sample & { timeMs: number };

function hasPositiveLength(interval: TimeInterval): boolean {
  return interval.endMs > interval.startMs;
}

/** Returns the sorted wall-clock intervals outside pauses, moved by `shiftMs`. */
export function listActiveIntervals(workout: WorkoutSession, shiftMs = 0): TimeInterval[] {
  const parseInterval = (interval: { startedAt: string; endedAt: string }): TimeInterval => ({
    startMs: Date.parse(interval.startedAt) + shiftMs,
    endMs: Date.parse(interval.endedAt) + shiftMs,
  });
  const { startMs, endMs } = parseInterval(workout);
  const pauses = workout.pauseIntervals
    .map(parseInterval)
    .filter(hasPositiveLength)
    .sort((left, right) => left.startMs - right.startMs);

  const intervals: TimeInterval[] = [];
  let resumeMs = startMs;
  for (const pause of pauses) {
    intervals.push({ startMs: resumeMs, endMs: Math.min(pause.startMs, endMs) });
    resumeMs = Math.max(resumeMs, pause.endMs);
  }
  intervals.push({ startMs: resumeMs, endMs });
  return intervals.filter(hasPositiveLength);
}

/** Converts `t` (active seconds) to epoch time. Drops repeated `t` and `t` outside the workout. */
export function assignWallClockTimes(
  samples: Sample[],
  activeIntervals: TimeInterval[],
): TimedSample[] {
  const uniqueSamples = new Map(samples.map((sample) => [sample.t, sample]));
  return [...uniqueSamples.values()]
    .filter((sample) => Number.isInteger(sample.t) && sample.t >= 0)
    .sort((left, right) => left.t - right.t)
    .flatMap((sample) => {
      let offsetMs = sample.t * 1000;
      for (const { startMs, endMs } of activeIntervals) {
        if (startMs + offsetMs < endMs) return [{ ...sample, timeMs: startMs + offsetMs }];
        offsetMs -= endMs - startMs;
      }
      return [];
    });
}
