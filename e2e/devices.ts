import { expect, type Page } from '@playwright/test';

import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { BluetoothState } from '@/services/bluetoothCentral';

import type { SimulatedLoad } from '../dev/simulators/SimulatedScale';

/** Pairs the simulated device of `kind` through the Devices tab, and stays on that tab. */
export async function pairDevice(page: Page, kind: BluetoothDeviceKind): Promise<void> {
  const name = await page.evaluate(
    (key) => globalThis.devServices.bluetooth.equipment[key].advertisement.name,
    kind,
  );
  await page.getByRole('tab', { name: 'Devices', exact: true }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: `Pair ${name}`, exact: true }).click();
  await expect(page.getByRole('button', { name: `Options for ${name}` })).toBeVisible();
}

export async function setBluetoothState(page: Page, state: BluetoothState): Promise<void> {
  await page.evaluate((value) => globalThis.devServices.bluetooth.setState(value), state);
}

/** The device stays out of range until `restoreLink`. */
export async function dropLink(page: Page, kind: BluetoothDeviceKind): Promise<void> {
  await page.evaluate((key) => globalThis.devServices.bluetooth.equipment[key].dropLink(), kind);
}

export async function restoreLink(page: Page, kind: BluetoothDeviceKind): Promise<void> {
  await page.evaluate((key) => globalThis.devServices.bluetooth.equipment[key].restoreLink(), kind);
}

/** The default load is 80 kg with 22% body fat. */
export async function stepOnScale(page: Page, load: Partial<SimulatedLoad> = {}): Promise<void> {
  await page.evaluate(
    (value) => globalThis.devServices.bluetooth.equipment.scale.stepOn(value),
    load,
  );
}
