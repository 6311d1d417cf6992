import type { Sample } from '@/api/types';

import type { WorkoutHeader } from '../workoutSetup';
import type { PauseSpan, PauseState } from './PauseTracker';
import type { SetChange, StrengthState } from './StrengthLog';
import type { TotalsState } from './TotalsAccumulator';

/** Its size does not depend on the length of the workout. */
export interface RecorderState {
  timeMs: number;
  pauses: PauseState;
  totals: TotalsState;
  strength: StrengthState;
}

/** Append-only lists: an element never changes once it is added. */
export interface RecorderLogs {
  samples: readonly Sample[];
  pauseSpans: readonly PauseSpan[];
  setChanges: readonly SetChange[];
}

export interface Checkpoint {
  header: WorkoutHeader;
  state: RecorderState;
  logs: RecorderLogs;
  /**
   * Set once the workout has ended. The server keeps the first upload of an id, so a workout that
   * may already be queued must not resume.
   */
  isEnded?: boolean;
}
