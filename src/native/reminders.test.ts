import * as Notifications from 'expo-notifications';

import { nativeReminderScheduler } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER = { minuteOfDay: 450, title: 'Time to train', body: 'Ready when you are.' };

beforeEach(() => jest.clearAllMocks());

test('the reminder repeats daily at its local time', async () => {
  await nativeReminderScheduler.schedule(REMINDER);

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({
    type: 'daily',
    hour: 7,
    minute: 30,
  });
});

test('cancelling names the reminder that was scheduled', async () => {
  await nativeReminderScheduler.schedule(REMINDER);

  await nativeReminderScheduler.cancel();

  const { identifier } = library.scheduleNotificationAsync.mock.calls[0][0];
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('the channel exists before permission is requested', async () => {
  await nativeReminderScheduler.requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});
