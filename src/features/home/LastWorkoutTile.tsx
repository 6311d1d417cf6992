import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sample, WorkoutSession } from '@/api/types';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import type { ChartPoint } from '@/components/charts/series';
import { Sparkline } from '@/components/charts/Sparkline';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';
import { DEVICE_KIND_NAMES } from '@/units/equipment';
import { formatCount, formatDistance } from '@/units/quantities';

import { HomeTile } from './HomeTile';

const CHART_HEIGHT = 40;
const MAX_BAR_WIDTH = 20;
const TREND_POINT_COUNT = 40;
const TREND_FIELDS = ['power', 'speed', 'cadence', 'hr'] as const;

export function LastWorkoutTile({ workout }: { workout: WorkoutSession }): ReactElement {
  const { distanceUnit } = useProfile();
  const nowMs = useCurrentTime();
  const { id, distanceM, equipment, reps, startedAt } = workout;
  const isStrength = equipment === 'dumbbell';
  return (
    <HomeTile
      label="Last workout"
      value={isStrength ? formatCount(reps ?? 0, 'rep') : formatDistance(distanceM, distanceUnit)}
      caption={`${DEVICE_KIND_NAMES[equipment]} · ${formatRelativeDay(startedAt, nowMs)}`}
      onPress={() => router.push(`/workouts/${id}`)}
    >
      {isStrength ? <SetBars workout={workout} /> : <EffortTrend workout={workout} />}
    </HomeTile>
  );
}

function SetBars({ workout: { strengthSets } }: { workout: WorkoutSession }): ReactElement {
  const maxReps = Math.max(...strengthSets.map(({ reps }) => reps));
  const bars = strengthSets.map(({ reps }) => ({ durationSec: 1, intensity: reps / maxReps }));
  return (
    <View style={{ maxWidth: bars.length * MAX_BAR_WIDTH }}>
      <SegmentProfile segments={bars} tone="dumbbell" height={CHART_HEIGHT} />
    </View>
  );
}

/** Averages the first field that the workout recorded into at most `TREND_POINT_COUNT` points. */
function buildTrend(samples: Sample[]): ChartPoint[] {
  const field = TREND_FIELDS.find((name) => samples.some((sample) => sample[name]));
  const values = field ? samples.flatMap((sample) => sample[field] ?? []) : [];
  const bucketSize = Math.ceil(values.length / TREND_POINT_COUNT);
  const points: ChartPoint[] = [];
  for (let x = 0; x < values.length; x += bucketSize) {
    const bucket = values.slice(x, x + bucketSize);
    points.push({ x, y: bucket.reduce((sum, value) => sum + value) / bucket.length });
  }
  return points;
}

function EffortTrend({ workout: { id, equipment } }: { workout: WorkoutSession }): ReactElement {
  const { workouts } = useAccount();
  const { data: points = [] } = useQuery({
    queryKey: ['workoutTrend', id],
    queryFn: async () => buildTrend(await workouts.getSamples(id)),
    staleTime: Infinity,
  });
  return <Sparkline points={points} tone={equipment} height={CHART_HEIGHT} />;
}
