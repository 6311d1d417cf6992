import type { ReactElement, ReactNode } from 'react';

import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { formatClock } from '@/units/quantities';

import { useIsCompact } from './useIsCompact';

interface LiveClockProps {
  /** A short window reduces `huge` and `hero` to `large`. */
  size?: 'small' | 'large' | 'huge' | 'hero';
  /** Shown to the right of the time. */
  accessory?: ReactNode;
}

export function LiveClock({ size = 'hero', accessory }: LiveClockProps): ReactElement {
  const durationSec = useLiveWorkout(({ totals }) => totals.durationSec);
  const isPaused = useLiveWorkout(({ pauseReason }) => pauseReason !== null);
  return (
    <Row align="flex-end" justify="space-between">
      <Metric
        label={isPaused ? 'Paused' : 'Time'}
        value={formatClock(durationSec)}
        size={useIsCompact() && size !== 'small' ? 'large' : size}
        tone={isPaused ? 'textSecondary' : 'text'}
        style={{ flexShrink: 1 }}
      />
      {accessory}
    </Row>
  );
}
