import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { Text } from '../Text';

const MIN_BAR_HEIGHT = 4;

type BarChartProps = {
  bars: readonly { label: string; value: number; isCurrent?: boolean }[];
  /** Text alternative for screen readers. */
  summary: string;
  height?: number;
};

/** A few labelled bars on a zero baseline, such as the days of a week. */
export function BarChart({ bars, summary, height = 64 }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ label, value, isCurrent }, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View
              style={[
                styles.bar,
                value > 0 && [styles.filled, { height: (value / maxValue) * height }],
              ]}
            />
          </View>
          <Text variant={isCurrent ? 'captionStrong' : 'caption'} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  track: { justifyContent: 'flex-end' },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: radii.xs, backgroundColor: colors.inset },
  filled: { backgroundColor: colors.accent },
}));
