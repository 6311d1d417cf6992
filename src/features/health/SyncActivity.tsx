import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay, formatTimeOfDay } from '@/units/dates';

import type { BackfillProgress } from './HealthBackfill';
import { describeWait } from './healthMessages';
import { useCategoryState, useHealthAction } from './useHealthSync';

/** The last sync, what is waiting, and the backfill. Hidden until there is something to show. */
export function SyncActivity(): ReactElement | null {
  const { name } = useServices().healthStore;
  const { workouts, weighIns, backfill } = useAccount().health;
  const nowMs = useCurrentTime();
  const areWorkoutsOn = useCategoryState('workouts') === 'on';
  const areWeighInsOn = useCategoryState('weighIns') === 'on';
  const progress = useStore(backfill.store, (state) => state.progress);
  const lastSyncedAtMs = Math.max(
    useStore(workouts.storage.store, (state) => state.settings.lastSyncedAtMs ?? 0),
    useStore(weighIns.storage.store, (state) => state.settings.lastSyncedAtMs ?? 0),
  );
  const waitReasons = Object.values({
    ...useStore(workouts.runner.waits),
    ...useStore(weighIns.runner.waits),
  });
  if (!areWorkoutsOn && !areWeighInsOn && lastSyncedAtMs === 0) return null;

  return (
    <>
      <SectionHeading title="Sync" />
      <RowGroup>
        <ListRow
          title="Last sync"
          value={
            lastSyncedAtMs === 0
              ? 'Nothing yet'
              : `${formatRelativeDay(lastSyncedAtMs, nowMs)}, ${formatTimeOfDay(lastSyncedAtMs)}`
          }
        />
        {waitReasons[0] && (
          <ListRow
            title={`${waitReasons.length} ${waitReasons.length === 1 ? 'change' : 'changes'} to sync`}
            subtitle={describeWait(waitReasons[0], name)}
          />
        )}
        {areWorkoutsOn && <BackfillRow progress={progress} />}
      </RowGroup>
    </>
  );
}

function BackfillRow({ progress }: { progress: BackfillProgress | null }): ReactElement {
  const { backfill } = useAccount().health;
  const { runAction } = useHealthAction();

  if (!progress) {
    return (
      <ListRow
        title="Add past workouts"
        titleTone="accent"
        subtitle="Each one is added only once"
        accessibilityLabel="Add past workouts"
        trailing={null}
        onPress={() => runAction(() => backfill.start())}
      />
    );
  }
  const { totalCount, addedCount, failedCount } = progress;
  return (
    <ListRow
      title="Adding past workouts"
      subtitle={
        <Column gap="sm">
          <Text variant="caption">
            {totalCount === null ? 'Checking your history' : `${addedCount} of ${totalCount} added`}
          </Text>
          <ProgressBar
            label="Past workouts"
            progress={totalCount ? (addedCount + failedCount) / totalCount : 0}
          />
        </Column>
      }
      trailing={
        <Button
          label="Stop"
          variant="secondary"
          size="small"
          onPress={() => runAction(() => backfill.stop())}
        />
      }
    />
  );
}
