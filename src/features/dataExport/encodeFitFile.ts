import { FitWriter } from '@markw65/fit-file-writer';

import type { Sample, WorkoutSession } from '@/api/types';
import {
  assignWallClockTimes,
  listActiveIntervals,
  type TimedSample,
} from '@/features/workouts/activeTime';

const SPORTS = {
  bike: { sport: 'cycling', sub_sport: 'indoor_cycling' },
  rower: { sport: 'rowing', sub_sport: 'indoor_rowing' },
  ski: { sport: 'fitness_equipment', sub_sport: 'indoor_skiing' },
  elliptical: { sport: 'fitness_equipment', sub_sport: 'elliptical' },
  dumbbell: { sport: 'training', sub_sport: 'strength_training' },
} as const;

/** FIT stores cadence in one byte, in which 255 means "invalid". */
const MAX_CADENCE = 254;

type RecordSample = TimedSample & { distanceM: number };

/** Spreads `totalDistanceM` over the samples by their speed, so that the file's totals agree. */
function addDistances(samples: TimedSample[], totalDistanceM: number): RecordSample[] {
  const speedSum = samples.reduce((sum, sample) => sum + (sample.speed ?? 0), 0);
  let fraction = 0;
  return samples.map((sample) => {
    fraction += speedSum > 0 ? (sample.speed ?? 0) / speedSum : 1 / samples.length;
    return { ...sample, distanceM: fraction * totalDistanceM };
  });
}

function getFitTime(writer: FitWriter, time: number | string): number {
  return writer.time(new Date(time));
}

function writeRecords(writer: FitWriter, workout: WorkoutSession, samples: Sample[]): void {
  const intervals = listActiveIntervals(workout);
  const records = addDistances(assignWallClockTimes(samples, intervals), workout.distanceM);
  for (const { startMs, endMs } of intervals) {
    writer.writeMessage('event', {
      timestamp: getFitTime(writer, startMs),
      event: 'timer',
      event_type: 'start',
    });
    for (const record of records.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)) {
      writer.writeMessage('record', {
        timestamp: getFitTime(writer, record.timeMs),
        distance: workout.distanceM > 0 ? record.distanceM : undefined,
        speed: record.speed,
        cadence: record.cadence && Math.min(Math.round(record.cadence), MAX_CADENCE),
        power: record.power,
        heart_rate: record.hr,
      });
    }
    writer.writeMessage('event', {
      timestamp: getFitTime(writer, endMs),
      event: 'timer',
      event_type: 'stop_all',
    });
  }
}

function writeSummary(writer: FitWriter, workout: WorkoutSession): void {
  const startTime = getFitTime(writer, workout.startedAt);
  const endTime = getFitTime(writer, workout.endedAt);
  const totals = {
    ...SPORTS[workout.equipment],
    timestamp: endTime,
    start_time: startTime,
    total_elapsed_time: endTime - startTime,
    total_timer_time: workout.durationSec,
    total_distance: workout.distanceM,
    total_calories: workout.kcal === null ? undefined : Math.round(workout.kcal),
    avg_power: workout.avgPowerW === null ? undefined : Math.round(workout.avgPowerW),
    avg_heart_rate: workout.avgHr ?? undefined,
    max_heart_rate: workout.maxHr ?? undefined,
  };
  writer.writeMessage('lap', totals);
  writer.writeMessage('session', { ...totals, first_lap_index: 0, num_laps: 1 });
  writer.writeMessage('activity', {
    timestamp: endTime,
    local_timestamp: endTime + workout.utcOffsetMin * 60,
    total_timer_time: workout.durationSec,
    num_sessions: 1,
    type: 'manual',
  });
}

/** Returns the workout as a FIT activity file, the format that Strava and Garmin Connect import. */
export function encodeFitFile(workout: WorkoutSession, samples: Sample[]): Uint8Array {
  // Not every importer reads compressed timestamps.
  const writer = new FitWriter({ noCompressedTimestamps: true });
  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 0,
    product_name: 'Homestretch',
    time_created: getFitTime(writer, workout.startedAt),
  });
  writeRecords(writer, workout, samples);
  writeSummary(writer, workout);
  const view = writer.finish();
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}
