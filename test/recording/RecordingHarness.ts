import type { DeviceKind, Sample, WorkoutSession } from '@/api/types';
import type { Measurement } from '@/bluetooth/measurement';
import type { LiveWorkout } from '@/features/recording/liveWorkout';
import { RecordingManager } from '@/features/recording/RecordingManager';
import { systemClock, type Clock } from '@/services/clock';
import { createRootStorage } from '@/storage/JsonStorage';

import { FakeAppState } from '../FakeAppState';
import { MemoryStorage } from '../MemoryStorage';
import { FakeBackgroundExecution } from './FakeBackgroundExecution';
import { FakeLease } from './FakeLease';
import { PEDALLING } from './recorderDriver';

/** A `RecordingManager` with fake equipment and workout storage. Needs Jest's fake timers. */
export class RecordingHarness {
  readonly equipment = new FakeLease();
  readonly strap = new FakeLease();
  readonly appState = new FakeAppState();
  readonly backgroundExecution = new FakeBackgroundExecution();
  readonly saved: { workout: WorkoutSession; samples: Sample[] }[] = [];
  readonly recording: RecordingManager;
  isFailingSaves = false;
  pairedKinds: DeviceKind[] = ['bike', 'dumbbell', 'hrm'];

  constructor(
    readonly storage = new MemoryStorage(),
    clock: Clock = systemClock,
  ) {
    this.recording = new RecordingManager({
      appState: this.appState,
      backgroundExecution: this.backgroundExecution,
      clock,
      devices: {
        findPairedDevice: (kind) =>
          this.pairedKinds.includes(kind) ? { id: kind, name: `Garage ${kind}` } : undefined,
        acquireConnection: (deviceId) => (deviceId === 'hrm' ? this.strap : this.equipment),
      },
      generateId: () => `workout-${clock.getTimeMs()}`,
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
