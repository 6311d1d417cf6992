import { expect, type Page } from '@playwright/test';

import { sizes } from '@/theme/tokens';

const UNNAMED_CONTROL =
  /^\s*- (button|radio|tab|switch|textbox|combobox|progressbar)( \[.*\])?(:|$)/;
/** A switch is absent because the platform sets its size. */
const TOUCH_TARGET_ROLES = ['button', 'radio', 'tab', 'textbox', 'combobox'] as const;

async function listSmallTargets(page: Page): Promise<string[]> {
  return TOUCH_TARGET_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => !element.closest('[data-testid^="simulator"], [role="status"]'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/** Fails the test, without stopping it, on a control that has no name or is too small to tap. */
export async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  const unnamedControls = lines.filter((line) => UNNAMED_CONTROL.test(line));
  expect.soft(unnamedControls, `Controls without a name on ${screenName}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `Small touch targets on ${screenName}`).toEqual([]);
}
