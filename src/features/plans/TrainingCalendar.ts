import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Cancel, Clock } from '@/services/clock';

import { getTrainingDate, type TrainingDate } from './trainingDate';

/** Every UTC offset is a multiple of 15 minutes, so 04:00 local time is on this grid. */
const CHECK_INTERVAL_MS = 15 * 60_000;

/** Publishes the current training date. */
export class TrainingCalendar {
  readonly store: StoreApi<{ today: TrainingDate }>;
  private cancelCheck: Cancel | undefined;

  constructor(private readonly clock: Clock) {
    this.store = createStore(() => ({ today: getTrainingDate(clock.getTimeMs()) }));
  }

  get today(): TrainingDate {
    return this.store.getState().today;
  }

  async refresh(): Promise<void> {
    const timeMs = this.clock.getTimeMs();
    const today = getTrainingDate(timeMs);
    if (today !== this.today) this.store.setState({ today });
    this.cancelCheck?.();
    const delayMs = CHECK_INTERVAL_MS - (timeMs % CHECK_INTERVAL_MS);
    this.cancelCheck = this.clock.setTimeout(() => void this.refresh(), delayMs);
  }

  dispose(): void {
    this.cancelCheck?.();
  }
}
