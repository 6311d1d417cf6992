import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/features/account/AccountContext';
import type { HealthCategory } from '@/services/healthStore';
import { useServices } from '@/services/ServicesContext';

import {
  getCategoryState,
  getRecordStatus,
  type CategorySyncState,
  type RecordSyncStatus,
} from './healthStatus';

/** Returns null until the OS has reported its permissions. */
export function useCategoryState(category: HealthCategory): CategorySyncState | null {
  const { health } = useAccount();
  const access = useStore(health.store, (state) => state.access);
  const preference = useStore(health[category].storage.store, (state) => state.settings.preference);
  return access && getCategoryState(access, category, preference);
}

/** Returns null until the record's stored state has been read. */
export function useRecordStatus(category: HealthCategory, id: string): RecordSyncStatus | null {
  const { storage } = useAccount().health[category];
  useEffect(() => {
    void storage.loadCopy(id);
  }, [storage, id]);
  return useStore(storage.store, (state) => getRecordStatus(state, id));
}

/** Returns the sentence that a delete confirmation adds, or null if the store has no copy. */
export function useHealthDeletionNotice(category: HealthCategory, id: string): string | null {
  const { name } = useServices().healthStore;
  const { health } = useAccount();
  const status = useRecordStatus(category, id);
  const isDenied = useStore(
    health.store,
    ({ access }) => access !== null && getCategoryState(access, category, 'on') !== 'on',
  );
  if (status === null || status === 'off') return null;
  return isDenied
    ? `It will be removed from ${name} once you allow access again.`
    : `It will also be removed from ${name}.`;
}

interface HealthAction {
  isRunning: boolean;
  /** Runs `action`, and reports a rejection in a snackbar. */
  runAction(action: () => Promise<void>): void;
}

export function useHealthAction(): HealthAction {
  const { healthStore, snackbar } = useServices();
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<void>): void {
    setIsRunning(true);
    action()
      .catch(() => snackbar.show({ text: `Couldn’t reach ${healthStore.name}. Try again.` }))
      .finally(() => setIsRunning(false));
  }

  return { isRunning, runAction };
}
