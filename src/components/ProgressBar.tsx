import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

type ProgressBarProps = {
  /** Clamped to 0–1. */
  progress: number;
  /** Name for screen readers. */
  label: string;
  tone?: ColorName;
};

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: getTint(colors[tone]) }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  track: {
    height: radii.xs,
    borderRadius: radii.xs,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.xs },
}));
