import { startWatchApp } from '@kingstinct/react-native-healthkit';
import { WorkoutSessionLocationType } from '@kingstinct/react-native-healthkit/types';
import { getIsPaired, getIsWatchAppInstalled, watchEvents } from 'react-native-watch-connectivity';

import type { WatchGateway } from '@/services/watchGateway';

import { ACTIVITY_TYPES } from '../health/healthKitSamples';

/** Each message is a property list with one JSON string, under the key `json`. */
export function createWatchGateway(): WatchGateway {
  return {
    async getStatus() {
      if (!(await getIsPaired())) return 'notPaired';
      return (await getIsWatchAppInstalled()) ? 'connected' : 'appNotInstalled';
    },
    subscribeToStatusChange(listener) {
      const subscriptions = [
        watchEvents.addListener('paired', listener),
        watchEvents.addListener('installed', listener),
        watchEvents.addListener('reachability', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    subscribeToRequests: (handler) =>
      watchEvents.addListener('message', (message, sendReply) => {
        const json = handler(String(message.json));
        sendReply?.({ json });
      }),
    async launchApp(equipment) {
      await startWatchApp({
        activityType: ACTIVITY_TYPES[equipment],
        locationType: WorkoutSessionLocationType.indoor,
      });
    },
  };
}
