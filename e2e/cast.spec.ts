import type { Page } from '@playwright/test';

import { findMetric, removeAllTvs, startCasting, TV_NAME } from './cast';
import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { createMember } from './Phone';
import { endAndSave, startFreeWorkout } from './recording';
import { startClass } from './training';

const LIVE_LABELS = ['Time', 'Power', 'Cadence', 'Heart rate', 'Distance', 'Speed'];

/** Reads all metrics in one step, so that they belong to the same second. */
function readMetrics(page: Page, labels: string[]) {
  return page.evaluate(
    (names) =>
      names.map(
        (name) => [...document.querySelectorAll(`[aria-label^="${name}: "]`)].at(-1)?.ariaLabel,
      ),
    labels,
  );
}

async function expectSameMetrics(page: Page, tv: Page, labels: string[]) {
  let metrics;
  await expect(async () => {
    metrics = await readMetrics(page, labels);
    expect(metrics).not.toContain(undefined);
    expect(await readMetrics(tv, labels)).toEqual(metrics);
  }).toPass({ intervals: [130], timeout: 20_000 });
  return metrics;
}

function readVideo(tv: Page) {
  return tv.locator('video').evaluate(({ currentTime, paused }: HTMLVideoElement) => ({
    currentTime,
    paused,
  }));
}

test('with no receiver, Cast shows "No TV found"', async ({ page, phone }) => {
  await phone.launch();
  await removeAllTvs(page);
  await startFreeWorkout(phone, 'dumbbell');

  await phone.pressButton('Cast');
  await phone.fastForward(8);

  await expect(page.getByText('No TV found')).toBeVisible();
  await expect(page.getByText(/same Wi-Fi.*local network access/)).toBeVisible();
});

test('the TV follows a ride from its start to its totals', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ profile: { distanceUnit: 'mi' } }) });
  await pairDevice(page, 'bike');
  await pairDevice(page, 'hrm');
  await startFreeWorkout(phone, 'bike');
  const tv = await startCasting(phone);

  const earlierMetrics = await expectSameMetrics(page, tv, LIVE_LABELS);
  await phone.fastForward(70);
  expect(await expectSameMetrics(page, tv, LIVE_LABELS)).not.toEqual(earlierMetrics);
  await expect(findMetric(tv, 'Distance')).toHaveAccessibleName(/^Distance: 0\.[1-9]\d mi$/);

  await phone.pressButton('Pause');
  await expect(tv.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await phone.pressButton('Resume');
  await expect(tv.getByRole('heading', { name: 'Paused' })).toBeHidden();

  await endAndSave(phone);
  await expect(tv.getByText('Workout complete')).toBeVisible();
  await expectSameMetrics(page, tv, ['Time', 'Distance', 'Calories', 'Avg power', 'Avg heart']);
});

test('a TV lost mid-ride leaves the recording whole', async ({ page, phone }) => {
  const member = await createMember();
  await phone.launch({ member });
  await pairDevice(page, 'bike');
  await startFreeWorkout(phone, 'bike');
  const tv = await startCasting(phone);
  await phone.fastForward(30);

  await tv.close();
  await expect(page.getByText(`We lost ${TV_NAME}. Your workout carries on.`)).toBeVisible();
  await phone.fastForward(40);
  await endAndSave(phone);

  const path = { session_id: String(page.url().split('/').at(-1)) };
  await expect(async () => {
    const workout = await member.api.get('/sessions/{session_id}', { path });
    expect(workout.durationSec).toBeGreaterThanOrEqual(70);
    expect(workout.pauseIntervals).toEqual([]);
  }).toPass({ timeout: 20_000 });
});

test('the class video moves to the TV and follows the workout', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await startClass(phone, 'Power Intervals');
  await phone.fastForward(15);
  const tv = await startCasting(phone);

  await expect(tv.locator('video')).toBeVisible();
  await expect(page.getByLabel('Class video')).toBeHidden();
  await expect.poll(async () => (await readVideo(tv)).paused).toBe(false);

  await phone.pressButton('Pause');
  await expect.poll(async () => (await readVideo(tv)).paused).toBe(true);
  await expect(async () => {
    const [time] = await readMetrics(tv, ['Time']);
    const elapsedSec = Number(time.split(':').at(-1));
    expect(Math.abs((await readVideo(tv)).currentTime - elapsedSec)).toBeLessThanOrEqual(2);
  }).toPass({ timeout: 20_000 });

  // The sample clip is 60 s long.
  await phone.pressButton('Resume');
  await phone.fastForward(60);
  await expect(tv.locator('video')).toBeHidden();
  await expect(tv.getByRole('timer')).toHaveText(/^\d:\d\d$/);
});

test('the TV says when the phone stops sending', async ({ page, phone }) => {
  await phone.launch();
  await startFreeWorkout(phone, 'dumbbell');
  const tv = await startCasting(phone);

  await page.evaluate(() => globalThis.devServices.cast.emitEvent({ type: 'suspended' }));

  await expect(tv.getByText('Waiting for your phone')).toBeVisible();
});

test('the TV shows a title as text, never as markup', async ({ page, phone }) => {
  await phone.launch();
  await startFreeWorkout(phone, 'dumbbell');
  const tv = await startCasting(phone);
  await phone.pressButton('End');
  await phone.pressButton('Discard');
  await expect(tv.getByText('Ready when you are')).toBeVisible();

  const message = { type: 'summary', title: '<b>Hills</b> & co', equipment: 'bike', totals: [] };
  await page.evaluate((value) => globalThis.devServices.cast.sendMessage(value), message);

  await expect(tv.getByRole('heading', { level: 1 })).toHaveText(message.title);
});
