import pLimit from 'p-limit';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import type { BackgroundExecution } from '@/services/backgroundExecution';

import { checkAndroidPermissions } from './bluetooth/androidPermissions';

/** Runs a `connectedDevice` foreground service, whose headless task keeps timers running. */
export function createBackgroundExecution(): BackgroundExecution {
  const runInOrder = pLimit(1);
  let isRunning = false;
  let finishHeadlessTask: (() => void) | undefined;

  // The task can begin after the service has been stopped.
  notifee.registerForegroundService(async () => {
    if (isRunning) await new Promise<void>((resolve) => (finishHeadlessTask = resolve));
  });
  // The library requires a handler; a press on the notification only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  async function startService(workoutTitle: string): Promise<void> {
    // From Android 14, starting this type of service without the permission crashes the app.
    if (isRunning || !(await checkAndroidPermissions())) return;
    isRunning = true;
    try {
      await displayServiceNotification(workoutTitle);
    } catch (error) {
      isRunning = false;
      throw error;
    }
    // The service needs no notification permission, so no call waits for the prompt's answer.
    notifee
      .requestPermission()
      .then(() => runInOrder(refreshNotification, workoutTitle))
      .catch(logFailure);
  }

  /** A notification that was posted before its permission was granted stays hidden. */
  async function refreshNotification(workoutTitle: string): Promise<void> {
    if (isRunning) await displayServiceNotification(workoutTitle);
  }

  async function stopService(): Promise<void> {
    if (!isRunning) return;
    isRunning = false;
    await notifee.stopForegroundService();
    finishHeadlessTask?.();
  }

  return {
    start: (workoutTitle) => void runInOrder(startService, workoutTitle).catch(logFailure),
    stop: () => void runInOrder(stopService).catch(logFailure),
  };
}

/**
 * Android can refuse the service, for example from the background. Recording then continues for as
 * long as the process lives, and checkpoints cover a kill.
 */
function logFailure(error: unknown): void {
  console.warn('Foreground service failed:', error);
}

async function displayServiceNotification(workoutTitle: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'workout',
    name: 'Workout in progress',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'workout',
    title: workoutTitle,
    body: 'Workout in progress. Tap to return.',
    android: {
      channelId,
      // The drawable that the expo-notifications plugin generates.
      smallIcon: 'notification_icon',
      autoCancel: false,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  });
}
