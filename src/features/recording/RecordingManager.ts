import { createStore } from 'zustand/vanilla';

import type { Sample, StrengthSet, WorkoutSession } from '@/api/types';
import type { AppStateMonitor } from '@/services/appState';
import type { BackgroundExecution } from '@/services/backgroundExecution';
import type { Clock } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';
import { getUtcOffsetMin } from '@/units/utcOffset';

import { ActiveWorkout } from './ActiveWorkout';
import { CheckpointSlots } from './CheckpointSlots';
import type { CheckpointStorage } from './CheckpointStorage';
import type { DeviceProvider } from './EquipmentLink';
import type { LiveWorkout } from './liveWorkout';
import { MIN_WORKOUT_DURATION_SEC } from './recorder/limits';
import { WorkoutRecorder } from './recorder/WorkoutRecorder';
import { WorkoutClock } from './WorkoutClock';
import type { WorkoutSetup } from './workoutSetup';

interface RecordingDependencies {
  appState: AppStateMonitor;
  backgroundExecution: BackgroundExecution;
  clock: Clock;
  devices: DeviceProvider;
  generateId: () => string;
  /** Returns the user's latest weight, for the kcal estimate of a workout without power. */
  getWeightKg: () => number | null;
  storage: JsonStorage;
  workouts: {
    save(workout: WorkoutSession, samples: Sample[]): Promise<void>;
  };
}

export interface RecordingState {
  /** The setup that waits for its equipment to connect. */
  pendingSetup: WorkoutSetup | null;
  /** Null unless a workout is running, paused or being saved. */
  workout: LiveWorkout | null;
  /** `failed` keeps the workout and its checkpoint; the save is retried until it succeeds. */
  saveState: 'idle' | 'saving' | 'failed';
  /** The workout that ended last, or null if that was discarded. */
  savedWorkout: WorkoutSession | null;
}

const SAVE_RETRY_DELAY_MS = 5000;

/** The account's running workout, from start or recovery to save or discard. */
export class RecordingManager {
  readonly store = createStore<RecordingState>(() => ({
    pendingSetup: null,
    workout: null,
    saveState: 'idle',
    savedWorkout: null,
  }));
  private readonly slots: CheckpointSlots;
  private active: ActiveWorkout | null = null;
  private isDisposed = false;
  private cancelSaveRetry: (() => void) | undefined;

  constructor(private readonly dependencies: RecordingDependencies) {
    this.slots = new CheckpointSlots(dependencies.storage);
  }

  /**
   * Restores a workout that a crash or kill interrupted, paused with the reason `interrupted`.
   * One that had already ended is saved again.
   */
  async load(): Promise<void> {
    const stored = await this.slots.findCheckpoint();
    if (!stored || this.active || this.isDisposed) return;
    const { slot, checkpoint } = stored;
    this.slots.markRestored(slot);
    const active = this.activate(
      new WorkoutRecorder(checkpoint.header, checkpoint),
      new WorkoutClock(this.dependencies.clock, checkpoint.state.timeMs),
      slot,
    );
    if (checkpoint.isEnded) await this.save(active);
  }

  /** Restores a workout whose checkpoint could not be read earlier. */
  async refresh(): Promise<void> {
    if (!this.active) await this.load();
  }

  setPendingSetup(pendingSetup: WorkoutSetup): void {
    this.store.setState({ pendingSetup });
  }

  /** Does nothing while another workout is active. */
  start(setup: WorkoutSetup): void {
    if (this.active) return;
    const workoutClock = new WorkoutClock(this.dependencies.clock);
    const startedAtMs = workoutClock.getTimeMs();
    const recorder = new WorkoutRecorder({
      id: this.dependencies.generateId(),
      setup,
      startedAtMs,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      utcOffsetMin: getUtcOffsetMin(startedAtMs),
    });
    this.activate(recorder, workoutClock, this.slots.getFreeSlot()).connect();
  }

  pause(): void {
    this.applyAction((recorder, timeMs) => recorder.pause(timeMs));
  }

  resume(): void {
    // A restored workout takes no equipment until now.
    this.active?.connect();
    this.applyAction((recorder, timeMs) => recorder.resume(timeMs));
  }

  /** Withdraws the offer to end the workout for the rest of the current disconnection. */
  keepReconnecting(): void {
    this.active?.keepReconnecting();
  }

  /** `level` is clamped to the machine's range. Resolves to whether the machine accepted it. */
  async setResistance(level: number): Promise<boolean> {
    return (await this.active?.setResistance(level)) ?? false;
  }

  addWatchHeartRate(heartRateBpm: number): void {
    const { active } = this;
    active?.update((timeMs) => active.recorder.addHeartRate('watch', heartRateBpm, timeMs));
  }

  selectExercise(exercise: string): void {
    this.applyAction(({ strength }) => strength.selectExercise(exercise));
  }

  logSet(set: StrengthSet): void {
    this.applyAction((recorder, timeMs) => recorder.logSet(set, timeMs));
  }

  updateSet(id: number, set: StrengthSet): void {
    this.applyAction(({ strength }) => strength.updateSet(id, set));
  }

  removeSet(id: number): void {
    this.applyAction(({ strength }) => strength.removeSet(id));
  }

  /**
   * Saves the workout, then drops its checkpoint. Never rejects: `saveState` reports a failure.
   * A workout below `MIN_WORKOUT_DURATION_SEC` is only paused; `discard` ends it.
   */
  async end(): Promise<void> {
    this.pause();
    const { active } = this;
    if (active && !isTooShort(active.recorder)) await this.save(active);
  }

  async discard(): Promise<void> {
    const { active } = this;
    if (!active || this.store.getState().saveState === 'saving') return;
    this.stopRecording();
    await this.deactivate(active, null);
  }

  /** Resolves as soon as no workout is active. */
  waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => {
      if (!this.store.getState().workout) return resolve();
      const unsubscribe = this.store.subscribe(({ workout }) => {
        if (workout) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Keeps the checkpoint, so the next `load` restores an active workout. */
  dispose(): void {
    this.isDisposed = true;
    if (this.active) this.stopRecording();
  }

  private activate(
    recorder: WorkoutRecorder,
    workoutClock: WorkoutClock,
    checkpoints: CheckpointStorage,
  ): ActiveWorkout {
    const { appState, backgroundExecution, clock, devices, getWeightKg } = this.dependencies;
    const active: ActiveWorkout = new ActiveWorkout(recorder, workoutClock, checkpoints, {
      appState,
      clock,
      devices,
      getWeightKg,
      onSnapshot: (workout) => this.store.setState({ workout }),
      onDeviceStatus: () => backgroundExecution.start(recorder.header.setup.title),
      onExpired: () => void (isTooShort(recorder) ? this.discard() : this.save(active)),
    });
    this.active = active;
    active.startTicking();
    return active;
  }

  private applyAction(applyChange: (recorder: WorkoutRecorder, timeMs: number) => void): void {
    const { active } = this;
    active?.applyAction((timeMs) => applyChange(active.recorder, timeMs));
  }

  private async save(active: ActiveWorkout): Promise<void> {
    if (this.store.getState().saveState === 'saving') return;
    const { clock, getWeightKg, workouts } = this.dependencies;
    this.stopRecording();
    this.store.setState({ saveState: 'saving' });
    const workout = active.recorder.finish(active.workoutClock.getTimeMs(), getWeightKg());
    try {
      await active.checkpoints.write(active.recorder.getCheckpoint());
      await workouts.save(workout, active.recorder.samples);
    } catch {
      this.store.setState({ saveState: 'failed' });
      if (this.isDisposed) return;
      this.cancelSaveRetry = clock.setTimeout(() => void this.save(active), SAVE_RETRY_DELAY_MS);
      return;
    }
    await this.deactivate(active, workout);
  }

  private stopRecording(): void {
    this.cancelSaveRetry?.();
    this.active?.stop();
    this.dependencies.backgroundExecution.stop();
  }

  private async deactivate(
    active: ActiveWorkout,
    savedWorkout: WorkoutSession | null,
  ): Promise<void> {
    // A checkpoint that cannot be removed is handled by the next launch, or overwritten.
    await active.checkpoints.clear().catch(() => undefined);
    if (this.active !== active) return;
    this.active = null;
    this.store.setState({ pendingSetup: null, workout: null, saveState: 'idle', savedWorkout });
  }
}

function isTooShort(recorder: WorkoutRecorder): boolean {
  return recorder.activeMs < MIN_WORKOUT_DURATION_SEC * 1000;
}
