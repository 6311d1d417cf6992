import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTint } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { Action } from './StateView';
import { Text } from './Text';

const VARIANTS = {
  offline: { icon: CloudOff, tone: 'textSecondary' },
  info: { icon: Info, tone: 'accent' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  error: { icon: TriangleAlert, tone: 'danger' },
} as const;

type BannerProps = {
  variant: keyof typeof VARIANTS;
  message: string;
  icon?: IconComponent;
  action?: Action;
};

export function Banner({ variant, message, icon, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon: defaultIcon, tone } = VARIANTS[variant];
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon icon={icon ?? defaultIcon} tone={tone} />
      <Text role="alert" aria-live="polite" variant="caption" tone="text" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          size="small"
          tone="text"
          label={action.label}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sm,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
