import { usePrefetchQuery } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/RowGroup';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { createManualQuery } from '@/features/manuals/manualQuery';
import { useCurrentTime } from '@/services/useCurrentTime';
import { createStyleHook } from '@/theme/createStyleHook';
import { formatRelativeDay } from '@/units/dates';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { BatteryLevel } from './BatteryLevel';
import { ConnectionStateLabel } from './ConnectionStateLabel';
import { isPaired } from './DeviceManager';
import type { SavedDevice } from './DeviceRepository';
import { DeviceSummary } from './DeviceSummary';
import { useBluetoothState } from './useBluetoothState';
import { useConnectionLease, useConnectionStatus } from './useDeviceConnection';
import { WAKE_UP_HINTS } from './wakeUpHints';

function describeIdleDevice({ bleId, kind, lastSeenAt }: SavedDevice, nowMs: number): string {
  if (!bleId) return 'Not paired with this phone';
  if (kind === 'scale') return 'Connects when you weigh in';
  if (!lastSeenAt) return 'Not connected';
  const day = formatRelativeDay(lastSeenAt, nowMs).replace(/^(Today|Yesterday)$/, (word) =>
    word.toLowerCase(),
  );
  return `Not connected · Last used ${day}`;
}

interface DeviceCardProps {
  device: SavedDevice;
  onOpenOptions: () => void;
}

export function DeviceCard({ device, onOpenOptions }: DeviceCardProps): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const nowMs = useCurrentTime();
  const { id, kind, name } = device;
  const pairedDevice = isPaired(device) ? device : undefined;
  const { state, batteryPct } = useConnectionStatus(pairedDevice);
  const isConnectable = useBluetoothState() === 'on' && pairedDevice && kind !== 'scale';
  // Stores the manual before it is needed: equipment often stands where there is no signal.
  usePrefetchQuery(createManualQuery(useAccount().api, device.model));

  // An open link stays open while this screen shows it; a closed one waits for "Connect".
  const [isRequested, setIsRequested] = useState(false);
  const isFocused = useIsFocused();
  if (isRequested && !isFocused) setIsRequested(false);
  useConnectionLease(isConnectable && (isRequested || state === 'connected') ? id : undefined);

  const isActive = state === 'connected' || state === 'connecting';
  const status = isActive ? (
    <ConnectionStateLabel state={state} detail={DEVICE_KIND_NAMES[kind]} />
  ) : (
    describeIdleDevice(device, nowMs)
  );

  return (
    <Card style={styles.card}>
      <DeviceSummary
        kind={kind}
        title={name}
        status={status}
        trailing={<BatteryLevel batteryPct={batteryPct} />}
      />
      {state === 'connecting' && <Text variant="caption">{WAKE_UP_HINTS[kind]}</Text>}
      <Column gap="xxs">
        <Separator />
        <Row gap="xxs" style={styles.actions}>
          <Row gap="xxs" flex={1} justify="space-between" wrap>
            <Button
              variant="text"
              size="small"
              icon={BookOpen}
              label="Manual"
              accessibilityLabel={`Manual for ${name}`}
              onPress={() =>
                router.push({ pathname: '/manual/[deviceId]', params: { deviceId: id } })
              }
            />
            {!pairedDevice && (
              <Button
                variant="text"
                size="small"
                label="Pair again"
                accessibilityLabel={`Pair ${name} again`}
                onPress={() => router.push({ pathname: '/add-device', params: { kind } })}
              />
            )}
            {isConnectable && !isActive && (
              <Button
                variant="text"
                size="small"
                label="Connect"
                accessibilityLabel={`Connect ${name}`}
                onPress={() => setIsRequested(true)}
              />
            )}
          </Row>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${name}`}
            variant="plain"
            tone="textSecondary"
            onPress={onOpenOptions}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { paddingBottom: spacing.xxs },
  actions: { marginRight: -spacing.md },
}));
