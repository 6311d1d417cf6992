import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { spacing } from '@/theme/tokens';

import { describeSegmentStatus } from './classTargets';

interface SegmentStatusProps {
  /** `block` sits beside the clock, `stack` beside a small video; `line` spans its parent. */
  layout: 'block' | 'stack' | 'line';
  /** Shown beside the countdown of a `stack`. */
  accessory?: ReactNode;
}

export function SegmentStatus({ layout, accessory }: SegmentStatusProps): ReactElement {
  const { name, exercise, countdown, detail } = useLiveWorkout(describeSegmentStatus);
  const align = layout === 'block' ? 'right' : 'left';

  useEffect(() => AccessibilityInfo.announceForAccessibility(exercise ?? name), [exercise, name]);

  const nameText = (
    <Text
      variant="subheading"
      tone={countdown ? 'text' : 'success'}
      align={align}
      numberOfLines={1}
      style={{ flexShrink: 1 }}
    >
      {name}
    </Text>
  );
  const detailText = (
    <Text variant="caption" align={align} numberOfLines={1}>
      {detail}
    </Text>
  );
  const countdownText = countdown && (
    <Text
      aria-label={`${countdown} left in this segment`}
      variant={layout === 'block' ? 'numberSmall' : 'numberMedium'}
      tone="accent"
    >
      {countdown}
    </Text>
  );

  if (layout === 'stack') {
    return (
      <Column gap="xxs" flex={1}>
        {nameText}
        <Row gap="xs" align="flex-end" justify="space-between">
          {countdownText}
          {accessory}
        </Row>
        {detailText}
      </Column>
    );
  }
  return layout === 'block' ? (
    <Column gap="xxs" flex={1} style={{ paddingBottom: spacing.xs }}>
      <Row gap="sm" align="baseline" justify="flex-end">
        {nameText}
        {countdownText}
      </Row>
      {detailText}
    </Column>
  ) : (
    <Row gap="sm">
      <Column gap="xxs" flex={1}>
        {nameText}
        {detailText}
      </Column>
      {countdownText}
    </Row>
  );
}
