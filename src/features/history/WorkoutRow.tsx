import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { StatusDot } from '@/components/StatusDot';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { formatWorkoutResult } from '@/features/summary/workoutTotals';
import { useUploadOperation } from '@/sync/useUploadOperation';
import { formatRelativeDay } from '@/units/dates';
import { formatDuration, joinQuantity } from '@/units/quantities';

export function WorkoutRow({
  workout,
  nowMs,
}: {
  workout: WorkoutSession;
  nowMs: number;
}): ReactElement {
  const router = useRouter();
  const { distanceUnit } = useProfile();
  const operation = useUploadOperation(useAccount().uploadQueue, workout.id);
  const { equipment } = workout;
  return (
    <ListRow
      leading={<IconBadge icon={EQUIPMENT_ICONS[equipment]} tone={equipment} />}
      title={workout.title}
      subtitle={
        <>
          <Text variant="caption">{`${formatRelativeDay(workout.startedAt, nowMs)} · ${joinQuantity(formatDuration(workout.durationSec))}`}</Text>
          {operation &&
            (operation.rejectionCode ? (
              <StatusDot tone="warning" label="Backup failed" />
            ) : (
              <StatusDot tone="textSecondary" label="Waiting to back up" />
            ))}
        </>
      }
      trailing={<Metric size="small" value={formatWorkoutResult(workout, distanceUnit)} />}
      onPress={() => router.push(`/workouts/${workout.id}`)}
    />
  );
}
