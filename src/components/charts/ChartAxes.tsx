import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { Text } from '../Text';

/** `position` is in points from the left or top of the plot. */
type AxisTick = { position: number; label: string };

const X_LABEL_WIDTH = 80;
const Y_TICK_HEIGHT = 20;

export function YAxis({ ticks }: { ticks: AxisTick[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.yAxis}>
      {ticks.map(({ position, label }) => (
        // Ticks stay in the flow, which lets the widest label set the width of the axis.
        <View key={position} style={[styles.yTick, { top: position - Y_TICK_HEIGHT / 2 }]}>
          <Text variant="axis" align="right">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Centres each label on its tick, except near the edges, where it aligns with the edge. */
export function XAxis({ ticks, width }: { ticks: AxisTick[]; width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.xAxis}>
      {ticks.map(({ position, label }, index) => {
        const isAtStart = position < X_LABEL_WIDTH / 4;
        const isAtEnd = !isAtStart && position > width - X_LABEL_WIDTH / 4;
        const placement = isAtStart
          ? styles.start
          : isAtEnd
            ? styles.end
            : { left: position - X_LABEL_WIDTH / 2 };
        return (
          <Text key={index} variant="axis" numberOfLines={1} style={[styles.xLabel, placement]}>
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  yAxis: { paddingLeft: spacing.sm },
  yTick: { justifyContent: 'center', height: Y_TICK_HEIGHT, marginBottom: -Y_TICK_HEIGHT },
  xAxis: { height: spacing.xl },
  xLabel: { position: 'absolute', bottom: 0, width: X_LABEL_WIDTH, textAlign: 'center' },
  start: { left: 0, textAlign: 'left' },
  end: { right: 0, textAlign: 'right' },
}));
