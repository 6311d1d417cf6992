import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { ClassItem, Manual, Plan } from '@/api/types';

import {
  DESKTOP,
  getRow,
  openAdmin,
  pressButton,
  SAMPLE_VIDEO_PATH,
  signInAsEditor,
  signInWithCode,
} from './admin';
import { createMember, getApiBaseUrl } from './Phone';

/** Fails any test in which a script throws or the Content-Security-Policy blocks something. */
const test = baseTest.extend({
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});

test.use(DESKTOP);

function createTitle(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

async function getAsMember<Body>(page: Page, path: string) {
  const { token } = await createMember();
  const response = await page.request.get(`${getApiBaseUrl()}${path}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()) as Body;
}

async function openNewForm(page: Page, screenName: string, noun: string) {
  await page.getByRole('navigation').getByRole('link', { name: screenName }).click();
  await page.getByRole('link', { name: `New ${noun}` }).click();
}

async function fillClassDetails(page: Page, title: string) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('One long hill.');
  await page.getByRole('radio', { name: 'Elliptical' }).check();
  await page.getByLabel('Length').fill('10:00');
  await page.getByRole('checkbox', { name: 'Endurance' }).check();
}

async function publish(page: Page) {
  await pressButton(page, 'Publish');
  await expect(page.getByText('Saved. Members can see')).toBeVisible();
}

test('an editor publishes a class with a video, a plan and a manual, and members get them', async ({
  page,
}) => {
  const [classTitle, planTitle, model] = [
    createTitle('Hill'),
    createTitle('Plan'),
    createTitle('RX/5'),
  ];
  const preview = page.getByRole('complementary', { name: 'Preview' });
  await signInWithCode(page);

  await openNewForm(page, 'Classes', 'class');
  await fillClassDetails(page, classTitle);
  await pressButton(page, 'Add segment');
  await getRow(page, 'Segment 2').getByLabel('Start').fill('90');
  await getRow(page, 'Segment 2').getByLabel('Name').fill('Climb');
  await getRow(page, 'Segment 2').getByLabel('Resistance').fill('60');
  await expect(preview.locator('rect')).toHaveCount(2);
  await page.getByLabel('Choose a video').setInputFiles(SAMPLE_VIDEO_PATH);
  await expect(page.getByLabel('Class video')).toHaveJSProperty('duration', 60);
  await publish(page);

  await openNewForm(page, 'Plans', 'plan');
  await page.getByLabel('Title').fill(planTitle);
  await page.getByLabel('Description').fill('Climb and lift.');
  await page.getByLabel('Day 1', { exact: true }).selectOption(`${classTitle} · 10 min · Beginner`);
  await page.getByLabel('Day 3', { exact: true }).selectOption('Free lift');
  await page.getByLabel('Day 3 target').fill('15');
  await pressButton(page, 'Duplicate week');
  await expect(preview.getByRole('definition')).toHaveText(['2', '2', '4']);
  await publish(page);

  await openNewForm(page, 'Manuals', 'manual');
  await page.getByLabel('Model').fill(model);
  await page.getByLabel('Title').fill('RX/5 rower');
  await page.getByLabel('Text').fill('Care\n\nWipe the <b>rail</b>.');
  await expect(preview.getByRole('heading', { name: 'Care' })).toBeVisible();
  await publish(page);

  const classes = await getAsMember<ClassItem[]>(page, '/classes');
  const classItem = classes.find(({ title }) => title === classTitle);
  expect(classItem?.segments).toMatchObject([
    { startSec: 0, title: 'Warm-up' },
    { startSec: 90, title: 'Climb', targetResistance: 60 },
  ]);
  const video = await page.request.get(`${getApiBaseUrl()}${classItem?.videoUrl}`, {
    headers: { Range: 'bytes=0-99' },
  });
  expect(video.status()).toBe(206);

  const plans = await getAsMember<Plan[]>(page, '/plans');
  expect(plans.find(({ title }) => title === planTitle)?.days).toMatchObject(
    [1, 2].flatMap((week) => [
      { week, day: 1, classId: classItem?.id },
      { week, day: 3, freeTarget: { equipment: 'dumbbell', kind: 'time', value: 900 } },
    ]),
  );

  const manual = await getAsMember<Manual>(page, `/manuals/${encodeURIComponent(model)}`);
  expect(manual.bodyMarkdown).toBe('Care\n\nWipe the <b>rail</b>.');

  // Other tests share this database, and expect members to see the starter catalogue only.
  for (const [path, title] of [
    ['/plans', planTitle],
    ['/classes', classTitle],
  ]) {
    await openAdmin(page, path);
    await pressButton(page, `Unpublish ${title}`);
    await expect(page.getByText('Members no longer see it')).toBeVisible();
  }
});

test('a member gets no admin page', async ({ page }) => {
  const { user } = await createMember();
  await signInWithCode(page, String(user.email));
  await expect(page.getByText("This address isn't an editor's")).toBeVisible();

  await openAdmin(page, '/classes');
  await expect(page).toHaveURL(/\/admin\/sign-in$/);
});

test.describe('the class form', () => {
  test.beforeEach(async ({ page }) => {
    await signInAsEditor(page);
    await openAdmin(page, '/classes/new');
    await fillClassDetails(page, createTitle('Draft'));
  });

  test('is usable by keyboard: rows keep their order and the first error takes the focus', async ({
    page,
  }) => {
    for (const startTime of ['5:00', '12:00']) {
      await page.getByRole('button', { name: 'Duplicate segment' }).last().press('Enter');
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.type(startTime);
    }
    await getRow(page, 'Segment 2').getByRole('button', { name: 'Remove segment' }).press('Enter');
    await page.keyboard.press('Enter');

    const start = getRow(page, 'Segment 2').getByLabel('Start');
    await expect(start).toHaveAccessibleDescription('Start before the class ends at 10:00.');
    await expect(start).toHaveValue('12:00');
    await expect(start).toBeFocused();
  });

  test('explains a file that is not a video', async ({ page }) => {
    const file = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(5_000_000, 'x') };
    await page.getByLabel('Choose a video').setInputFiles(file);

    await expect(page.getByText("That file isn't an MP4 video")).toBeVisible();
  });

  test('waits for a running upload before it saves', async ({ page }) => {
    await page.route('**/uploads/videos', () => undefined);
    await page.getByLabel('Choose a video').setInputFiles(SAMPLE_VIDEO_PATH);
    await expect(page.getByRole('progressbar')).toBeVisible();

    await pressButton(page, 'Save draft');
    await expect(page.getByText('Wait for the upload to finish')).toBeVisible();

    await pressButton(page, 'Cancel upload');
    await pressButton(page, 'Save draft');
    await expect(page.getByText('Saved as a draft')).toBeVisible();
  });

  test('asks before unsaved changes are left behind', async ({ page }) => {
    const dialogTypes: string[] = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      void dialog.accept();
    });
    await page.getByRole('link', { name: 'Back to classes' }).click();

    await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  });

  test('warns of an ended sign-in while the text can still be saved', async ({ page }) => {
    await page.context().clearCookies({ name: 'admin_token' });
    await page.getByLabel('Length').fill('12:00');
    await expect(page.getByText('you were signed out')).toBeVisible();

    await signInAsEditor(page);
    await pressButton(page, 'Save draft');
    await expect(page.getByText('Saved as a draft')).toBeVisible();
  });
});
