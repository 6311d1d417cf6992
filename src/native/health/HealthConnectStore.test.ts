import { Linking } from 'react-native';

import { HealthConnectStore } from './HealthConnectStore';
import { HealthConnectDouble } from '../../../test/health/HealthConnectDouble';
import { createHealthWeighIn, createHealthWorkout } from '../../../test/health/healthFixtures';

async function createGrantedStore() {
  const library = new HealthConnectDouble();
  const store = new HealthConnectStore(library);
  await store.requestPermissions('workouts');
  await store.requestPermissions('weighIns');
  return { library, store };
}

it.each([
  ['bike', 9],
  ['rower', 54],
  ['ski', 61],
  ['elliptical', 25],
  ['dumbbell', 70],
])('writes %s as exercise type %i, after the other records', async (equipment, exerciseType) => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout({ equipment }));
  expect(library.records.at(-1)).toMatchObject({ exerciseType, title: 'Free ride' });
});

it('writes a pause as a PAUSE segment', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout());
  expect(library.records.at(-1).segments).toEqual([
    {
      startTime: '2025-03-04T18:04:00.000Z',
      endTime: '2025-03-04T18:06:00.000Z',
      segmentType: 39,
      repetitions: 0,
    },
  ]);
});

it('gives every record the offset at which the workout was recorded', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout());
  const offset = { id: '-03:30', totalSeconds: -12_600 };
  expect(library.records).toMatchObject(
    Array(6).fill({ startZoneOffset: offset, endZoneOffset: offset }),
  );
});

it.each([
  [true, { recordingMethod: 3, device: { type: 2 } }],
  [false, { recordingMethod: 1, device: { type: 3 } }],
])('describes the origin of a weigh-in with isManualEntry=%s', async (isManualEntry, metadata) => {
  const { library, store } = await createGrantedStore();
  await store.writeWeighIn(createHealthWeighIn({ isManualEntry }));
  expect(library.records[0].metadata).toMatchObject(metadata);
});

it('rejects as denied when permission is revoked between two inserts', async () => {
  const { library, store } = await createGrantedStore();
  library.conditions.injectFault = async () => {
    if (library.records.length > 0) library.conditions.update({ grantedTypes: [] });
    return null;
  };
  await expect(store.writeWorkout(createHealthWorkout())).rejects.toMatchObject({
    reason: 'denied',
  });
});

it('resolves without a grant when Android suppresses the dialog', async () => {
  const library = new HealthConnectDouble();
  const store = new HealthConnectStore(library);
  library.conditions.update({ refusedTypes: ['weight', 'bodyFat'] });
  await store.requestPermissions('weighIns');
  await store.requestPermissions('weighIns');
  library.conditions.update({ refusedTypes: [] });
  await store.requestPermissions('weighIns');
  expect((await store.getAccess()).permissions.weight).toBe(false);
});

it('opens Health Connect for settings', async () => {
  const { library, store } = await createGrantedStore();
  await store.openSettings();
  expect(library.openSettingsCount).toBe(1);
});

it('reports a missing or outdated Health Connect and links to its store page', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { library, store } = await createGrantedStore();
  library.conditions.update({ availability: 'installRequired' });
  await store.openSettings();
  expect((await store.getAccess()).availability).toBe('installRequired');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining('market://details?id=com.google.android.apps.healthdata'),
  );
});
