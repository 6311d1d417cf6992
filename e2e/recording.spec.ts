import { dropLink, restoreLink, setBluetoothState } from './devices';
import { expect, test } from './fixtures';
import {
  endAndSave,
  launchForWorkout,
  listWorkouts,
  openFreeMode,
  startFreeWorkout,
} from './recording';

async function waitForUpload(member) {
  await expect.poll(() => listWorkouts(member), { timeout: 60_000 }).toHaveLength(1);
  return (await listWorkouts(member))[0];
}

const getMetric = (page, label) => page.getByLabel(label).filter({ visible: true });

test('Acceptance 3: a 10-minute free ride updates every second and is listed in History', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone, 'bike');
  await openFreeMode(phone, 'bike');
  await page.getByRole('radio', { name: 'Time' }).click();
  await phone.pressButton('Decrease target');
  await phone.pressButton('Decrease target');
  await phone.pressButton('Start workout');
  await expect(page.getByText('Target 10 min')).toBeVisible();

  await expect(getMetric(page, /^Power: \d+ W/)).toBeVisible();
  const powers = new Set();
  const cadences = new Set();
  for (let second = 0; second < 10; second += 1) {
    await phone.fastForward(1);
    powers.add(await getMetric(page, /^Power:/).getAttribute('aria-label'));
    cadences.add(await getMetric(page, /^Cadence:/).getAttribute('aria-label'));
  }
  expect(powers.size).toBeGreaterThan(4);
  expect(cadences.size).toBeGreaterThan(1);

  await phone.fastForward(590);
  await expect(page.getByText('Target reached')).toBeVisible();
  await phone.pressButton('Pause');
  const distanceLabel = await getMetric(page, /^Distance:/).getAttribute('aria-label');
  await endAndSave(phone);
  await expect(getMetric(page, /^Time: 1\d:\d\d/)).toBeVisible();
  await expect(getMetric(page, distanceLabel)).toBeVisible();
  await expect(getMetric(page, /^Avg power: \d+ W/)).toBeVisible();

  await phone.pressButton('Close');
  await phone.openTab('Progress');
  await expect(page.getByRole('button', { name: /^Free ride/ })).toHaveCount(1);
  const workout = await waitForUpload(member);
  const samples = await member.api.get('/sessions/{session_id}/samples', {
    path: { session_id: workout.id },
  });
  expect(samples).toHaveLength(workout.durationSec);
});

test('Acceptance 4: a 40 s disconnection pauses, then offers to end and save', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone, 'bike');
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(90);

  await dropLink(page, 'bike');
  await expect(page.getByText('Reconnecting')).toBeVisible();
  const pausedLabel = await getMetric(page, /^Paused:/).getAttribute('aria-label');
  await phone.fastForward(15);
  await expect(page.getByText('We lost your bike')).toBeHidden();
  await phone.fastForward(25);
  await expect(page.getByRole('button', { name: 'Keep trying' })).toBeVisible();
  await phone.pressButton('End and save');

  await expect(getMetric(page, pausedLabel.replace('Paused', 'Time'))).toBeVisible();
  await waitForUpload(member);
});

test('a ride resumes by itself after a reconnection, and stores the gap as a pause', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone, 'bike');
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(60);
  await dropLink(page, 'bike');
  await phone.fastForward(20);
  await expect(page.getByText('Reconnecting')).toBeVisible();

  await restoreLink(page, 'bike');
  await phone.fastForward(60);

  await expect(getMetric(page, /^Time: 2:\d\d/)).toBeVisible();
  await expect(getMetric(page, /^Power: \d+ W/)).toBeVisible();
  await endAndSave(phone);
  expect((await waitForUpload(member)).pauseIntervals).toHaveLength(1);
});

test('Acceptance 5: ending at 45 s asks for confirmation and saves nothing', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone, 'bike');
  await startFreeWorkout(phone, 'bike');
  await phone.jump(45);

  await phone.pressButton('End');
  await expect(page.getByText('Discard this workout?')).toBeVisible();
  await phone.pressButton('Discard');

  await phone.openTab('Progress');
  await expect(page.getByText('No workouts yet')).toBeVisible();
  expect(await listWorkouts(member)).toEqual([]);
});

test('Acceptance 12: with Bluetooth denied, dumbbell reps are entered manually', async ({
  page,
  phone,
}) => {
  const member = await launchForWorkout(phone);
  await setBluetoothState(page, 'permissionDenied');
  await startFreeWorkout(phone, 'dumbbell');

  await phone.pressButton('Increase reps');
  await phone.pressButton('Log set');
  await phone.pressButton('Type reps and load');
  await page.getByRole('textbox', { name: 'Reps' }).fill('8');
  await page.getByRole('textbox', { name: 'Load' }).fill('12,5');
  await phone.pressButton('Log this set');
  await phone.fastForward(60);
  await endAndSave(phone);

  expect((await waitForUpload(member)).strengthSets).toEqual([
    { exercise: 'Goblet squat', reps: 11, loadKg: 8 },
    { exercise: 'Goblet squat', reps: 8, loadKg: 12.5 },
  ]);
});

test('a workout that ends offline is uploaded on reconnection', async ({ page, phone }) => {
  const member = await launchForWorkout(phone, 'bike');
  await phone.setOnline(false);
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(70);
  await endAndSave(phone);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  expect(await listWorkouts(member)).toEqual([]);

  await phone.setOnline(true);

  await expect(page.getByText('Saved and backed up')).toBeVisible();
  await waitForUpload(member);
});

test('a ride survives a kill, and the time until it resumes is a pause', async ({ phone }) => {
  const member = await launchForWorkout(phone, 'bike');
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(70);

  await phone.relaunch();
  await phone.jump(120);
  await phone.pressButton('Resume workout');
  await phone.fastForward(30);
  await endAndSave(phone);

  const { durationSec, startedAt, endedAt } = await waitForUpload(member);
  expect(durationSec).toBeGreaterThanOrEqual(95);
  const spanSec = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
  expect(spanSec - durationSec).toBeGreaterThanOrEqual(120);
});

test("the browser's Back button cannot leave a workout", async ({ page, phone }) => {
  await launchForWorkout(phone, 'bike');
  await startFreeWorkout(phone, 'bike');

  await page.goBack();

  await expect(page).toHaveURL(/\/live/);
  await expect(getMetric(page, /^(Time|Paused):/)).toBeVisible();
});

test('starting with nothing paired leads through pairing to Live', async ({ page, phone }) => {
  await launchForWorkout(phone);
  await openFreeMode(phone, 'bike');
  await phone.pressButton('Start workout');

  await phone.pressButton('Pair bike');
  await phone.pressButton('Pair HS Bike 1');

  await expect(getMetric(page, /^Power: \d+ W/)).toBeVisible();
});

for (const [equipment, metricLabel] of [
  ['rower', /^Stroke rate: \d+ spm/],
  ['ski', /^Pace \/500 m: \d:\d\d/],
  ['elliptical', /^Step rate: \d+ spm/],
]) {
  test(`a workout on the ${equipment} is recorded and uploaded`, async ({ page, phone }) => {
    const member = await launchForWorkout(phone, equipment);
    await startFreeWorkout(phone, equipment);
    await phone.fastForward(70);
    await expect(getMetric(page, metricLabel)).toBeVisible();
    await endAndSave(phone);

    const workout = await waitForUpload(member);
    expect(workout.equipment).toBe(equipment);
    expect(workout.distanceM).toBeGreaterThan(50);
    expect(workout.kcal).toBeGreaterThan(3);
  });
}

test('connected dumbbells count a set', async ({ page, phone }) => {
  const member = await launchForWorkout(phone, 'dumbbell');
  await startFreeWorkout(phone, 'dumbbell');
  await phone.fastForward(3);
  await page.evaluate(() => globalThis.devServices.bluetooth.equipment.dumbbell.liftReps(8));
  await phone.fastForward(60);
  await endAndSave(phone);

  expect(await waitForUpload(member)).toMatchObject({ sets: 1, reps: 8 });
});
