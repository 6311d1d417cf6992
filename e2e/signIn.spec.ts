import { expect, test } from './fixtures';
import { createEmail, createMember, getApiBaseUrl } from './Phone';
import { fetchSignInCode } from '../dev/testLogins';

test('a new member signs in by email, after one wrong code, and finishes Onboarding', async ({
  page,
  phone,
}) => {
  const email = createEmail();
  await phone.launch({ member: null });
  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  await phone.pressButton('Send me a code');

  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeFocused();
  const { code } = await fetchSignInCode(getApiBaseUrl(), email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Display name').fill('Sam');
  await page.getByLabel('Birth year').fill('1990');
  await page.getByLabel('Sex').selectOption('Prefer not to say');
  await phone.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Height' }).fill('172,5');
  await phone.pressButton('Continue');
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await phone.pressButton('Continue');
  await phone.pressButton('Start training');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { api } = await createMember({ email });
  await expect
    .poll(async () => (await api.get('/me')).profile)
    .toMatchObject({ displayName: 'Sam', sex: 'unspecified', heightCm: 172.5, goal: 'endurance' });
});
