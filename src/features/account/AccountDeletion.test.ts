import { AuthController } from './AuthController';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createSamples, createWorkout } from '../../../test/factories';

async function signInWithWorkout() {
  const services = createTestServices();
  const auth = new AuthController(services);
  await auth.signIn(services.server.users.signIn('sam@homestretch.test', createProfile()));
  const { account } = auth.store.getState();
  await account.workouts.save(createWorkout(), createSamples(60));
  await jest.advanceTimersByTimeAsync(0);
  return { services, auth, account };
}

async function deleteWithFault({ services, auth }, fault) {
  services.server.getFault = () => fault;
  await Promise.allSettled([auth.deleteAccount()]);
  services.server.getFault = () => undefined;
}

async function refreshAccount({ account }) {
  await account.refresh();
  await jest.advanceTimersByTimeAsync(0);
}

function listStoredKeys({ services }) {
  return [...services.storage.values.keys()];
}

test('a response that arrives after the deletion writes nothing back', async () => {
  const phone = await signInWithWorkout();
  const user = await phone.account.api.get('/me');
  phone.services.server.addRoute(
    'get',
    '/me',
    () => new Promise((resolve) => setTimeout(resolve, 1_000, user)),
  );
  void phone.account.refresh();

  await phone.auth.deleteAccount();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listStoredKeys(phone)).toEqual([]);
});

test('after a lost response, repeating the deletion clears the phone', async () => {
  const phone = await signInWithWorkout();
  await deleteWithFault(phone, 'lostResponse');

  await phone.auth.deleteAccount();

  expect(listStoredKeys(phone)).toEqual([]);
});

test('after a lost response, the next refresh clears the phone', async () => {
  const phone = await signInWithWorkout();
  await deleteWithFault(phone, 'lostResponse');

  await refreshAccount(phone);

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a deletion that never reached the server does not make a later expiry clear the phone', async () => {
  const phone = await signInWithWorkout();
  await deleteWithFault(phone, 'unreachable');
  await refreshAccount(phone);

  phone.services.server.users.revokeTokens();
  await refreshAccount(phone);

  expect(await phone.account.workouts.listAll()).toHaveLength(1);
});

test('a deletion with an expired token keeps the data', async () => {
  const phone = await signInWithWorkout();
  phone.services.server.users.revokeTokens();

  await Promise.allSettled([phone.auth.deleteAccount()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(await phone.account.workouts.listAll()).toHaveLength(1);
});
