import type { LiveWorkout } from '@/features/recording/liveWorkout';
import type { RecordingManager } from '@/features/recording/RecordingManager';
import type { WorkoutClass } from '@/features/recording/workoutSetup';
import type { Cancel } from '@/services/clock';
import type { Cue, CuePlayer } from '@/services/cuePlayer';

import { findExerciseSegment, findSegmentPosition } from '../segments';

const COUNTDOWN_SEC = 3;

/** Returns the cue for a move of the workout clock, which can skip seconds in the background. */
function findCue(workoutClass: WorkoutClass, previousSec: number, elapsedSec: number): Cue | null {
  const previous = findSegmentPosition(workoutClass, previousSec);
  const position = findSegmentPosition(workoutClass, elapsedSec);
  if (!position) return previous && 'finish';
  if (position.index !== previous?.index) return 'change';
  return position.remainingSec <= COUNTDOWN_SEC ? 'countdown' : null;
}

/** Plays a running class's cues and selects its exercises. It needs no mounted screen. */
export class ClassGuide {
  private unsubscribe: Cancel | undefined;

  constructor(
    private readonly recording: RecordingManager,
    private readonly cuePlayer: CuePlayer,
  ) {}

  async load(): Promise<void> {
    // An update can nest in another, so the guide tracks the snapshot that it handled last.
    let previous: LiveWorkout | null = null;
    this.unsubscribe = this.recording.store.subscribe(({ workout }) => {
      const previousSec = previous?.totals.durationSec;
      previous = workout;
      if (workout) this.followWorkout(workout, previousSec);
    });
  }

  dispose(): void {
    this.unsubscribe?.();
  }

  /** `previousSec` is undefined for the first snapshot of a new or restored workout. */
  private followWorkout({ setup, totals }: LiveWorkout, previousSec: number | undefined): void {
    const { workoutClass } = setup;
    const elapsedSec = totals.durationSec;
    if (!workoutClass || elapsedSec === previousSec) return;
    const segment = findExerciseSegment(workoutClass, elapsedSec);
    const isNewSegment =
      previousSec === undefined
        ? elapsedSec === 0
        : segment !== findExerciseSegment(workoutClass, previousSec);
    if (segment?.exercise && isNewSegment) this.recording.selectExercise(segment.exercise);

    const cue = previousSec !== undefined && findCue(workoutClass, previousSec, elapsedSec);
    if (cue) this.cuePlayer.play(cue);
  }
}
