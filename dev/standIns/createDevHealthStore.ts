import type { KeyValueStorage } from '@/services/keyValueStorage';
import { JsonStorage } from '@/storage/JsonStorage';

import { FakeHealthStore, type FakeHealthRecords } from '../../test/health/FakeHealthStore';
import type { HealthConditionsState } from '../../test/health/HealthConditions';

/** A FakeHealthStore whose permissions and records outlive a reload, as a phone's store does. */
export async function createDevHealthStore(backend: KeyValueStorage): Promise<FakeHealthStore> {
  const storage = new JsonStorage(backend, 'dev/health/');
  const healthStore = new FakeHealthStore();
  const { conditions, records } = healthStore;
  conditions.update((await storage.read<HealthConditionsState>('conditions')) ?? {});
  records.setState((await storage.read<FakeHealthRecords>('records')) ?? {});
  conditions.store.subscribe((state) => void storage.write('conditions', state));
  // A browser's storage is small; records that do not fit last until the next reload.
  records.subscribe((state) => void storage.write('records', state).catch(() => undefined));
  return healthStore;
}
