import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { Services } from '@/services/services';
import type { JsonStorage } from '@/storage/JsonStorage';

const REMINDER_KEY = 'reminder';
const REMINDER_TEXT = { title: 'Time to train', body: 'Today’s workout is ready when you are.' };

interface ReminderSetting {
  isEnabled: boolean;
  minuteOfDay: number;
}

interface NotificationState {
  reminder: ReminderSetting;
  /** True when the reminder is on but the system does not let the app show it. */
  isBlocked: boolean;
}

/** The daily reminder and this phone's push token. */
export class NotificationManager {
  readonly store = createStore<NotificationState>(() => ({
    reminder: { isEnabled: false, minuteOfDay: 18 * 60 },
    isBlocked: false,
  }));
  private isPushTokenSent = false;
  private isDisposed = false;

  constructor(
    private readonly services: Pick<Services, 'push' | 'reminders'>,
    private readonly storage: JsonStorage,
    private readonly api: ApiClient,
  ) {}

  async load(): Promise<void> {
    const reminder = await this.storage.read<ReminderSetting>(REMINDER_KEY);
    if (reminder) this.store.setState({ reminder });
  }

  async updateReminder(changes: Partial<ReminderSetting>): Promise<void> {
    const reminder = { ...this.store.getState().reminder, ...changes };
    await this.storage.write(REMINDER_KEY, reminder);
    this.store.setState({ reminder });
    if (changes.isEnabled) await this.services.reminders.requestPermission();
    await this.refresh();
  }

  /** The permission can change in the system's settings while the app is in the background. */
  async refresh(): Promise<void> {
    const { reminders } = this.services;
    const hasPermission = await reminders.hasPermission();
    // Signing out has cancelled the reminder, and it must not be scheduled again.
    if (this.isDisposed) return;
    const { isEnabled, minuteOfDay } = this.store.getState().reminder;
    this.store.setState({ isBlocked: isEnabled && !hasPermission });
    if (isEnabled && hasPermission) await reminders.schedule({ minuteOfDay, ...REMINDER_TEXT });
    else await reminders.cancel();
    // The app works the same without push, so a failure only waits for the next refresh.
    if (hasPermission && !this.isPushTokenSent) this.sendPushToken().catch(() => undefined);
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async sendPushToken(): Promise<void> {
    const token = await this.services.push.register();
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    await this.api.put('/me/push-token', { body: { token, platform } });
    this.isPushTokenSent = true;
  }
}
