import type { HealthCategory } from '@/services/healthStore';

import type { BackfillProgress } from './HealthBackfill';
import type { HealthTask } from './HealthSyncStorage';

const RECORD_NOUNS: Record<HealthCategory, string> = { workouts: 'workout', weighIns: 'weigh-in' };

export function describeSuccess(category: HealthCategory, storeName: string): string {
  return `Added your ${RECORD_NOUNS[category]} to ${storeName}`;
}

export function describeFailure(
  category: HealthCategory,
  action: HealthTask<unknown>['action'],
  storeName: string,
): string {
  return action === 'write'
    ? `Couldn’t add your ${RECORD_NOUNS[category]} to ${storeName}`
    : `Couldn’t remove a ${RECORD_NOUNS[category]} from ${storeName}`;
}

export function describeBackfillResult(
  { addedCount, failedCount }: BackfillProgress,
  storeName: string,
): string {
  if (failedCount > 0) return `Some workouts couldn’t be added to ${storeName}`;
  if (addedCount === 0) return 'No past workouts left to add';
  return `Added ${addedCount} past ${addedCount === 1 ? 'workout' : 'workouts'} to ${storeName}`;
}
