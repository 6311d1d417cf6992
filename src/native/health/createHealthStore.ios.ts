import * as healthKit from '@kingstinct/react-native-healthkit';

import type { HealthStore } from '@/services/healthStore';

import { HealthKitStore } from './HealthKitStore';

export function createHealthStore(): HealthStore {
  return new HealthKitStore(healthKit);
}
