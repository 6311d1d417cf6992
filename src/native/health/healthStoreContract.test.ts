import { MAX_SERIES_POINT_COUNT } from '@/features/health/healthRecords';
import { HEALTH_DATA_TYPES, isCategoryGranted } from '@/services/healthStore';

import {
  createHealthWeighIn,
  createHealthWorkout,
  START_MS,
} from '../../../test/health/healthFixtures';
import { EMPTY_DATA, STORE_HARNESSES } from '../../../test/health/storeHarnesses';

const workout = createHealthWorkout();
const weighIn = createHealthWeighIn();
const expectedWorkoutData = {
  ...EMPTY_DATA,
  workouts: [{ startMs: START_MS, endMs: START_MS + 720_000, durationSec: 600 }],
  distanceM: 5000,
  activeEnergyKcal: 120,
  heartRateBpm: workout.heartRateBpm,
  powerW: workout.powerW,
  cadenceRpm: workout.cadenceRpm,
};
const expectedWeighInData = {
  ...EMPTY_DATA,
  weightKg: [{ timeMs: START_MS, value: 80 }],
  bodyFatPct: [{ timeMs: START_MS, value: 22 }],
};

describe.each(STORE_HARNESSES)('%s', (_name, createStoreHarness) => {
  function createHarness() {
    const harness = createStoreHarness();
    return { ...harness, store: harness.createStore() };
  }

  async function createGrantedHarness(refusedTypes = []) {
    const harness = createHarness();
    harness.conditions.update({ refusedTypes });
    await harness.store.requestPermissions('workouts');
    await harness.store.requestPermissions('weighIns');
    return harness;
  }

  describe('access', () => {
    it('grants nothing before the request', async () => {
      const access = await createHarness().store.getAccess();
      expect(access.availability).toBe('available');
      expect(Object.values(access.permissions)).not.toContain(true);
    });

    it('requests one category only', async () => {
      const { store } = createHarness();
      await store.requestPermissions('workouts');
      const { permissions } = await store.getAccess();
      expect(Object.keys(permissions).filter((type) => permissions[type])).toEqual(
        HEALTH_DATA_TYPES.workouts,
      );
    });

    it('resolves a refused request and reports no grant', async () => {
      const { store } = await createGrantedHarness([...HEALTH_DATA_TYPES.workouts]);
      expect(isCategoryGranted(await store.getAccess(), 'workouts')).toBe(false);
    });

    it('reports an unsupported phone and rejects a write as denied', async () => {
      const { store, conditions } = await createGrantedHarness();
      conditions.update({ availability: 'unsupported' });
      expect(await store.getAccess()).toEqual({ availability: 'unsupported', permissions: {} });
      await expect(store.writeWorkout(workout)).rejects.toMatchObject({ reason: 'denied' });
    });

    it('writes nothing once the workout permission is revoked', async () => {
      const { store, conditions, readData } = await createGrantedHarness();
      conditions.update({ grantedTypes: ['heartRate', 'distance'] });
      await expect(store.writeWorkout(workout)).rejects.toMatchObject({ reason: 'denied' });
      expect(readData(workout.id)).toEqual(EMPTY_DATA);
    });
  });

  describe('workouts', () => {
    it('stores duration without pauses, totals and series', async () => {
      const { store, readData } = await createGrantedHarness();
      await store.writeWorkout(workout);
      expect(readData(workout.id)).toEqual(expectedWorkoutData);
    });

    it('stores a workout that has no totals and no series', async () => {
      const { store, readData } = await createGrantedHarness();
      await store.writeWorkout({
        ...workout,
        equipment: 'dumbbell',
        distanceM: null,
        activeEnergyKcal: null,
        heartRateBpm: [],
        powerW: [],
        cadenceRpm: [],
      });
      expect(readData(workout.id)).toEqual({
        ...EMPTY_DATA,
        workouts: expectedWorkoutData.workouts,
      });
    });

    it.each([
      ['heartRate', { heartRateBpm: [] }],
      ['distance', { distanceM: 0 }],
      ['activeEnergy', { activeEnergyKcal: 0 }],
      ['power', { powerW: [] }],
    ])('omits only %s when that type is refused', async (type, omission) => {
      const { store, readData } = await createGrantedHarness([type]);
      await store.writeWorkout(workout);
      expect(readData(workout.id)).toEqual({ ...expectedWorkoutData, ...omission });
    });

    it('accepts a 12-hour workout with series of the maximum length', async () => {
      const { store, readData } = await createGrantedHarness();
      const series = Array.from({ length: MAX_SERIES_POINT_COUNT }, (_, index) => ({
        timeMs: START_MS + index * 12_000,
        value: 140,
      }));
      await store.writeWorkout({
        ...workout,
        endMs: START_MS + 43_200_000,
        heartRateBpm: series,
        powerW: series,
        cadenceRpm: series,
      });
      expect(readData(workout.id).powerW).toHaveLength(MAX_SERIES_POINT_COUNT);
    });

    it('keeps the data of another workout at the same time when it deletes one', async () => {
      const { store, readData } = await createGrantedHarness();
      await store.writeWorkout(workout);
      await store.writeWorkout({ ...workout, id: 'workout-2' });
      await store.deleteRecord('workouts', workout.id);
      expect(readData('workout-2')).toEqual(expectedWorkoutData);
    });

    it.each([
      ['busy', { isBusy: true }],
      ['failed', { failureCount: 1 }],
    ])('rejects with reason %s', async (reason, changes) => {
      const { store, conditions } = await createGrantedHarness();
      conditions.update(changes);
      await expect(store.writeWorkout(workout)).rejects.toMatchObject({ reason });
    });
  });

  describe('weigh-ins', () => {
    it('stores weight and body fat', async () => {
      const { store, readData } = await createGrantedHarness();
      await store.writeWeighIn(weighIn);
      expect(readData(weighIn.id)).toEqual(expectedWeighInData);
    });

    it('stores the weight alone when body fat is refused', async () => {
      const { store, readData } = await createGrantedHarness(['bodyFat']);
      await store.writeWeighIn(weighIn);
      expect(readData(weighIn.id)).toEqual({ ...expectedWeighInData, bodyFatPct: [] });
    });
  });

  describe.each([
    {
      category: 'workouts',
      id: workout.id,
      expectedData: expectedWorkoutData,
      writeRecord: (store, version = 1) => store.writeWorkout({ ...workout, version }),
    },
    {
      category: 'weighIns',
      id: weighIn.id,
      expectedData: expectedWeighInData,
      writeRecord: (store, version = 1) => store.writeWeighIn({ ...weighIn, version }),
    },
  ])('idempotence of $category', ({ category, id, expectedData, writeRecord }) => {
    /** Returns one harness per step of a write, in which the write failed at that step. */
    async function listInterruptedHarnesses() {
      const harnesses = [];
      for (let failingStep = 0; ; failingStep++) {
        const harness = await createGrantedHarness();
        let step = 0;
        harness.conditions.injectFault = async () => (step++ === failingStep ? 'failed' : null);
        const [{ status }] = await Promise.allSettled([writeRecord(harness.store)]);
        if (status === 'fulfilled') return harnesses;
        harnesses.push(harness);
      }
    }

    it.each([1, 2])(
      'keeps one copy when version %i is written after version 1',
      async (version) => {
        const { store, readData } = await createGrantedHarness();
        await writeRecord(store);
        await writeRecord(store, version);
        expect(readData(id)).toEqual(expectedData);
      },
    );

    it('keeps one copy after two concurrent writes', async () => {
      const { store, readData } = await createGrantedHarness();
      await Promise.all([writeRecord(store), writeRecord(store, 2)]);
      expect(readData(id)).toEqual(expectedData);
    });

    it('completes a write that failed at any step', async () => {
      const harnesses = await listInterruptedHarnesses();
      expect(harnesses.length).toBeGreaterThan(1);
      for (const { store, readData } of harnesses) {
        await writeRecord(store, 2);
        expect(readData(id)).toEqual(expectedData);
      }
    });

    it('deletes the remains of a write that failed at any step', async () => {
      for (const { store, readData } of await listInterruptedHarnesses()) {
        await store.deleteRecord(category, id);
        expect(readData(id)).toEqual(EMPTY_DATA);
      }
    });

    it('deletes a record twice without an error', async () => {
      const { store, readData } = await createGrantedHarness();
      await writeRecord(store);
      await store.deleteRecord(category, id);
      await store.deleteRecord(category, id);
      expect(readData(id)).toEqual(EMPTY_DATA);
    });
  });
});
