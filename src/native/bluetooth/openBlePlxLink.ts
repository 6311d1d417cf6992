import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { BleManager, Characteristic, Device, Subscription } from 'react-native-ble-plx';

import type { ConnectRequest, GattLink } from '@/services/bluetoothCentral';

/** Android's default of 23 cuts notifications at 20 bytes. iOS negotiates by itself. */
const ANDROID_MTU = 185;
const ANDROID_DIRECT_TIMEOUT_MS = 5_000;
const ANDROID_AUTO_CONNECT_TIMEOUT_MS = 30_000;

async function connectToDevice(
  manager: BleManager,
  bleId: string,
  signal: AbortSignal,
): Promise<Device> {
  // iOS keeps the request pending until the peripheral appears, also in the background.
  if (Platform.OS !== 'android') return manager.connectToDevice(bleId);

  // A direct connection is fast, but blocks scans and other connections while it is pending.
  // `autoConnect` is slower and blocks nothing. Both timeouts run natively.
  try {
    return await manager.connectToDevice(bleId, {
      requestMTU: ANDROID_MTU,
      timeout: ANDROID_DIRECT_TIMEOUT_MS,
    });
  } catch (error) {
    if (signal.aborted) throw error;
    return manager.connectToDevice(bleId, {
      autoConnect: true,
      requestMTU: ANDROID_MTU,
      timeout: ANDROID_AUTO_CONNECT_TIMEOUT_MS,
    });
  }
}

async function discoverCharacteristics(device: Device): Promise<Map<string, Characteristic>> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return new Map(
    characteristics.flat().map((characteristic) => [characteristic.uuid, characteristic]),
  );
}

function createLink(
  characteristics: Map<string, Characteristic>,
  subscriptions: Subscription[],
): GattLink {
  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) throw new Error(`The peripheral has no characteristic ${uuid}`);
    return characteristic;
  }

  return {
    hasCharacteristic: (uuid) => characteristics.has(uuid),
    async read(uuid) {
      const { value } = await getCharacteristic(uuid).read();
      return toByteArray(value ?? '');
    },
    async write(uuid, bytes) {
      await getCharacteristic(uuid).writeWithResponse(fromByteArray(bytes));
    },
    subscribe(uuid, listener) {
      // An error ends the subscription. A lost link is reported by the disconnection event.
      const subscription = getCharacteristic(uuid).monitor((_error, characteristic) => {
        if (characteristic?.value) listener(toByteArray(characteristic.value));
      });
      subscriptions.push(subscription);
    },
  };
}

export async function openBlePlxLink(
  manager: BleManager,
  bleId: string,
  { signal, onDisconnect }: ConnectRequest,
): Promise<GattLink> {
  const subscriptions: Subscription[] = [];

  function removeListeners(): void {
    signal.removeEventListener('abort', closeLink);
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function closeLink(): void {
    removeListeners();
    // Rejects when the peripheral is already disconnected, which is the intended state.
    manager.cancelDeviceConnection(bleId).catch(() => undefined);
  }

  function assertNotAborted(): void {
    if (signal.aborted) throw new Error(`The connection to ${bleId} was aborted`);
  }

  signal.addEventListener('abort', closeLink);
  try {
    const device = await connectToDevice(manager, bleId, signal);
    // An abort can precede the native request, in which case it has cancelled nothing.
    if (signal.aborted) closeLink();
    assertNotAborted();
    // Subscribed only now, because Android also emits this event for a failed attempt.
    subscriptions.push(
      manager.onDeviceDisconnected(bleId, () => {
        removeListeners();
        onDisconnect();
      }),
    );
    const characteristics = await discoverCharacteristics(device);
    assertNotAborted();
    return createLink(characteristics, subscriptions);
  } catch (error) {
    // Cancellation is by device, so after an abort it would hit the next attempt.
    if (!signal.aborted) closeLink();
    throw error;
  }
}
