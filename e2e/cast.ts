import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './Phone';

export const TV_NAME = 'Living room TV';

export async function removeAllTvs(page: Page): Promise<void> {
  await page.evaluate(() => globalThis.devServices.cast.store.setState({ devices: [] }));
}

/** Casts from Live and closes the sheet. Returns the receiver's window. */
export async function startCasting(phone: Phone): Promise<Page> {
  await phone.pressButton(/^Cast\b/);
  const popup = phone.page.waitForEvent('popup');
  await phone.pressButton(`Cast to ${TV_NAME}`);
  const tv = await popup;
  await tv.setViewportSize({ width: 1920, height: 1080 });
  await expect(phone.page.getByText(`Casting to ${TV_NAME}`)).toBeVisible();
  await phone.pressButton('Back to workout');
  await expect(findMetric(tv, 'Time')).toBeVisible();
  return tv;
}

/** The phone and the TV both name a metric "Power: 248 W". */
export function findMetric(page: Page, label: string): Locator {
  return page.locator(`[aria-label^="${label}: "]:visible`);
}
