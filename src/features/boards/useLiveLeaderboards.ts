import { millisecondsInWeek } from 'date-fns/constants';
import { useEffect } from 'react';

import { useAccount } from '@/features/account/AccountContext';
import type { Account } from '@/features/account/createAccount';
import { useIsScreenVisible } from '@/features/devices/useIsScreenVisible';
import type { Cancel } from '@/services/clock';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import {
  createLeaderboardQuery,
  LEADERBOARDS_KEY,
  reloadLeaderboards,
  WEEKLY_BOARD_IDS,
} from './leaderboardQueries';
import { LeaderboardSocket } from './LeaderboardSocket';

/** Covers what the socket cannot report: a blocked socket, a server without Redis, a new season. */
const POLL_INTERVAL_MS = 60_000;
const REFERENCE_MONDAY_MS = Date.UTC(1970, 0, 5);
/** Allows for a phone clock that is slightly ahead of the server's. */
const RESET_DELAY_MS = 2_000;

function getTimeUntilResetMs(nowMs: number): number {
  return millisecondsInWeek - ((nowMs - REFERENCE_MONDAY_MS) % millisecondsInWeek);
}

function watchLeaderboards(services: Services, { api, queryClient, uploadQueue }: Account): Cancel {
  const { clock } = services;
  const reloadAll = (): void => void reloadLeaderboards(queryClient);

  void queryClient.invalidateQueries({ queryKey: LEADERBOARDS_KEY }, { cancelRefetch: false });
  for (const boardId of WEEKLY_BOARD_IDS) {
    void queryClient.prefetchQuery(createLeaderboardQuery(api, boardId));
  }

  const socket = new LeaderboardSocket(services, api, {
    onBoardChanged: (boardId) => void reloadLeaderboards(queryClient, boardId),
    onSubscriptionChanged: reloadAll,
  });
  const cancellations = [
    () => socket.close(),
    clock.setInterval(reloadAll, POLL_INTERVAL_MS),
    clock.setTimeout(reloadAll, getTimeUntilResetMs(clock.getTimeMs()) + RESET_DELAY_MS),
    uploadQueue.store.subscribe(({ operations }, previous) => {
      if (previous.operations.length > operations.length) reloadAll();
    }),
  ];
  return () => cancellations.forEach((cancel) => cancel());
}

/** Keeps the leaderboard queries current while the screen is visible. */
export function useLiveLeaderboards(): void {
  const services = useServices();
  const account = useAccount();
  const isVisible = useIsScreenVisible();

  useEffect(
    () => (isVisible ? watchLeaderboards(services, account) : undefined),
    [account, isVisible, services],
  );
}
