import type { ComponentType } from 'react';

import type { CastMessage } from './castMessage';
import type { Cancel } from './clock';

export interface CastDevice {
  id: string;
  name: string;
}

/**
 * - `connected`: a session started or resumed, possibly one from an earlier launch.
 * - `suspended`: the link dropped, and the platform is trying to resume the session.
 */
export type CastSessionEvent =
  | { type: 'connected'; device: CastDevice }
  | { type: 'startFailed' }
  | { type: 'suspended' }
  | { type: 'ended'; hasError: boolean };

export interface CastPlayback {
  positionSec: number;
  isPlaying: boolean;
}

export interface CastVideo {
  url: string;
  title: string;
}

/** Google Cast. There is at most one session. */
export interface CastGateway {
  /** False in a build without a receiver app id, whose default receiver only plays video. */
  readonly hasCustomReceiver: boolean;
  /** An invisible view. Android finds devices only while it is mounted. */
  readonly DiscoveryView: ComponentType;
  /** Calls `listener` with all devices that have a screen, each time they change. */
  startDiscovery(listener: (devices: CastDevice[]) => void): Cancel;

  subscribeToSession(listener: (event: CastSessionEvent) => void): Cancel;
  /** The outcome is a session event. Rejects if the device is no longer available. */
  startSession(deviceId: string): Promise<void>;
  /** Also closes the receiver on the TV. */
  endSession(): Promise<void>;

  /** Requires the custom receiver. */
  sendMessage(message: CastMessage): Promise<void>;

  /** The video methods are for the default receiver. */
  loadVideo(video: CastVideo, playback: CastPlayback): Promise<void>;
  /** Resolves with null while the video is loading or buffering, and after its end. */
  getPlayback(): Promise<CastPlayback | null>;
  setPlayback(playback: CastPlayback): Promise<void>;
}
