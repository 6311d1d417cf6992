import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { Stepper } from '@/components/Stepper';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { formatNumber } from '@/units/quantities';

import { useResistanceStepper } from './useResistanceStepper';

/** Shows buttons only for a machine that accepts control, and nothing if it reports no level. */
export function ResistanceControl(): ReactElement | null {
  const stepper = useResistanceStepper();
  const level = useLiveWorkout(({ resistanceLevel }) => resistanceLevel);

  if (stepper) return <Stepper label="Resistance" {...stepper} />;
  return level === null ? null : (
    <Card>
      <Metric label="Resistance" value={formatNumber(level)} align="center" />
    </Card>
  );
}
