import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { createStyleHook } from '@/theme/createStyleHook';
import type { Quantity } from '@/units/quantities';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Metric } from './Metric';

type StepperProps = {
  /** The buttons are named "Decrease <label>" and "Increase <label>", in lower case. */
  label: string;
  value: Quantity | string;
  onDecrease: () => void;
  onIncrease: () => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** `compact` is `medium` with less padding, for a short window. */
  size?: 'compact' | 'medium' | 'large';
};

export function Stepper({
  label,
  value,
  onDecrease,
  onIncrease,
  canDecrease = true,
  canIncrease = true,
  size = 'medium',
}: StepperProps): ReactElement {
  const styles = useStyles();
  const name = label.toLowerCase();
  return (
    <Card style={[styles.stepper, size === 'compact' && styles.compact]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${name}`}
        size="large"
        disabled={!canDecrease}
        onPress={onDecrease}
      />
      <Metric
        label={label}
        value={value}
        size={size === 'large' ? 'large' : 'medium'}
        align="center"
        style={styles.value}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${name}`}
        size="large"
        disabled={!canIncrease}
        onPress={onIncrease}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  compact: { paddingVertical: spacing.xs },
  value: { flex: 1 },
}));
