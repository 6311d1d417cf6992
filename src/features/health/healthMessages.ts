import type { HealthCategory, HealthStore } from '@/services/healthStore';

import type { BackfillProgress } from './HealthBackfill';
import type { HealthTask } from './HealthSyncStorage';
import type { WaitReason } from './HealthTaskRunner';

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

/** Shown before the system's permission dialog. */
export function explainSharing(category: HealthCategory, storeName: string): string {
  const sharedData =
    category === 'workouts'
      ? 'each workout with its distance, calories, heart rate, power and cadence'
      : 'the weight and body fat of each new weigh-in';
  return `Homestretch adds ${sharedData}. The phone app never reads from ${storeName}.`;
}

/** Where the member finds the app's permissions after `openSettings`. */
export const PERMISSION_PATHS: Record<HealthStore['name'], string> = {
  'Apple Health': 'In Health, tap your picture, then Apps, then Homestretch.',
  'Health Connect': 'In Health Connect, tap App permissions, then Homestretch.',
};

export function describeWait(reason: WaitReason, storeName: string): string {
  const descriptions: Record<WaitReason, string> = {
    backoff: 'Trying again shortly',
    busy: `Waiting for ${storeName}`,
    offline: 'Waiting for a connection',
    denied: 'Waiting for your permission',
  };
  return descriptions[reason];
}
