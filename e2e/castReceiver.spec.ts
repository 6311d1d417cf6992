/** The receiver alone, under a paused clock. A blank page sends the phone's messages. */
import { expect, test, type Page } from '@playwright/test';

import { findMetric } from './cast';
import { CAST_NAMESPACE } from '../src/services/castMessage';

const VIDEO_URL = '/videos/class.mp4';

async function openReceiver(sender: Page) {
  await sender.clock.install({ time: 0 });
  await sender.clock.pauseAt(3_600_000);
  const popup = sender.waitForEvent('popup');
  await sender.evaluate((url) => {
    globalThis.receiverWindow = window.open(url);
  }, `${process.env.E2E_API_URL}/dev/cast`);
  const tv = await popup;
  await expect(tv.getByText('Ready when you are')).toBeVisible();

  /** Resolves when the receiver has rendered the message. */
  async function sendWorkout(elapsedSec: number, videoUrl: string | null = null) {
    const json = JSON.stringify({
      type: 'workout',
      title: 'Ride',
      equipment: 'bike',
      elapsedSec,
      elapsedText: String(elapsedSec),
      pauseText: null,
      guidance: null,
      segments: [],
      targetProgress: null,
      videoUrl,
      primaryMetrics: [],
      secondaryMetrics: [],
    });
    const packet = { namespace: CAST_NAMESPACE, json };
    await sender.evaluate((value) => globalThis.receiverWindow.postMessage(value, '*'), packet);
    await expect(findMetric(tv, 'Time')).toHaveAccessibleName(`Time: ${elapsedSec}`);
  }

  return { tv, sendWorkout };
}

function readVideo(tv: Page) {
  return tv.locator('video').evaluate(({ duration, error }: HTMLVideoElement) => ({
    hasFailed: error !== null,
    hasLoaded: duration > 0,
  }));
}

test('the receiver closes 5 minutes after the latest message', async ({ page }) => {
  const { tv, sendWorkout } = await openReceiver(page);
  await page.clock.fastForward(200_000);
  await sendWorkout(1);

  await page.clock.fastForward(299_000);
  await expect(tv.getByText('Waiting for your phone')).toBeVisible();

  await page.clock.fastForward(1000);
  await expect.poll(() => tv.isClosed()).toBe(true);
});

test('a video that failed is loaded again after 15 s', async ({ page }) => {
  const { tv, sendWorkout } = await openReceiver(page);
  await tv.route(`**${VIDEO_URL}`, (route) => route.abort());
  await sendWorkout(1, VIDEO_URL);
  await expect.poll(() => readVideo(tv)).toMatchObject({ hasFailed: true });
  await tv.route(`**${VIDEO_URL}`, (route) =>
    route.fulfill({ path: 'server/dev/sample-class.mp4' }),
  );

  await page.clock.fastForward(14_000);
  await sendWorkout(15, VIDEO_URL);
  expect(await readVideo(tv)).toMatchObject({ hasFailed: true });

  await page.clock.fastForward(1000);
  await sendWorkout(16, VIDEO_URL);
  await expect.poll(() => readVideo(tv)).toMatchObject({ hasLoaded: true });
  await sendWorkout(17, VIDEO_URL);
  await expect(tv.locator('video')).toBeVisible();
});

test('the framework’s player does not take the class video', async ({ page }) => {
  const { tv } = await openReceiver(page);

  const isClassVideo = await tv.evaluate(
    () =>
      globalThis.cast.framework.CastReceiverContext.getInstance().mediaElement ===
      document.querySelector('video'),
  );

  expect(isClassVideo).toBe(false);
});
