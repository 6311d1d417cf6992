import type { Action } from '@/components/StateView';
import { useServices } from '@/services/ServicesContext';

import { useBluetoothState } from './useBluetoothState';

export interface BluetoothProblem {
  title: string;
  message: string;
  action?: Action;
}

/** Returns why Bluetooth cannot be used and how to fix that, or null when nothing prevents it. */
export function useBluetoothProblem(): BluetoothProblem | null {
  const { bluetooth } = useServices();
  switch (useBluetoothState()) {
    case 'permissionNotRequested':
      return {
        title: 'Allow Bluetooth',
        message: 'Homestretch uses Bluetooth to find your equipment and record your workouts.',
        action: { label: 'Continue', onPress: () => void bluetooth.requestPermission() },
      };
    case 'permissionDenied':
      return {
        title: 'Bluetooth isn’t allowed',
        message: 'Homestretch needs your permission to reach your equipment. Allow it in Settings.',
        action: { label: 'Open Settings', onPress: () => void bluetooth.openSettings('app') },
      };
    case 'off':
      return {
        title: 'Bluetooth is off',
        message: 'Turn it on to connect to your equipment.',
        action: { label: 'Open Settings', onPress: () => void bluetooth.openSettings('bluetooth') },
      };
    case 'unsupported':
      return {
        title: 'No Bluetooth on this phone',
        message: 'You can still log dumbbell workouts and your weight by hand.',
      };
    case 'on':
    case 'unknown':
      return null;
  }
}
