import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_TONES = {
  primary: 'onFill',
  secondary: 'text',
  destructive: 'onFill',
  text: 'accent',
} as const;
const LABEL_VARIANTS = { small: 'control', medium: 'bodyStrong', large: 'subheading' } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_TONES;
  /** 44, 52 or 60 points high. */
  size?: keyof typeof LABEL_VARIANTS;
  /** Overrides the content colour of a `secondary` or `text` button. */
  tone?: ColorName;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  tone,
  icon,
  isIconFilled,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentTone = tone ?? CONTENT_TONES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hasHaptics={variant !== 'text'}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentTone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={contentTone} isFilled={isIconFilled} />}
      <Text variant={LABEL_VARIANTS[size]} tone={contentTone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget },
  medium: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.inset },
  destructive: { backgroundColor: colors.dangerFill },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
