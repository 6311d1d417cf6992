import * as Notifications from 'expo-notifications';

import type { PushGateway } from '@/services/pushGateway';

export const nativePushGateway: PushGateway = {
  async register() {
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onMessage(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler({ path });
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
