import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconComponent } from './Icon';

type IconBadgeProps = {
  icon: IconComponent;
  tone?: ColorName;
  /** `medium` leads a row; `large` heads a sheet or an empty state. */
  size?: 'medium' | 'large';
};

export function IconBadge({
  icon,
  tone = 'accent',
  size = 'medium',
}: IconBadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.badge, styles[size], { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon icon={icon} tone={tone} size={size === 'large' ? 'iconHero' : 'iconLarge'} />
    </View>
  );
}

const useStyles = createStyleHook(({ radii, sizes }) => ({
  badge: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.sm },
  large: { width: sizes.badge, height: sizes.badge, borderRadius: radii.pill },
}));
