import { useSyncExternalStore } from 'react';

import type { BluetoothState } from '@/services/bluetoothCentral';
import { useServices } from '@/services/ServicesContext';

export function useBluetoothState(): BluetoothState {
  const { bluetooth } = useServices();
  return useSyncExternalStore(
    (listener) => bluetooth.subscribeToState(listener),
    () => bluetooth.getState(),
  );
}
