import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconComponent;
  /** Name for screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  /** 44 or 60 points. */
  size?: 'medium' | 'large';
  tone?: ColorName;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hasHaptics
      onPress={onPress}
      style={[styles.button, styles[size], variant === 'filled' && styles.filled]}
    >
      <Icon icon={icon} tone={tone} size={size === 'large' ? 'iconLarge' : 'icon'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.largeButton, height: sizes.largeButton },
  filled: { backgroundColor: colors.inset },
}));
