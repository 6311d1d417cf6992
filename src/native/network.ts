import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/network';

// The library's reachability probe calls a third-party host; the app's own requests show the same.
configure({ reachabilityShouldRun: () => false });

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribeToReconnection(listener) {
    let wasConnected = true;
    return addEventListener(({ isConnected }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected !== false;
    });
  },
};
