import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { createStyleHook } from '@/theme/createStyleHook';

import type { PlanViewDay } from './planView';

/** One day of a plan calendar. Without `day` it is a rest day. */
export function DayMarker({ day }: { day: PlanViewDay | undefined }): ReactElement {
  const styles = useStyles();
  if (!day) {
    return (
      <View style={styles.marker}>
        <View style={styles.restDot} />
      </View>
    );
  }
  const { status, setup } = day;
  const isPending = status === 'open' || status === 'upcoming';
  const equipmentIcon = EQUIPMENT_ICONS[setup.equipment];
  const icons = { done: Check, missed: X, open: equipmentIcon, upcoming: equipmentIcon };
  const tones = {
    done: 'onFill',
    missed: 'warning',
    open: 'accent',
    upcoming: setup.equipment,
  } as const;
  return (
    <View style={[styles.marker, styles[status]]}>
      <Icon icon={icons[status]} tone={tones[status]} size={isPending ? 'iconLarge' : 'icon'} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget - spacing.xs,
    aspectRatio: 1,
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accentFill },
  missed: { borderWidth: sizes.focusBorder, borderStyle: 'dashed', borderColor: colors.warning },
  open: { borderWidth: sizes.focusBorder, borderColor: colors.accent },
  upcoming: { backgroundColor: colors.inset },
  restDot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
}));
