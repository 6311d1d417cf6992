import type { Sample, WorkoutSession } from '@/api/types';
import type { Measurement } from '@/bluetooth/measurement';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import { RecordingManager } from '@/features/recording/RecordingManager';
import { systemClock, type Clock } from '@/services/clock';
import { createRootStorage } from '@/storage/JsonStorage';

import { MemoryStorage } from '../MemoryStorage';
import { FakeBackgroundExecution } from './FakeBackgroundExecution';
import { FakeLease } from './FakeLease';
import { PEDALLING } from './recorderDriver';

/** A `RecordingManager` with fake equipment and workout storage. Needs Jest's fake timers. */
export class RecordingHarness {
  readonly equipment = new FakeLease();
  readonly strap = new FakeLease();
  readonly backgroundExecution = new FakeBackgroundExecution();
  readonly saved: { workout: WorkoutSession; samples: Sample[] }[] = [];
  readonly recording: RecordingManager;
  isFailingSaves = false;

  constructor(
    readonly storage = new MemoryStorage(),
    clock: Clock = systemClock,
  ) {
    this.recording = new RecordingManager({
      backgroundExecution: this.backgroundExecution,
      clock,
      devices: {
        findPairedDevice: (kind) => ({ id: kind, name: `Garage ${kind}` }),
        acquireConnection: (deviceId) => (deviceId === 'hrm' ? this.strap : this.equipment),
      },
      generateId: () => `workout-${this.saved.length + 1}`,
      getWeightKg: () => null,
      storage: createRootStorage(storage),
      workouts: {
        save: async (workout, samples) => {
          if (this.isFailingSaves) throw new Error('database or disk is full');
          this.saved.push({ workout, samples });
        },
      },
    });
  }

  get workout(): LiveWorkout | null {
    return this.recording.store.getState().workout;
  }

  async send(durationSec: number, measurement: Measurement = PEDALLING): Promise<void> {
    for (let index = 0; index < durationSec; index += 1) {
      this.equipment.emit(measurement);
      await jest.advanceTimersByTimeAsync(1000);
    }
  }

  /** Kills the process now, and returns the next launch after `delaySec`. */
  async relaunch(delaySec = 0): Promise<RecordingHarness> {
    const next = new RecordingHarness(this.storage.clone());
    next.saved.push(...this.saved);
    this.recording.dispose();
    await jest.advanceTimersByTimeAsync(delaySec * 1000);
    await next.recording.load();
    return next;
  }
}
