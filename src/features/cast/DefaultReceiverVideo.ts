import { MAX_DRIFT_SEC, MIN_SEEK_INTERVAL_SEC } from '@/features/classes/live/VideoSynchronizer';
import type { CastGateway, CastPlayback, CastVideo } from '@/services/castGateway';
import type { Clock } from '@/services/clock';

/** Makes one video on Google's default receiver follow the workout clock. */
export class DefaultReceiverVideo {
  private isLoaded = false;
  private isRequestPending = false;
  private lastSeekMs = -Infinity;

  constructor(
    private readonly gateway: CastGateway,
    private readonly clock: Clock,
  ) {}

  /** Does nothing while an earlier call is waiting for the TV. */
  async synchronize(video: CastVideo, expected: CastPlayback): Promise<void> {
    if (this.isRequestPending) return;
    this.isRequestPending = true;
    try {
      await (this.isLoaded ? this.correctPlayback(expected) : this.loadVideo(video, expected));
    } finally {
      this.isRequestPending = false;
    }
  }

  private async loadVideo(video: CastVideo, expected: CastPlayback): Promise<void> {
    if (!this.canSeek()) return;
    this.lastSeekMs = this.clock.getMonotonicMs();
    await this.gateway.loadVideo(video, expected);
    this.isLoaded = true;
  }

  private async correctPlayback(expected: CastPlayback): Promise<void> {
    const actual = await this.gateway.getPlayback();
    if (!actual) return;
    const hasDrifted = Math.abs(actual.positionSec - expected.positionSec) > MAX_DRIFT_SEC;
    if (actual.isPlaying === expected.isPlaying && !(hasDrifted && this.canSeek())) return;
    this.lastSeekMs = this.clock.getMonotonicMs();
    await this.gateway.setPlayback(expected);
  }

  private canSeek(): boolean {
    return this.clock.getMonotonicMs() - this.lastSeekMs >= MIN_SEEK_INTERVAL_SEC * 1000;
  }
}
