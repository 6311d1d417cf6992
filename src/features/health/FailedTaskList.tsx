import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { useAccount } from '@/features/account/AccountContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';

import { useHealthAction } from './useHealthSync';

export function FailedTaskList(): ReactElement | null {
  const { workouts, weighIns } = useAccount().health;
  const workoutTasks = useStore(workouts.storage.store, (state) => state.tasks);
  const weighInTasks = useStore(weighIns.storage.store, (state) => state.tasks);
  const nowMs = useCurrentTime();
  const { runAction } = useHealthAction();

  const failures = [
    ...workoutTasks.map((task) => ({
      task,
      queue: workouts,
      title: task.item.title,
      date: task.item.startedAt,
    })),
    ...weighInTasks.map((task) => ({
      task,
      queue: weighIns,
      title: 'Weigh-in',
      date: task.item.measuredAt,
    })),
  ].filter(({ task }) => task.isFailed);
  if (failures.length === 0) return null;

  return (
    <>
      <SectionHeading title="Couldn’t sync" />
      <RowGroup>
        {failures.map(({ task, queue, title, date }) => (
          <ListRow
            key={task.id}
            title={title}
            subtitle={`${formatRelativeDay(date, nowMs)} · ${task.action === 'write' ? 'Not added' : 'Not removed'}`}
            trailing={
              <Button
                label="Retry"
                accessibilityLabel={`Retry: ${title}`}
                variant="secondary"
                size="small"
                onPress={() => runAction(() => queue.retry(task.id))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
