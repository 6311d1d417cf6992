import { SIGN_IN_CODE } from '../../../test/api/UserDirectory';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createSamples, createWorkout } from '../../../test/factories';
import { AuthController } from './AuthController';

async function signInAs(services, email = 'sam@homestretch.test') {
  const auth = new AuthController(services);
  await auth.verifyCode(email, SIGN_IN_CODE);
  await jest.advanceTimersByTimeAsync(0);
  return { auth, account: auth.store.getState().account };
}

async function relaunchApp(services) {
  const auth = new AuthController(services);
  await auth.load();
  return auth.store.getState();
}

/** Leaves one workout in the upload queue of a member who then signs out. */
async function signOutWithPendingWorkout(services) {
  const { auth, account } = await signInAs(services);
  services.network.setOnline(false);
  await account.workouts.save(createWorkout(), createSamples(60));
  await auth.signOut();
  services.network.setOnline(true);
  return services.server.workouts.getForUser(account.userId).log;
}

test('a signed-in app starts with no network', async () => {
  const services = createTestServices();
  const { account } = await signInAs(services);
  await account.profile.save(createProfile());

  services.network.setOnline(false);
  const state = await relaunchApp(services);

  expect(state.account.profile.store.getState().profile).toEqual(createProfile());
});

test('a token left in the keychain by an uninstall does not sign in', async () => {
  const services = createTestServices();
  await services.secureStorage.setItem('token', 'left-over');

  expect((await relaunchApp(services)).account).toBeNull();
});

test('a 401 signs out and reports the expiry', async () => {
  const services = createTestServices();
  const { auth, account } = await signInAs(services);

  services.server.users.revokeTokens();
  await account.refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(auth.store.getState()).toMatchObject({ account: null, isExpired: true });
});

test('signing out revokes the token', async () => {
  const services = createTestServices();
  const { auth, account } = await signInAs(services);

  await auth.signOut();
  await jest.advanceTimersByTimeAsync(0);

  await expect(account.api.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a workout queued before sign-out uploads at the next sign-in', async () => {
  const services = createTestServices();
  const serverLog = await signOutWithPendingWorkout(services);

  await signInAs(services);

  expect(serverLog.list()).toHaveLength(1);
});

test('another member does not see the previous member’s workouts', async () => {
  const services = createTestServices();
  await signOutWithPendingWorkout(services);

  const { account } = await signInAs(services, 'alex@homestretch.test');

  expect(await account.workouts.listAll()).toEqual([]);
});

test('another member does not upload the previous member’s workouts', async () => {
  const services = createTestServices();
  await signOutWithPendingWorkout(services);

  await signInAs(services, 'alex@homestretch.test');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.server.requests).not.toContain('POST /sessions');
});

test('a profile edit that is waiting to back up survives a refresh', async () => {
  const services = createTestServices();
  const { account } = await signInAs(services);
  await account.api.put('/me', { body: createProfile({ displayName: 'Old name' }) });
  services.server.getFault = (request) => (request === 'PUT /me' ? 'timeout' : undefined);

  await account.profile.save(createProfile({ displayName: 'New name' }));
  await account.refresh();

  expect(account.profile.store.getState().profile.displayName).toBe('New name');
});
