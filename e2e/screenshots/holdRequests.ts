import type { Page } from '@playwright/test';

import { getApiBaseUrl } from '../Phone';

/** Leaves API requests that match `pathGlob` unanswered. Returns a function that fails them all. */
export async function holdRequests(page: Page, pathGlob: string): Promise<() => void> {
  let failRequests = (): void => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${getApiBaseUrl()}${pathGlob}`, (route) => failure.then(() => route.abort()));
  return failRequests;
}
