import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { Stepper } from '@/components/Stepper';
import { useAccount } from '@/features/account/AccountContext';
import { roundTo } from '@/features/recording/recorder/limits';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { useServices } from '@/services/ServicesContext';
import { formatNumber } from '@/units/quantities';

/** Levels are displayed as whole numbers, so a smaller step would show no change. */
const MIN_LEVEL_STEP = 1;

/** Shows buttons only for a machine that accepts control, and nothing if it reports no level. */
export function ResistanceControl(): ReactElement | null {
  const { recording } = useAccount();
  const { snackbar } = useServices();
  const range = useLiveWorkout(({ resistanceRange }) => resistanceRange);
  const level = useLiveWorkout(({ resistanceLevel }) => resistanceLevel);

  async function setLevel(newLevel: number): Promise<void> {
    if (await recording.setResistance(newLevel)) return;
    snackbar.show({ text: 'The resistance didn’t change. Try again, or use the console.' });
  }

  if (!range) {
    return level === null ? null : (
      <Card>
        <Metric label="Resistance" value={formatNumber(level)} align="center" />
      </Card>
    );
  }
  const step = Math.max(range.step, MIN_LEVEL_STEP);
  const currentLevel = level ?? range.min;
  return (
    <Stepper
      label="Resistance"
      value={formatNumber(level, `of ${roundTo(range.max, 1)}`)}
      canDecrease={currentLevel > range.min}
      canIncrease={currentLevel < range.max}
      onDecrease={() => void setLevel(currentLevel - step)}
      onIncrease={() => void setLevel(currentLevel + step)}
    />
  );
}
