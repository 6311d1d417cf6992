import { ApiError } from '@/api/ApiError';
import { systemClock } from '@/services/clock';
import { JsonStorage } from '@/storage/JsonStorage';

import { UploadQueue } from './UploadQueue';
import { MemoryStorage } from '../../test/MemoryStorage';

const OFFLINE = new ApiError('unreachable', 'Network Error');
const SERVER_ERROR = new ApiError('server_error', 'Status 500');
const REJECTION = new ApiError('invalid_request', 'name is too long', true);

async function openQueue(backend = new MemoryStorage()) {
  const queue = new UploadQueue(new JsonStorage(backend, 'uploads/'), systemClock);
  const send = jest.fn().mockResolvedValue(undefined);
  const channel = queue.defineKind('note', send);
  await queue.load();
  return { backend, queue, send, channel };
}

test('an operation is sent as soon as it is enqueued', async () => {
  const { channel, send } = await openQueue();

  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(0);

  expect(send.mock.calls).toEqual([['text', 'a']]);
});

test('a pending operation is sent after a relaunch', async () => {
  const firstLaunch = await openQueue();
  firstLaunch.send.mockRejectedValue(OFFLINE);
  await firstLaunch.channel.enqueue('a', 'text');

  const { queue, send } = await openQueue(firstLaunch.backend.clone());
  await queue.flush();

  expect(send.mock.calls).toEqual([['text', 'a']]);
});

test('after an hour of failures the next attempt comes within 30 s', async () => {
  const { channel, send } = await openQueue();
  send.mockRejectedValue(SERVER_ERROR);
  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(3_600_000);

  send.mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(channel.hasPending('a')).toBe(false);
});

test('an operation enqueued while its record is being sent is sent afterwards', async () => {
  const { channel, send } = await openQueue();
  send.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  await channel.enqueue('a', 'old');
  await jest.advanceTimersByTimeAsync(500);

  await channel.enqueue('a', 'new');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(send.mock.calls.map(([payload]) => payload)).toEqual(['old', 'new']);
});

test.each([
  ['a rejection', REJECTION],
  ['a server error', SERVER_ERROR],
])('%s for one record blocks no other', async (_, error) => {
  const { channel, send } = await openQueue();
  send.mockImplementation(async (_payload, id) => id === 'a' && Promise.reject(error));

  await channel.enqueue('a', 'text');
  await channel.enqueue('b', 'text');
  await jest.advanceTimersByTimeAsync(0);

  expect(channel.hasPending('b')).toBe(false);
});

test('a rejected operation keeps its reason across a relaunch', async () => {
  const { backend, channel, send } = await openQueue();
  send.mockRejectedValue(REJECTION);
  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(0);

  const { queue } = await openQueue(backend.clone());

  expect(queue.store.getState().operations).toMatchObject([{ rejectionCode: 'invalid_request' }]);
});

test('a rejected operation is not repeated by itself', async () => {
  const { channel, send } = await openQueue();
  send.mockRejectedValue(REJECTION);

  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(send).toHaveBeenCalledTimes(1);
});

test('a rejected operation is sent again on request', async () => {
  const { channel, queue, send } = await openQueue();
  send.mockRejectedValueOnce(REJECTION);
  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(0);

  await queue.retryRejected();

  expect(channel.hasPending('a')).toBe(false);
});

test('enqueueing rejects when the operation cannot be stored', async () => {
  const { backend, channel } = await openQueue();

  backend.isFailingWrites = true;

  await expect(channel.enqueue('a', 'text')).rejects.toThrow('disk is full');
});

test('an operation enqueued during a pass that several flushes share is sent', async () => {
  const { channel, queue, send } = await openQueue();
  send.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  await channel.enqueue('a', 'text');
  await jest.advanceTimersByTimeAsync(500);
  await channel.enqueue('b', 'text');
  void queue.flush();
  await jest.advanceTimersByTimeAsync(1_000);

  await channel.enqueue('c', 'text');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(channel.hasPending('c')).toBe(false);
});
