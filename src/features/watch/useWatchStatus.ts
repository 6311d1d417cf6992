import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/features/account/AccountContext';
import type { WatchStatus } from '@/services/watchGateway';

/** Undefined where the app cannot tell whether the user has a watch. */
export const WATCH_STATUS_LABELS: Record<WatchStatus, string | undefined> = {
  unsupported: undefined,
  notPaired: 'Not paired',
  appNotInstalled: 'App not installed',
  connected: 'Connected',
};

/** Returns null until the platform has reported the status. */
export function useWatchStatus(): WatchStatus | null {
  const { watch } = useAccount();
  // The status read at launch can predate the activation of the platform's watch session.
  useEffect(() => void watch.refresh(), [watch]);
  return useStore(watch.store, (state) => state.status);
}

export function isWatchPaired(
  status: WatchStatus | null,
): status is 'appNotInstalled' | 'connected' {
  return status === 'appNotInstalled' || status === 'connected';
}
