import { classifyLink, type BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { LinkLease } from '@/bluetooth/DeviceConnection';
import { readModelNumber } from '@/bluetooth/optionalCharacteristics';
import type { Advertisement, GattLink } from '@/services/bluetoothCentral';
import type { Clock } from '@/services/clock';

import { cleanDeviceText, MAX_MODEL_LENGTH } from './deviceText';

export const PAIRING_TIMEOUT_MS = 20_000;

export type PairingFailure = 'timeout' | 'unsupported';

export interface DeviceIdentity {
  kind: BluetoothDeviceKind;
  model: string | null;
}

async function readIdentity(
  link: GattLink,
  advertisement: Advertisement,
): Promise<DeviceIdentity | PairingFailure> {
  const kind = classifyLink(link, advertisement);
  if (!kind) return 'unsupported';
  const model =
    cleanDeviceText(await readModelNumber(link), MAX_MODEL_LENGTH) ??
    cleanDeviceText(advertisement.name, MAX_MODEL_LENGTH);
  return { kind, model };
}

/** Waits for the lease's link and reads what the device is. */
export function identifyDevice(
  lease: LinkLease,
  advertisement: Advertisement,
  clock: Clock,
): Promise<DeviceIdentity | PairingFailure> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimeout(() => resolve('timeout'), PAIRING_TIMEOUT_MS);
    lease.subscribeToLink((link) => {
      void readIdentity(link, advertisement).then(resolve).finally(cancelTimeout);
    });
  });
}
