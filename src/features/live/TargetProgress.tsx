import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { DistanceUnit } from '@/api/types';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { getTargetTotal } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { WorkoutTarget } from '@/features/recording/workoutSetup';
import { spacing } from '@/theme/tokens';
import { formatClock, formatDistance, joinQuantity } from '@/units/quantities';

import { formatTarget } from './formatTarget';

const REACHED_TEXT = 'Target reached';

/** The progress bar. It also gives the cue when the target is reached. */
export function TargetProgress({ target }: { target: WorkoutTarget }): ReactElement {
  const progress = useLiveWorkout(({ totals }) =>
    Math.min(getTargetTotal(target, totals) / target.value, 1),
  );
  const isReached = progress === 1;
  const hasCued = useRef(isReached);

  useEffect(() => {
    if (!isReached || hasCued.current) return;
    hasCued.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(REACHED_TEXT);
  }, [isReached]);

  return <ProgressBar label="Target" progress={progress} tone={isReached ? 'success' : 'accent'} />;
}

function formatRemainder({ kind, value }: WorkoutTarget, unit: DistanceUnit): string {
  if (kind === 'time') return formatClock(value);
  return kind === 'kcal' ? `${Math.ceil(value)} kcal` : joinQuantity(formatDistance(value, unit));
}

interface TargetStatusProps {
  target: WorkoutTarget;
  /** `block` sits beside the clock; `line` spans the screen. */
  layout?: 'block' | 'line';
}

export function TargetStatus({ target, layout = 'block' }: TargetStatusProps): ReactElement {
  const { distanceUnit } = useProfile();
  const remainder = useLiveWorkout(({ totals }) => {
    const value = target.value - getTargetTotal(target, totals);
    return value > 0 ? formatRemainder({ kind: target.kind, value }, distanceUnit) : null;
  });
  const content = (
    <>
      <Text variant="bodyStrong" tone={remainder ? 'text' : 'success'}>
        {remainder ? `${remainder} to go` : REACHED_TEXT}
      </Text>
      <Text variant="caption">{`Target ${joinQuantity(formatTarget(target, distanceUnit))}`}</Text>
    </>
  );
  return layout === 'line' ? (
    <Row justify="space-between">{content}</Row>
  ) : (
    <Column gap="xxs" align="flex-end" style={{ paddingBottom: spacing.sm }}>
      {content}
    </Column>
  );
}
