import { useLocalSearchParams } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { sizes } from '@/theme/tokens';

import { ScanResults } from './ScanResults';
import { useBluetoothProblem } from './useBluetoothProblem';
import { useBluetoothState } from './useBluetoothState';
import { WAKE_UP_HINTS } from './wakeUpHints';

function isDeviceKind(text: string | undefined): text is BluetoothDeviceKind {
  return text !== undefined && Object.hasOwn(WAKE_UP_HINTS, text);
}

export function AddDeviceScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const state = useBluetoothState();
  const problem = useBluetoothProblem();
  const isFirstUse = state === 'permissionNotRequested';

  return (
    <Screen title="Add a device" backButton="back">
      {state === 'on' && <ScanResults kind={isDeviceKind(kind) ? kind : undefined} />}
      {state === 'unknown' && <Skeleton heights={[sizes.badge, sizes.row]} />}
      {problem && (
        <StateView
          icon={isFirstUse ? Bluetooth : BluetoothOff}
          tone={isFirstUse ? 'accent' : 'warning'}
          {...problem}
        />
      )}
    </Screen>
  );
}
