import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { ReminderScheduler } from '@/services/reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Android shows its permission dialog only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const nativeReminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings: () => Linking.openSettings(),

  async schedule({ minuteOfDay, title, body }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true, data: { path: '/' } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Math.floor(minuteOfDay / 60),
        minute: minuteOfDay % 60,
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
