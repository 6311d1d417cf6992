import { AuthController } from './AuthController';
import { SIGN_IN_CODE } from '../../../test/api/UserDirectory';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createSamples, createWorkout } from '../../../test/factories';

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

test('an edit changes only its own field of a profile that another phone has changed', async () => {
  const services = createTestServices();
  const { account } = await signInAs(services);
  await account.profile.save(createProfile({ leaderboardOptIn: true }));
  await jest.advanceTimersByTimeAsync(0);
  await account.api.put('/me', { body: createProfile({ leaderboardOptIn: false }) });

  await account.profile.save(createProfile({ leaderboardOptIn: true, weightUnit: 'st' }));
  await jest.advanceTimersByTimeAsync(0);

  expect((await account.api.get('/me')).profile).toMatchObject({
    leaderboardOptIn: false,
    weightUnit: 'st',
  });
});

test('every profile edit made offline reaches the server', async () => {
  const services = createTestServices();
  const { account } = await signInAs(services);
  await account.profile.save(createProfile());
  await jest.advanceTimersByTimeAsync(0);
  services.network.setOnline(false);
  await account.profile.save(createProfile({ weightUnit: 'st' }));
  await account.profile.save(createProfile({ weightUnit: 'st', distanceUnit: 'mi' }));

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect((await account.api.get('/me')).profile).toMatchObject({
    weightUnit: 'st',
    distanceUnit: 'mi',
  });
});

test('a token from an offline sign-out is revoked at the next launch', async () => {
  const services = createTestServices();
  const { auth, account } = await signInAs(services);
  services.network.setOnline(false);
  await auth.signOut();

  await relaunchApp(createTestServices({ server: services.server, storage: services.storage }));
  await jest.advanceTimersByTimeAsync(0);

  expect(() => services.server.users.authenticate(account.api.authentication.token)).toThrow(
    'unauthorized',
  );
});

test('signing out deletes the files that were shared', async () => {
  const services = createTestServices();
  const { auth } = await signInAs(services);
  await services.share.shareFile({ name: 'ride.fit', mimeType: '', bytes: new Uint8Array() });

  await auth.signOut();

  expect(services.share.files).toEqual([]);
});

test('a refresh in flight does not schedule the reminder again after sign-out', async () => {
  const services = createTestServices();
  const { auth, account } = await signInAs(services);
  await account.notifications.updateReminder({ isEnabled: true });
  services.reminders.hasPermission = () => new Promise((resolve) => setTimeout(resolve, 100, true));
  void account.refresh();

  await auth.signOut();
  await jest.advanceTimersByTimeAsync(100);

  expect(services.reminders.store.getState().reminder).toBeNull();
});

test('two overlapping sign-ins leave one account running', async () => {
  const services = createTestServices();
  const auth = new AuthController(services);
  await Promise.all([1, 2].map(() => auth.verifyCode('sam@homestretch.test', SIGN_IN_CODE)));
  await jest.advanceTimersByTimeAsync(0);
  services.server.requests.length = 0;

  services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.server.requests.filter((request) => request === 'GET /me')).toHaveLength(1);
});
