import { Linking } from 'react-native';

import { HealthKitStore } from './HealthKitStore';
import {
  createHealthWeighIn,
  createHealthWorkout,
  START_MS,
} from '../../../test/health/healthFixtures';
import { HealthKitDouble } from '../../../test/health/HealthKitDouble';

async function createGrantedStore({ iosVersion = 18, isPatched = true, refusedTypes = [] } = {}) {
  const library = new HealthKitDouble({ iosVersion, isPatched });
  library.conditions.update({ refusedTypes });
  const store = new HealthKitStore(library);
  await store.requestPermissions('workouts');
  await store.requestPermissions('weighIns');
  return { library, store };
}

function listObjects(library, typeName) {
  return library.objects.filter((object) => object.identifier.includes(typeName));
}

it.each([
  ['bike', 13, 'HKQuantityTypeIdentifierDistanceCycling'],
  ['rower', 35, 'HKQuantityTypeIdentifierDistanceRowing'],
  ['ski', 60, 'HKQuantityTypeIdentifierDistanceCrossCountrySkiing'],
  ['elliptical', 16, undefined],
  ['dumbbell', 50, undefined],
])('writes %s as activity type %i with its distance type', async (equipment, type, identifier) => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout({ equipment }));
  expect(library.objects[0].workout.activityType).toBe(type);
  expect(listObjects(library, 'Distance')[0]?.identifier).toBe(identifier);
});

it('marks the workout as indoor and stores its time zone', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout());
  expect(library.objects[0].metadata).toEqual({
    HomestretchRecordId: 'workout-1',
    HKIndoorWorkout: true,
    HKTimeZone: 'America/St_Johns',
  });
});

it('spreads active energy over the active intervals', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout());
  expect(listObjects(library, 'ActiveEnergy')).toMatchObject([
    { startMs: START_MS, endMs: START_MS + 240_000, value: 48 },
    { startMs: START_MS + 360_000, endMs: START_MS + 720_000, value: 72 },
  ]);
});

it('does not write rowing power as cycling power', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWorkout(createHealthWorkout({ equipment: 'rower' }));
  expect(listObjects(library, 'CyclingPower')).toEqual([]);
});

it('keeps the rowing distance as a total on iOS 17, which has no sample type for it', async () => {
  const { library, store } = await createGrantedStore({ iosVersion: 17 });
  await store.writeWorkout(createHealthWorkout({ equipment: 'rower' }));
  expect(library.objects[0].workout.totals).toEqual({ distance: 5000, energyBurned: 120 });
  expect(listObjects(library, 'Distance')).toEqual([]);
});

it('reports no power or cadence permission on iOS 16', async () => {
  const { store } = await createGrantedStore({ iosVersion: 16 });
  const { permissions } = await store.getAccess();
  expect(permissions).not.toHaveProperty('power');
  expect(permissions).not.toHaveProperty('cadence');
});

it('omits refused totals from the workout object', async () => {
  const { library, store } = await createGrantedStore({
    refusedTypes: ['distance', 'activeEnergy'],
  });
  await store.writeWorkout(createHealthWorkout());
  expect(library.objects[0].workout.totals).toEqual({ distance: 0, energyBurned: 0 });
});

it('keeps one copy without the native patch', async () => {
  const { library, store } = await createGrantedStore({ isPatched: false });
  await store.writeWorkout(createHealthWorkout());
  const objectCount = library.objects.length;
  await store.writeWorkout(createHealthWorkout());
  expect(library.objects).toHaveLength(objectCount);
});

it('treats errorNoData from a deletion as success', async () => {
  const { library, store } = await createGrantedStore();
  library.deleteObjects = () =>
    Promise.reject(new Error('Error Domain=com.apple.healthkit Code=11 "No data available"'));
  await expect(store.deleteRecord('workouts', 'workout-1')).resolves.toBeUndefined();
});

it('flags a manual weigh-in as entered by the user', async () => {
  const { library, store } = await createGrantedStore();
  await store.writeWeighIn(createHealthWeighIn({ isManualEntry: true }));
  expect(library.objects[0].metadata.HKWasUserEntered).toBe(true);
});

it('opens the Health app for settings', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { store } = await createGrantedStore();
  await store.openSettings();
  expect(openURL).toHaveBeenCalledWith('x-apple-health://');
});
