import { expect, type Locator, type Page } from '@playwright/test';

import { createMember, getApiBaseUrl } from './Phone';

const EDITOR_EMAIL = 'editor@homestretch.test';

export const DESKTOP = { viewport: { width: 1280, height: 900 }, hasTouch: false };
export const SAMPLE_VIDEO_PATH = 'server/dev/sample-class.mp4';

export async function openAdmin(page: Page, path = ''): Promise<void> {
  await page.goto(`${getApiBaseUrl()}/admin${path}`);
}

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export function getRow(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await openAdmin(page);
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function signInWithCode(page: Page, email = EDITOR_EMAIL): Promise<void> {
  await requestCode(page, email);
  const response = await page.request.get(`${getApiBaseUrl()}/dev/sign-in-code`, {
    params: { email },
  });
  const { code } = (await response.json()) as { code: string };
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');
}

/** Skips the code, because parallel tests would replace each other's. */
export async function signInAsEditor(page: Page): Promise<void> {
  const { token } = await createMember({ email: EDITOR_EMAIL });
  await page.context().addCookies([{ name: 'admin_token', value: token, url: getApiBaseUrl() }]);
}
