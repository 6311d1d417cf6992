import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { ConnectionState, ConnectionStatus } from '@/bluetooth/connectionLease';
import { useAccount } from '@/features/account/AccountContext';

import { chooseDevice, listPairedDevices, type PairedDevice } from './DeviceManager';
import { useIsScreenVisible } from './useIsScreenVisible';

const DISCONNECTED_STORE = createStore<ConnectionStatus>(() => ({
  state: 'disconnected',
  resistanceRange: null,
  batteryPct: null,
}));

export interface DeviceConnectionView {
  kind: BluetoothDeviceKind | null;
  /** Undefined when no device of the kind is paired. */
  device: PairedDevice | undefined;
  /** Every paired device of the kind. */
  candidates: PairedDevice[];
  state: ConnectionState;
  batteryPct: number | null;
}

/** Observes a device's connection without holding it open. */
export function useConnectionStatus(device: PairedDevice | undefined): ConnectionStatus {
  const { devices } = useAccount();
  return useStore(device ? devices.getConnectionStore(device) : DISCONNECTED_STORE);
}

/** Holds a lease while the screen is visible, so that others in the household can connect later. */
export function useConnectionLease(deviceId: string | undefined): void {
  const { devices } = useAccount();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!deviceId || !isVisible) return;
    const lease = devices.acquireConnection(deviceId);
    return () => lease.release();
  }, [deviceId, devices, isVisible]);
}

/** Connects to the member's device of `kind` while the screen is visible. Null connects to none. */
export function useDeviceConnection(kind: BluetoothDeviceKind | null): DeviceConnectionView {
  const { devices } = useAccount();
  const candidates = listPairedDevices(useStore(devices.store).devices, kind);
  const device = chooseDevice(candidates, useStore(devices.selectionStore));
  const { state, batteryPct } = useConnectionStatus(device);
  useConnectionLease(device?.id);
  return { kind, device, candidates, state, batteryPct };
}
