import { JsonStorage } from '@/storage/JsonStorage';

import { CACHED_OFFLINE, QueryCache } from './queryCache';
import { MemoryStorage } from '../../test/MemoryStorage';

const CLASSES_QUERY = { queryKey: ['classes'], queryFn: () => ['First Ride'], ...CACHED_OFFLINE };

async function openCache(backend) {
  const cache = new QueryCache(new JsonStorage(backend, 'user/'));
  await cache.load();
  return cache.client;
}

async function relaunchCache(backend) {
  await jest.advanceTimersByTimeAsync(5_000);
  return openCache(backend.clone());
}

test('cached data opens a year later', async () => {
  const backend = new MemoryStorage();
  await (await openCache(backend)).fetchQuery(CLASSES_QUERY);

  await jest.advanceTimersByTimeAsync(365 * 86_400_000);

  expect((await relaunchCache(backend)).getQueryData(['classes'])).toEqual(['First Ride']);
});

test('a failed refetch keeps the cached data', async () => {
  const backend = new MemoryStorage();
  const client = await openCache(backend);
  await client.fetchQuery(CLASSES_QUERY);

  await client.prefetchQuery({ ...CLASSES_QUERY, staleTime: 0, queryFn: () => Promise.reject() });

  expect((await relaunchCache(backend)).getQueryData(['classes'])).toEqual(['First Ride']);
});

test('a query that is not marked for offline use is not stored', async () => {
  const backend = new MemoryStorage();

  await (await openCache(backend)).fetchQuery({ queryKey: ['samples'], queryFn: () => [1] });

  expect((await relaunchCache(backend)).getQueryData(['samples'])).toBeUndefined();
});
