import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Metric } from '@/components/Metric';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ThemedSwitch } from '@/components/ThemedSwitch';
import { useAccount } from '@/features/account/AccountContext';
import { useResistanceStepper } from '@/features/live/useResistanceStepper';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { createStyleHook } from '@/theme/createStyleHook';
import { formatNumber } from '@/units/quantities';

import { findLivePosition, findTargetLevel } from './classTargets';

/** The resistance against the class's target. With "Auto" on, the buttons shift the offset. */
export function ClassResistance(): ReactElement | null {
  const styles = useStyles();
  const { autoResistance } = useAccount();
  const { isEnabled, offset, hasFailed } = useStore(autoResistance.store);
  const targetLevel = useLiveWorkout(findTargetLevel);
  const isControlled = isEnabled && targetLevel !== null;
  const stepper = useResistanceStepper(
    isControlled ? (level) => autoResistance.adjustToLevel(level) : undefined,
  );
  if (!stepper) return <ManualResistance />;

  function describeTarget(): string {
    if (targetLevel === null) return 'No target';
    if (hasFailed) return 'Not responding';
    if (!isControlled || offset === 0) return `Target ${targetLevel}`;
    return `Target ${targetLevel} ${offset > 0 ? '+' : '−'} ${Math.round(Math.abs(offset))}`;
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon={Minus}
        label="Decrease resistance"
        size="large"
        disabled={!stepper.canDecrease}
        onPress={stepper.onDecrease}
      />
      <View style={styles.value}>
        <Metric label="Resistance" value={stepper.value} align="center" />
        <Text variant="caption" tone={hasFailed ? 'warning' : undefined} align="center">
          {describeTarget()}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label="Increase resistance"
        size="large"
        disabled={!stepper.canIncrease}
        onPress={stepper.onIncrease}
      />
      <Column gap="sm" align="center" style={styles.autoControl}>
        <Text aria-hidden variant="label">
          Auto
        </Text>
        <ThemedSwitch
          label="Class sets resistance"
          value={isEnabled}
          onChange={(value) => autoResistance.setEnabled(value)}
        />
      </Column>
    </Card>
  );
}

/** For a machine that accepts no commands: the member follows the target on its own control. */
function ManualResistance(): ReactElement | null {
  const styles = useStyles();
  const level = useLiveWorkout(({ resistanceLevel }) => resistanceLevel);
  const percent = useLiveWorkout((workout) => findLivePosition(workout)?.current.targetResistance);
  const hasTargets = useLiveWorkout(({ setup }) =>
    setup.workoutClass?.segments.some(({ targetResistance }) => targetResistance),
  );
  if (level === null && !hasTargets) return null;
  const cellProps = { align: 'center', style: styles.value } as const;
  return (
    <Card style={styles.card}>
      {level !== null && <Metric label="Resistance" value={formatNumber(level)} {...cellProps} />}
      {hasTargets && (
        <Metric label="Target resistance" value={formatNumber(percent, '%')} {...cellProps} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
  autoControl: {
    minWidth: sizes.largeButton + spacing.xs,
    marginLeft: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.separator,
  },
}));
