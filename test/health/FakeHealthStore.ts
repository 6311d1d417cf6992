import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import {
  assertCategoryGranted,
  HEALTH_DATA_TYPES,
  HealthStoreError,
  type HealthAccess,
  type HealthCategory,
  type HealthStore,
  type HealthWeighIn,
  type HealthWorkout,
} from '@/services/healthStore';

import { HealthConditions } from './HealthConditions';

export interface FakeHealthRecords {
  workouts: HealthWorkout[];
  weighIns: HealthWeighIn[];
}

/** Records what is written. `conditions` makes it refuse, fail, lock or go missing on demand. */
export class FakeHealthStore implements HealthStore {
  readonly conditions = new HealthConditions();
  readonly records = createStore<FakeHealthRecords>(() => ({ workouts: [], weighIns: [] }));
  openSettingsCount = 0;

  /** Only Health Connect can be missing, so the fake takes that name then on any platform. */
  get name(): HealthStore['name'] {
    const isMissing = this.conditions.state.availability === 'installRequired';
    return Platform.OS === 'android' || isMissing ? 'Health Connect' : 'Apple Health';
  }

  async getAccess(): Promise<HealthAccess> {
    const { availability } = this.conditions.state;
    const types = availability === 'available' ? Object.values(HEALTH_DATA_TYPES).flat() : [];
    const entries = types.map((type) => [type, this.conditions.isGranted(type)]);
    return { availability, permissions: Object.fromEntries(entries) };
  }

  async requestPermissions(category: HealthCategory): Promise<void> {
    this.conditions.answerDialog(HEALTH_DATA_TYPES[category]);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async writeWorkout(workout: HealthWorkout): Promise<void> {
    const { permissions } = await this.getAccess();
    const grantedWorkout = {
      ...workout,
      distanceM: permissions.distance ? workout.distanceM : null,
      activeEnergyKcal: permissions.activeEnergy ? workout.activeEnergyKcal : null,
      heartRateBpm: permissions.heartRate ? workout.heartRateBpm : [],
      powerW: permissions.power ? workout.powerW : [],
      cadenceRpm: permissions.cadence ? workout.cadenceRpm : [],
    };
    await this.mutateRecords('workouts', ({ workouts }) => ({
      workouts: [...omitRecord(workouts, workout.id), grantedWorkout],
    }));
  }

  async writeWeighIn(weighIn: HealthWeighIn): Promise<void> {
    const { permissions } = await this.getAccess();
    const bodyFatPct = permissions.bodyFat ? weighIn.bodyFatPct : null;
    await this.mutateRecords('weighIns', ({ weighIns }) => ({
      weighIns: [...omitRecord(weighIns, weighIn.id), { ...weighIn, bodyFatPct }],
    }));
  }

  async deleteRecord(category: HealthCategory, id: string): Promise<void> {
    await this.mutateRecords(category, (records) => ({
      [category]: omitRecord<{ id: string }>(records[category], id),
    }));
  }

  private async mutateRecords(
    category: HealthCategory,
    update: (records: FakeHealthRecords) => Partial<FakeHealthRecords>,
  ): Promise<void> {
    assertCategoryGranted(await this.getAccess(), category);
    await this.conditions.runMutation(
      () => this.records.setState(update),
      (fault) => new HealthStoreError(fault, `Injected fault=${fault}`),
    );
  }
}

function omitRecord<Item extends { id: string }>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}
