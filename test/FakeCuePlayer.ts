import type { Cue, CuePlayer } from '@/services/cuePlayer';

export class FakeCuePlayer implements CuePlayer {
  readonly playedCues: Cue[] = [];

  play(cue: Cue): void {
    this.playedCues.push(cue);
  }
}
