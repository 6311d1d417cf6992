import type { ReactElement } from 'react';

import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { WorkoutClass } from '@/features/recording/workoutSetup';

import { buildSegmentProfile } from '../segments';

interface ClassProgressProps {
  workoutClass: WorkoutClass;
  height: number;
}

export function ClassProgress({ workoutClass, height }: ClassProgressProps): ReactElement {
  const elapsedSec = useLiveWorkout(({ totals }) => totals.durationSec);
  return (
    <SegmentProfile
      segments={buildSegmentProfile(workoutClass)}
      elapsedSec={elapsedSec}
      height={height}
    />
  );
}
