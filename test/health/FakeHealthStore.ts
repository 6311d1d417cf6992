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
  readonly name = Platform.OS === 'android' ? 'Health Connect' : 'Apple Health';
  readonly conditions = new HealthConditions();
  readonly records = createStore<FakeHealthRecords>(() => ({ workouts: [], weighIns: [] }));
  openSettingsCount = 0;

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
    await this.mutateRecords('workouts', ({ workouts }) => {
      const grantedWorkout = {
        ...workout,
        distanceM: this.conditions.isGranted('distance') ? workout.distanceM : null,
        activeEnergyKcal: this.conditions.isGranted('activeEnergy')
          ? workout.activeEnergyKcal
          : null,
        heartRateBpm: this.conditions.isGranted('heartRate') ? workout.heartRateBpm : [],
        powerW: this.conditions.isGranted('power') ? workout.powerW : [],
        cadenceRpm: this.conditions.isGranted('cadence') ? workout.cadenceRpm : [],
      };
      return { workouts: [...omitRecord(workouts, workout.id), grantedWorkout] };
    });
  }

  async writeWeighIn(weighIn: HealthWeighIn): Promise<void> {
    await this.mutateRecords('weighIns', ({ weighIns }) => {
      const bodyFatPct = this.conditions.isGranted('bodyFat') ? weighIn.bodyFatPct : null;
      return { weighIns: [...omitRecord(weighIns, weighIn.id), { ...weighIn, bodyFatPct }] };
    });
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
