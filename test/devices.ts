import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { Account } from '@/features/account/createAccount';
import type { PairedDevice } from '@/features/devices/DeviceManager';

import type { TestServices } from './createTestServices';

/** Pairs the simulated device of `kind`. It fits `renderApp`'s `prepare`. */
export async function pairDevice(
  account: Account,
  services: TestServices,
  kind: BluetoothDeviceKind,
): Promise<PairedDevice> {
  const result = await account.devices.pairDevice(services.bluetooth.equipment[kind].advertisement);
  if (typeof result === 'string') throw new Error(`Pairing kind ${kind} failed: ${result}`);
  return result;
}
