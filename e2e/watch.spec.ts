import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { endAndSave, launchForWorkout, listWorkouts, startFreeWorkout } from './recording';
import { getWatchFace, pressWatchButton, setWatchStatus, togglePanel } from './watch';

async function launchWithWatchAndBike(phone) {
  const member = await launchForWorkout(phone);
  await setWatchStatus(phone.page, 'connected');
  await pairDevice(phone.page, 'bike');
  return member;
}

test('The watch starts a ride and supplies its heart rate', async ({ page, phone }) => {
  const member = await launchWithWatchAndBike(phone);
  await togglePanel(page);
  await pressWatchButton(page, 'Open watch app');
  await pressWatchButton(page, 'Free ride');
  await expect(page).toHaveURL(/\/live/);
  await expect(page.getByLabel('Heart rate: 142 bpm')).toBeVisible();

  await phone.fastForward(40);
  await pressWatchButton(page, '171 bpm');
  await expect(page.getByLabel('Heart rate: 171 bpm')).toBeVisible();
  await phone.fastForward(30);
  await togglePanel(page);
  await endAndSave(phone);

  await expect
    .poll(() => listWorkouts(member), { timeout: 60_000 })
    .toMatchObject([{ title: 'Free ride', maxHr: 171 }]);
});

test('The watch mirrors, pauses, resumes and ends the phone’s ride', async ({ page, phone }) => {
  const member = await launchWithWatchAndBike(phone);
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(65);
  await togglePanel(page);
  const face = getWatchFace(page);
  await expect(face).toContainText(/Free ride\d:\d\d142 bpm\d+ W\d+ kcal/);

  await pressWatchButton(page, 'Pause');
  await expect(face).toContainText('Paused');
  const time = await face.getByText(/^\d:\d\d$/).textContent();
  await togglePanel(page);
  await expect(page.getByRole('button', { name: 'Resume', exact: true })).toBeVisible();
  await expect(page.getByText(time, { exact: true })).toBeVisible();

  await togglePanel(page);
  await pressWatchButton(page, 'Resume');
  await expect(face).toContainText('Free ride');
  await pressWatchButton(page, 'End and save');
  await expect(face).toContainText('Workout saved');
  await expect(page).toHaveURL(/\/workouts\//);
  await expect.poll(() => listWorkouts(member), { timeout: 60_000 }).toHaveLength(1);
});

test('A ride continues while the watch is out of range', async ({ page, phone }) => {
  await launchWithWatchAndBike(phone);
  await startFreeWorkout(phone, 'bike');
  await togglePanel(page);
  await pressWatchButton(page, 'Out of range');
  await phone.fastForward(120);
  await expect(getWatchFace(page)).toContainText('Can’t reach your iPhone');

  await pressWatchButton(page, 'Out of range');
  await expect(getWatchFace(page)).toContainText(/Free ride[23]:\d\d/);
});
