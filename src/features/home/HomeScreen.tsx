import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useLatestPlan } from '@/features/plans/useLatestPlan';
import { RecommendationCard } from '@/features/recommendation/RecommendationCard';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatLongDate } from '@/units/dates';
import { EQUIPMENT_KINDS } from '@/units/equipment';

import { HomePlanCard } from './HomePlanCard';
import { HomeTiles } from './HomeTiles';

const SKELETON_HEIGHTS = [264, 124, 160];

function getGreeting(timeMs: number): string {
  const hour = new Date(timeMs).getHours();
  if (hour < 4 || hour >= 18) return 'Evening';
  return hour < 12 ? 'Morning' : 'Afternoon';
}

export function HomeScreen(): ReactElement {
  const { devices, refresh, workouts } = useAccount();
  const { displayName } = useProfile();
  const nowMs = useCurrentTime();
  const hasPlan = useLatestPlan() !== null;
  const hasWorkouts = useStore(workouts.store, ({ items }) => items.length > 0);
  const hasEquipment = useStore(devices.store, (state) =>
    EQUIPMENT_KINDS.some((kind) => state.devices.some((device) => device.kind === kind)),
  );
  const { isRestored, error } = useStore(workouts.restoreStore);
  const [firstName] = displayName.split(' ');
  const isEmpty = !hasPlan && !hasWorkouts && !hasEquipment;

  return (
    <Screen
      eyebrow={formatLongDate(nowMs)}
      title={`${getGreeting(nowMs)}, ${firstName}`}
      action={
        <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
      }
      onRefresh={refresh}
    >
      {!isRestored && error !== null && (
        <Banner
          variant="offline"
          message="Your history hasn’t loaded yet."
          action={{ label: 'Retry', onPress: () => void refresh() }}
        />
      )}
      {isEmpty && !isRestored && !error ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          {isEmpty ? <WelcomeCard /> : <RecommendationCard />}
          <HomePlanCard />
          <HomeTiles />
        </>
      )}
    </Screen>
  );
}

function WelcomeCard(): ReactElement {
  return (
    <Card variant="highlight">
      <Row gap="sm">
        {EQUIPMENT_KINDS.map((kind) => (
          <IconBadge key={kind} icon={EQUIPMENT_ICONS[kind]} tone={kind} />
        ))}
      </Row>
      <Column gap="xs">
        <Text variant="heading">Pair a device or start free training</Text>
        <Text tone="textSecondary">Then we’ll pick a workout each day.</Text>
      </Column>
      <Button label="Pair a device" onPress={() => router.navigate('/devices')} />
      <Button
        label="Start free training"
        variant="text"
        size="small"
        onPress={() => router.navigate('/train?section=free')}
      />
    </Card>
  );
}
