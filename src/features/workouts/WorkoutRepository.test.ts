import { ChangeLog } from '../../../test/api/ChangeLog';
import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { failReads } from '../../../test/failReads';
import { openTestAccount } from '../../../test/openTestAccount';

async function openPhone(options) {
  const services = createTestServices(options);
  const account = await openTestAccount(services);
  const serverData = services.server.workouts.getForUser(account.userId);
  return { services, account, serverData, workouts: account.workouts };
}

async function saveWorkouts(workouts, workoutCount) {
  for (let index = 0; index < workoutCount; index += 1) {
    await workouts.save(createWorkout(), createSamples(60));
    await jest.advanceTimersByTimeAsync(0);
  }
}

test('a workout saved offline is uploaded on reconnection, with its samples', async () => {
  const { services, serverData, workouts } = await openPhone();
  const workout = createWorkout();
  services.network.setOnline(false);
  await workouts.save(workout, createSamples(4_000));

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(serverData.samplesById.get(workout.id)).toEqual(createSamples(4_000));
});

test('a workout deleted before its upload never reaches the server', async () => {
  const { services, workouts } = await openPhone();
  const workout = createWorkout();
  services.network.setOnline(false);
  await workouts.save(workout, createSamples(60));

  await workouts.remove(workout);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.server.requests).not.toContain('POST /sessions');
});

test('a new phone restores a history of several pages', async () => {
  const { services, serverData } = await openPhone();
  serverData.log.add(...Array.from({ length: 600 }, () => createWorkout()));

  const newPhone = await openPhone({ server: services.server });
  await newPhone.account.refresh();

  expect(await newPhone.workouts.listAll()).toHaveLength(600);
});

test('a deletion on another phone removes the workout here', async () => {
  const { account, serverData, workouts } = await openPhone();
  await saveWorkouts(workouts, 1);

  serverData.log.remove(serverData.log.list()[0].id);
  await account.refresh();

  expect(workouts.store.getState().items).toEqual([]);
});

test('a refresh does not bring back a workout whose deletion is pending', async () => {
  const { account, services, workouts } = await openPhone();
  await saveWorkouts(workouts, 1);
  services.server.getFault = (request) => (request.startsWith('DELETE') ? 'timeout' : undefined);

  await workouts.remove(workouts.store.getState().items[0]);
  await account.refresh();

  expect(workouts.store.getState().items).toEqual([]);
});

test('the samples of a workout that is waiting to back up are never evicted', async () => {
  const { services, workouts } = await openPhone();
  const workout = createWorkout();
  services.network.setOnline(false);
  await workouts.save(workout, createSamples(60));

  await saveWorkouts(workouts, 25);

  expect(await workouts.getSamples(workout.id)).toHaveLength(60);
});

test('the samples of an old, uploaded workout are fetched on demand', async () => {
  const { services, workouts } = await openPhone();
  const workout = createWorkout();
  await workouts.save(workout, createSamples(60));
  await saveWorkouts(workouts, 25);

  await workouts.getSamples(workout.id);

  expect(services.server.requests).toContain(`GET /sessions/${workout.id}/samples`);
});

test('a corrupt chunk of samples does not keep the workout from uploading', async () => {
  const { account, services, serverData, workouts } = await openPhone();
  const workout = createWorkout();
  services.network.setOnline(false);
  await workouts.save(workout, createSamples(2_000));
  const chunkKey = `v1/users/${account.userId}/workouts/samples/chunks/${workout.id}/1`;

  services.storage.values.set(chunkKey, '[{"t":');
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(serverData.samplesById.get(workout.id)).toHaveLength(1_800);
});

test('a failed read delays the upload instead of sending it without samples', async () => {
  const { services, serverData, workouts } = await openPhone();
  const workout = createWorkout();
  const restoreReads = failReads(services.storage, /manifests\/records/);
  await workouts.save(workout, createSamples(60));
  await jest.advanceTimersByTimeAsync(0);

  restoreReads();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(serverData.samplesById.get(workout.id)).toHaveLength(60);
});

test('a slow refresh does not bring back a workout that was deleted meanwhile', async () => {
  const { services, serverData, workouts } = await openPhone();
  await saveWorkouts(workouts, 1);
  const changes = serverData.log.listChanges();
  services.server.addRoute(
    'get',
    '/sessions/changes',
    () => new Promise((resolve) => setTimeout(resolve, 1_000, changes)),
  );
  void workouts.refresh();

  await workouts.remove(changes.items[0]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(workouts.store.getState().items).toEqual([]);
});

test('workouts that the server lost to an older backup are uploaded again', async () => {
  const { account, serverData, workouts } = await openPhone();
  await saveWorkouts(workouts, 3);
  await account.refresh();
  const uploadedWorkouts = serverData.log.list();
  serverData.log = new ChangeLog();
  serverData.log.add(uploadedWorkouts[0]);

  await account.refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(new Set(serverData.log.list())).toEqual(new Set(uploadedWorkouts));
});
