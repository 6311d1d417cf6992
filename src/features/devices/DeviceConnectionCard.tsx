import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { BatteryLevel } from './BatteryLevel';
import { BluetoothProblemCard } from './BluetoothProblemCard';
import { ConnectionStateLabel } from './ConnectionStateLabel';
import { DeviceSummary } from './DeviceSummary';
import { useBluetoothProblem } from './useBluetoothProblem';
import type { DeviceConnectionView } from './useDeviceConnection';
import { WAKE_UP_HINTS } from './wakeUpHints';

/** Shows the result of `useDeviceConnection`, with the next step while there is no connection. */
export function DeviceConnectionCard({
  connection: { kind, device, candidates, state, batteryPct },
}: {
  connection: DeviceConnectionView;
}): ReactElement | null {
  const router = useRouter();
  const { devices } = useAccount();
  const problem = useBluetoothProblem();
  if (!kind) return null;

  if (!device) {
    const kindName = DEVICE_KIND_NAMES[kind].toLowerCase();
    const pairButton = (
      <Button
        label="Pair"
        accessibilityLabel={`Pair ${kindName}`}
        variant="secondary"
        size="small"
        onPress={() => router.push({ pathname: '/add-device', params: { kind } })}
      />
    );
    return (
      <Card>
        <DeviceSummary
          kind={kind}
          title={`No ${kindName} paired`}
          status="You only need to pair once."
          trailing={pairButton}
        />
      </Card>
    );
  }

  if (problem) return <BluetoothProblemCard {...problem} />;

  return (
    <Card>
      <DeviceSummary
        kind={kind}
        title={device.name}
        status={<ConnectionStateLabel state={state} />}
        trailing={<BatteryLevel batteryPct={batteryPct} />}
      />
      {state === 'connecting' && <Text variant="caption">{WAKE_UP_HINTS[kind]}</Text>}
      {candidates.length > 1 && (
        <ChipRow>
          {candidates.map((candidate) => (
            <Chip
              key={candidate.id}
              label={candidate.name}
              isSelected={candidate.id === device.id}
              onPress={() => devices.selectDevice(candidate)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
