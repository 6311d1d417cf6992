import type { WatchGateway } from '@/services/watchGateway';

/** Android has no companion app: its watches pair as Bluetooth heart rate monitors. */
export function createWatchGateway(): WatchGateway {
  return {
    getStatus: async () => 'unsupported',
    subscribeToStatusChange: () => () => undefined,
    subscribeToRequests: () => () => undefined,
    launchApp: async () => undefined,
  };
}
