import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/Stack';
import { StatusDot } from '@/components/StatusDot';
import { Text } from '@/components/Text';
import type { EquipmentState } from '@/features/recording/liveWorkout';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { ColorName } from '@/theme/colors';

const STATUSES: Record<EquipmentState, { label: string; tone: ColorName }> = {
  connected: { label: 'Connected', tone: 'success' },
  connecting: { label: 'Connecting', tone: 'warning' },
  reconnecting: { label: 'Reconnecting', tone: 'warning' },
  silent: { label: 'No data', tone: 'warning' },
  unavailable: { label: 'Bluetooth is off', tone: 'warning' },
  disconnected: { label: 'Not connected', tone: 'textSecondary' },
};

export function LiveHeader({ action }: { action?: ReactNode }): ReactElement {
  const { setup, deviceName, equipmentState } = useLiveWorkout((workout) => ({
    setup: workout.setup,
    deviceName: workout.deviceName,
    equipmentState: workout.equipmentState,
  }));
  const isManual = setup.equipment === 'dumbbell' && equipmentState !== 'connected';
  return (
    <Row>
      <Column gap="xxs" flex={1}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {setup.title}
        </Text>
        {isManual && equipmentState !== 'reconnecting' ? (
          <Text variant="caption">Entering reps by hand</Text>
        ) : (
          <StatusDot {...STATUSES[equipmentState]} detail={deviceName ?? undefined} />
        )}
      </Column>
      {action}
    </Row>
  );
}
