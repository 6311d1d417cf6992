import { expect, test } from '../fixtures';
import { createEmail, createMember } from '../Phone';
import { captureScreen } from './captureScreen';

test('Sign-in', async ({ page, phone }) => {
  await phone.launch({ member: null });
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'sign-in', { small: true, largeText: true });

  await page.getByLabel('Email').fill(createEmail().slice(28));
  await phone.pressButton('Send me a code');
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code', { largeText: true });

  await phone.setOnline(false);
  await page.getByLabel('Six-digit code').fill('482 913');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-offline');
});

test('Onboarding', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ profile: null }) });
  await page.getByLabel('Display name').fill('Sam');
  await phone.pressButton('Continue');
  await captureScreen(page, 'onboarding-errors', { largeText: true });

  await page.getByLabel('Birth year').fill('1990');
  await page.getByLabel('Sex').selectOption('female');
  await captureScreen(page, 'onboarding-identity');

  await phone.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Height' }).fill('175');
  await page.getByRole('radio', { name: 'Feet and inches' }).click();
  await captureScreen(page, 'onboarding-measurements', { small: true, largeText: true });

  await phone.pressButton('Continue');
  await page.getByRole('radio', { name: 'Endurance' }).click();
  await captureScreen(page, 'onboarding-goal');

  await phone.pressButton('Continue');
  await page.getByRole('switch', { name: 'Join the boards' }).click();
  await captureScreen(page, 'onboarding-finish', { largeText: true });
});
