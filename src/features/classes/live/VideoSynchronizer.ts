import type { VideoPlayer } from 'expo-video';

export const MAX_DRIFT_SEC = 2;
/** Lets the video play on a slow connection, where each seek would cause the next drift. */
export const MIN_SEEK_INTERVAL_SEC = 15;

/** Makes a video follow the workout clock. The clock never waits for the video. */
export class VideoSynchronizer {
  private lastSeekSec = -Infinity;

  constructor(private readonly player: VideoPlayer) {}

  /** Returns false once the workout has passed the end of the video. */
  synchronize(elapsedSec: number, isRunning: boolean): boolean {
    const { player } = this;
    const hasEnded = player.duration > 0 && elapsedSec >= player.duration;
    if (hasEnded || !isRunning) {
      // `playing` is also false while the player buffers, after which it would start by itself.
      player.pause();
      return !hasEnded;
    }
    if (player.status !== 'readyToPlay') return true;
    const hasDrifted = Math.abs(player.currentTime - elapsedSec) > MAX_DRIFT_SEC;
    const hasRestarted = player.currentTime < this.lastSeekSec - MAX_DRIFT_SEC;
    const canSeek = hasRestarted || elapsedSec - this.lastSeekSec >= MIN_SEEK_INTERVAL_SEC;
    if (hasDrifted && canSeek) {
      this.lastSeekSec = elapsedSec;
      player.currentTime = elapsedSec;
    }
    if (!player.playing) player.play();
    return true;
  }
}
