import { useRouter } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListScreen } from '@/components/ListScreen';
import { RowGroupItem } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';
import { RestoreBanner, RestorePlaceholder } from '@/features/account/RestoreStatus';
import { useCurrentTime } from '@/services/useCurrentTime';
import { spacing } from '@/theme/tokens';
import { formatMonth } from '@/units/dates';

import { buildHistoryItems, type HistoryItem } from './historyItems';
import { WeekCard } from './WeekCard';
import { WorkoutRow } from './WorkoutRow';

const ROW_HEIGHT = 68;
const SKELETON_HEIGHTS = [190, ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT];

type HistoryListProps = {
  title: string;
  /** Shown between the title and the history. */
  header?: ReactNode;
};

export function HistoryList({ title, header }: HistoryListProps): ReactElement {
  const account = useAccount();
  const nowMs = useCurrentTime();
  const { items, hasMore } = useStore(account.workouts.store);
  return (
    <ListScreen
      title={title}
      items={buildHistoryItems(items)}
      getKey={({ workout }) => workout.id}
      renderItem={({ item, index }) => (
        <HistoryEntry {...item} isFirst={index === 0} nowMs={nowMs} />
      )}
      listHeader={
        <>
          {header}
          {items.length > 0 && <RestoreBanner timeline="workouts" />}
          {items.length > 0 && <WeekCard nowMs={nowMs} />}
        </>
      }
      emptyState={
        <RestorePlaceholder
          timeline="workouts"
          skeletonHeights={SKELETON_HEIGHTS}
          emptyState={<EmptyHistory />}
        />
      }
      listFooter={
        hasMore ? <Skeleton heights={[ROW_HEIGHT]} label="Loading earlier workouts" /> : null
      }
      onEndReached={() => void account.workouts.loadMore()}
      onRefresh={() => account.refresh()}
    />
  );
}

function HistoryEntry({
  workout,
  isFirstOfMonth,
  isLastOfMonth,
  isFirst,
  nowMs,
}: HistoryItem & { isFirst: boolean; nowMs: number }): ReactElement {
  return (
    <Column style={isFirstOfMonth && !isFirst && { paddingTop: spacing.md }}>
      {isFirstOfMonth && <SectionHeading title={formatMonth(workout.startedAt, nowMs)} />}
      <RowGroupItem isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        <WorkoutRow workout={workout} nowMs={nowMs} />
      </RowGroupItem>
    </Column>
  );
}

function EmptyHistory(): ReactElement {
  const router = useRouter();
  return (
    <StateView
      icon={ChartLine}
      title="No workouts yet"
      message="Every workout you finish is saved here, with its charts and personal bests."
      action={{ label: 'Start a workout', onPress: () => router.navigate('/train') }}
    />
  );
}
