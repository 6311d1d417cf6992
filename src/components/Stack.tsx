import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Share of the parent's free space. */
  flex?: number;
};

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
