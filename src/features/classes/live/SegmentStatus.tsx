import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { spacing } from '@/theme/tokens';

import { describeSegmentStatus } from './classTargets';

/** `block` sits beside the clock; `line` spans its parent. */
export function SegmentStatus({ layout }: { layout: 'block' | 'line' }): ReactElement {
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
