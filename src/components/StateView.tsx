import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export type Action = { label: string; onPress: () => void };

type StateViewProps = {
  icon: IconComponent;
  /** `accent` for an empty state, `warning` for an error. */
  tone?: ColorName;
  title: string;
  message?: string;
  action?: Action;
  /** Further actions. */
  children?: ReactNode;
};

/** An empty or error state, centred in the free space of its parent. */
export function StateView({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size="large" />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {action && <Button label={action.label} onPress={action.onPress} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  actions: { minWidth: '70%', gap: spacing.md, paddingTop: spacing.sm },
}));
