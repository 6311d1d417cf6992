import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './Phone';

export { expect };

/** Adds `phone`, and fails any test in which the app throws. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(new Phone(page));
    expect(errors).toEqual([]);
  },
});
