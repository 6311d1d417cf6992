import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { createMember } from './Phone';
import { endAndSave, listWorkouts } from './recording';
import { getPastMorning, openTrainSection, startClass } from './training';

test('Acceptance 8: the day after joining a plan, Home recommends day 1, which is then done', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  await phone.launch({ member, time: getPastMorning(3) });
  await pairDevice(page, 'bike');
  await openTrainSection(phone, 'Plans');
  await phone.pressButton(/Strong Start 4 weeks/);
  await phone.pressButton('Join');
  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Home');
  await expect(page.getByText('Starts tomorrow', { exact: true })).toBeVisible();

  await phone.jump(24 * 60 * 60);
  await expect(page.getByText('Bike · 10 min · Day 1 of your plan')).toBeVisible();
  await phone.pressButton('Start');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  await phone.fastForward(600);
  await endAndSave(phone);
  await phone.pressButton('Close');

  await expect(page.getByText('Done for today')).toBeVisible();
  await expect(page.getByLabel('Day 1, First Ride: Done')).toBeVisible();
  await expect
    .poll(() => member.api.get('/enrollments'))
    .toMatchObject([{ state: 'active', doneDays: [1] }]);
});

test('a whole class with a video is ridden offline, and uploads later', async ({ page, phone }) => {
  const member = await createMember();
  await phone.launch({ member, time: getPastMorning(2) });
  await pairDevice(page, 'bike');
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Twenty Ten Sprints')),
  );
  await phone.setOnline(false);
  await page.route('**/videos/*', (route) => route.abort('internetdisconnected'));
  await phone.relaunch();

  await startClass(phone, 'Power Intervals');
  await expect(page.getByLabel('Class video').filter({ visible: true })).toHaveCount(0);
  await page.getByRole('switch', { name: 'Class sets resistance' }).click();
  await phone.fastForward(305);
  await expect(page.getByText('Next: Recover · 1:00')).toBeVisible();
  await expect(page.getByLabel('Resistance: 21 of 32')).toBeVisible();
  await phone.fastForward(900);
  await expect(page.getByText('Class complete')).toBeVisible();
  await endAndSave(phone);
  await phone.setOnline(true);

  await expect
    .poll(() => listWorkouts(member))
    .toMatchObject([{ title: 'Power Intervals', source: 'class', classId: expect.any(String) }]);
});

test('the class video follows pause and resume', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await startClass(phone, 'Power Intervals');
  const video = page.locator('video').filter({ visible: true });
  await expect(video).toHaveJSProperty('paused', false);

  await phone.pressButton('Pause');
  await expect(video).toHaveJSProperty('paused', true);
  await phone.pressButton('Resume');

  await expect(video).toHaveJSProperty('paused', false);
});
