import { createTestServices } from '../../../test/createTestServices';
import { HealthTestPhone } from '../../../test/health/HealthTestPhone';

const WRITE_DURATION_MS = 1_000;

async function launchWithPastWorkouts(workoutCount) {
  const phone = await HealthTestPhone.launch({ isConnected: false });
  const workouts = await phone.saveWorkouts(workoutCount);
  await phone.account.health.connect('workouts');
  phone.conditions.injectFault = () =>
    new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS / 2, null));
  return { phone, workouts };
}

async function runBackfill(phone, durationMs = 600_000) {
  await phone.account.health.backfill.start();
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('adds every past workout and reports once', async () => {
  const { phone } = await launchWithPastWorkouts(3);
  await runBackfill(phone);
  expect(phone.listStoredIds()).toHaveLength(3);
  expect(phone.services.snackbar.getTexts()).toEqual(['Added 3 past workouts to Apple Health']);
});

it('writes nothing on a second run', async () => {
  const { phone } = await launchWithPastWorkouts(3);
  await runBackfill(phone);
  const writeWorkout = jest.spyOn(phone.services.healthStore, 'writeWorkout');
  await runBackfill(phone);
  expect(writeWorkout).not.toHaveBeenCalled();
  expect(phone.services.snackbar.getTexts()).toContain('No past workouts left to add');
});

it('publishes progress and stores one task at a time', async () => {
  const { phone } = await launchWithPastWorkouts(5);
  await runBackfill(phone, 2.2 * WRITE_DURATION_MS);
  const { backfill, workouts } = phone.account.health;
  expect(backfill.store.getState().progress).toMatchObject({ addedCount: 2, totalCount: 5 });
  expect(workouts.storage.store.getState().tasks).toHaveLength(1);
});

it('continues after a relaunch', async () => {
  const { phone } = await launchWithPastWorkouts(5);
  await runBackfill(phone, 2.2 * WRITE_DURATION_MS);
  await phone.relaunch();
  await jest.advanceTimersByTimeAsync(10 * WRITE_DURATION_MS);
  expect(phone.listStoredIds()).toHaveLength(5);
});

it('finishes the current workout only when it is stopped', async () => {
  const { phone } = await launchWithPastWorkouts(5);
  await runBackfill(phone, 0.2 * WRITE_DURATION_MS);
  await phone.account.health.backfill.stop();
  await phone.returnToForeground();
  await jest.advanceTimersByTimeAsync(10 * WRITE_DURATION_MS);
  expect(phone.listStoredIds()).toHaveLength(1);
});

it('ends with no message when permission is revoked', async () => {
  const { phone } = await launchWithPastWorkouts(5);
  await runBackfill(phone, 0.2 * WRITE_DURATION_MS);
  phone.conditions.update({ grantedTypes: [] });
  await jest.advanceTimersByTimeAsync(10 * WRITE_DURATION_MS);
  expect(phone.account.health.backfill.store.getState().progress).toBeNull();
  expect(phone.services.snackbar.getTexts()).toEqual([]);
});

it('skips a workout that is deleted during the run', async () => {
  const { phone, workouts } = await launchWithPastWorkouts(3);
  await runBackfill(phone, 0);
  await phone.removeWorkout(workouts[1]);
  await jest.advanceTimersByTimeAsync(10 * WRITE_DURATION_MS);
  expect(phone.listStoredIds().sort()).toEqual([workouts[0].id, workouts[2].id].sort());
});

it('gives up after three failed workouts in a row', async () => {
  const { phone } = await launchWithPastWorkouts(10);
  phone.conditions.injectFault = async () => 'failed';
  await runBackfill(phone);
  expect(phone.account.health.workouts.storage.store.getState().tasks).toHaveLength(3);
  expect(phone.services.snackbar.getTexts()).toEqual([
    'Some workouts couldn’t be added to Apple Health',
  ]);
});

it('waits for a connection when the samples are only on the server', async () => {
  const { phone: firstPhone } = await launchWithPastWorkouts(1);
  const services = createTestServices({ server: firstPhone.services.server });
  const phone = await HealthTestPhone.launch({ services });
  services.network.setOnline(false);
  await runBackfill(phone);
  expect(phone.listStoredIds()).toEqual([]);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(services.healthStore.records.getState().workouts[0].heartRateBpm).toHaveLength(10);
});
