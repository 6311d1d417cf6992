import type { BackgroundExecution } from '@/services/backgroundExecution';

/** The `bluetooth-central` background mode wakes the app for each notification: no call is needed. */
export function createBackgroundExecution(): BackgroundExecution {
  return { start: () => undefined, stop: () => undefined };
}
