import type { ReactElement } from 'react';

import { StrengthPanel } from '@/features/live/strength/StrengthPanel';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { WorkoutClass } from '@/features/recording/workoutSetup';

import { findExerciseSegment } from '../segments';

/** Prefills the class's target reps, unless the member has changed to another exercise. */
export function ClassStrengthPanel({ workoutClass }: { workoutClass: WorkoutClass }): ReactElement {
  const targetReps = useLiveWorkout(({ exercise, totals }) => {
    const segment = findExerciseSegment(workoutClass, totals.durationSec);
    return segment?.exercise === exercise ? segment.targetReps : null;
  });
  return <StrengthPanel targetReps={targetReps} />;
}
