import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Metric } from '@/components/Metric';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import type { Quantity } from '@/units/quantities';

const DIAMETER = 260;
const TICK_COUNT = 60;
const TICK_LENGTH = 14;
const TICK_WIDTH = 3;
const RADIUS = (DIAMETER - TICK_LENGTH) / 2;
const TICK_GAP = (2 * Math.PI * RADIUS) / TICK_COUNT - TICK_WIDTH;
const GLYPH_SIZE = 88;

const ScaleGlyph = EQUIPMENT_ICONS.scale;

/** A pulsing ring of ticks around the live weight, or around the scale's glyph before there is one. */
export function ScaleDial({
  weight,
  tone,
}: {
  weight: Quantity | null;
  tone: ColorName;
}): ReactElement {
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
      {weight ? (
        <Metric value={weight} size="huge" align="center" />
      ) : (
        <ScaleGlyph size={GLYPH_SIZE} color={colors[tone]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
