import type { Page } from '@playwright/test';

import type { HealthWorkout } from '@/services/healthStore';

import type { HealthConditionsState } from '../test/health/HealthConditions';

export async function setHealthConditions(
  page: Page,
  changes: Partial<HealthConditionsState>,
): Promise<void> {
  await page.evaluate(
    (value) => globalThis.devServices.healthStore.conditions.update(value),
    changes,
  );
}

export function listHealthWorkouts(page: Page): Promise<HealthWorkout[]> {
  return page.evaluate(() => globalThis.devServices.healthStore.records.getState().workouts);
}
