import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import { createEmail, createMember } from './Phone';
import { createSamples, createWorkout } from '../test/factories';

test('a member exports their data as a ZIP file', async ({ page, phone }) => {
  const member = await createMember();
  await member.api.post('/sessions', { body: { ...createWorkout(), samples: createSamples(60) } });
  await phone.launch({ member, url: '/settings/export' });

  await phone.pressButton('Export my data');
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Share export' }).click({ timeout: 60_000 });

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^PK.*workouts\.csv/s);
});

test('deleting the account revokes its token', async ({ page, phone }) => {
  const member = await createMember();
  await phone.launch({ member, url: '/settings' });

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete everything');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(member.api.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('platform sign-in opens the account that has the same email', async ({ page, phone }) => {
  const email = createEmail();
  await createMember({ email, profile: { displayName: 'Robin' } });
  await phone.launch({ member: null });
  await page.evaluate((value) => (globalThis.devServices.authenticator.email = value), email);

  await phone.pressButton('Continue with Apple');

  await expect(page.getByRole('heading', { name: /Robin/ })).toBeVisible();
});

test('a revoked token returns to Sign-in', async ({ page, phone }) => {
  const member = await createMember();
  await member.api.post('/auth/sign-out');

  await phone.launch({ member });

  await expect(page.getByText('Please sign in again')).toBeVisible();
});

test('the simulator panel signs in as the member with history', async ({ page, phone }) => {
  await phone.launch({ member: null });

  await phone.pressButton('Simulator');
  await phone.pressButton('Member with history');

  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
});
