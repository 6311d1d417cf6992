import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

type StatusDotProps = { tone: ColorName; label: string; detail?: string };

/** A state in colour and in words: "● Connected · Garage bike". */
export function StatusDot({ tone, label, detail }: StatusDotProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
      {detail && (
        <Text variant="caption" numberOfLines={1} style={styles.detail}>
          {`· ${detail}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  detail: { flexShrink: 1 },
}));
