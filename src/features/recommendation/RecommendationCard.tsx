import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { buildSegmentProfile } from '@/features/classes/segments';
import { useClasses } from '@/features/classes/useCatalogue';
import { useStartWorkout } from '@/features/live/useStartWorkout';
import { formatPlanDate, formatWorkoutLength } from '@/features/plans/planLabels';
import { useLatestPlan, useTrainingDate } from '@/features/plans/useLatestPlan';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import {
  findPlanWorkout,
  getGoalWorkout,
  type RecommendedWorkout,
  type RestDay,
} from './todaysWorkout';

const SKELETON_HEIGHTS = [264];

/** The active plan's day, or else the stored recommendation by goal. */
export function RecommendationCard(): ReactElement {
  const account = useAccount();
  const recommendation = useStore(account.recommendation.store, (state) => state.recommendation);
  const recentWorkouts = useStore(account.workouts.store, ({ items }) => items);
  const { data: classes = [], isPending } = useClasses();
  const plan = useLatestPlan();

  if (isPending || !recommendation) return <Skeleton heights={SKELETON_HEIGHTS} />;
  const workout =
    (plan && findPlanWorkout(plan)) ?? getGoalWorkout(recommendation, classes, recentWorkouts);
  return workout.kind === 'rest' ? <RestCard {...workout} /> : <WorkoutCard {...workout} />;
}

function WorkoutCard({ kind, setup, reason, workoutId }: RecommendedWorkout): ReactElement {
  const { distanceUnit } = useProfile();
  const startWorkout = useStartWorkout();
  const { equipment, title, workoutClass } = setup;
  const details = `${DEVICE_KIND_NAMES[equipment]} · ${formatWorkoutLength(setup, distanceUnit)}`;
  const heading = (
    <Row align="flex-start">
      <Column gap="xs" flex={1}>
        <Text variant="label" tone="accent">
          {workoutId ? 'Done for today' : 'Today’s workout'}
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{kind === 'planDay' ? `${details} · ${reason}` : details}</Text>
      </Column>
      {workoutId ? (
        <IconBadge icon={CircleCheck} tone="success" />
      ) : (
        !workoutClass && <IconBadge icon={EQUIPMENT_ICONS[equipment]} />
      )}
    </Row>
  );
  return (
    <Card variant="highlight">
      {workoutClass ? (
        <Touchable onPress={() => router.push(`/classes/${workoutClass.id}`)}>
          <Column>
            {heading}
            <SegmentProfile segments={buildSegmentProfile(workoutClass)} />
          </Column>
        </Touchable>
      ) : (
        heading
      )}
      {kind === 'goal' && !workoutId && <Text variant="caption">{reason}</Text>}
      {workoutId ? (
        <Button label="View workout" onPress={() => router.push(`/workouts/${workoutId}`)} />
      ) : (
        <Button label="Start" icon={Play} isIconFilled onPress={() => startWorkout(setup)} />
      )}
    </Card>
  );
}

function RestCard({ nextDay }: RestDay): ReactElement {
  const today = useTrainingDate();
  return (
    <Card variant="highlight">
      <Row align="flex-start">
        <Column gap="xs" flex={1}>
          <Text variant="label" tone="accent">
            Today
          </Text>
          <Text variant="heading">Rest day</Text>
          {nextDay && (
            <Text variant="caption">
              {`Next: ${nextDay.setup.title} · ${formatPlanDate(nextDay.date, today)}`}
            </Text>
          )}
        </Column>
        <IconBadge icon={Moon} />
      </Row>
      <Button label="Train anyway" onPress={() => router.navigate('/train?section=free')} />
    </Card>
  );
}
