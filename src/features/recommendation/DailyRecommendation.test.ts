import type { Account } from '@/features/account/createAccount';

import { createClass } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createWorkout } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';
import { mockTimeZone } from '../../../test/timeZone';

async function launchAccount(services = createTestServices()) {
  const account = await openTestAccount(services);
  await jest.advanceTimersByTimeAsync(2_000);
  return { services, account };
}

function getRecommendation(account: Account) {
  return account.recommendation.store.getState().recommendation;
}

afterEach(() => jest.restoreAllMocks());

test('the recommendation changes at 04:00 while the app is open', async () => {
  jest.setSystemTime(new Date('2027-01-13T03:58:00Z'));
  const { account } = await launchAccount();

  await jest.advanceTimersByTimeAsync(117_000);
  expect(getRecommendation(account)?.date).toBe('2027-01-12');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getRecommendation(account)?.date).toBe('2027-01-13');
});

test('travelling east past 04:00 starts the next date', async () => {
  jest.setSystemTime(new Date('2027-01-13T20:00:00Z'));
  const { account } = await launchAccount();

  mockTimeZone('Asia/Tokyo');
  await account.refresh();

  expect(getRecommendation(account)?.date).toBe('2027-01-14');
});

test('travelling west to before 04:00 keeps the recommendation', async () => {
  const { account } = await launchAccount();

  mockTimeZone('America/Los_Angeles');
  await account.refresh();

  expect(account.calendar.today).toBe('2027-01-12');
  expect(getRecommendation(account)?.date).toBe('2027-01-13');
});

test('newly published classes do not change the stored recommendation', async () => {
  const { services, account } = await launchAccount();
  account.dispose();
  services.server.training.classes.push(...['a', 'b', 'x', 'y'].map((id) => createClass({ id })));
  await jest.advanceTimersByTimeAsync(120_000);

  const relaunch = await launchAccount(services);

  expect(relaunch.account.catalogue.getClasses()).toHaveLength(6);
  expect(getRecommendation(relaunch.account)?.classId).toBe('short-ride');
});

test('a class is recommended offline from the prefetched catalogue', async () => {
  const { services, account } = await launchAccount();
  account.dispose();
  services.network.setOnline(false);
  jest.setSystemTime(new Date('2027-02-01T09:00:00Z'));

  const relaunch = await launchAccount(services);

  expect(getRecommendation(relaunch.account)).toMatchObject({
    date: '2027-02-01',
    classId: 'short-ride',
  });
});

test('changing the goal changes the recommendation at once', async () => {
  const { account } = await launchAccount();

  await account.profile.save(createProfile({ goal: 'buildStrength' }));

  expect(getRecommendation(account)?.classId).toBe('short-lift');
});

test('a recommendation from before the restore is replaced after it', async () => {
  const services = createTestServices();
  const { server } = services;
  server.training.classes = [createClass(), createClass({ id: 'medium', level: 2 })];
  server.getFault = (request) => (request.startsWith('GET /sessions') ? 'timeout' : undefined);
  const { account } = await launchAccount(services);
  expect(getRecommendation(account)?.classId).toBe('short-ride');
  for (const day of [2, 4, 6, 8]) {
    const workout = createWorkout({ startedAt: `2027-01-0${day}T18:00:00Z` });
    server.workouts.getForUser(account.userId).log.add(workout);
  }

  server.getFault = () => undefined;
  await account.refresh();

  expect(getRecommendation(account)?.classId).toBe('medium');
});
