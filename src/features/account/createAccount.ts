import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { QueryCache } from '@/api/queryCache';
import type { BodyRecord, User } from '@/api/types';
import { createBodyRecordTimeline } from '@/features/body/bodyRecords';
import { CastController } from '@/features/cast/CastController';
import { Catalogue } from '@/features/classes/Catalogue';
import { AutoResistance } from '@/features/classes/live/AutoResistance';
import { ClassGuide } from '@/features/classes/live/ClassGuide';
import { DeviceManager } from '@/features/devices/DeviceManager';
import { HealthSyncService } from '@/features/health/HealthSyncService';
import { NotificationManager } from '@/features/notifications/NotificationManager';
import { PersonalBestRepository } from '@/features/personalBests/PersonalBestRepository';
import { EnrollmentRepository } from '@/features/plans/EnrollmentRepository';
import { TrainingCalendar } from '@/features/plans/TrainingCalendar';
import { DailyRecommendation } from '@/features/recommendation/DailyRecommendation';
import { RecordingManager } from '@/features/recording/RecordingManager';
import { TargetCue } from '@/features/recording/TargetCue';
import { WatchCompanion } from '@/features/watch/WatchCompanion';
import { WorkoutRepository } from '@/features/workouts/WorkoutRepository';
import type { Services } from '@/services/services';
import { createRootStorage, type JsonStorage } from '@/storage/JsonStorage';
import type { SyncedTimeline } from '@/sync/SyncedTimeline';
import { UploadQueue } from '@/sync/UploadQueue';

import { AccountDeletion } from './AccountDeletion';
import { type AccountLifecycle, startModules } from './accountLifecycle';
import { ProfileRepository } from './ProfileRepository';

/** Everything that belongs to the signed-in member. */
export interface Account extends AccountLifecycle {
  userId: string;
  email: string | null;
  storage: JsonStorage;
  api: ApiClient;
  queryClient: QueryClient;
  uploadQueue: UploadQueue;
  profile: ProfileRepository;
  deletion: AccountDeletion;
  devices: DeviceManager;
  workouts: WorkoutRepository;
  bodyRecords: SyncedTimeline<BodyRecord>;
  personalBests: PersonalBestRepository;
  health: HealthSyncService;
  notifications: NotificationManager;
  catalogue: Catalogue;
  calendar: TrainingCalendar;
  enrollments: EnrollmentRepository;
  recommendation: DailyRecommendation;
  recording: RecordingManager;
  autoResistance: AutoResistance;
  watch: WatchCompanion;
  cast: CastController;
  /** Resolves when no workout is running. */
  waitUntilIdle(): Promise<void>;
}

/** Builds the member's objects and loads them from the phone. It needs no network. */
export async function createAccount(
  services: Services,
  api: ApiClient,
  user: User,
): Promise<Account> {
  const storage = createRootStorage(services.storage).createScope(`users/${user.id}`);
  const uploadQueue = new UploadQueue(storage.createScope('uploads'), services.clock);
  const queryCache = new QueryCache(storage);
  const profile = new ProfileRepository(storage, api, uploadQueue, user.profile);
  const deletion = new AccountDeletion(storage, api);
  const devices = new DeviceManager(services, storage.createScope('devices'), api, uploadQueue);
  const workouts = new WorkoutRepository(storage.createScope('workouts'), api, uploadQueue);
  const personalBests = new PersonalBestRepository(storage, workouts);
  const health = new HealthSyncService(storage.createScope('health'), services, workouts);
  const bodyRecords = createBodyRecordTimeline(storage.createScope('body'), api, uploadQueue);
  bodyRecords.addObserver(health.weighIns);
  const catalogue = new Catalogue(api, queryCache.client);
  const calendar = new TrainingCalendar(services.clock);
  const enrollments = new EnrollmentRepository({
    api,
    calendar,
    generateId: services.generateId,
    storage: storage.createScope('enrollments'),
    uploadQueue,
    workouts,
  });
  const recommendation = new DailyRecommendation({
    calendar,
    catalogue,
    devices,
    profile,
    storage,
    workouts,
  });
  const recording = new RecordingManager({
    appState: services.appState,
    backgroundExecution: services.backgroundExecution,
    clock: services.clock,
    devices,
    generateId: services.generateId,
    getWeightKg: () => bodyRecords.store.getState().items[0]?.weightKg ?? null,
    storage: storage.createScope('recording'),
    workouts,
  });
  const notifications = new NotificationManager(services, storage, api);
  const autoResistance = new AutoResistance(storage, recording);
  const cast = new CastController(services, recording, profile);
  const watch = new WatchCompanion({
    clock: services.clock,
    devices,
    gateway: services.watch,
    profile,
    recording,
  });

  // Modules load in this order, so each can rely on those before it.
  const lifecycle = await startModules(services, uploadQueue, [
    queryCache,
    profile,
    deletion,
    devices,
    workouts,
    bodyRecords,
    health,
    notifications,
    catalogue,
    calendar,
    enrollments,
    recommendation,
    autoResistance,
    new ClassGuide(recording, services.cuePlayer),
    new TargetCue(recording, services.cuePlayer),
    cast,
    // After its observers, because loading can save a recovered workout, which they must see.
    recording,
    // After `recording`, so that a start from the watch cannot replace a recovered workout.
    watch,
  ]);

  return {
    ...lifecycle,
    userId: user.id,
    email: user.email,
    storage,
    api,
    queryClient: queryCache.client,
    uploadQueue,
    profile,
    deletion,
    devices,
    workouts,
    bodyRecords,
    personalBests,
    health,
    notifications,
    catalogue,
    calendar,
    enrollments,
    recommendation,
    recording,
    autoResistance,
    cast,
    watch,
    waitUntilIdle: () => recording.waitUntilIdle(),
  };
}
