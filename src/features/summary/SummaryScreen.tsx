import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { useGoBack } from '@/components/useGoBack';
import { useAccount } from '@/features/account/AccountContext';
import { HealthInviteCard } from '@/features/health/HealthInviteCard';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay, formatTimeOfDay } from '@/units/dates';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { ChartCard } from './ChartCard';
import { DeleteWorkoutButton } from './DeleteWorkoutButton';
import { CurrentBests, NewBestsCard } from './PersonalBests';
import { ShareButton } from './ShareButton';
import { StatusCard } from './StatusCard';
import { StrengthSets } from './StrengthSets';
import { TotalsCard } from './TotalsCard';

const SKELETON_HEIGHTS = [56, 240, 290];

export function SummaryScreen(): ReactElement {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const { workouts } = useAccount();
  const goBack = useGoBack();
  const { data: workout, isPending } = useQuery({
    queryKey: ['workout', workoutId],
    queryFn: () => workouts.get(workoutId),
    gcTime: 0,
  });

  if (workout) return <WorkoutSummary workout={workout} />;
  return (
    <Screen backButton="close">
      {isPending ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <StateView
          icon={SearchX}
          tone="warning"
          title="Workout not found"
          message="It may have been deleted, or it hasn’t reached this phone yet."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

function WorkoutSummary({ workout }: { workout: WorkoutSession }): ReactElement {
  const { personalBests } = useAccount();
  const nowMs = useCurrentTime();
  const { data: bests = [] } = useQuery({
    queryKey: ['personalBests', workout.id],
    queryFn: () => personalBests.listForWorkout(workout),
    gcTime: 0,
  });
  const { startedAt, equipment } = workout;
  return (
    <Screen
      backButton="close"
      action={<ShareButton workout={workout} />}
      eyebrow={`${formatRelativeDay(startedAt, nowMs)}, ${formatTimeOfDay(startedAt)} · ${DEVICE_KIND_NAMES[equipment]}`}
      title={workout.title}
    >
      <TotalsCard workout={workout} />
      <NewBestsCard bests={bests} />
      <HealthInviteCard workout={workout} />
      <ChartCard workout={workout} />
      <StatusCard workout={workout} />
      <StrengthSets sets={workout.strengthSets} />
      <CurrentBests bests={bests} equipment={equipment} />
      <DeleteWorkoutButton workout={workout} />
    </Screen>
  );
}
