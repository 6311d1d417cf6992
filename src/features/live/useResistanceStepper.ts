import { useAccount } from '@/features/account/AccountContext';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { useServices } from '@/services/ServicesContext';
import { roundTo } from '@/units/numbers';
import { formatNumber, type Quantity } from '@/units/quantities';

/** Levels are displayed as whole numbers, so a smaller step would show no change. */
const MIN_LEVEL_STEP = 1;

interface ResistanceStepper {
  value: Quantity;
  canDecrease: boolean;
  canIncrease: boolean;
  onDecrease: () => void;
  onIncrease: () => void;
}

/** Returns null unless the machine accepts control. `onChange` replaces the direct command. */
export function useResistanceStepper(onChange?: (level: number) => void): ResistanceStepper | null {
  const { recording } = useAccount();
  const { snackbar } = useServices();
  const range = useLiveWorkout(({ resistanceRange }) => resistanceRange);
  const level = useLiveWorkout(({ resistanceLevel }) => resistanceLevel);

  async function sendLevel(newLevel: number): Promise<void> {
    if (await recording.setResistance(newLevel)) return;
    snackbar.show({ text: 'The resistance didn’t change. Try again, or use the console.' });
  }

  if (!range) return null;
  const setLevel = onChange ?? sendLevel;
  const step = Math.max(range.step, MIN_LEVEL_STEP);
  const currentLevel = level ?? range.min;
  return {
    value: formatNumber(level, `of ${roundTo(range.max, 1)}`),
    canDecrease: currentLevel > range.min,
    canIncrease: currentLevel < range.max,
    onDecrease: () => void setLevel(currentLevel - step),
    onIncrease: () => void setLevel(currentLevel + step),
  };
}
