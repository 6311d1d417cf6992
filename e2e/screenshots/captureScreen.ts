import type { Page } from '@playwright/test';

import { checkAccessibility } from './checkAccessibility';
import { enlargeText } from './largeText';

export const SMALL_VIEWPORT = { width: 360, height: 640 };
/** Time for React to draw a change of appearance or size. */
const RENDER_DELAY_MS = 300;

async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '[data-testid="simulator-toggle"] { display: none }',
  });
}

/** Writes screenshots/NAME-light.png and NAME-dark.png. */
export async function captureColorSchemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
  }
}

/**
 * Captures a screen of the app in both colour schemes and checks its accessibility. `small` adds
 * NAME-small.png at 360×640, and `largeText` adds NAME-large-text.png with 130% text.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { small = false, largeText = false } = {},
): Promise<void> {
  await captureColorSchemes(page, name);
  await checkAccessibility(page, name);
  if (largeText) {
    const restoreText = await enlargeText(page);
    await writeScreenshot(page, `${name}-large-text`);
    await restoreText();
  }
  if (small) {
    const viewport = page.viewportSize()!;
    await page.setViewportSize(SMALL_VIEWPORT);
    await writeScreenshot(page, `${name}-small`);
    await page.setViewportSize(viewport);
  }
}
