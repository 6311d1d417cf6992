import * as healthConnect from 'react-native-health-connect';

import type { HealthStore } from '@/services/healthStore';

import { HealthConnectStore } from './HealthConnectStore';

export function createHealthStore(): HealthStore {
  return new HealthConnectStore(healthConnect);
}
