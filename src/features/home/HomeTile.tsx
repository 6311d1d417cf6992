import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import type { Quantity } from '@/units/quantities';

interface HomeTileProps {
  label: string;
  value: Quantity;
  caption: string;
  onPress: () => void;
  /** A small chart between the value and the caption. */
  children: ReactNode;
}

export function HomeTile({
  label,
  value,
  caption,
  onPress,
  children,
}: HomeTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={{ flex: 1, gap: spacing.sm, justifyContent: 'space-between' }}>
      <Metric label={label} value={value} />
      {children}
      <Text variant="caption">{caption}</Text>
    </Card>
  );
}
