import type { Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 360, height: 640 };
/** Time for React to draw a change of appearance or size. */
const RENDER_DELAY_MS = 300;

async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '[data-testid="simulator-toggle"] { display: none }',
  });
}

/** Writes screenshots/NAME-light.png and -dark.png, and with `small` also -small.png at 360×640. */
export async function captureScreen(
  page: Page,
  name: string,
  { small = false } = {},
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
  }
  const viewport = page.viewportSize();
  if (!small || !viewport) return;
  await page.setViewportSize(SMALL_VIEWPORT);
  await writeScreenshot(page, `${name}-small`);
  await page.setViewportSize(viewport);
}
