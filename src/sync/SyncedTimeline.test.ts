import { systemClock } from '@/services/clock';
import { JsonStorage } from '@/storage/JsonStorage';

import { SyncedTimeline } from './SyncedTimeline';
import { UploadQueue } from './UploadQueue';
import { MemoryStorage } from '../../test/MemoryStorage';

const ITEM = { id: 'a', timeMs: 0 };

async function launchOffline(backend, observer = {}) {
  const failRequest = () => Promise.reject(new Error('offline'));
  const uploadQueue = new UploadQueue(new JsonStorage(backend, 'uploads/'), systemClock);
  const timeline = new SyncedTimeline({
    kind: 'note',
    storage: new JsonStorage(backend, 'notes/'),
    uploadQueue,
    getTimeMs: (item) => item.timeMs,
    sendItem: failRequest,
    sendDeletion: failRequest,
    fetchChanges: failRequest,
  });
  timeline.addObserver(observer);
  await uploadQueue.load();
  await timeline.load();
  await timeline.refresh();
  return timeline;
}

/** Returns the storage as a kill leaves it at the moment that `hookName` is called. */
async function killDuring(hookName) {
  const backend = new MemoryStorage();
  let backendAtKill;
  const timeline = await launchOffline(backend, {
    [hookName]: () => (backendAtKill = backend.clone()),
  });
  await timeline.add(ITEM);
  await timeline.remove(ITEM);
  return backendAtKill;
}

test('an add that a kill interrupted is completed at the next launch', async () => {
  const timeline = await launchOffline(await killDuring('onSaved'));

  expect(timeline.store.getState().items).toEqual([ITEM]);
});

test('observers are told of an add that a kill interrupted', async () => {
  const onSaved = jest.fn();

  await launchOffline(await killDuring('onSaved'), { onSaved });

  expect(onSaved).toHaveBeenCalledWith(ITEM);
});

test('a removal that a kill interrupted is completed at the next launch', async () => {
  const timeline = await launchOffline(await killDuring('onRemoving'));

  expect(timeline.store.getState().items).toEqual([]);
});

test('a kill after any write of an add leaves the record listed at the next launch', async () => {
  const backend = new MemoryStorage();
  const timeline = await launchOffline(backend);
  const backendsAtKill = [];
  const writeEntries = backend.multiSet.bind(backend);
  backend.multiSet = (entries) =>
    writeEntries(entries).then(() => backendsAtKill.push(backend.clone()));
  await timeline.add(ITEM);

  const timelines = await Promise.all(backendsAtKill.map((clone) => launchOffline(clone)));

  expect(timelines.map(({ store }) => store.getState().items)).toEqual(
    backendsAtKill.map(() => [ITEM]),
  );
});
