import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { getTargetProgress } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { WorkoutTarget } from '@/features/recording/workoutSetup';
import { spacing } from '@/theme/tokens';

import { describeTargetStatus, TARGET_REACHED_TEXT } from './formatTarget';

/** The progress bar. It also tells a screen reader when the target is reached. */
export function TargetProgress({ target }: { target: WorkoutTarget }): ReactElement {
  const progress = useLiveWorkout(({ totals }) => getTargetProgress(target, totals));
  const isReached = progress === 1;
  const hasAnnounced = useRef(isReached);

  useEffect(() => {
    if (!isReached || hasAnnounced.current) return;
    hasAnnounced.current = true;
    AccessibilityInfo.announceForAccessibility(TARGET_REACHED_TEXT);
  }, [isReached]);

  return <ProgressBar label="Target" progress={progress} tone={isReached ? 'success' : 'accent'} />;
}

interface TargetStatusProps {
  target: WorkoutTarget;
  /** `block` sits beside the clock; `line` spans the screen. */
  layout?: 'block' | 'line';
}

export function TargetStatus({ target, layout = 'block' }: TargetStatusProps): ReactElement {
  const { distanceUnit } = useProfile();
  const { remainder, caption } = useLiveWorkout(({ totals }) =>
    describeTargetStatus(target, totals, distanceUnit),
  );
  const content = (
    <>
      <Text variant="bodyStrong" tone={remainder ? 'text' : 'success'}>
        {remainder ?? TARGET_REACHED_TEXT}
      </Text>
      <Text variant="caption">{caption}</Text>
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
