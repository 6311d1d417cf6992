import { createStore } from 'zustand/vanilla';

import type { Equipment } from '@/api/types';
import type { ProfileRepository } from '@/features/account/ProfileRepository';
import type { DeviceManager } from '@/features/devices/DeviceManager';
import { canSaveWorkout } from '@/features/recording/liveWorkout';
import type { RecordingManager, RecordingState } from '@/features/recording/RecordingManager';
import type { Cancel, Clock } from '@/services/clock';
import type { WatchGateway, WatchStatus } from '@/services/watchGateway';

import {
  parseRequest,
  PROTOCOL_VERSION,
  type WatchCommand,
  type WatchDisplay,
  type WatchNotice,
  type WatchReply,
  type WorkoutCommand,
} from './protocol';
import { RequestFilter } from './RequestFilter';
import { describeSavedWorkout, describeWorkout, listStartOptions } from './watchDisplay';
import { WorkoutStarter } from './WorkoutStarter';

/** An undismissed notice expires, so that it does not hide the options at the next launch. */
const NOTICE_LIFETIME_MS = 120_000;

const ONBOARDING_NOTICE: WatchNotice = {
  kind: 'warning',
  title: 'Almost there',
  message: 'Finish setting up Homestretch on your iPhone.',
};

interface WatchDependencies {
  clock: Clock;
  devices: DeviceManager;
  gateway: WatchGateway;
  profile: ProfileRepository;
  recording: RecordingManager;
}

/** Applies the watch's requests to the recording, and replies with what the watch should show. */
export class WatchCompanion {
  /** `status` is null until the platform has reported it. */
  readonly store = createStore<{ status: WatchStatus | null }>(() => ({ status: null }));
  private readonly filter = new RequestFilter();
  private readonly starter: WorkoutStarter;
  private subscriptions: Cancel[] = [];
  private notice: { content: WatchNotice; expiresAtMs: number } | null = null;
  private launchedWorkoutId: string | null = null;

  constructor(private readonly dependencies: WatchDependencies) {
    this.starter = new WorkoutStarter({
      ...dependencies,
      onFailure: (notice) => this.showNotice(notice),
    });
  }

  async load(): Promise<void> {
    const { gateway, recording } = this.dependencies;
    this.subscriptions = [
      gateway.subscribeToStatusChange(() => void this.refresh()),
      gateway.subscribeToRequests((json) => JSON.stringify(this.handleRequest(json))),
      recording.store.subscribe((state, previous) => {
        // A rejection, unlike an exception, cannot reach the recorder. The watch app can still be
        // opened by hand after a failed launch.
        this.followRecording(state, previous).catch(() => undefined);
      }),
    ];
  }

  async refresh(): Promise<void> {
    this.store.setState({ status: await this.dependencies.gateway.getStatus() });
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.starter.cancelAttempt();
  }

  private async followRecording(
    { workout, savedWorkout }: RecordingState,
    previous: RecordingState,
  ): Promise<void> {
    const { gateway, profile } = this.dependencies;
    const distanceUnit = profile.store.getState().profile?.distanceUnit;
    if (savedWorkout && savedWorkout !== previous.savedWorkout && distanceUnit) {
      this.showNotice(describeSavedWorkout(savedWorkout, distanceUnit));
    }
    // A recovered workout opens the watch app only once it is resumed.
    if (!workout || workout.pauseReason || workout.id === this.launchedWorkoutId) return;
    this.launchedWorkoutId = workout.id;
    this.dismissNotice();
    if ((await gateway.getStatus()) === 'connected') {
      await gateway.launchApp(workout.setup.equipment);
    }
  }

  private handleRequest(json: string): WatchReply {
    const request = parseRequest(json);
    if (typeof request === 'string') return { version: PROTOCOL_VERSION, error: request };
    if (this.filter.acceptRequest(request, this.dependencies.clock.getTimeMs())) {
      this.applyCommand(request);
    }
    return { version: PROTOCOL_VERSION, sequence: request.sequence, ...this.getDisplay() };
  }

  private applyCommand(command: WatchCommand): void {
    switch (command.type) {
      case 'sync':
        if (command.heartRateBpm === undefined) return;
        return this.dependencies.recording.addWatchHeartRate(command.heartRateBpm);
      case 'start':
        return this.startWorkout(command.equipment);
      case 'dismiss':
        return this.dismissNotice();
      default:
        return this.controlWorkout(command);
    }
  }

  private startWorkout(equipment: Equipment): void {
    const { profile, recording } = this.dependencies;
    if (recording.store.getState().workout || !profile.store.getState().profile) return;
    this.dismissNotice();
    this.starter.startWorkout(equipment);
  }

  private controlWorkout({ type, workoutId }: WorkoutCommand): void {
    const { recording } = this.dependencies;
    const { workout } = recording.store.getState();
    if (workout?.id !== workoutId) return;
    if (type === 'pause') recording.pause();
    else if (type === 'resume') recording.resume();
    // A workout that reached the minimum duration while the watch was asking is saved instead.
    else if (type === 'discard' && !canSaveWorkout(workout)) void recording.discard();
    else void recording.end();
  }

  private getDisplay(): WatchDisplay {
    const { devices, profile, recording } = this.dependencies;
    const distanceUnit = profile.store.getState().profile?.distanceUnit;
    if (!distanceUnit) return { notice: ONBOARDING_NOTICE };
    const { workout, saveState } = recording.store.getState();
    if (workout) return { workout: describeWorkout(workout, saveState, distanceUnit) };
    const notice = this.starter.describeAttempt() ?? this.getNotice();
    return notice ? { notice } : { options: listStartOptions(devices) };
  }

  private getNotice(): WatchNotice | null {
    const { notice } = this;
    return notice && this.dependencies.clock.getTimeMs() < notice.expiresAtMs
      ? notice.content
      : null;
  }

  private showNotice(content: WatchNotice): void {
    const expiresAtMs = this.dependencies.clock.getTimeMs() + NOTICE_LIFETIME_MS;
    this.notice = { content, expiresAtMs };
  }

  private dismissNotice(): void {
    this.notice = null;
    this.starter.cancelAttempt();
  }
}
