import type { ReactElement } from 'react';

import type { Equipment } from '@/api/types';
import { EquipmentGlyph } from '@/components/EquipmentGlyph';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/features/live/useIsCompact';
import { getTint } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';
import { DEVICE_KIND_NAMES, EQUIPMENT_KINDS } from '@/units/equipment';

interface EquipmentPickerProps {
  value: Equipment;
  onChange: (equipment: Equipment) => void;
}

export function EquipmentPicker({ value, onChange }: EquipmentPickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Row role="radiogroup" aria-label="Equipment" gap="sm" align="stretch" wrap>
      {EQUIPMENT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-label={DEVICE_KIND_NAMES[kind]}
          aria-checked={kind === value}
          hasHaptics
          onPress={() => onChange(kind)}
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            kind === value && { borderColor: colors[kind], backgroundColor: getTint(colors[kind]) },
          ]}
        >
          <EquipmentGlyph kind={kind} size={isCompact ? 'iconLarge' : 'iconHero'} />
          <Text variant="control" align="center">
            {DEVICE_KIND_NAMES[kind]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.focusBorder,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  compactTile: { gap: 0, paddingVertical: spacing.xxs, borderRadius: radii.sm },
}));
