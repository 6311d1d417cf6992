import type { AppStateMonitor } from '@/services/appState';
import type { Cancel, Clock } from '@/services/clock';

import type { CheckpointStorage } from './CheckpointStorage';
import { EquipmentLink, type DeviceProvider } from './EquipmentLink';
import type { LiveWorkout } from './liveWorkout';
import type { WorkoutRecorder } from './recorder/WorkoutRecorder';
import type { WorkoutClock } from './WorkoutClock';
import { requiresConnection } from './workoutSetup';

interface ActiveWorkoutDependencies {
  appState: AppStateMonitor;
  clock: Clock;
  devices: DeviceProvider;
  getWeightKg: () => number | null;
  onSnapshot: (workout: LiveWorkout) => void;
  /** Called when the workout acquires a Bluetooth device, and on each change of its status. */
  onDeviceStatus: () => void;
  onExpired: () => void;
}

const CHECKPOINT_INTERVAL_SEC = 5;
const RECONNECTION_TIMEOUT_MS = 30_000;
/** How long a requested resistance is shown while the machine still reports the previous one. */
const RESISTANCE_SETTLE_MS = 3000;
const RECENT_SAMPLE_COUNT = 60;

/** Drives one recorder from the clock and the equipment, checkpoints it and publishes snapshots. */
export class ActiveWorkout {
  private readonly link: EquipmentLink;
  private readonly unsubscribeFromForeground: Cancel;
  private cancelTick: Cancel | undefined;
  private isStopped = false;
  private snapshotKey = '';
  private checkpointKey = '';
  private hasCheckpointFailed = false;
  private reconnectionDeadlineMs: number | null = null;
  private resistanceRequest: { level: number; timeMs: number } | null = null;

  constructor(
    readonly recorder: WorkoutRecorder,
    readonly workoutClock: WorkoutClock,
    readonly checkpoints: CheckpointStorage,
    private readonly dependencies: ActiveWorkoutDependencies,
  ) {
    this.link = new EquipmentLink(dependencies.devices, {
      // Measurements also drive `update`, because timers can be suspended in the background.
      onMeasurement: (measurement) =>
        this.update((timeMs) => recorder.addMeasurement(measurement, timeMs)),
      onStrapHeartRate: (heartRateBpm) =>
        this.update((timeMs) => recorder.addHeartRate('strap', heartRateBpm, timeMs)),
      onStatusChange: () => this.applyConnectionStatus(),
    });
    this.unsubscribeFromForeground = dependencies.appState.subscribeToForeground(() => {
      workoutClock.noteBackgroundTime();
      this.update();
    });
  }

  startTicking(): void {
    this.update();
    if (this.isStopped) return;
    // Ticks fall on whole active seconds, so that the displayed time never skips a second.
    const { activeMs, pauseReason } = this.recorder;
    const delayMs = pauseReason ? 1000 : 1000 - (activeMs % 1000);
    this.cancelTick = this.dependencies.clock.setTimeout(() => this.startTicking(), delayMs);
  }

  /** Does nothing on a second call or after `stop`. */
  connect(): void {
    if (!this.isStopped && !this.link.isOpen) this.link.open(this.recorder.header.setup.equipment);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTick?.();
    this.unsubscribeFromForeground();
    this.link.close();
  }

  /** Applies a sensor event. Its effect is published with the next second's snapshot. */
  update(applyEvent?: (timeMs: number) => void): void {
    if (this.isStopped) return;
    const { recorder } = this;
    if (!this.dependencies.appState.isForeground()) this.workoutClock.noteBackgroundTime();
    const timeMs = this.workoutClock.getTimeMs();
    recorder.advanceTo(timeMs);
    applyEvent?.(timeMs);
    this.reconnectionDeadlineMs =
      recorder.pauseReason === 'disconnect'
        ? (this.reconnectionDeadlineMs ?? timeMs + RECONNECTION_TIMEOUT_MS)
        : null;
    this.writeCheckpointIfDue(timeMs);
    this.publishSnapshotIfDue(timeMs);
    if (recorder.hasExpired) this.dependencies.onExpired();
  }

  /** Applies a change that is published at once. */
  applyAction(applyChange: (timeMs: number) => void): void {
    this.snapshotKey = '';
    this.update(applyChange);
  }

  keepReconnecting(): void {
    this.applyAction(() => (this.reconnectionDeadlineMs = Infinity));
  }

  async setResistance(level: number): Promise<boolean> {
    const range = this.link.resistanceRange;
    if (!range) return false;
    const request = {
      level: Math.min(Math.max(level, range.min), range.max),
      timeMs: this.workoutClock.getTimeMs(),
    };
    this.applyAction(() => (this.resistanceRequest = request));
    const isAccepted = await this.link.setResistance(request.level);
    if (!isAccepted && this.resistanceRequest === request) {
      this.applyAction(() => (this.resistanceRequest = null));
    }
    return isAccepted;
  }

  private applyConnectionStatus(): void {
    const { link, recorder } = this;
    if (link.hasLease) this.dependencies.onDeviceStatus();
    this.applyAction((timeMs) => {
      // Dumbbells that never connect are entered manually, which is not a disconnection.
      if (link.hasConnected || requiresConnection(recorder.header.setup.equipment)) {
        recorder.setConnected(link.state === 'connected', timeMs);
      }
    });
  }

  private writeCheckpointIfDue(timeMs: number): void {
    const { activeMs, pauseReason, strength } = this.recorder;
    // Active time stands still in a pause, so a retry follows the timestamp instead.
    const progressMs = pauseReason && this.hasCheckpointFailed ? timeMs : activeMs;
    const key = [
      Math.floor(progressMs / 1000 / CHECKPOINT_INTERVAL_SEC),
      pauseReason,
      strength.changes.length,
      strength.state.exercise,
    ].join();
    if (key === this.checkpointKey) return;
    this.checkpointKey = key;
    this.checkpoints.write(this.recorder.getCheckpoint()).then(
      () => (this.hasCheckpointFailed = false),
      () => (this.hasCheckpointFailed = true),
    );
  }

  private publishSnapshotIfDue(timeMs: number): void {
    const { activeMs, pauseReason, strength } = this.recorder;
    const second = Math.floor((pauseReason ? timeMs : activeMs) / 1000);
    const key = [second, pauseReason, strength.state.countedReps].join();
    if (key === this.snapshotKey) return;
    this.snapshotKey = key;
    this.dependencies.onSnapshot(this.createSnapshot(timeMs));
  }

  private createSnapshot(timeMs: number): LiveWorkout {
    const { link, recorder } = this;
    const { exercise, countedReps, reportedLoadKg, restStartedAtMs } = recorder.strength.state;
    const readings = recorder.getReadings();
    return {
      id: recorder.header.id,
      setup: recorder.header.setup,
      pauseReason: recorder.pauseReason,
      totals: recorder.getTotals(this.dependencies.getWeightKg()),
      readings,
      recentSamples: recorder.samples.slice(-RECENT_SAMPLE_COUNT),
      deviceName: link.deviceName,
      equipmentState:
        link.state === 'connected' && recorder.isMachineSilent ? 'silent' : link.state,
      hasReconnectionTimedOut: timeMs >= (this.reconnectionDeadlineMs ?? Infinity),
      resistanceRange: link.resistanceRange,
      resistanceLevel: this.getResistanceLevel(readings.resistance, timeMs),
      sets: recorder.strength.sets,
      exercise,
      countedReps,
      reportedLoadKg,
      restSec:
        restStartedAtMs === null
          ? null
          : Math.max(0, Math.floor((timeMs - restStartedAtMs) / 1000)),
      hasCheckpointFailed: this.hasCheckpointFailed,
    };
  }

  private getResistanceLevel(reportedLevel: number | undefined, timeMs: number): number | null {
    const request = this.resistanceRequest;
    if (request && timeMs - request.timeMs < RESISTANCE_SETTLE_MS) return request.level;
    return reportedLevel ?? request?.level ?? null;
  }
}
