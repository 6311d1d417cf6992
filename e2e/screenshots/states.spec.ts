import { randomUUID } from 'node:crypto';

import { TEST_LOGINS } from '../../dev/testLogins';
import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { captureScreen } from './captureScreen';
import { holdRequests } from './holdRequests';

const LOADED_SCREENS = [
  { name: 'home', url: '/', pathGlob: '/sessions**', failedText: 'hasn’t loaded yet' },
  { name: 'classes', url: '/train', pathGlob: '/classes' },
  { name: 'class', url: `/classes/${randomUUID()}`, pathGlob: '/classes' },
  { name: 'plans', url: '/train?section=plans', pathGlob: '/plans' },
  { name: 'plan', url: `/plans/${randomUUID()}`, pathGlob: '/plans' },
  { name: 'history', url: '/progress', pathGlob: '/sessions**' },
  { name: 'body', url: '/progress?section=body', pathGlob: '/body-records/**' },
  { name: 'boards', url: '/boards', pathGlob: '/leaderboards/distance' },
];

for (const { name, url, pathGlob, failedText = 'Check your connection' } of LOADED_SCREENS) {
  test(`Loading and error, ${name}`, async ({ page, phone }) => {
    const failRequests = await holdRequests(page, pathGlob);
    await phone.launch({ url });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await expect(page.getByText(failedText)).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('Loading and error, manual', async ({ page, phone }) => {
  const failRequests = await holdRequests(page, '/manuals/*');
  await phone.launch();
  await pairDevice(page, 'bike');
  await phone.pressButton('Manual for HS Bike 1');
  await captureScreen(page, 'manual-loading');
  failRequests();
  await expect(page.getByText('We couldn’t load the manual')).toBeVisible();
  await captureScreen(page, 'manual-error');
});

test('Not found', async ({ page, phone }) => {
  await phone.launch();
  for (const [name, path] of Object.entries({
    class: 'classes',
    plan: 'plans',
    summary: 'workouts',
  })) {
    await phone.relaunch(`/${path}/${randomUUID()}`);
    await expect(page.getByText(/no longer available|not found/)).toBeVisible();
    await captureScreen(page, `${name}-not-found`);
  }
  await phone.relaunch('/unknown');
  await expect(page.getByText('That link leads nowhere')).toBeVisible();
  await captureScreen(page, 'link-not-found');
});

test('Offline, with saved data', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ email: TEST_LOGINS.demo }) });
  await expect(page.getByText('Last workout')).toBeVisible();
  await expect(page.getByText(/ · 30 days$/)).toBeVisible();
  await page.waitForFunction(() =>
    ['Twenty Ten Sprints', 'Row to 10K'].every((title) =>
      Object.values(localStorage).some((value) => value.includes(title)),
    ),
  );
  await phone.setOnline(false);
  // The query cache judges staleness by the system time.
  await page.clock.setSystemTime(Date.now() + 120_000);
  for (const [name, url] of Object.entries({
    classes: '/train',
    plans: '/train?section=plans',
    history: '/progress',
    body: '/progress?section=body',
  })) {
    await phone.relaunch(url);
    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  }
  await phone.openTab('Home');
  await captureScreen(page, 'home-offline');
});

test('Storage that cannot be read', async ({ page, phone }) => {
  await phone.launch();
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('profile')) throw new Error(`Cannot read ${key}`);
      return getItem.call(this, key);
    };
  });
  await phone.relaunch();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'launch-error');
});

test('Render error', async ({ page, phone }) => {
  await phone.launch();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(globalThis.devServices.healthStore, 'name', {
      get() {
        throw new Error('Rendering failed');
      },
    });
  });
  await phone.pressButton('Settings');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error', { small: true });
});
