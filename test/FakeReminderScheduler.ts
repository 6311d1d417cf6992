import { createStore } from 'zustand/vanilla';

import type { DailyReminder, ReminderScheduler } from '@/services/reminders';

interface FakeReminderState {
  /** The member allows an `undetermined` permission when asked. */
  permission: 'undetermined' | 'granted' | 'denied';
  reminder: DailyReminder | null;
}

export class FakeReminderScheduler implements ReminderScheduler {
  readonly store = createStore<FakeReminderState>(() => ({
    permission: 'undetermined',
    reminder: null,
  }));

  async hasPermission(): Promise<boolean> {
    return this.store.getState().permission === 'granted';
  }

  requestPermission(): Promise<boolean> {
    if (this.store.getState().permission !== 'denied')
      this.store.setState({ permission: 'granted' });
    return this.hasPermission();
  }

  /** Acts as the member allowing notifications in the system's settings. */
  async openSettings(): Promise<void> {
    this.store.setState({ permission: 'granted' });
  }

  async schedule(reminder: DailyReminder): Promise<void> {
    this.store.setState({ reminder });
  }

  async cancel(): Promise<void> {
    this.store.setState({ reminder: null });
  }
}
