import type { ReactElement, ReactNode } from 'react';

import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { formatClock } from '@/units/quantities';

import { useIsCompact } from './useIsCompact';

interface LiveClockProps {
  size?: 'regular' | 'compact';
  /** Shown to the right of the time. */
  accessory?: ReactNode;
}

export function LiveClock({ size = 'regular', accessory }: LiveClockProps): ReactElement {
  const durationSec = useLiveWorkout(({ totals }) => totals.durationSec);
  const isPaused = useLiveWorkout(({ pauseReason }) => pauseReason !== null);
  const regularSize = size === 'compact' ? 'huge' : 'hero';
  return (
    <Row align="flex-end" justify="space-between">
      <Metric
        label={isPaused ? 'Paused' : 'Time'}
        value={formatClock(durationSec)}
        size={useIsCompact() ? 'large' : regularSize}
        tone={isPaused ? 'textSecondary' : 'text'}
        style={{ flexShrink: 1 }}
      />
      {accessory}
    </Row>
  );
}
