import { createStore } from 'zustand/vanilla';

import type { ProfileRepository } from '@/features/account/ProfileRepository';
import type { RecordingManager } from '@/features/recording/RecordingManager';
import type { CastDevice, CastSessionEvent } from '@/services/castGateway';
import type { Cancel } from '@/services/clock';
import type { Services } from '@/services/services';

import { buildCastMessage } from './buildCastMessage';
import { DefaultReceiverVideo } from './DefaultReceiverVideo';

/** `failed` is a connection that never opened; `lost` is one that did. */
export type CastStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed' | 'lost';

export interface CastConnection {
  status: CastStatus;
  device: CastDevice;
}

const CONNECTION_TIMEOUT_MS = 30_000;
/** How long the TV keeps the final totals. A workout that starts within it is cast too. */
const IDLE_TIMEOUT_MS = 120_000;

/** Sends each state of the recording to the TV. It needs no mounted screen. */
export class CastController {
  readonly store = createStore<{ connection: CastConnection | null }>(() => ({ connection: null }));
  private subscriptions: Cancel[] = [];
  private cancelConnectionTimeout: Cancel | undefined;
  private cancelIdleTimeout: Cancel | undefined;
  private video: DefaultReceiverVideo | undefined;

  constructor(
    private readonly services: Pick<Services, 'apiBaseUrl' | 'cast' | 'clock' | 'snackbar'>,
    private readonly recording: RecordingManager,
    private readonly profile: ProfileRepository,
  ) {}

  async load(): Promise<void> {
    this.subscriptions = [
      this.services.cast.subscribeToSession((event) => this.handleSessionEvent(event)),
      this.recording.store.subscribe(() => this.updateTv()),
    ];
  }

  connect(device: CastDevice): void {
    this.setConnection({ status: 'connecting', device });
    this.services.cast.startSession(device.id).catch(() => this.abortConnection());
  }

  /** Also cancels a connection attempt, and forgets one that failed. */
  disconnect(): void {
    this.closeSession(null);
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    if (this.store.getState().connection) this.disconnect();
  }

  private handleSessionEvent(event: CastSessionEvent): void {
    if (event.type === 'connected') {
      this.video = new DefaultReceiverVideo(this.services.cast, this.services.clock);
      this.setConnection({ status: 'connected', device: event.device });
      this.updateTv();
      return;
    }
    const { connection } = this.store.getState();
    if (!connection) return;
    const { status, device } = connection;
    if (event.type === 'startFailed') return this.abortConnection();
    // During `connecting`, the other events belong to the previous session.
    if (status !== 'connected' && status !== 'reconnecting') return;
    if (event.type === 'suspended') this.setConnection({ status: 'reconnecting', device });
    else if (event.hasError) this.abortConnection();
    else this.setConnection(null);
  }

  private setConnection(connection: CastConnection | null): void {
    this.cancelConnectionTimeout?.();
    this.clearIdleTimeout();
    if (connection?.status === 'connecting' || connection?.status === 'reconnecting') {
      this.cancelConnectionTimeout = this.services.clock.setTimeout(
        () => this.abortConnection(),
        CONNECTION_TIMEOUT_MS,
      );
    }
    this.store.setState({ connection });
  }

  private closeSession(connection: CastConnection | null): void {
    this.setConnection(connection);
    // A receiver that cannot be reached closes itself when its messages stop.
    this.services.cast.endSession().catch(() => undefined);
  }

  private abortConnection(): void {
    const { connection } = this.store.getState();
    if (!connection || connection.status === 'failed' || connection.status === 'lost') return;
    const { status, device } = connection;
    if (!this.recording.store.getState().workout) return this.disconnect();
    if (status === 'connecting') return this.closeSession({ status: 'failed', device });
    this.closeSession({ status: 'lost', device });
    this.services.snackbar.show({ text: `We lost ${device.name}. Your workout carries on.` });
  }

  /** Runs inside the recording store's update, so a failure must not propagate. */
  private updateTv(): void {
    // The next snapshot replaces whatever could not be sent.
    this.sendRecordingState().catch(() => undefined);
  }

  private async sendRecordingState(): Promise<void> {
    const { apiBaseUrl, cast, clock } = this.services;
    const { connection } = this.store.getState();
    const { profile } = this.profile.store.getState();
    const recordingState = this.recording.store.getState();
    if (!connection || !profile) return;
    if (connection.status !== 'connected') {
      if (!recordingState.workout) this.disconnect();
      return;
    }

    if (recordingState.workout) this.clearIdleTimeout();
    else this.cancelIdleTimeout ??= clock.setTimeout(() => this.disconnect(), IDLE_TIMEOUT_MS);

    const message = buildCastMessage(recordingState, profile, apiBaseUrl);
    if (cast.hasCustomReceiver) return cast.sendMessage(message);
    if (message.type !== 'workout' || !message.videoUrl) return this.disconnect();
    await this.video?.synchronize(
      { url: message.videoUrl, title: message.title },
      { positionSec: message.elapsedSec, isPlaying: message.pauseText === null },
    );
  }

  private clearIdleTimeout(): void {
    this.cancelIdleTimeout?.();
    this.cancelIdleTimeout = undefined;
  }
}
