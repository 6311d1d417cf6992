import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import type { Quantity } from '@/units/quantities';

import type { IconComponent } from './Icon';
import { Metric } from './Metric';

const DIAMETER = 240;
const TICK_COUNT = 60;
const TICK_LENGTH = 14;
const TICK_WIDTH = 3;
const RADIUS = (DIAMETER - TICK_LENGTH) / 2;
const TICK_GAP = (2 * Math.PI * RADIUS) / TICK_COUNT - TICK_WIDTH;
const GLYPH_SIZE = 88;

type DeviceDialProps = { icon: IconComponent; tone: ColorName; reading?: Quantity | null };

/** A pulsing ring of ticks around a device's reading, or around its glyph before there is one. */
export function DeviceDial({ icon: Glyph, tone, reading }: DeviceDialProps): ReactElement {
  const { colors, durationsMs, opacities } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durationsMs.pulse }), -1, true),
    );
  }, [durationsMs, opacities, opacity]);

  return (
    <View style={styles.dial}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle
            cx={DIAMETER / 2}
            cy={DIAMETER / 2}
            r={RADIUS}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={TICK_LENGTH}
            strokeDasharray={[TICK_WIDTH, TICK_GAP]}
          />
        </Svg>
      </Animated.View>
      {reading ? (
        <Metric value={reading} size="huge" align="center" />
      ) : (
        <Glyph size={GLYPH_SIZE} color={colors[tone]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
