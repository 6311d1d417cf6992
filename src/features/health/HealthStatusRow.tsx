import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WorkoutSession } from '@/api/types';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { describeWait } from './healthMessages';
import { useCategoryState, useHealthAction, useRecordStatus } from './useHealthSync';

/** One workout's sync status, with the next step where there is one. */
export function HealthStatusRow({ workout }: { workout: WorkoutSession }): ReactElement {
  const router = useRouter();
  const { name } = useServices().healthStore;
  const queue = useAccount().health.workouts;
  const status = useRecordStatus('workouts', workout.id);
  const categoryState = useCategoryState('workouts');
  const waitReason = useStore(queue.runner.waits, (waits) => waits[workout.id]);
  const { runAction } = useHealthAction();
  const rowProps = { title: name, leading: <Icon icon={HeartPulse} tone="heartRate" /> };

  function renderButton(label: string, action: () => Promise<void>): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        variant="secondary"
        size="small"
        onPress={() => runAction(action)}
      />
    );
  }

  switch (status) {
    case null:
      return <ListRow {...rowProps} />;
    case 'done':
      return <ListRow {...rowProps} trailing={<StatusText label="Synced" tone="success" />} />;
    case 'pending':
      return (
        <ListRow
          {...rowProps}
          subtitle={waitReason && describeWait(waitReason, name)}
          trailing={<StatusText label="Syncing…" tone="textSecondary" />}
        />
      );
    case 'failed':
      return (
        <ListRow
          {...rowProps}
          subtitle={<StatusText label="Sync failed" tone="danger" />}
          trailing={renderButton('Retry', () => queue.retry(workout.id))}
        />
      );
    case 'off':
      return categoryState === 'on' ? (
        <ListRow
          {...rowProps}
          subtitle="Not added from this phone"
          trailing={renderButton('Add', () => queue.enqueueWrite(workout))}
        />
      ) : (
        <ListRow
          {...rowProps}
          value="Off"
          accessibilityLabel={`${name}: Off`}
          onPress={() => router.push('/settings/health')}
        />
      );
  }
}

interface StatusTextProps {
  label: string;
  tone: 'success' | 'danger' | 'textSecondary';
}

function StatusText({ label, tone }: StatusTextProps): ReactElement {
  return (
    <Text aria-live="polite" variant="control" tone={tone}>
      {label}
    </Text>
  );
}
