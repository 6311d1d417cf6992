import fc from 'fast-check';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';

const SAMPLES = createSamples(5);

const faultArbitrary = fc.constantFrom(
  undefined,
  'unreachable',
  'timeout',
  'lostResponse',
  new HttpError(503, 'service_unavailable'),
  new HttpError(429, 'rate_limited'),
  new HttpError(401, 'unauthorized'),
);
const actionArbitrary = fc.constantFrom('save', 'save', 'delete', 'wait', 'refresh', 'relaunch');

function sortIds(workouts) {
  return workouts.map((workout) => workout.id).sort();
}

/** Performs `actions` while requests fail with `faults` in turn; then the network recovers. */
async function runScenario(actions, faults) {
  let services = createTestServices();
  const { server } = services;
  server.getFault = () => faults.shift();
  let account = await openTestAccount(services);
  const keptWorkouts = [];

  const steps = {
    save() {
      keptWorkouts.push(createWorkout());
      return account.workouts.save(keptWorkouts.at(-1), SAMPLES);
    },
    delete: () => keptWorkouts.length > 0 && account.workouts.remove(keptWorkouts.shift()),
    wait: () => jest.advanceTimersByTimeAsync(5_000),
    refresh: () => void account.refresh(),
    async relaunch() {
      services = createTestServices({ server, storage: services.storage.clone() });
      account.dispose();
      account = await openTestAccount(services);
    },
  };
  for (const action of actions) await steps[action]();

  faults.length = 0;
  await steps.relaunch();
  await jest.advanceTimersByTimeAsync(30_000);
  await account.refresh();
  account.dispose();
  return { account, keptWorkouts, serverData: server.workouts.getForUser(account.userId) };
}

test('after any sequence of faults, phone and server hold exactly the kept workouts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 20, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
      async (actions, faults) => {
        const { account, keptWorkouts, serverData } = await runScenario(actions, [...faults]);

        expect({
          phoneIds: sortIds(await account.workouts.listAll()),
          serverIds: sortIds(serverData.log.list()),
          serverSamples: keptWorkouts.map(({ id }) => serverData.samplesById.get(id)),
          operations: account.uploadQueue.store.getState().operations,
        }).toEqual({
          phoneIds: sortIds(keptWorkouts),
          serverIds: sortIds(keptWorkouts),
          serverSamples: keptWorkouts.map(() => SAMPLES),
          operations: [],
        });
      },
    ),
    { seed: 20_270_113, numRuns: 150 },
  );
});
