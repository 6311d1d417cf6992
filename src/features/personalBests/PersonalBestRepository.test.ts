import { createTestServices } from '../../../test/createTestServices';
import { createWorkout } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';

function createRides(distancesM) {
  return distancesM.map((distanceM, index) =>
    createWorkout({ distanceM, startedAt: new Date(2026, 0, index + 1).toISOString() }),
  );
}

async function restoreAccount(history) {
  const services = createTestServices();
  const account = await openTestAccount(services);
  const { log } = services.server.workouts.getForUser(account.userId);
  log.add(...history);
  await account.refresh();
  return { services, account, log };
}

async function getDistanceBest(account, workout) {
  return (await account.personalBests.listForWorkout(workout)).find(
    ({ kind }) => kind === 'distance',
  );
}

test('a saved workout is compared with the restored history', async () => {
  const { account } = await restoreAccount(createRides([5_000, 8_000]));
  const workout = createWorkout({ distanceM: 9_000 });
  await account.workouts.save(workout, []);
  expect((await getDistanceBest(account, workout)).previousValue).toBe(8_000);
});

test('deleting the record holder promotes the runner-up', async () => {
  const rides = createRides([5_000, 9_000, 7_000]);
  const { account } = await restoreAccount(rides);
  await account.workouts.remove(rides[1]);
  expect(await getDistanceBest(account, rides[2])).toMatchObject({
    bestValue: 7_000,
    previousValue: 5_000,
  });
});

test('deletions made on another phone are applied', async () => {
  const rides = createRides([5_000, 9_000, 7_000]);
  const { account, log } = await restoreAccount(rides);
  rides.slice(1).forEach(({ id }) => log.remove(id));
  await account.refresh();
  expect((await getDistanceBest(account, rides[0])).bestValue).toBe(5_000);
});

test('listing the bests reads one stored value, whatever the history size', async () => {
  const rides = createRides(Array.from({ length: 300 }, (_, index) => 5_000 + (index % 7) * 100));
  const { account, services } = await restoreAccount(rides);
  await jest.advanceTimersByTimeAsync(0);
  services.storage.readCount = 0;
  await account.personalBests.listForWorkout(rides[0]);
  expect(services.storage.readCount).toBe(1);
});
