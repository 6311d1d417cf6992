import type { Account } from '@/features/account/createAccount';

import { createPlan } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { createWorkout } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';

const DAY_MS = 86_400_000;
const ONE_DAY_PLAN = createPlan({ days: createPlan().days.slice(0, 1) });

async function joinPlan({ isOnline = true, plan = createPlan() } = {}) {
  const services = createTestServices();
  const account = await openTestAccount(services);
  services.network.setOnline(isOnline);
  await account.enrollments.join(plan);
  await jest.advanceTimersByTimeAsync(0);
  const uploaded = services.server.training.enrollments.getForUser(account.userId);
  return { services, account, uploaded };
}

function getProgress(account: Account) {
  return account.enrollments.store.getState().progress!;
}

async function savePlanWorkout(account: Account, planDayNumber: number) {
  const workout = createWorkout({
    enrollmentId: getProgress(account).enrollment.id,
    planDayNumber,
  });
  await account.workouts.save(workout, []);
  await jest.advanceTimersByTimeAsync(0);
  return workout;
}

test('a plan starts on the next training date', async () => {
  jest.setSystemTime(new Date('2027-01-13T03:30:00Z'));
  const { account } = await joinPlan();

  expect(getProgress(account).enrollment).toMatchObject({ startDate: '2027-01-13' });
});

test('an enrollment made offline uploads on reconnection', async () => {
  const { services, uploaded } = await joinPlan({ isOnline: false });
  expect(uploaded).toEqual([]);

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(uploaded).toMatchObject([{ planTitle: 'First Steps', state: 'active' }]);
});

test('joining another plan leaves the active one', async () => {
  const { account, uploaded } = await joinPlan();

  await account.enrollments.join(createPlan({ id: 'second' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(uploaded.map(({ state }) => state)).toEqual(['active', 'abandoned']);
  expect(getProgress(account).enrollment.planId).toBe('second');
});

test('a refresh does not undo a leave that is waiting to upload', async () => {
  const { services, account } = await joinPlan();
  services.server.getFault = (request) => (request.startsWith('POST') ? 'timeout' : undefined);

  await account.enrollments.leave();
  await account.refresh();

  expect(getProgress(account).enrollment.state).toBe('abandoned');
});

test('a workout saved offline is linked to its day after a relaunch', async () => {
  const { services, account } = await joinPlan({ isOnline: false });
  await savePlanWorkout(account, 1);
  account.dispose();

  const relaunchedAccount = await openTestAccount(services);

  expect(getProgress(relaunchedAccount).linkedWorkouts).toMatchObject([{ planDayNumber: 1 }]);
});

test('a workout that returns from the server is linked once', async () => {
  const { account } = await joinPlan();
  await savePlanWorkout(account, 1);

  await account.refresh();

  expect(getProgress(account).linkedWorkouts).toHaveLength(1);
});

test('deleting a workout reopens its day', async () => {
  const { account } = await joinPlan();

  await account.workouts.remove(await savePlanWorkout(account, 1));

  expect(getProgress(account).linkedWorkouts).toEqual([]);
});

test('a new phone restores the enrollment and its done days', async () => {
  const { services, account } = await joinPlan();
  await savePlanWorkout(account, 1);

  const newAccount = await openTestAccount(createTestServices({ server: services.server }));
  await jest.advanceTimersByTimeAsync(0);

  expect(getProgress(newAccount)).toEqual(getProgress(account));
});

test('the enrollment completes when its last day is done', async () => {
  const { account, uploaded } = await joinPlan({ plan: ONE_DAY_PLAN });

  await savePlanWorkout(account, 1);

  expect(uploaded).toMatchObject([{ state: 'completed' }]);
});

test('the enrollment completes when its last day is missed', async () => {
  const { account } = await joinPlan();

  await jest.advanceTimersByTimeAsync(10 * DAY_MS);
  expect(getProgress(account).enrollment.state).toBe('active');
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(getProgress(account).enrollment.state).toBe('completed');
});

test('a completion by date uploads with the next refresh', async () => {
  const { account, uploaded } = await joinPlan();
  jest.setSystemTime(Date.now() + 11 * DAY_MS);

  await account.refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(uploaded).toMatchObject([{ state: 'completed' }]);
});

test('a phone that was not used does not complete a plan that another phone left', async () => {
  const { services, account, uploaded } = await joinPlan();
  account.dispose();
  uploaded[0].state = 'abandoned';
  jest.setSystemTime(Date.now() + 11 * DAY_MS);

  const relaunchedAccount = await openTestAccount(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(uploaded).toMatchObject([{ state: 'abandoned' }]);
  expect(getProgress(relaunchedAccount).enrollment.state).toBe('abandoned');
});

test('a new phone withholds the enrollment until its workouts are restored', async () => {
  const { services, account } = await joinPlan();
  await savePlanWorkout(account, 1);
  const { server } = services;
  server.getFault = (request) => (request.startsWith('GET /sessions') ? 'timeout' : undefined);

  const newAccount = await openTestAccount(createTestServices({ server }));
  await newAccount.refresh();
  expect(getProgress(newAccount)).toBeNull();
  server.getFault = () => undefined;
  await newAccount.refresh();

  expect(getProgress(newAccount).linkedWorkouts).toHaveLength(1);
});

test('deleting the workout that completed a plan reopens the plan', async () => {
  const { account } = await joinPlan({ plan: ONE_DAY_PLAN });

  await account.workouts.remove(await savePlanWorkout(account, 1));
  await account.refresh();

  expect(getProgress(account).enrollment.state).toBe('active');
});

test('a reopened plan can be left', async () => {
  const { account } = await joinPlan({ plan: ONE_DAY_PLAN });
  await account.workouts.remove(await savePlanWorkout(account, 1));

  await account.enrollments.leave();
  await jest.advanceTimersByTimeAsync(0);
  await account.refresh();

  expect(getProgress(account).enrollment.state).toBe('abandoned');
});

test('a plan survives a clock that was briefly set ahead', async () => {
  const { account } = await joinPlan();
  const correctTimeMs = Date.now();
  jest.setSystemTime(correctTimeMs + 30 * DAY_MS);
  await account.refresh();

  jest.setSystemTime(correctTimeMs);
  await account.refresh();

  expect(getProgress(account).enrollment.state).toBe('active');
});

test('joining the active plan again changes nothing', async () => {
  const { account, uploaded } = await joinPlan();

  await account.enrollments.join(createPlan());
  await jest.advanceTimersByTimeAsync(0);

  expect(uploaded).toMatchObject([{ state: 'active' }]);
});

test('rejoining a plan that was left starts with no done days', async () => {
  const { account } = await joinPlan();
  await savePlanWorkout(account, 1);
  await account.enrollments.leave();

  await account.enrollments.join(createPlan());

  expect(getProgress(account).linkedWorkouts).toEqual([]);
});
