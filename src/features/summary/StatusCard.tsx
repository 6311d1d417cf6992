import type { ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { RowGroup } from '@/components/RowGroup';
import { HealthStatusRow } from '@/features/health/HealthStatusRow';

import { BackupRow } from './BackupRow';

/** Where the workout is stored, one row per destination. */
export function StatusCard({ workout }: { workout: WorkoutSession }): ReactElement {
  return (
    <RowGroup>
      <BackupRow workoutId={workout.id} />
      <HealthStatusRow workout={workout} />
    </RowGroup>
  );
}
