import { dropLink, pairDevice, setBluetoothState } from '../devices';
import { expect, test } from '../fixtures';
import { openFreeMode, startFreeWorkout } from '../recording';
import { captureScreen, SMALL_VIEWPORT } from './captureScreen';

test('Free mode and Connect', async ({ page, phone }) => {
  await phone.launch();
  await openFreeMode(phone, 'rower');
  await captureScreen(page, 'free-mode-unpaired', { small: true });
  await phone.pressButton('Start workout');
  await expect(page.getByText('Connect your rower')).toBeVisible();
  await captureScreen(page, 'connect', { small: true });

  await phone.pressButton('Back');
  await pairDevice(page, 'rower');
  await dropLink(page, 'rower');
  await openFreeMode(phone, 'rower');
  await phone.pressButton('Start workout');
  await expect(page.getByText('Connect your rower')).toBeVisible();
  await captureScreen(page, 'connect-waiting', { small: true });
  await setBluetoothState(page, 'off');
  await captureScreen(page, 'connect-bluetooth-off', { small: true });
});

test('Free mode with a target, small phone', async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launch();
  await openFreeMode(phone, 'bike');
  await page.getByRole('radio', { name: 'Time' }).click();

  await expect(page.getByRole('button', { name: 'Increase target' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'free-mode-target-small');
  await page.getByRole('radio', { name: 'Free mode' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Start workout' })).toBeInViewport({ ratio: 1 });
});

test('Live, bike', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await openFreeMode(phone, 'bike');
  await page.getByRole('radio', { name: 'Time' }).click();
  await captureScreen(page, 'free-mode-target', { largeText: true });
  for (let index = 0; index < 3; index += 1) await phone.pressButton('Decrease target');
  await phone.pressButton('Start workout');

  await phone.pressButton('End');
  await captureScreen(page, 'live-too-short');
  await phone.pressButton('Back to workout');
  await phone.pressButton('Resume');
  await phone.fastForward(170);
  await captureScreen(page, 'live-bike', { small: true, largeText: true });

  await dropLink(page, 'bike');
  await captureScreen(page, 'live-reconnecting', { small: true });
  await phone.fastForward(31);
  await captureScreen(page, 'live-disconnected');

  await phone.relaunch();
  await expect(page.getByText('Pick up where you left off?')).toBeVisible();
  await captureScreen(page, 'live-interrupted');
  await phone.pressButton('Resume workout');
  await phone.fastForward(140);
  await captureScreen(page, 'live-target-reached');
  await phone.pressButton('Pause');
  await captureScreen(page, 'live-paused');
  await phone.pressButton('End');
  await captureScreen(page, 'live-end');
});

for (const equipment of ['rower', 'ski', 'elliptical']) {
  test(`Live, ${equipment}`, async ({ page, phone }) => {
    await phone.launch();
    await pairDevice(page, equipment);
    await startFreeWorkout(phone, equipment);
    await phone.fastForward(70);
    await captureScreen(page, `live-${equipment}`, { small: true });
  });
}

test('Live, problems', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(20);
  await page.evaluate(() => (globalThis.devServices.bluetooth.equipment.bike.isSilent = true));
  await phone.fastForward(8);
  await captureScreen(page, 'live-silent');
  await phone.jump(300);
  await captureScreen(page, 'live-idle');

  await page.evaluate(() => {
    globalThis.devServices.storage.multiSet = () => Promise.reject(new Error('disk is full'));
  });
  await phone.pressButton('Resume');
  await phone.fastForward(2);
  await captureScreen(page, 'live-checkpoint-failed');
  await phone.pressButton('End');
  await phone.pressButton('End and save');
  await captureScreen(page, 'live-save-failed');
});

test('Live, dumbbells', async ({ page, phone }) => {
  await phone.launch();
  await startFreeWorkout(phone, 'dumbbell');
  await captureScreen(page, 'live-dumbbell-empty');
  await phone.pressButton('Log set');
  await phone.jump(95);
  await phone.pressButton('Increase load');
  await phone.pressButton('Log set');
  await phone.jump(40);
  await captureScreen(page, 'live-dumbbell', { small: true, largeText: true });
  await phone.pressButton(/^Edit Goblet squat · Set 1/);
  await captureScreen(page, 'live-edit-set', { largeText: true });
  await phone.pressButton('Save set');
  await phone.pressButton('Change exercise');
  await captureScreen(page, 'live-exercises');
});
