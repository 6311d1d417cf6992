import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../test/createTestServices';
import storageVersion1 from '../../test/fixtures/phoneStorageV1.json';
import { MemoryStorage } from '../../test/MemoryStorage';
import { advanceTime, renderApp } from '../../test/renderApp';

// The fixture is a phone's whole storage as version 1.0.0 wrote it. Never edit or regenerate it:
// every later version must open it. A new format adds a fixture of its own and a migration.

async function launchOffline() {
  const storage = new MemoryStorage(new Map(Object.entries(storageVersion1)));
  const services = createTestServices({ storage });
  services.network.setOnline(false);
  const app = await renderApp({ services, signIn: false });
  await advanceTime(0);
  return app;
}

test('the member is still signed in, with their profile', async () => {
  const { account } = await launchOffline();

  expect(account.profile.store.getState().profile).toMatchObject({
    displayName: 'Sam',
    weightUnit: 'st',
  });
});

test('the workouts open, newest first', async () => {
  const { account } = await launchOffline();

  expect(await account.workouts.listAll()).toMatchObject([
    { id: 'pending-row', equipment: 'rower', distanceM: 4_210 },
    { id: 'uploaded-ride', equipment: 'bike', distanceM: 9_860 },
  ]);
});

test('a workout that was waiting to back up keeps its upload', async () => {
  const { account } = await launchOffline();

  expect(account.uploadQueue.store.getState().operations).toMatchObject([
    { kind: 'workout', payload: { id: 'pending-row' } },
  ]);
});

test('its samples open', async () => {
  const { account } = await launchOffline();

  expect(await account.workouts.getSamples('pending-row')).toHaveLength(60);
});

test('the interrupted workout is offered', async () => {
  const { account } = await launchOffline();

  await advanceTime(1_000);

  expect(account.recording.store.getState().workout.totals.durationSec).toBe(90);
  expect(screen).toHavePathname('/live');
});

test('the weigh-ins open', async () => {
  const { account } = await launchOffline();

  expect(await account.bodyRecords.listAll()).toMatchObject([{ weightKg: 72, bodyFatPct: 22 }]);
});

test('the bike is still paired', async () => {
  const { account } = await launchOffline();

  expect(account.devices.findPairedDevice('bike')).toMatchObject({ model: 'HS Bike 1' });
});

test('the plan is still joined', async () => {
  const { account } = await launchOffline();

  expect(account.enrollments.store.getState().progress.enrollment.state).toBe('active');
});

test('the health store’s copy is still known', async () => {
  const { account } = await launchOffline();

  expect(await account.health.workouts.getStatus('uploaded-ride')).toBe('done');
});

test('the reminder is still set', async () => {
  const { account } = await launchOffline();

  expect(account.notifications.store.getState().reminder).toEqual({
    isEnabled: true,
    minuteOfDay: 450,
  });
});
