import { ApiClient } from '@/api/ApiClient';

import { LeaderboardSocket } from './LeaderboardSocket';
import { createTestServices } from '../../../test/createTestServices';

async function openSocket({ isRefused = false } = {}) {
  const services = createTestServices();
  const { leaderboards, users } = services.server;
  leaderboards.isRefusingSockets = isRefused;
  const { token } = users.signIn('sam@homestretch.test');
  const api = new ApiClient(services, { token, onUnauthorized: () => {} });
  const listener = { onBoardChanged: jest.fn(), onSubscriptionChanged: jest.fn() };
  const socket = new LeaderboardSocket(services, api, listener);
  await jest.advanceTimersByTimeAsync(0);
  return { socket, listener, leaderboards, network: services.network };
}

afterEach(() => jest.restoreAllMocks());

test('subscribes without a token in the URL', async () => {
  const { leaderboards } = await openSocket();
  expect(leaderboards.connectionUrls).toEqual(['wss://api.homestretch.test/leaderboards/updates']);
  expect(leaderboards.subscribers.size).toBe(1);
});

test('reports each changed board', async () => {
  const { leaderboards, listener } = await openSocket();
  leaderboards.publishChange('distance', 'minutes');
  expect(listener.onBoardChanged.mock.calls).toEqual([['distance'], ['minutes']]);
});

test('doubles the retry delay up to 30 s', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { leaderboards } = await openSocket({ isRefused: true });
  const attemptSeconds = [];
  for (let second = 1; second <= 100; second += 1) {
    const attemptCount = leaderboards.connectionUrls.length;
    await jest.advanceTimersByTimeAsync(1_001);
    if (leaderboards.connectionUrls.length > attemptCount) attemptSeconds.push(second);
  }
  expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test('a subscription resets the retry delay', async () => {
  const { leaderboards } = await openSocket({ isRefused: true });
  await jest.advanceTimersByTimeAsync(60_000);
  leaderboards.isRefusingSockets = false;
  await jest.advanceTimersByTimeAsync(31_000);
  leaderboards.dropSockets();
  expect(leaderboards.subscribers.size).toBe(0);
  await jest.advanceTimersByTimeAsync(1_010);
  expect(leaderboards.subscribers.size).toBe(1);
});

test('reconnects at once when the network returns', async () => {
  const { leaderboards, network } = await openSocket();
  network.setOnline(false);
  await jest.advanceTimersByTimeAsync(120_000);
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(leaderboards.subscribers.size).toBe(1);
});

test('makes no attempt after close', async () => {
  const { leaderboards, network, socket } = await openSocket({ isRefused: true });
  socket.close();
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(leaderboards.connectionUrls).toHaveLength(1);
});
