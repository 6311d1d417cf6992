import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { getWatchFace, pressWatchButton, setWatchStatus, togglePanel } from '../watch';
import { captureColorSchemes, captureScreen } from './captureScreen';

const TITLES = {
  notPaired: 'No Apple Watch yet',
  appNotInstalled: 'Add Homestretch to your watch',
  connected: 'Your Apple Watch is ready',
  unsupported: 'Add your heart rate',
};

test('Watch settings', async ({ page, phone }) => {
  await phone.launch({ url: '/settings/watch' });
  for (const [status, title] of Object.entries(TITLES)) {
    await setWatchStatus(page, status);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `watch-${status}`, { small: true });
  }
});

test('The watch in Devices and in the simulator', async ({ page, phone }) => {
  await phone.launch({ url: '/devices' });
  await setWatchStatus(page, 'appNotInstalled');
  await expect(page.getByText('App not installed')).toBeVisible();
  await captureScreen(page, 'watch-devices-alone', { small: true });

  await setWatchStatus(page, 'connected');
  await pairDevice(page, 'bike');
  await captureScreen(page, 'watch-devices');

  await togglePanel(page);
  await pressWatchButton(page, 'Open watch app');
  await pressWatchButton(page, 'Free ride');
  await phone.fastForward(75);
  await getWatchFace(page).scrollIntoViewIfNeeded();
  await captureColorSchemes(page, 'watch-simulator');
});
