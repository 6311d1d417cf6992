import type { ReactElement } from 'react';

import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { countReps } from '@/features/recording/recorder/buildWorkoutSession';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';

export function StrengthTotals(): ReactElement {
  const sets = useLiveWorkout((workout) => workout.sets);
  return (
    <Row gap="xxxl" align="flex-start" style={{ alignSelf: 'flex-start' }}>
      <Metric label="Sets" value={String(sets.length)} size="large" />
      <Metric label="Total reps" value={String(countReps(sets))} size="large" />
    </Row>
  );
}
