import fc from 'fast-check';

import { HEALTH_DATA_TYPES } from '@/services/healthStore';

import { createBodyRecord } from '../../../test/bodyFactories';
import { createSamples, createWorkout } from '../../../test/factories';
import { FaultInjectedPhone, STEP_FAULTS } from '../../../test/health/FaultInjectedPhone';
import { START_MS } from '../../../test/health/healthFixtures';
import { EMPTY_DATA, STORE_HARNESSES } from '../../../test/health/storeHarnesses';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 100 };

const formatTime = (offsetSec) => new Date(START_MS + offsetSec * 1000).toISOString();
const createSeries = (values) =>
  [0, 1, 32].map((offsetSec, index) => ({
    timeMs: START_MS + offsetSec * 1000,
    value: values[index],
  }));

const SCENARIOS = [
  {
    category: 'workouts',
    item: createWorkout({
      startedAt: formatTime(0),
      endedAt: formatTime(130),
      durationSec: 100,
      pauseIntervals: [{ startedAt: formatTime(2), endedAt: formatTime(32) }],
    }),
    completeData: {
      ...EMPTY_DATA,
      workouts: [{ startMs: START_MS, endMs: START_MS + 130_000, durationSec: 100 }],
      distanceM: 9860,
      activeEnergyKcal: 212,
      heartRateBpm: createSeries([135, 136, 137]),
      powerW: createSeries([150, 151, 152]),
      cadenceRpm: createSeries([80, 81, 82]),
    },
  },
  {
    category: 'weighIns',
    item: createBodyRecord({
      id: 'weigh-in-1',
      measuredAt: new Date(START_MS).toISOString(),
      weightKg: 80,
    }),
    completeData: {
      ...EMPTY_DATA,
      weightKg: [{ timeMs: START_MS, value: 80 }],
      bodyFatPct: [{ timeMs: START_MS, value: 22 }],
    },
  },
];

/** Mostly clean steps, so that faults also land late in a write. */
const faultSequences = fc.array(
  fc.oneof(
    { weight: 60, arbitrary: fc.constant(null) },
    { weight: 12, arbitrary: fc.constantFrom('failed', 'busy', 'kill') },
    { weight: 1, arbitrary: fc.constant('revoke') },
  ),
  { maxLength: 120, size: 'max' },
);

describe.each(STORE_HARNESSES)('%s', (_name, createHarness) => {
  describe.each(SCENARIOS)('$category', ({ category, item, completeData }) => {
    async function launchPhone(faults) {
      const harness = createHarness();
      const phone = new FaultInjectedPhone(harness, createSamples(3));
      await phone.launch();
      await phone.health.connect(category);
      phone.setFaults(faults);
      await phone.runUntilResolved((health) => health[category].onSaved(item));
      return { harness, phone };
    }

    async function restorePermission(harness, phone) {
      phone.setFaults([]);
      harness.conditions.update({ grantedTypes: [...HEALTH_DATA_TYPES[category]] });
      await phone.settle();
    }

    /** Returns the status that the member saw once the faults had ended. */
    async function expectExactlyOnce(faults) {
      const { harness, phone } = await launchPhone(faults);
      await phone.settle();
      const status = await phone.health[category].getStatus(item.id);
      expect(['done', 'failed', ...(faults.includes('revoke') ? ['off'] : [])]).toContain(status);
      if (status === 'done') expect(harness.readData(item.id)).toEqual(completeData);

      // Whatever the faults left behind, Retry or Add then gives one complete copy.
      await restorePermission(harness, phone);
      await phone.health[category].retry(item.id);
      await phone.health[category].enqueueWrite(item);
      await phone.settle();
      expect(harness.readData(item.id)).toEqual(completeData);
      return status;
    }

    it.each(STEP_FAULTS)('survives the fault "%s" at each step', async (fault) => {
      const { phone } = await launchPhone([]);
      await phone.settle();
      expect(phone.stepCount).toBeGreaterThan(10);
      for (let step = 0; step < phone.stepCount; step++) {
        const status = await expectExactlyOnce([...Array(step).fill(null), fault]);
        expect(fault === 'revoke' ? ['done', 'off'] : ['done']).toContain(status);
      }
    });

    it('ends with one complete copy, or visibly failed or off, after any faults', async () => {
      const property = fc.asyncProperty(faultSequences, async (faults) => {
        await expectExactlyOnce(faults);
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    });

    it('leaves nothing of a deleted record after any faults', async () => {
      const property = fc.asyncProperty(faultSequences, fc.boolean(), async (faults, isSettled) => {
        const { harness, phone } = await launchPhone(faults);
        if (isSettled) await phone.settle();
        await phone.runUntilResolved((health) => health[category].onRemoving(item));
        await phone.settle();
        await restorePermission(harness, phone);
        await phone.health[category].retry(item.id);
        await phone.settle();
        expect(harness.readData(item.id)).toEqual(EMPTY_DATA);
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    });
  });
});
