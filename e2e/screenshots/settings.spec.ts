import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { captureScreen } from './captureScreen';

test('Settings', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ email: TEST_LOGINS.demo }), url: '/settings' });
  await expect(page.getByText('Show me on the boards')).toBeVisible();
  await captureScreen(page, 'settings', { small: true, largeText: true });
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await phone.pressButton('Delete account');
  await captureScreen(page, 'settings-delete-account', { small: true });
});

test('Settings, profile, goal and units', async ({ page, phone }) => {
  await phone.launch({ url: '/settings' });
  for (const [name, rowName] of Object.entries({
    profile: /Edit profile/,
    goal: /Goal/,
    units: /Units/,
  })) {
    await phone.pressButton(rowName);
    await captureScreen(page, `settings-${name}`, { largeText: true });
    await phone.pressButton('Back');
  }
});

test('Settings, notifications', async ({ page, phone }) => {
  await phone.launch({ url: '/settings/notifications' });
  await page.evaluate(() =>
    globalThis.devServices.reminders.store.setState({ permission: 'denied' }),
  );
  await page.getByLabel('Daily reminder').click();
  await captureScreen(page, 'settings-notifications-denied', { largeText: true });
  await phone.pressButton('Open Settings');
  await phone.setOnline(true);
  await captureScreen(page, 'settings-notifications');
});

test('Settings, backup', async ({ page, phone }) => {
  await phone.launch({ url: '/settings' });
  await phone.pressButton(/Backup/);
  await captureScreen(page, 'settings-backup');
  await phone.pressButton('Back');
  await phone.setOnline(false);
  await page.getByLabel('Show me on the boards').click();
  await phone.pressButton(/Backup/);
  await captureScreen(page, 'settings-backup-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await captureScreen(page, 'settings-sign-out-warning');
});

test('Settings, export', async ({ page, phone }) => {
  await phone.launch({ url: '/settings/export' });
  await phone.setOnline(false);
  await phone.pressButton('Export my data');
  await captureScreen(page, 'export-offline');
  await phone.setOnline(true);
  await page.route('**/me/export', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), state: 'running', progress: 0.4 },
    });
  });
  await phone.pressButton('Export my data');
  await expect(page.getByText('Preparing your export')).toBeVisible();
  await captureScreen(page, 'export-running');
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Your export is ready')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'export-ready', { small: true });
});
