import type { Measurement } from '@/bluetooth/measurement';
import type { WorkoutTotals } from '@/features/recording/recorder/TotalsAccumulator';
import { WorkoutRecorder } from '@/features/recording/recorder/WorkoutRecorder';
import type { WorkoutHeader, WorkoutSetup } from '@/features/recording/workoutSetup';

export const START_TIME_MS = Date.UTC(2026, 5, 1, 7);
export const FREE_RIDE: WorkoutSetup = {
  title: 'Free ride',
  equipment: 'bike',
  source: 'free',
  refId: null,
};
/** 10 m/s. */
export const PEDALLING: Measurement = { speedKph: 36, cadenceRpm: 90, powerW: 200 };
export const STANDING_STILL: Measurement = { speedKph: 0, cadenceRpm: 0, powerW: 0 };

/** Feeds a recorder one measurement per second, each in the middle of its second. */
export class RecorderDriver {
  readonly recorder: WorkoutRecorder;
  timeMs = START_TIME_MS;

  constructor(setup: Partial<WorkoutSetup> = {}) {
    const header: WorkoutHeader = {
      id: 'workout-1',
      setup: { ...FREE_RIDE, ...setup },
      startedAtMs: START_TIME_MS,
      timeZone: 'Europe/London',
      utcOffsetMin: 60,
    };
    this.recorder = new WorkoutRecorder(header);
  }

  /** A function `measurement` receives the index of the second within this call. */
  send(durationSec: number, measurement: Measurement | ((index: number) => Measurement)): this {
    for (let index = 0; index < durationSec; index += 1) {
      const value = typeof measurement === 'function' ? measurement(index) : measurement;
      this.recorder.addMeasurement(value, this.timeMs + 500);
      this.wait(1);
    }
    return this;
  }

  wait(durationSec: number): this {
    this.timeMs += durationSec * 1000;
    this.recorder.advanceTo(this.timeMs);
    return this;
  }

  getTotals(weightKg: number | null = null): WorkoutTotals {
    return this.recorder.getTotals(weightKg);
  }
}
