import type { WorkoutSession } from '@/api/types';
import type { Account } from '@/features/account/createAccount';

import { createTestServices } from '../createTestServices';
import { createSamples, createWorkout } from '../factories';
import { openTestAccount } from '../openTestAccount';

/** A signed-in phone without screens, for tests of the sync service. */
export class HealthTestPhone {
  readonly conditions;

  private constructor(
    public account: Account,
    readonly services: ReturnType<typeof createTestServices>,
  ) {
    this.conditions = services.healthStore.conditions;
  }

  static async launch({
    isConnected = true,
    services = createTestServices(),
  } = {}): Promise<HealthTestPhone> {
    const phone = new HealthTestPhone(await openTestAccount(services), services);
    if (isConnected) await phone.account.health.connect('workouts');
    await jest.advanceTimersByTimeAsync(0);
    return phone;
  }

  async relaunch(): Promise<void> {
    this.account.dispose();
    this.account = await openTestAccount(this.services);
    await jest.advanceTimersByTimeAsync(0);
  }

  async returnToForeground(): Promise<void> {
    this.services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
  }

  async saveWorkout(): Promise<WorkoutSession> {
    const workout = createWorkout();
    await this.account.workouts.save(workout, createSamples(10));
    await jest.advanceTimersByTimeAsync(0);
    return workout;
  }

  async saveWorkouts(count: number): Promise<WorkoutSession[]> {
    const workouts = [];
    while (workouts.length < count) workouts.push(await this.saveWorkout());
    return workouts;
  }

  async removeWorkout(workout: WorkoutSession): Promise<void> {
    await this.account.workouts.remove(workout);
    await jest.advanceTimersByTimeAsync(0);
  }

  getStatus(workout: WorkoutSession): Promise<string> {
    return this.account.health.workouts.getStatus(workout.id);
  }

  listStoredIds(): string[] {
    return this.services.healthStore.records.getState().workouts.map((workout) => workout.id);
  }
}
