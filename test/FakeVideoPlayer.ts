import { EventEmitter } from 'node:events';

import type { VideoPlayerStatus } from 'expo-video';

/** The part of expo-video's player that the app uses. Its position moves only by seeking. */
export class FakeVideoPlayer {
  static latest: FakeVideoPlayer | undefined;

  status: VideoPlayerStatus;
  playing = false;
  currentTime = 0;
  duration = 180;
  private readonly emitter = new EventEmitter();

  constructor(readonly source: string | null) {
    this.status = source ? 'loading' : 'idle';
    FakeVideoPlayer.latest = this;
  }

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  async replaceAsync(): Promise<void> {
    this.setStatus('loading');
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  addListener(eventName: string, listener: (payload: unknown) => void): { remove(): void } {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }
}
