import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { createRankedMember, uploadWorkout, waitForStableWeek } from './leaderboards';
import { Phone } from './Phone';
import { endAndSave, listWorkouts, startFreeWorkout } from './recording';

// Allows for the wait in waitForStableWeek.
test.setTimeout(360_000);

/** Further than any other test's member, so that the entry is on the podium. */
function createLongRide(distanceKm) {
  return { durationSec: 12 * 3600, distanceM: distanceKm * 1000 };
}

function getEntry(page, member) {
  return page.getByLabel(new RegExp(`^Rank \\d+, ${member.user.profile.displayName}, `));
}

test('Acceptance 7: an offline workout reaches the leaderboard within a minute of reconnecting', async ({
  page,
  phone,
}) => {
  const member = await createRankedMember();
  await waitForStableWeek(member);
  // At the real time: a start in the past could lie before the weekly reset.
  await phone.launch({ member });
  await pairDevice(page, 'bike');
  await phone.openTab('Boards');
  await expect(page.getByText(/^This week · Resets/)).toBeVisible();

  await phone.setOnline(false);
  await startFreeWorkout(phone, 'bike');
  await phone.fastForward(120);
  await endAndSave(phone);
  await phone.relaunch('/progress');
  await expect(page.getByRole('button', { name: /Free ride.*Waiting to back up/ })).toBeVisible();
  await phone.openTab('Boards');
  const offlineBanner = page.getByText(/^You’re offline. Last updated/);
  await expect(offlineBanner).toBeVisible();
  expect(await listWorkouts(member)).toEqual([]);

  await phone.setOnline(true);
  const ownRank = page.getByLabel(/^Your rank: \d+, /);
  await expect(ownRank).toBeVisible({ timeout: 60_000 });
  const workouts = await listWorkouts(member);
  expect(workouts).toHaveLength(1);
  const [, displayedKm] = /, ([\d.]+) km/.exec(await ownRank.getAttribute('aria-label'));
  expect(Math.abs(displayedKm * 1000 - workouts[0].distanceM)).toBeLessThan(6);
  await expect(offlineBanner).toBeHidden();
});

test('Acceptance 10: an opted-out member is absent from others’ boards and sees their own total', async ({
  context,
  page,
  phone,
}) => {
  const optedOutMember = await createRankedMember({ leaderboardOptIn: false });
  const otherMember = await createRankedMember();
  const weekStartMs = await waitForStableWeek(otherMember);
  await uploadWorkout(optedOutMember, weekStartMs, createLongRide(900));
  await uploadWorkout(otherMember, weekStartMs, createLongRide(800));

  await phone.launch({ url: '/boards', member: otherMember });
  await expect(page.getByLabel(/^Rank \d+, You, 800\.0 km/)).toBeVisible();
  await expect(getEntry(page, optedOutMember)).toBeHidden();
  await expect(page.getByText('900.0 km')).toBeHidden();

  const otherContext = await context.browser().newContext();
  const optedOutPhone = new Phone(await otherContext.newPage());
  await optedOutPhone.launch({ url: '/boards', member: optedOutMember });
  await expect(optedOutPhone.page.getByLabel(/^Your total: 900\.0 km/)).toBeVisible();
  await expect(getEntry(optedOutPhone.page, otherMember)).toBeVisible();
  await expect(optedOutPhone.page.getByLabel(/^Rank \d+, You/)).toBeHidden();
  await otherContext.close();
});

test('joining from the screen ranks the workouts of the week', async ({ page, phone }) => {
  const member = await createRankedMember({ leaderboardOptIn: false });
  await uploadWorkout(member, await waitForStableWeek(member), createLongRide(600));
  await phone.launch({ url: '/boards', member });

  await phone.pressButton('Join');
  await phone.pressButton('Join the boards');

  await expect(page.getByLabel(/^Rank \d+, You, 600\.0 km/)).toBeVisible();
});

test('another member’s upload and deletion update an open board', async ({ page, phone }) => {
  const otherMember = await createRankedMember();
  const weekStartMs = await waitForStableWeek(otherMember);
  // The server reports only the changes that follow its first frame, "subscribed".
  const subscription = page.waitForEvent('websocket', { timeout: 60_000 }).then(async (socket) => {
    await socket.waitForEvent('framereceived');
    return socket;
  });
  await phone.launch({ url: '/boards' });
  const socket = await subscription;
  await expect(page.getByText(/^This week · Resets/)).toBeVisible();

  const changeMessage = socket.waitForEvent('framereceived', ({ payload }) =>
    payload.includes('distance'),
  );
  const workout = await uploadWorkout(otherMember, weekStartMs, createLongRide(700));
  await changeMessage;
  await expect(getEntry(page, otherMember)).toBeVisible();

  await otherMember.api.delete('/sessions/{session_id}', { path: { session_id: workout.id } });
  await expect(getEntry(page, otherMember)).toBeHidden();
});
