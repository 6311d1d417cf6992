import { expect, test, type Page } from '@playwright/test';

import { DESKTOP, getRow, openAdmin, pressButton, requestCode, signInAsEditor } from '../admin';
import { captureColorSchemes, SMALL_VIEWPORT } from './captureScreen';

test.use({ ...DESKTOP, deviceScaleFactor: 1 });

/** Makes the window as tall as the page, so that the picture shows all of it. */
async function capturePage(page: Page, name: string) {
  await page.waitForLoadState();
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...DESKTOP.viewport, height });
  await captureColorSchemes(page, `admin-${name}`);
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.screenshot({ path: `screenshots/admin-${name}-small.png`, fullPage: true });
  await page.setViewportSize(DESKTOP.viewport);
}

async function openRecord(page: Page, screenName: string, title: string) {
  await openAdmin(page, `/${screenName}`);
  await page.getByRole('link', { name: title }).click();
  await expect(page.getByLabel('Title')).toBeVisible();
}

test('Admin, sign-in', async ({ page }) => {
  await openAdmin(page);
  await capturePage(page, 'sign-in');
  await requestCode(page, 'coach@homestretch.test');
  await capturePage(page, 'sign-in-code');
});

test.describe('Admin', () => {
  test.beforeEach(({ page }) => signInAsEditor(page));

  test('lists', async ({ page }) => {
    for (const screenName of ['classes', 'plans', 'manuals']) {
      await openAdmin(page, `/${screenName}`);
      await capturePage(page, screenName);
    }
    await openAdmin(page, '/classes?query=treadmill');
    await capturePage(page, 'no-match');
    await openAdmin(page, '/missing');
    await capturePage(page, 'not-found');
  });

  test('forms', async ({ page }) => {
    await openRecord(page, 'classes', 'Power Intervals');
    await capturePage(page, 'class');
    await openRecord(page, 'classes', 'Dumbbell Basics');
    await capturePage(page, 'class-dumbbell');
    await openRecord(page, 'plans', 'Strong Start');
    await capturePage(page, 'plan');
    await openRecord(page, 'manuals', 'HS Bike 1');
    await captureColorSchemes(page, 'admin-manual');
  });

  test('errors', async ({ page }) => {
    await openAdmin(page, '/classes/new');
    await pressButton(page, 'Add segment');
    await getRow(page, 'Segment 2').getByLabel('Start').fill('1.30');
    await getRow(page, 'Segment 2').getByLabel('Resistance').fill('140');
    await pressButton(page, 'Add season');
    await pressButton(page, 'Publish');
    await expect(page.getByText('Not saved yet')).toBeVisible();
    await capturePage(page, 'class-errors');

    await openAdmin(page, '/plans/new');
    await page.getByLabel('Day 2', { exact: true }).selectOption('Free row');
    await pressButton(page, 'Publish');
    await expect(page.getByText('Not saved yet')).toBeVisible();
    await capturePage(page, 'plan-errors');
  });
});
