import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { CACHED_OFFLINE } from '@/api/queryCache';
import type { ClassLeaderboardSummary, Leaderboard } from '@/api/types';

export const WEEKLY_BOARD_IDS = ['distance', 'minutes'] as const;
export const LEADERBOARDS_KEY = ['leaderboards'];

type QueryDefinition<Data> = { queryKey: QueryKey; queryFn: () => Promise<Data> };

export function createLeaderboardQuery(
  api: ApiClient,
  boardId: string,
): QueryDefinition<Leaderboard> {
  return {
    ...CACHED_OFFLINE,
    queryKey: [...LEADERBOARDS_KEY, boardId],
    queryFn: () => api.get('/leaderboards/{board_id}', { path: { board_id: boardId } }),
  };
}

export function createClassBoardsQuery(api: ApiClient): QueryDefinition<ClassLeaderboardSummary[]> {
  return {
    ...CACHED_OFFLINE,
    queryKey: [...LEADERBOARDS_KEY, 'classes'],
    queryFn: () => api.get('/leaderboards'),
  };
}

/**
 * Marks `boardId`, or every board, as stale and fetches what is on screen. Never rejects.
 *
 * A running fetch may predate the change, so it is awaited first. Cancelling it instead would
 * starve a slow connection while changes keep arriving.
 */
export async function reloadLeaderboards(client: QueryClient, boardId?: string): Promise<void> {
  const queryKey = boardId ? [...LEADERBOARDS_KEY, boardId] : LEADERBOARDS_KEY;
  await client.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await client.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
