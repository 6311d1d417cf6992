import { isCategoryGranted, type HealthAccess, type HealthCategory } from '@/services/healthStore';

import type { HealthSettings, HealthSyncState } from './HealthSyncStorage';

export type RecordSyncStatus = 'pending' | 'done' | 'failed' | 'off';

/** `denied`: the member turned sync on, but refused or later revoked the OS permission. */
export type CategorySyncState =
  Exclude<HealthAccess['availability'], 'available'> | HealthSettings['preference'] | 'denied';

/** Returns null while the record's copy has not been loaded. */
export function getRecordStatus(
  { tasks, copies }: HealthSyncState<unknown>,
  id: string,
): RecordSyncStatus | null {
  const task = tasks.find((candidate) => candidate.id === id);
  if (task?.action === 'delete') return 'off';
  if (task) return task.isFailed ? 'failed' : 'pending';
  if (copies[id] === undefined) return null;
  return copies[id] === 'complete' ? 'done' : 'off';
}

export function getCategoryState(
  access: HealthAccess,
  category: HealthCategory,
  preference: HealthSettings['preference'],
): CategorySyncState {
  if (access.availability !== 'available') return access.availability;
  return preference === 'on' && !isCategoryGranted(access, category) ? 'denied' : preference;
}
