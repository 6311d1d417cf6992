import type { Page } from '@playwright/test';

import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { openClass, openTrainSection, startClass } from '../training';
import { captureScreen } from './captureScreen';

async function captureLandscape(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);
  const setInsets = (insets: object) =>
    session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await setInsets({ top: 0, bottom: 21, left: 47, right: 47 });
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await page.waitForTimeout(1_500);
  await captureScreen(page, name);
  await setInsets({ top: 47, bottom: 34, left: 0, right: 0 });
  await page.setViewportSize(viewport);
}

test('Train', async ({ page, phone }) => {
  await phone.launch();
  await openTrainSection(phone, 'Classes');
  await expect(page.getByText('First Ride')).toBeVisible();
  await captureScreen(page, 'classes', { small: true, largeText: true });
  await phone.pressButton('Length');
  await captureScreen(page, 'classes-filter');
  await page.getByRole('radio', { name: '30 min or more' }).click();
  await phone.pressButton('Equipment');
  await page.getByRole('radio', { name: 'Ski trainer' }).click();
  await phone.pressButton('Level');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await captureScreen(page, 'classes-no-match');

  await openTrainSection(phone, 'Plans');
  await captureScreen(page, 'plans', { small: true, largeText: true });
  await phone.pressButton(/Strong Start/);
  await captureScreen(page, 'plan-preview');
  await phone.pressButton('Join');
  await phone.pressButton('Leave');
  await captureScreen(page, 'plan-leave');
  await phone.pressButton('Stay');
  await phone.pressButton('Back');
  await captureScreen(page, 'plans-joined');
});

test('Class on a bike', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await openClass(phone, 'Power Intervals');
  await captureScreen(page, 'class', { small: true, largeText: true });
  await phone.pressButton('Start');
  await page.getByRole('switch', { name: 'Class sets resistance' }).click();
  await phone.pressButton('Increase resistance');
  await phone.fastForward(18);
  await captureScreen(page, 'live-class-video', { small: true, largeText: true });
  await captureLandscape(page, 'live-class-video-landscape');
  await phone.fastForward(520);
  await captureScreen(page, 'live-class', { small: true, largeText: true });
  await captureLandscape(page, 'live-class-landscape');
});

test('Class on a rower', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'rower');
  await startClass(phone, 'Learn to Row');
  await phone.fastForward(200);
  await captureScreen(page, 'live-class-rower', { small: true });
  await captureLandscape(page, 'live-class-rower-landscape');
});

test('Class with dumbbells', async ({ page, phone }) => {
  await phone.launch();
  await openClass(phone, 'Dumbbell Basics');
  await captureScreen(page, 'class-dumbbell');
  await phone.pressButton('Start');
  await phone.fastForward(200);
  await phone.pressButton('Log set');
  await phone.fastForward(35);
  await captureScreen(page, 'live-class-dumbbell', { small: true, largeText: true });
  await captureLandscape(page, 'live-class-dumbbell-landscape');
  await phone.pressButton('Log set');
  await phone.fastForward(670);
  await captureScreen(page, 'live-class-complete');
  await phone.pressButton('End');
  await phone.pressButton('End and save');
  await phone.relaunch();
  await expect(page.getByText('Last workout')).toBeVisible();
  await captureScreen(page, 'home-strength');
});
