import type { Locator, Page } from '@playwright/test';

import type { WatchStatus } from '@/services/watchGateway';

export async function setWatchStatus(page: Page, status: WatchStatus): Promise<void> {
  await page.evaluate((value) => globalThis.devServices.watch.setStatus(value), status);
}

/** Opens or closes the simulator panel, which holds the watch face. */
export async function togglePanel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Simulator' }).click();
}

export function getWatchFace(page: Page): Locator {
  return page.getByRole('group', { name: 'Watch face' });
}

/** Presses a button of the panel's Watch section, or of the watch face in it. */
export async function pressWatchButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('group', { name: 'Watch', exact: true })
    .getByRole('button', { name, exact: true })
    .click();
}
