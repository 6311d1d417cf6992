import { createStore } from 'zustand/vanilla';

import type { ProfileRepository } from '@/features/account/ProfileRepository';
import type { Catalogue } from '@/features/classes/Catalogue';
import type { DeviceManager } from '@/features/devices/DeviceManager';
import type { TrainingCalendar } from '@/features/plans/TrainingCalendar';
import type { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';

import { type GoalRecommendation, isRecommendationValid, recommendByGoal } from './recommendByGoal';

const RECOMMENDATION_KEY = 'recommendation';
const RECENT_WORKOUT_COUNT = 30;

interface RecommendationDependencies {
  calendar: TrainingCalendar;
  catalogue: Catalogue;
  devices: DeviceManager;
  profile: ProfileRepository;
  storage: JsonStorage;
  workouts: WorkoutRepository;
}

interface RecommendationState {
  /** Null until Onboarding is finished. */
  recommendation: GoalRecommendation | null;
}

/** Stores one recommendation by goal per training date. An active plan takes precedence over it. */
export class DailyRecommendation {
  readonly store = createStore<RecommendationState>(() => ({ recommendation: null }));
  private subscriptions: Cancel[] = [];

  constructor(private readonly dependencies: RecommendationDependencies) {}

  async load(): Promise<void> {
    const { calendar, catalogue, devices, profile, storage, workouts } = this.dependencies;
    const recommendation = await storage.read<GoalRecommendation>(RECOMMENDATION_KEY);
    this.store.setState({ recommendation });
    const update = (): void => this.update();
    this.subscriptions = [
      catalogue.subscribeToFetches(update),
      ...[calendar, devices, profile, workouts].map(({ store }) => store.subscribe(update)),
      // A recommendation from before the restore ignored the member's history.
      workouts.restoreStore.subscribe(({ isRestored }, previous) => {
        if (isRestored && !previous.isRestored) this.update(null);
      }),
    ];
    update();
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Keeps `previous` while it is valid. */
  private update(previous = this.store.getState().recommendation): void {
    const { calendar, catalogue, devices, profile, storage, workouts } = this.dependencies;
    const goal = profile.store.getState().profile?.goal;
    if (!goal) return;
    const inputs = {
      today: calendar.today,
      goal,
      classes: catalogue.getClasses(),
      deviceKinds: devices.store.getState().devices.map(({ kind }) => kind),
      recentWorkouts: workouts.store.getState().items.slice(0, RECENT_WORKOUT_COUNT),
    };
    if (previous && isRecommendationValid(previous, inputs)) return;
    const recommendation = recommendByGoal(inputs);
    this.store.setState({ recommendation });
    // After a failed write, the next launch computes the recommendation again.
    storage.write(RECOMMENDATION_KEY, recommendation).catch(() => undefined);
  }
}
