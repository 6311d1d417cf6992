import { pairDevice, stepOnScale } from './devices';
import { expect, test } from './fixtures';
import { createMember, type Phone } from './Phone';
import { createBodyRecord } from '../test/bodyFactories';

async function openBody(phone: Phone) {
  await phone.openTab('Progress');
  await phone.page.getByRole('radio', { name: 'Body' }).click();
}

test('Acceptance 1: with the weight unit stone, 72 kg shows as 11 st 5 lb', async ({
  page,
  phone,
}) => {
  await phone.launch({ member: await createMember({ profile: null }) });
  await page.getByLabel('Display name').fill('Sam');
  await page.getByLabel('Birth year').fill('1990');
  await page.getByLabel('Sex').selectOption('female');
  await phone.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Height' }).fill('175');
  await page.getByLabel('Weight unit').selectOption('st');
  await phone.pressButton('Continue');
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await phone.pressButton('Continue');

  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await page.getByRole('textbox', { name: 'Current weight' }).fill('72');
  await phone.pressButton('Start training');
  await openBody(phone);

  await expect(page.getByLabel(/^Weight · .*: 11 st 5 lb$/)).toBeVisible();
});

test('Acceptance 6: a scale weigh-in is saved and appears on the trend chart', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  const measuredAt = new Date(Date.now() - 5 * 86_400_000).toISOString();
  await member.api.post('/body-records', { body: createBodyRecord({ measuredAt, weightKg: 81 }) });
  await phone.launch({ member });
  await pairDevice(page, 'scale');
  await openBody(phone);

  await phone.pressButton('Weigh in');
  await expect(page.getByText('Step on', { exact: true })).toBeVisible();
  await stepOnScale(page, { weightKg: 80, bodyFatPct: 22 });
  await phone.pressButton('Done');

  await expect(
    page.getByRole('img', { name: /^Weight chart.*highest 81.0 kg, last 80.0 kg/ }),
  ).toBeVisible();
  await expect
    .poll(async () => (await member.api.get('/body-records')).items[0])
    .toMatchObject({ weightKg: 80, bodyFatPct: 22, source: 'scale' });
});
