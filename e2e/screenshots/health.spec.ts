import type { Page } from '@playwright/test';

import { createSamples, createWorkout } from '../../test/factories';
import { expect, test } from '../fixtures';
import { setHealthConditions } from '../health';
import { createMember, type Phone } from '../Phone';
import { captureScreen } from './captureScreen';

const NOW = new Date('2026-10-09T19:00:00Z');
const DAY_MS = 86_400_000;
const ALL_RETRIES_SEC = 45;

/** Launches with three workouts in History, and opens the newest one's Summary. */
async function openSummary(phone: Phone) {
  const member = await createMember();
  const workouts = ['Power Intervals', 'Free ride', 'Hill Repeats'].map((title, index) =>
    createWorkout({
      title,
      startedAt: new Date(NOW.getTime() - (index + 0.05) * DAY_MS).toISOString(),
    }),
  );
  for (const workout of workouts) {
    await member.api.post('/sessions', { body: { ...workout, samples: createSamples(1200) } });
  }
  await phone.launch({ member, time: NOW, url: '/progress' });
  await phone.page.getByText('Power Intervals').click();
}

async function captureStatusRow(page: Page, text: string, name: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await page.getByText('Delete workout').scrollIntoViewIfNeeded();
  await captureScreen(page, name, { small: true });
}

async function turnOnSwitch(phone: Phone, name: string) {
  await phone.page.getByRole('switch', { name }).click();
  await phone.pressButton('Continue');
  await expect(phone.page.getByRole('button', { name: 'Continue' })).toBeHidden();
}

test('Health on Summary', async ({ page, phone }) => {
  await openSummary(phone);
  await expect(page.getByText('Add your workouts to Apple Health?')).toBeVisible();
  await captureScreen(page, 'health-invite', { small: true, largeText: true });
  await captureStatusRow(page, 'Off', 'health-row-off');

  await setHealthConditions(page, { failureCount: 4 });
  await phone.pressButton('Connect Apple Health');
  await captureStatusRow(page, 'Syncing…', 'health-row-pending');
  await phone.fastForward(ALL_RETRIES_SEC);
  await captureStatusRow(page, 'Sync failed', 'health-row-failed');
  await phone.pressButton('Retry: Apple Health');
  await captureStatusRow(page, 'Synced', 'health-row-done');

  await phone.pressButton('Delete workout');
  await captureScreen(page, 'health-delete', { small: true });
});

test('Health settings, from off to a failed backfill', async ({ page, phone }) => {
  await openSummary(phone);
  await phone.pressButton('Apple Health: Off');
  await expect(page.getByText('Nothing is shared')).toBeVisible();
  await captureScreen(page, 'health-off');

  await setHealthConditions(page, { refusedTypes: ['heartRate'] });
  await page.getByRole('switch', { name: 'Workouts' }).click();
  await captureScreen(page, 'health-explanation', { small: true });
  await phone.pressButton('Continue');
  await expect(page.getByText('Not allowed')).toBeVisible();
  await captureScreen(page, 'health-partial', { small: true });

  await page.evaluate(() => {
    const { conditions, records } = globalThis.devServices.healthStore;
    conditions.injectFault = async () => (records.getState().workouts.length > 1 ? 'failed' : null);
  });
  await phone.pressButton('Add past workouts');
  await expect(page.getByText('Trying again shortly')).toBeVisible();
  await captureScreen(page, 'health-backfill', { small: true });
  await phone.fastForward(ALL_RETRIES_SEC);
  await expect(page.getByText('Couldn’t sync')).toBeVisible();
  await captureScreen(page, 'health-failed', { small: true, largeText: true });
});

test('Health settings, refused', async ({ page, phone }) => {
  await phone.launch({ url: '/settings/health' });
  await setHealthConditions(page, { refusedTypes: ['workout'] });
  await turnOnSwitch(phone, 'Workouts');
  await expect(page.getByText('Allow access to add workouts')).toBeVisible();
  await captureScreen(page, 'health-denied', { small: true });
});

for (const [availability, title] of [
  ['installRequired', 'Get Health Connect'],
  ['unsupported', 'Not available on this device'],
] as const) {
  test(`Health settings, ${availability}`, async ({ page, phone }) => {
    await phone.launch();
    await setHealthConditions(page, { availability });
    await phone.relaunch('/settings/health');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `health-${availability}`);
  });
}

test('Health settings, loading and error', async ({ page, phone }) => {
  // A store that hangs or rejects must be in place before the app's first call.
  await page.addInitScript(() => {
    let services;
    Object.defineProperty(globalThis, 'devServices', {
      get: () => services,
      set(value) {
        services = value;
        const answer = new Promise((_, reject) => (globalThis.rejectHealthAccess = reject));
        services.healthStore.getAccess = () => answer;
      },
    });
  });
  await phone.launch({ url: '/settings/health' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'health-loading');
  await page.evaluate(() => globalThis.rejectHealthAccess(new Error('No answer')));
  await expect(page.getByText('Apple Health isn’t responding')).toBeVisible();
  await captureScreen(page, 'health-error');
});

test('Privacy', async ({ page, phone }) => {
  await phone.launch({ url: '/privacy', member: null });
  await expect(page.getByText('On our server')).toBeVisible();
  await captureScreen(page, 'privacy', { small: true });
});
