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

type SkeletonProps = {
  /** Height of each placeholder block, top to bottom. */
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
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  container: { gap: spacing.md },
  block: { borderRadius: radii.md, backgroundColor: colors.inset },
}));
