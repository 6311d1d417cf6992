import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs, opacities } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.98;

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Base of every pressable control. Reanimated skips the transition under reduced motion. */
export function Touchable({
  onPress,
  hasHaptics = false,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && !props['aria-busy'] ? opacities.disabled : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - opacities.pressed)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePress(): void {
    if (hasHaptics) void selectionAsync();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.standard }))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
