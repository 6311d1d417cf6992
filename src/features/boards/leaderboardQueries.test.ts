import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { LEADERBOARDS_KEY, reloadLeaderboards } from './leaderboardQueries';

const RESPONSE_DELAY_MS = 5_000;

function observeSlowBoard() {
  const client = new QueryClient();
  const server = { version: 0 };
  const observer = new QueryObserver(client, {
    queryKey: [...LEADERBOARDS_KEY, 'distance'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, server.version)),
  });
  observer.subscribe(() => {});
  function changeBoard() {
    server.version += 1;
    void reloadLeaderboards(client, 'distance');
  }
  return { changeBoard, getVersion: () => observer.getCurrentResult().data };
}

test('a change during a fetch is loaded after it', async () => {
  const { changeBoard, getVersion } = observeSlowBoard();
  changeBoard();
  await jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS);
  expect(getVersion()).toBe(1);
});

test('changes that arrive faster than responses do not starve the board', async () => {
  const { changeBoard, getVersion } = observeSlowBoard();
  for (let count = 0; count < 10; count += 1) {
    changeBoard();
    await jest.advanceTimersByTimeAsync(2_000);
  }
  expect(getVersion()).toBeGreaterThanOrEqual(5);
});
