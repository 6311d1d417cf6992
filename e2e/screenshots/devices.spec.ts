import { randomUUID } from 'node:crypto';

import { dropLink, pairDevice, setBluetoothState } from '../devices';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { captureScreen } from './captureScreen';

test('Adding a device', async ({ page, phone }) => {
  await phone.launch({ url: '/devices' });
  await expect(page.getByText('No devices yet')).toBeVisible();
  await captureScreen(page, 'devices-empty');

  await setBluetoothState(page, 'permissionNotRequested');
  await phone.pressButton('Add');
  await captureScreen(page, 'devices-permission');
  await phone.pressButton('Continue');
  await expect(page.getByText('HS Bike 1')).toBeVisible();
  await captureScreen(page, 'devices-scan', { small: true, largeText: true });

  await dropLink(page, 'bike');
  await phone.pressButton('Pair HS Bike 1');
  await phone.fastForward(20);
  await captureScreen(page, 'devices-pairing-failed');

  await page.evaluate(() =>
    globalThis.devServices.bluetooth.peripherals.forEach((device) => device.dropLink()),
  );
  await phone.pressButton('Search again');
  await phone.fastForward(30);
  await captureScreen(page, 'devices-none-found', { small: true });
});

test('Scanning with location off', async ({ page, phone }) => {
  await phone.launch({ url: '/devices' });
  await expect(page.getByText('No devices yet')).toBeVisible();
  await page.evaluate(() => {
    globalThis.devServices.bluetooth.scanFailure = 'locationOff';
  });
  await phone.pressButton('Add');
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'devices-location-off', { small: true });
});

test('Devices and their options', async ({ page, phone }) => {
  const member = await createMember();
  const id = randomUUID();
  await member.api.put('/devices/{device_id}', {
    path: { device_id: id },
    body: {
      id,
      kind: 'ski',
      protocol: 'ftms',
      name: 'Ski trainer in the garage at Mum and Dad’s',
      model: 'HS Ski 1',
      bleId: null,
      lastSeenAt: null,
    },
  });
  await phone.launch({ member });
  await pairDevice(page, 'bike');
  await pairDevice(page, 'rower');
  await pairDevice(page, 'scale');
  await phone.relaunch('/devices');
  await pairDevice(page, 'hrm');
  await phone.pressButton('Connect HS Bike 1');
  await phone.fastForward(10);
  await captureScreen(page, 'devices', { small: true, largeText: true });

  for (const option of ['Rename', 'Change type', 'Forget device']) {
    await phone.pressButton('Options for HS Bike 1');
    if (option === 'Rename') await captureScreen(page, 'devices-options');
    await phone.pressButton(option);
    await captureScreen(page, `devices-${option.toLowerCase().replace(' ', '-')}`);
    await phone.pressButton('Cancel');
  }

  await setBluetoothState(page, 'off');
  await captureScreen(page, 'devices-bluetooth-off');
});

test('Manuals', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await phone.pressButton('Manual for HS Bike 1');
  await expect(page.getByText('Find your fit')).toBeVisible();
  await captureScreen(page, 'manual', { small: true });

  await phone.pressButton('Back');
  await phone.pressButton('Manual for HS Pulse 1');
  await expect(page.getByText('No manual for this model')).toBeVisible();
  await captureScreen(page, 'manual-missing');
});
