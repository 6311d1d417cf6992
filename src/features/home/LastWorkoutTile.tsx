import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WorkoutSession } from '@/api/types';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { Sparkline } from '@/components/charts/Sparkline';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { formatWorkoutResult } from '@/features/summary/workoutTotals';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { buildEffortTrend } from './effortTrend';
import { HomeTile } from './HomeTile';

const CHART_HEIGHT = 40;
const MAX_BAR_WIDTH = 20;

export function LastWorkoutTile({ workout }: { workout: WorkoutSession }): ReactElement {
  const { distanceUnit } = useProfile();
  const nowMs = useCurrentTime();
  const { id, equipment, startedAt } = workout;
  const isStrength = equipment === 'dumbbell';
  return (
    <HomeTile
      label="Last workout"
      value={formatWorkoutResult(workout, distanceUnit)}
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

function EffortTrend({ workout: { id, equipment } }: { workout: WorkoutSession }): ReactElement {
  const { workouts } = useAccount();
  const { data: points = [] } = useQuery({
    queryKey: ['workoutTrend', id],
    queryFn: async () => buildEffortTrend(await workouts.getSamples(id)),
    staleTime: Infinity,
  });
  return <Sparkline points={points} tone={equipment} height={CHART_HEIGHT} />;
}
