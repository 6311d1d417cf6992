import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { DeviceSummary } from '@/features/devices/DeviceSummary';

import { WATCH_STATUS_LABELS } from './useWatchStatus';
import { WatchStatusDot } from './WatchStatusDot';

/** The paired watch's entry in Devices. */
export function WatchCard({ status }: { status: 'appNotInstalled' | 'connected' }): ReactElement {
  const router = useRouter();
  return (
    <Card
      accessibilityLabel={`Apple Watch: ${WATCH_STATUS_LABELS[status]}`}
      onPress={() => router.push('/settings/watch')}
    >
      <DeviceSummary
        kind="watch"
        title="Apple Watch"
        status={<WatchStatusDot status={status} />}
        trailing={<Icon icon={ChevronRight} tone="textSecondary" />}
      />
    </Card>
  );
}
