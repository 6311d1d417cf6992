import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'background' : 'text';
  return (
    // iOS and Android announce a button as selected. ARIA allows only `aria-pressed`, on a toggle.
    <Touchable
      accessibilityState={{ selected: isSelected }}
      aria-pressed={hasMenu ? undefined : isSelected}
      hasHaptics
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} tone={tone} size="iconSmall" />}
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} tone={tone} size="iconSmall" />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls through the padding of its screen or card. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
