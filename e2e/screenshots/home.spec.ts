import { TEST_LOGINS } from '../../dev/testLogins';
import { createDailyBodyRecords } from '../../test/bodyFactories';
import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { getPastMorning, seedEnrollment } from '../training';
import { captureScreen } from './captureScreen';

test('Home, without a plan', async ({ page, phone }) => {
  await phone.launch();
  await expect(page.getByText('Pair a device or start free training')).toBeVisible();
  await captureScreen(page, 'home-empty', { small: true });

  await pairDevice(page, 'rower');
  await phone.openTab('Home');
  await expect(page.getByText('Today’s workout')).toBeVisible();
  await captureScreen(page, 'home-goal');
});

test('Home, with workouts and weigh-ins', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ email: TEST_LOGINS.demo }) });
  await expect(page.getByText(/ · 30 days$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'home', { small: true, largeText: true });
});

const PLAN_STATES = [
  { name: 'active', dayNumber: 15, doneDays: [1, 2, 6, 8, 9, 11, 13], text: 'Day 15 of your plan' },
  { name: 'done', dayNumber: 11, doneDays: [1, 2, 6, 8, 9, 11], text: 'Done for today' },
  { name: 'rest', dayNumber: 10, doneDays: [1, 2, 6, 8, 9], text: 'Rest day' },
  { name: 'complete', dayNumber: 32, doneDays: [1, 2, 6, 8, 9, 15, 22], text: 'Plan complete' },
];

for (const { name, text, ...progress } of PLAN_STATES) {
  test(`Home and plan, ${name}`, async ({ page, phone }) => {
    const member = await createMember();
    const time = getPastMorning(1);
    await seedEnrollment(member, { time, ...progress });
    for (const [index, record] of createDailyBodyRecords(20).slice(2).entries()) {
      const weightKg = 78.4 + index / 16 + Math.sin(index) / 8;
      await member.api.post('/body-records', { body: { ...record, weightKg } });
    }
    await phone.launch({ member, time });
    await expect(page.getByText(text)).toBeVisible();
    await expect(page.getByText('Last workout')).toBeVisible();
    await captureScreen(page, `home-plan-${name}`, { small: name === 'active' });

    await phone.pressButton(/Strong Start/);
    await captureScreen(page, `plan-${name}`, {
      small: name !== 'done',
      largeText: name !== 'done',
    });
    if (name !== 'active') return;
    await phone.pressButton(/^Day 15,/);
    await captureScreen(page, 'plan-day');
  });
}
