import { createStore } from 'zustand/vanilla';

import type {
  CastDevice,
  CastGateway,
  CastPlayback,
  CastSessionEvent,
  CastVideo,
} from '@/services/castGateway';
import type { CastMessage } from '@/services/castMessage';
import type { Cancel, Clock } from '@/services/clock';

export const FAKE_CAST_DEVICES: CastDevice[] = [
  { id: 'living-room', name: 'Living room TV' },
  { id: 'garage', name: 'Garage TV' },
];

const SESSION_START_DELAY_MS = 1000;

interface FakeCastState {
  /** The devices on the network. */
  devices: CastDevice[];
  hasCustomReceiver: boolean;
  sessionOutcome: 'connected' | 'startFailed' | 'noResponse';
  connectedDevice: CastDevice | null;
  latestMessage: CastMessage | null;
  /** The default receiver's video, with its playback as of `timeMs`. */
  video: (CastVideo & CastPlayback & { timeMs: number }) | null;
}

export class FakeCastGateway implements CastGateway {
  readonly store = createStore<FakeCastState>(() => ({
    devices: FAKE_CAST_DEVICES,
    hasCustomReceiver: true,
    sessionOutcome: 'connected',
    connectedDevice: null,
    latestMessage: null,
    video: null,
  }));
  readonly DiscoveryView = (): null => null;
  private readonly listeners = new Set<(event: CastSessionEvent) => void>();
  private cancelStart: Cancel | undefined;

  constructor(private readonly clock: Clock) {}

  get hasCustomReceiver(): boolean {
    return this.store.getState().hasCustomReceiver;
  }

  startDiscovery(listener: (devices: CastDevice[]) => void): Cancel {
    listener(this.store.getState().devices);
    return this.store.subscribe(({ devices }, previous) => {
      if (devices !== previous.devices) listener(devices);
    });
  }

  subscribeToSession(listener: (event: CastSessionEvent) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async startSession(deviceId: string): Promise<void> {
    const { devices, sessionOutcome: type } = this.store.getState();
    const device = devices.find(({ id }) => id === deviceId);
    if (!device) throw new Error(`No device has deviceId ${deviceId}`);
    if (type === 'noResponse') return;
    this.cancelStart = this.clock.setTimeout(
      () => this.emitEvent({ type, device }),
      SESSION_START_DELAY_MS,
    );
  }

  async endSession(): Promise<void> {
    this.cancelStart?.();
    this.emitEvent({ type: 'ended', hasError: false });
  }

  /** Also for a test or the simulator panel, to act as the TV or the network. */
  emitEvent(event: CastSessionEvent): void {
    this.store.setState({ connectedDevice: event.type === 'connected' ? event.device : null });
    if (event.type === 'ended') this.store.setState({ latestMessage: null, video: null });
    this.listeners.forEach((listener) => listener(event));
  }

  async sendMessage(message: CastMessage): Promise<void> {
    if (!this.store.getState().connectedDevice) throw new Error('No session is connected');
    this.store.setState({ latestMessage: JSON.parse(JSON.stringify(message)) });
  }

  async loadVideo(video: CastVideo, playback: CastPlayback): Promise<void> {
    this.store.setState({ video: { ...video, ...playback, timeMs: this.clock.getMonotonicMs() } });
  }

  async getPlayback(): Promise<CastPlayback | null> {
    const { video } = this.store.getState();
    if (!video) return null;
    const playedSec = video.isPlaying ? (this.clock.getMonotonicMs() - video.timeMs) / 1000 : 0;
    return { positionSec: video.positionSec + playedSec, isPlaying: video.isPlaying };
  }

  async setPlayback(playback: CastPlayback): Promise<void> {
    const { video } = this.store.getState();
    if (!video) throw new Error('No video is loaded');
    await this.loadVideo(video, playback);
  }
}
