import { createStore } from 'zustand/vanilla';

import type { Sample, StrengthSet, WorkoutSession } from '@/api/types';
import type { BackgroundExecution } from '@/services/backgroundExecution';
import type { Clock } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';

import { ActiveWorkout } from './ActiveWorkout';
import { CheckpointStorage } from './CheckpointStorage';
import type { DeviceProvider } from './EquipmentLink';
import type { LiveWorkout } from './liveWorkout';
import { MIN_WORKOUT_DURATION_SEC } from './recorder/limits';
import { WorkoutRecorder } from './recorder/WorkoutRecorder';
import { WorkoutClock } from './WorkoutClock';
import type { WorkoutSetup } from './workoutSetup';

interface RecordingDependencies {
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
  private readonly checkpoints: CheckpointStorage;
  private active: ActiveWorkout | null = null;
  private isConnectionOpen = false;
  private cancelSaveRetry: (() => void) | undefined;

  constructor(private readonly dependencies: RecordingDependencies) {
    this.checkpoints = new CheckpointStorage(dependencies.storage);
  }

  /**
   * Restores a workout that a crash or kill interrupted, paused with the reason `interrupted`.
   * One that had already ended is saved again.
   */
  async load(): Promise<void> {
    const checkpoint = await this.checkpoints.read();
    if (!checkpoint) return;
    const workoutClock = new WorkoutClock(this.dependencies.clock, checkpoint.state.timeMs);
    const active = this.activate(new WorkoutRecorder(checkpoint.header, checkpoint), workoutClock);
    if (checkpoint.isEnded) await this.save(active);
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
      utcOffsetMin: 0 - new Date(startedAtMs).getTimezoneOffset(),
    });
    this.activate(recorder, workoutClock);
    this.openConnection();
  }

  pause(): void {
    this.applyAction((recorder, timeMs) => recorder.pause(timeMs));
  }

  resume(): void {
    this.openConnection();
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
    if (!this.active || this.store.getState().saveState === 'saving') return;
    this.stopRecording();
    await this.clearCheckpoint();
    this.deactivate(null);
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
    if (this.active) this.stopRecording();
  }

  private activate(recorder: WorkoutRecorder, workoutClock: WorkoutClock): ActiveWorkout {
    const { backgroundExecution, clock, devices, getWeightKg } = this.dependencies;
    const active: ActiveWorkout = new ActiveWorkout(recorder, workoutClock, {
      checkpoints: this.checkpoints,
      clock,
      devices,
      getWeightKg,
      onSnapshot: (workout) => this.store.setState({ workout }),
      onFirstConnection: () => backgroundExecution.start(recorder.header.setup.title),
      onExpired: () => void (isTooShort(recorder) ? this.discard() : this.save(active)),
    });
    this.active = active;
    active.startTicking();
    return active;
  }

  /** A restored workout takes no equipment until the user resumes it. */
  private openConnection(): void {
    if (!this.active || this.isConnectionOpen || this.store.getState().saveState !== 'idle') return;
    this.isConnectionOpen = true;
    this.active.connect();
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
      // The server keeps the first upload of an id, so a workout must not resume once it may be queued.
      await this.checkpoints.write({ ...active.recorder.getCheckpoint(), isEnded: true });
      await workouts.save(workout, active.recorder.samples);
    } catch {
      this.store.setState({ saveState: 'failed' });
      this.cancelSaveRetry = clock.setTimeout(() => void this.save(active), SAVE_RETRY_DELAY_MS);
      return;
    }
    await this.clearCheckpoint();
    this.deactivate(workout);
  }

  private stopRecording(): void {
    this.cancelSaveRetry?.();
    this.active?.stop();
    this.dependencies.backgroundExecution.stop();
  }

  /** A checkpoint that cannot be removed is handled by the next `load`, or overwritten. */
  private clearCheckpoint(): Promise<void> {
    return this.checkpoints.clear().catch(() => undefined);
  }

  private deactivate(savedWorkout: WorkoutSession | null): void {
    this.active = null;
    this.isConnectionOpen = false;
    this.store.setState({ pendingSetup: null, workout: null, saveState: 'idle', savedWorkout });
  }
}

function isTooShort(recorder: WorkoutRecorder): boolean {
  return recorder.activeMs < MIN_WORKOUT_DURATION_SEC * 1000;
}
