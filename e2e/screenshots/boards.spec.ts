import { expect, test } from '../fixtures';
import { createRankedMember, uploadWorkout, waitForStableWeek } from '../leaderboards';
import { captureScreen } from './captureScreen';

async function createRider(displayName, overrides, profile = {}) {
  const member = await createRankedMember({ displayName, ...profile });
  const [{ classId }] = await member.api.get('/leaderboards');
  await uploadWorkout(member, await waitForStableWeek(member), { classId, ...overrides });
  return member;
}

test('Boards', async ({ page, phone }) => {
  await createRider('Maximiliane Featherstonehaugh', { durationSec: 14_400, distanceM: 124_000 });
  await phone.launch({ url: '/boards', member: await createRider('Sam', { distanceM: 14_100 }) });
  await expect(page.getByLabel(/^Your rank: \d/)).toBeVisible();
  await captureScreen(page, 'boards-distance', { small: true, largeText: true });

  await page.getByRole('radio', { name: 'Minutes' }).click();
  await expect(page.getByLabel(/^Your rank: \d+, 20 min/)).toBeVisible();
  await phone.setOnline(false);
  await expect(page.getByText(/^You’re offline. Last/)).toBeVisible();
  await captureScreen(page, 'boards-offline');

  await phone.setOnline(true);
  await page.getByRole('radio', { name: 'Classes' }).click();
  await expect(page.getByLabel(/^Your rank: \d+, \d+ kJ/)).toBeVisible();
  await captureScreen(page, 'boards-class', { small: true, largeText: true });

  await phone.pressButton('Sprint Series');
  await expect(page.getByRole('button', { name: 'Sprint Series', pressed: true })).toBeVisible();
  await expect(page.getByText(/^Weekly bests/)).toBeVisible();
  await captureScreen(page, 'boards-season');

  await phone.pressButton(/^Class: /);
  await captureScreen(page, 'boards-class-picker');
  await page.getByRole('radio', { name: 'Learn to Row' }).click();
  await expect(page.getByText('No one on this board yet')).toBeVisible();
  await captureScreen(page, 'boards-empty', { small: true });
});

test('Boards, opted out', async ({ page, phone }) => {
  const member = await createRider('Sam', { distanceM: 14_100 }, { leaderboardOptIn: false });
  await phone.launch({ url: '/boards', member });
  await expect(page.getByLabel(/^Your total/)).toBeVisible();
  await captureScreen(page, 'boards-opted-out', { small: true, largeText: true });
  await phone.pressButton('Join');
  await captureScreen(page, 'boards-join');
});
