import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

type SelectionIndicatorProps = { index: number; count: number; style: StyleProp<ViewStyle> };

/** Slides behind the selected one of `count` equally wide siblings. */
export function SelectionIndicator({ index, count, style }: SelectionIndicatorProps): ReactElement {
  const position = useDerivedValue(() => withTiming(index, { duration: durationsMs.standard }));
  const positionStyle = useAnimatedStyle(() => ({ left: `${(position.get() * 100) / count}%` }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, bottom: 0, width: `${100 / count}%` },
        style,
        positionStyle,
      ]}
    />
  );
}
