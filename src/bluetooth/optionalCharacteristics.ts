import type { GattLink } from '@/services/bluetoothCentral';

import { CharacteristicUuid } from './uuids';

/** Resolves to null when the characteristic is missing or the read fails. */
export async function readIfPresent(link: GattLink, uuid: string): Promise<Uint8Array | null> {
  return link.hasCharacteristic(uuid) ? link.read(uuid).catch(() => null) : null;
}

/** Resolves to false when the characteristic is missing or the write fails. */
export async function writeIfPresent(
  link: GattLink,
  uuid: string,
  bytes: number[],
): Promise<boolean> {
  if (!link.hasCharacteristic(uuid)) return false;
  return link.write(uuid, Uint8Array.from(bytes)).then(
    () => true,
    () => false,
  );
}

export function subscribeIfPresent(
  link: GattLink,
  uuid: string,
  listener: (bytes: Uint8Array) => void,
): void {
  if (link.hasCharacteristic(uuid)) link.subscribe(uuid, listener);
}

export async function readModelNumber(link: GattLink): Promise<string | null> {
  const bytes = await readIfPresent(link, CharacteristicUuid.modelNumber);
  return bytes && new TextDecoder().decode(bytes);
}

/** Reports the current battery percentage and each later one. Values above 100 are reserved. */
export async function monitorBatteryLevel(
  link: GattLink,
  listener: (batteryPct: number) => void,
): Promise<void> {
  function reportLevel(bytes: Uint8Array | null): void {
    const batteryPct = bytes?.[0];
    if (batteryPct !== undefined && batteryPct <= 100) listener(batteryPct);
  }
  subscribeIfPresent(link, CharacteristicUuid.batteryLevel, reportLevel);
  reportLevel(await readIfPresent(link, CharacteristicUuid.batteryLevel));
}
