import { getActiveDurationMs, HEALTH_DATA_TYPES } from '@/services/healthStore';

import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { listHealthWorkouts, setHealthConditions } from './health';
import type { Phone } from './Phone';
import { endAndSave, launchForWorkout, listWorkouts, startFreeWorkout } from './recording';

const ALL_RETRIES_SEC = 45;

async function recordRide(phone: Phone) {
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(70);
  await endAndSave(phone);
}

async function recordAndSyncRide(phone: Phone) {
  await recordRide(phone);
  await phone.pressButton('Connect Apple Health');
  await expect(phone.page.getByText('Synced')).toBeVisible();
}

test('Acceptance 9: after a refused permission, Summary shows sync off and no error', async ({
  page,
  phone,
}) => {
  await launchForWorkout(phone, 'bike');
  await setHealthConditions(page, { refusedTypes: [...HEALTH_DATA_TYPES.workouts] });
  await recordRide(phone);
  await phone.pressButton('Connect Apple Health');

  await expect(page.getByText('Add your workouts to Apple Health?')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Apple Health: Off' })).toBeVisible();
  await phone.fastForward(ALL_RETRIES_SEC);
  await expect(page.getByRole('alert').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByText(/Couldn’t|failed/)).toHaveCount(0);
  expect(await listHealthWorkouts(page)).toEqual([]);
});

test('a granted ride reaches the store with the duration and totals that the server has', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone, 'bike');
  await pairDevice(page, 'hrm');
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(40);
  await phone.pressButton('Pause');
  await phone.fastForward(30);
  await phone.pressButton('Resume');
  await phone.fastForward(40);
  await endAndSave(phone);
  await phone.pressButton('Connect Apple Health');
  await expect(page.getByText('Added your workout to Apple Health')).toBeVisible();
  await expect(page.getByText('Saved and backed up')).toBeVisible();

  const [uploaded] = await listWorkouts(member);
  const records = await listHealthWorkouts(page);
  expect(records).toMatchObject([
    { id: uploaded.id, distanceM: uploaded.distanceM, activeEnergyKcal: uploaded.kcal },
  ]);
  const [record] = records;
  expect(Math.floor(getActiveDurationMs(record) / 1000)).toBe(uploaded.durationSec);
  expect(record.pauses).toHaveLength(1);
  const [{ startMs, endMs }] = record.pauses;
  const timesMs = record.heartRateBpm.map((point) => point.timeMs);
  expect(timesMs.filter((timeMs) => timeMs >= startMs && timeMs < endMs)).toEqual([]);
  expect(timesMs.filter((timeMs) => timeMs >= endMs).length).toBeGreaterThan(30);
});

test('a later ride syncs by itself, offline, across a locked store and a kill', async ({
  page,
  phone,
}) => {
  await launchForWorkout(phone, 'bike');
  await recordAndSyncRide(phone);
  await phone.pressButton('Close');
  await phone.setOnline(false);
  await setHealthConditions(page, { isBusy: true });
  await recordRide(phone);
  await expect(page.getByText('Waiting for Apple Health')).toBeVisible();

  await setHealthConditions(page, { isBusy: false });
  await phone.relaunch();
  await expect.poll(() => listHealthWorkouts(page)).toHaveLength(2);
});

test('a sync that failed four times is retried by hand', async ({ page, phone }) => {
  await launchForWorkout(phone, 'bike');
  await recordRide(phone);
  await setHealthConditions(page, { failureCount: 4 });
  await phone.pressButton('Connect Apple Health');
  await expect(page.getByText('Trying again shortly')).toBeVisible();
  await phone.fastForward(ALL_RETRIES_SEC);
  await expect(page.getByText('Sync failed')).toBeVisible();

  await phone.pressButton('Retry: Apple Health');
  await expect(page.getByText('Synced')).toBeVisible();
  expect(await listHealthWorkouts(page)).toHaveLength(1);
});

test('deleting a workout removes it from the store, as the simulator panel shows', async ({
  page,
  phone,
}) => {
  await launchForWorkout(phone, 'bike');
  await recordAndSyncRide(phone);
  await phone.pressButton('Simulator');
  await expect(page.getByText(/^Free ride \(bike\): 1:\d\d/)).toBeVisible();
  await phone.pressButton('Simulator');

  await phone.pressButton('Delete workout');
  await expect(page.getByText(/also be removed from Apple Health/)).toBeVisible();
  await phone.pressButton('Delete');
  await expect.poll(() => listHealthWorkouts(page)).toEqual([]);
});
