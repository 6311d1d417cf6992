import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { CardSurfaceContext } from './FieldFrame';
import { Touchable } from './Touchable';

type CardProps = {
  /** `highlight` marks the one leading card of a screen. */
  variant?: 'plain' | 'highlight';
  /** Tints the card with a gradient of this colour. */
  tint?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  variant = 'plain',
  tint,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const props = {
    'aria-label': accessibilityLabel,
    style: [styles.card, variant === 'highlight' && styles.highlight, style],
    children: (
      <CardSurfaceContext value>
        {tint && <TintGradient tint={tint} />}
        {children}
      </CardSurfaceContext>
    ),
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

function TintGradient({ tint }: { tint: ColorName }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop
              offset="0"
              stopColor={colors[tint]}
              stopOpacity={scheme === 'dark' ? 0.22 : 0.18}
            />
            <Stop offset="1" stopColor={colors[tint]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  highlight: { padding: spacing.xl, borderRadius: radii.lg, backgroundColor: colors.highlight },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
