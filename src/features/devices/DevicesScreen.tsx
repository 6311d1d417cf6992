import { useRouter } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';
import { isWatchPaired, useWatchStatus } from '@/features/watch/useWatchStatus';
import { WatchCard } from '@/features/watch/WatchCard';

import { AccessorySuggestions } from './AccessorySuggestions';
import { BluetoothProblemCard } from './BluetoothProblemCard';
import { DeviceCard } from './DeviceCard';
import { DeviceOptionsSheet } from './DeviceOptionsSheet';
import type { SavedDevice } from './DeviceRepository';
import { useBluetoothProblem } from './useBluetoothProblem';
import { useBluetoothState } from './useBluetoothState';

export function DevicesScreen(): ReactElement {
  const router = useRouter();
  const account = useAccount();
  const { devices } = useStore(account.devices.store);
  const [optionsDevice, setOptionsDevice] = useState<SavedDevice | null>(null);
  const watchStatus = useWatchStatus();
  const hasWatch = isWatchPaired(watchStatus);
  const problem = useBluetoothProblem();
  // The scan screen asks for the permission, when the member can see what it is for.
  const isPermissionAsked = useBluetoothState() !== 'permissionNotRequested';

  const newestFirstDevices = [...devices].reverse();
  const openScan = (): void => router.push('/add-device');

  return (
    <Screen
      title="Devices"
      action={
        <Button
          label="Add"
          icon={Plus}
          size="small"
          variant={devices.length === 0 ? 'secondary' : 'primary'}
          onPress={openScan}
        />
      }
      onRefresh={account.refresh}
    >
      {problem && isPermissionAsked && <BluetoothProblemCard {...problem} />}
      {hasWatch && <WatchCard status={watchStatus} />}
      {devices.length === 0 && (
        <StateView
          icon={Bluetooth}
          title={hasWatch ? 'No equipment yet' : 'No devices yet'}
          message="Pair a bike, rower, ski trainer, elliptical, dumbbells, heart rate monitor or scale."
          action={{ label: 'Find my equipment', onPress: openScan }}
        />
      )}
      {newestFirstDevices.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          onOpenOptions={() => setOptionsDevice(device)}
        />
      ))}
      {devices.length > 0 && <AccessorySuggestions devices={devices} />}
      {optionsDevice && (
        <DeviceOptionsSheet device={optionsDevice} onClose={() => setOptionsDevice(null)} />
      )}
    </Screen>
  );
}
