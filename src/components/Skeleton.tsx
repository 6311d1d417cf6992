import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '@/theme/createStyleHook';
import { durationsMs, opacities } from '@/theme/tokens';

/** Card heights from which a second line, and a figure, fit. */
const MIN_DETAIL_HEIGHT = 68;
const MIN_FIGURE_HEIGHT = 120;

type SkeletonProps = {
  /** Height of each placeholder card, top to bottom. */
  heights: readonly number[];
  label?: string;
};

export function Skeleton({ heights, label = 'Loading' }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durationsMs.pulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.shape, styles.titleLine]} />
          {height >= MIN_DETAIL_HEIGHT && <View style={[styles.shape, styles.detailLine]} />}
          {height >= MIN_FIGURE_HEIGHT && <View style={[styles.shape, styles.figure]} />}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  container: { gap: spacing.md },
  card: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  shape: { borderRadius: radii.sm, backgroundColor: colors.inset },
  titleLine: { width: '45%', height: spacing.lg },
  detailLine: { width: '70%', height: spacing.md },
  figure: { flex: 1, marginTop: spacing.sm },
}));
