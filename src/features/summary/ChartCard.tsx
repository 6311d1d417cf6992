import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { WorkoutSession } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { getExtent } from '@/components/charts/series';
import { Chip, ChipRow } from '@/components/Chip';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { formatClock } from '@/units/quantities';

import { buildChartSeries, listTimeTicks } from './chartSeries';

const CARD_HEIGHT = 290;
const SAMPLE_INTERVAL_SEC = 1;

export function ChartCard({ workout }: { workout: WorkoutSession }): ReactElement | null {
  const { workouts } = useAccount();
  const { distanceUnit } = useProfile();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {
    data: samples,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['samples', workout.id],
    queryFn: () => workouts.getSamples(workout.id),
    gcTime: 0,
    staleTime: Infinity,
  });

  if (!samples) {
    if (isFetching || !error) return <Skeleton heights={[CARD_HEIGHT]} label="Loading charts" />;
    const action = { label: 'Retry', onPress: () => void refetch() };
    return hasErrorCode(error, 'unreachable') ? (
      <Banner
        variant="offline"
        message="You’re offline. This workout’s charts will load when you reconnect."
        action={action}
      />
    ) : (
      <Banner
        variant="warning"
        message={`The charts didn’t load. ${getErrorMessage(error)}`}
        action={action}
      />
    );
  }

  const allSeries = buildChartSeries(samples, workout.equipment, distanceUnit);
  const series = allSeries[selectedIndex];
  if (!series) return null;
  const [minY, maxY] = getExtent(series.points.map(({ y }) => y));
  return (
    <Card>
      <ChipRow>
        {allSeries.map(({ label }, index) => (
          <Chip
            key={label}
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ChipRow>
      <Text variant="caption">
        {series.isInverted ? `Fastest: ${series.formatY(minY)}` : `Peak: ${series.formatY(maxY)}`}
      </Text>
      <LineChart
        {...series}
        xDomain={[0, workout.durationSec]}
        xTicks={listTimeTicks(workout.durationSec)}
        formatX={formatClock}
        maxGapX={SAMPLE_INTERVAL_SEC}
      />
    </Card>
  );
}
