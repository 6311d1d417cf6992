import type { Sample, WorkoutSession } from '@/api/types';
import { HealthSyncService } from '@/features/health/HealthSyncService';
import { systemClock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { JsonStorage } from '@/storage/JsonStorage';

import { FakeSnackbar } from '../FakeSnackbar';
import { MemoryStorage } from '../MemoryStorage';
import type { HealthFault } from './HealthConditions';
import type { StoreHarness } from './storeHarnesses';

export const STEP_FAULTS = ['failed', 'busy', 'kill', 'revoke'] as const;
type StepFault = (typeof STEP_FAULTS)[number];

const SETTLE_ROUND_MS = 120_000;

/**
 * Runs a HealthSyncService and injects `faults[n]` at its nth step. A step is the moment before or
 * after any write to the phone's storage or to the health store.
 */
export class FaultInjectedPhone {
  stepCount = 0;
  health!: HealthSyncService;
  private faults: (StepFault | null)[] = [];
  private readonly disk = new MemoryStorage();
  private process = { isKilled: false };

  constructor(
    private readonly harness: StoreHarness,
    private readonly samples: Sample[],
  ) {}

  async launch(): Promise<void> {
    const process = { isKilled: false };
    this.process = process;
    this.harness.conditions.injectFault = () => this.reachStep(process);
    this.health = new HealthSyncService(
      new JsonStorage(this.createBackend(process), ''),
      { clock: systemClock, healthStore: this.harness.createStore(), snackbar: new FakeSnackbar() },
      {
        addObserver: () => undefined,
        getSamples: async () => this.samples,
        listAll: async (): Promise<WorkoutSession[]> => [],
      },
    );
    await this.health.load();
    void this.health.refresh();
  }

  setFaults(faults: (StepFault | null)[]): void {
    this.faults = faults;
    this.stepCount = 0;
  }

  /** Repeats `action` until it resolves, as the recorder repeats an interrupted save. */
  async runUntilResolved(action: (health: HealthSyncService) => Promise<void>): Promise<void> {
    const outcome = { isResolved: false };
    while (!outcome.isResolved) {
      action(this.health).then(
        () => (outcome.isResolved = true),
        () => undefined,
      );
      await jest.advanceTimersByTimeAsync(0);
      if (this.process.isKilled) await this.launch();
    }
  }

  /** Lets time pass, and relaunches after each kill, until the service takes no further step. */
  async settle(): Promise<void> {
    let previousStepCount;
    do {
      previousStepCount = this.stepCount;
      if (this.process.isKilled) await this.launch();
      void this.health.refresh();
      await jest.advanceTimersByTimeAsync(SETTLE_ROUND_MS);
    } while (this.stepCount !== previousStepCount || this.process.isKilled);
  }

  private async reachStep(process: { isKilled: boolean }): Promise<HealthFault | null> {
    const fault = process.isKilled ? 'kill' : (this.faults[this.stepCount++] ?? null);
    if (fault === 'kill') {
      if (!process.isKilled) this.health.dispose();
      process.isKilled = true;
      return new Promise(() => undefined);
    }
    if (fault !== 'revoke') return fault;
    this.harness.conditions.update({ grantedTypes: [] });
    return null;
  }

  private createBackend(process: { isKilled: boolean }): KeyValueStorage {
    const runWrite = async (write: () => Promise<void>): Promise<void> => {
      if (await this.reachStep(process)) throw new Error('database or disk is full');
      await write();
      await this.reachStep(process);
    };
    return {
      getItem: (key) => this.disk.getItem(key),
      getAllKeys: () => this.disk.getAllKeys(),
      multiSet: (entries) => runWrite(() => this.disk.multiSet(entries)),
      multiRemove: (keys) => runWrite(() => this.disk.multiRemove(keys)),
    };
  }
}
