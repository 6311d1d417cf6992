import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  /** Name of the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SelectionIndicator index={selectedIndex} count={options.length} style={styles.indicator} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          hasHaptics
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="control"
            tone={index === selectedIndex ? 'text' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const INDICATOR_INSET = 3;

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.sm, backgroundColor: colors.inset },
  indicator: {
    borderRadius: radii.sm,
    borderWidth: INDICATOR_INSET,
    borderColor: colors.inset,
    backgroundColor: colors.selection,
  },
  segment: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, padding: spacing.xs },
}));
