import pLimit from 'p-limit';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Notification,
} from 'react-native-notify-kit';

import type { BackgroundExecution } from '@/services/backgroundExecution';

/** Runs a `connectedDevice` foreground service, whose headless task keeps timers running. */
export function createBackgroundExecution(): BackgroundExecution {
  let finishHeadlessTask: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise((resolve) => (finishHeadlessTask = resolve)));
  // The library requires a handler; a press on the notification only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  const runInOrder = pLimit(1);
  function enqueueCall(call: () => Promise<void>): void {
    // Android can refuse the service, for example from the background. Recording then continues
    // for as long as the process lives, and checkpoints cover a kill.
    runInOrder(call).catch((error: unknown) => console.warn('Foreground service failed:', error));
  }

  return {
    start: (workoutTitle) => enqueueCall(() => startService(workoutTitle)),
    stop: () =>
      enqueueCall(async () => {
        await notifee.stopForegroundService();
        finishHeadlessTask?.();
      }),
  };
}

async function startService(workoutTitle: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'workout',
    name: 'Workout in progress',
    importance: AndroidImportance.LOW,
  });
  const notification: Notification = {
    id: 'workout',
    title: workoutTitle,
    body: 'Workout in progress. Tap to return.',
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  };
  // The service needs no notification permission, so it starts before the prompt is answered.
  await notifee.displayNotification(notification);
  await notifee.requestPermission();
  await notifee.displayNotification(notification);
}
