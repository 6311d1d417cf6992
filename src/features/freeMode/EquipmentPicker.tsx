import type { ReactElement } from 'react';

import type { Equipment } from '@/api/types';
import { EquipmentGlyph } from '@/components/EquipmentGlyph';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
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
            kind === value && { borderColor: colors[kind], backgroundColor: getTint(colors[kind]) },
          ]}
        >
          <EquipmentGlyph kind={kind} size="iconHero" />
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
}));
