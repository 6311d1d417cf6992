import type { Cancel } from '@/services/clock';
import type { CuePlayer } from '@/services/cuePlayer';

import { getTargetProgress, type LiveWorkout } from './liveWorkout';
import type { RecordingManager } from './RecordingManager';

/** Plays a cue when the running workout first reaches its target. It needs no mounted screen. */
export class TargetCue {
  private workoutId: string | undefined;
  private hasReachedTarget = false;
  private unsubscribe: Cancel | undefined;

  constructor(
    private readonly recording: RecordingManager,
    private readonly cuePlayer: CuePlayer,
  ) {}

  async load(): Promise<void> {
    this.unsubscribe = this.recording.store.subscribe(({ workout }) => {
      if (workout) this.checkTarget(workout);
    });
  }

  dispose(): void {
    this.unsubscribe?.();
  }

  private checkTarget({ id, setup: { target }, totals }: LiveWorkout): void {
    const isReached = target !== undefined && getTargetProgress(target, totals) === 1;
    if (id !== this.workoutId) {
      // A restored workout that is already past its target gives no second cue.
      this.workoutId = id;
      this.hasReachedTarget = isReached;
    } else if (isReached && !this.hasReachedTarget) {
      this.hasReachedTarget = true;
      this.cuePlayer.play('finish');
    }
  }
}
