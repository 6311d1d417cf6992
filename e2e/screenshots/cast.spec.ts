import type { Page } from '@playwright/test';

import { removeAllTvs, startCasting, TV_NAME } from '../cast';
import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { endAndSave, openFreeMode, startFreeWorkout } from '../recording';
import { startClass } from '../training';
import { captureScreen } from './captureScreen';

/** The receiver is always dark. */
async function captureTv(tv: Page, name: string) {
  await tv.evaluate(() => document.fonts.ready);
  await tv.screenshot({ path: `screenshots/tv-${name}.png`, scale: 'css' });
}

function setCastState(page: Page, state: object) {
  return page.evaluate((value) => globalThis.devServices.cast.store.setState(value), state);
}

test('Cast sheet', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await startFreeWorkout(phone, 'bike');
  await setCastState(page, { sessionOutcome: 'noResponse' });
  await phone.pressButton('Cast');
  await captureScreen(page, 'cast-list');
  await phone.pressButton(`Cast to ${TV_NAME}`);
  await captureScreen(page, 'cast-connecting');
  await phone.fastForward(30);
  await captureScreen(page, 'cast-failed', { small: true });
  await phone.pressButton('Back to workout');

  await setCastState(page, { sessionOutcome: 'connected' });
  const tv = await startCasting(phone);
  await captureScreen(page, 'cast-live');
  await phone.pressButton(/^Cast, connected/);
  await captureScreen(page, 'cast-connected');
  await tv.close();
  await expect(page.getByText(`We lost ${TV_NAME}`, { exact: true })).toBeVisible();
  await captureScreen(page, 'cast-lost');
  await phone.pressButton('Back to workout');

  await removeAllTvs(page);
  await phone.pressButton('Cast');
  await captureScreen(page, 'cast-searching');
  await phone.fastForward(8);
  await captureScreen(page, 'cast-no-tv', { small: true });
  await phone.pressButton('Back to workout');

  await setCastState(page, { hasCustomReceiver: false });
  await phone.pressButton('Cast');
  await captureScreen(page, 'cast-no-video');
});

test('TV, free ride', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await openFreeMode(phone, 'bike');
  await page.getByRole('radio', { name: 'Time' }).click();
  await phone.pressButton('Start workout');
  await phone.fastForward(170);
  const tv = await startCasting(phone);
  await captureTv(tv, 'free-target');
  await phone.pressButton('Pause');
  await expect(tv.getByText('Paused')).toBeVisible();
  await captureTv(tv, 'paused');
  await endAndSave(phone);
  await expect(tv.getByText('Workout complete')).toBeVisible();
  await captureTv(tv, 'totals');
});

test('TV, free row', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'rower');
  await startFreeWorkout(phone, 'rower');
  await phone.fastForward(65);
  const tv = await startCasting(phone);
  await captureTv(tv, 'free');
  await page.evaluate(() => globalThis.devServices.cast.emitEvent({ type: 'suspended' }));
  await expect(tv.getByText('Waiting for your phone')).toBeVisible();
  await captureTv(tv, 'waiting');
});

test('TV, class', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await startClass(phone, 'Power Intervals');
  await phone.fastForward(15);
  const tv = await startCasting(phone);
  await expect(tv.locator('video')).toBeVisible();
  await expect(tv.locator('video')).toHaveJSProperty('readyState', 4);
  await captureTv(tv, 'class-video');
  await phone.fastForward(400);
  await captureTv(tv, 'class');

  await page.setViewportSize({ width: 844, height: 390 });
  await phone.pressButton(/^Cast, connected/);
  await captureScreen(page, 'cast-landscape');
});

test('TV, dumbbells', async ({ phone }) => {
  await phone.launch();
  await startClass(phone, 'Dumbbell Basics');
  const tv = await startCasting(phone);
  await phone.fastForward(200);
  await phone.pressButton('Log set');
  await phone.fastForward(12);
  await captureTv(tv, 'dumbbell-class');
  await endAndSave(phone);
  await expect(tv.getByText('Workout complete')).toBeVisible();
  await captureTv(tv, 'dumbbell-totals');
});

test('TV, idle', async ({ phone }) => {
  await phone.launch();
  await startFreeWorkout(phone, 'dumbbell');
  const tv = await startCasting(phone);
  await captureTv(tv, 'dumbbell');
  await phone.pressButton('End');
  await phone.pressButton('Discard');
  await expect(tv.getByText('Ready when you are')).toBeVisible();
  await captureTv(tv, 'idle');
});
