import type { ComponentProps, ReactElement } from 'react';

import { Metric } from '@/components/Metric';
import { useProfile } from '@/features/account/AccountContext';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { MISSING_VALUE } from '@/units/quantities';

import { getMetricDisplay, type MetricName } from './liveMetrics';

const SHORT_LABELS: Record<string, string> = {
  'Heart rate': 'Heart',
  'Est. calories': 'Est. kcal',
};

type LiveMetricProps = { name: MetricName; hasShortLabel?: boolean } & Pick<
  ComponentProps<typeof Metric>,
  'size' | 'style'
>;

/** One metric of the running workout. It re-renders only when its text changes. */
export function LiveMetric({
  name,
  hasShortLabel = false,
  ...metricProps
}: LiveMetricProps): ReactElement {
  const { distanceUnit } = useProfile();
  const display = useLiveWorkout((workout) => getMetricDisplay(name, workout, distanceUnit));
  const { label, value = MISSING_VALUE, unit, tone } = display;
  return (
    <Metric
      label={hasShortLabel ? (SHORT_LABELS[label] ?? label) : label}
      value={[{ value, unit }]}
      tone={value === MISSING_VALUE ? 'textSecondary' : tone}
      {...metricProps}
    />
  );
}
