import { JsonStorage } from './JsonStorage';
import { Timeline } from './Timeline';
import { MemoryStorage } from '../../test/MemoryStorage';

const DAY_MS = 86_400_000;

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, age) => ({
    id: `item-${age}`,
    timeMs: Date.now() - age * DAY_MS,
  }));
}

async function openTimeline(backend) {
  const timeline = new Timeline(new JsonStorage(backend, 'log/'), (item) => item.timeMs);
  await timeline.load();
  return timeline;
}

async function createBackend(items) {
  const backend = new MemoryStorage();
  await (await openTimeline(backend)).put(items);
  return backend.clone();
}

test('items are listed newest first, whatever order they were written in', async () => {
  const items = createItems(70);

  const timeline = await openTimeline(await createBackend([...items].reverse()));

  expect(await timeline.listAll()).toEqual(items);
});

test('a launch loads one page', async () => {
  const items = createItems(70);

  const timeline = await openTimeline(await createBackend(items));

  expect(timeline.store.getState()).toEqual({ items: items.slice(0, 30), hasMore: true });
});

test('loading more reaches the end of the history', async () => {
  const items = createItems(60);
  const timeline = await openTimeline(await createBackend(items));

  await timeline.loadMore();

  expect(timeline.store.getState()).toEqual({ items, hasMore: false });
});

test('a launch reads as many keys for 2,000 items as for 50', async () => {
  const smallBackend = await createBackend(createItems(50));
  const largeBackend = await createBackend(createItems(2_000));

  await Promise.all([openTimeline(smallBackend), openTimeline(largeBackend)]);

  expect(largeBackend.readCount).toBe(smallBackend.readCount);
});

test('listSince includes the item at the boundary and none before it', async () => {
  const items = createItems(70);
  const timeline = await openTimeline(await createBackend(items));

  expect(await timeline.listSince(items[40].timeMs)).toEqual(items.slice(0, 41));
});

test('writing an item twice lists it once', async () => {
  const items = createItems(1);
  const timeline = await openTimeline(await createBackend(items));

  await timeline.put(items);

  expect(timeline.store.getState().items).toEqual(items);
});

test('an erased item stays gone after a launch', async () => {
  const [first, second] = createItems(2);
  const backend = await createBackend([first, second]);

  await (await openTimeline(backend)).erase([first]);

  expect(await (await openTimeline(backend)).listAll()).toEqual([second]);
});

test('an unreadable item hides no other', async () => {
  const [first, second] = createItems(2);
  const backend = await createBackend([first, second]);

  backend.values.set(`log/records/${first.id}`, '{"id":');

  expect((await openTimeline(backend)).store.getState().items).toEqual([second]);
});

test.each(['log/index/months', 'log/index/2027-01'])(
  'an unreadable %s hides no item',
  async (key) => {
    const items = createItems(40);
    const backend = await createBackend(items);

    backend.values.set(key, '[{');

    expect(await (await openTimeline(backend)).listAll()).toEqual(items);
  },
);
