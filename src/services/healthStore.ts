import type { Equipment } from '@/api/types';

/** A group of data types with one permission request and one Settings toggle. */
export type HealthCategory = 'workouts' | 'weighIns';

export type HealthDataType =
  | 'workout'
  | 'distance'
  | 'activeEnergy'
  | 'heartRate'
  | 'power'
  | 'cadence'
  | 'weight'
  | 'bodyFat';

/** The first type of a category is required: without it, nothing of the category is written. */
export const HEALTH_DATA_TYPES = {
  workouts: ['workout', 'distance', 'activeEnergy', 'heartRate', 'power', 'cadence'],
  weighIns: ['weight', 'bodyFat'],
} as const satisfies Record<HealthCategory, readonly HealthDataType[]>;

export interface HealthAccess {
  /** `installRequired`: Health Connect is missing or outdated. */
  availability: 'available' | 'installRequired' | 'unsupported';
  /** Write permission per type. A type that this OS version cannot store is absent. */
  permissions: Partial<Record<HealthDataType, boolean>>;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface SeriesPoint {
  timeMs: number;
  value: number;
}

interface HealthRecord {
  id: string;
  /** Increases between writes of one `id`. */
  version: number;
  utcOffsetMin: number;
}

/** A validated workout. `pauses` and series are sorted and lie inside the interval. */
export interface HealthWorkout extends HealthRecord, TimeInterval {
  title: string;
  equipment: Equipment;
  /** IANA name; null when this phone does not know the recorded zone. */
  timeZone: string | null;
  pauses: TimeInterval[];
  distanceM: number | null;
  activeEnergyKcal: number | null;
  heartRateBpm: SeriesPoint[];
  powerW: SeriesPoint[];
  /** Pedalling only: neither store has a type for strokes or strides. */
  cadenceRpm: SeriesPoint[];
}

export interface HealthWeighIn extends HealthRecord {
  timeMs: number;
  weightKg: number;
  bodyFatPct: number | null;
  isManualEntry: boolean;
}

/**
 * - `denied`: a write permission is missing, or the store is not installed.
 * - `busy`: the phone is locked, or the store is updating or rate limited.
 * - `failed`: any other cause.
 */
export type HealthErrorReason = 'denied' | 'busy' | 'failed';

export class HealthStoreError extends Error {
  constructor(
    readonly reason: HealthErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HealthStoreError';
  }
}

/**
 * Write-only access to the phone's health store. Writes and deletions recheck permission, touch
 * granted types only, reject with `HealthStoreError`, and are idempotent per record id, also after
 * a call that stopped halfway.
 */
export interface HealthStore {
  readonly name: 'Apple Health' | 'Health Connect';
  getAccess(): Promise<HealthAccess>;
  /** Resolves when the system dialog closes, or at once when the OS suppresses the dialog. */
  requestPermissions(category: HealthCategory): Promise<void>;
  /** Opens the store's permission settings, or its install page when that is required. */
  openSettings(): Promise<void>;
  writeWorkout(workout: HealthWorkout): Promise<void>;
  writeWeighIn(weighIn: HealthWeighIn): Promise<void>;
  deleteRecord(category: HealthCategory, id: string): Promise<void>;
}

export function isCategoryGranted(access: HealthAccess, category: HealthCategory): boolean {
  return access.permissions[HEALTH_DATA_TYPES[category][0]] === true;
}

export function assertCategoryGranted(access: HealthAccess, category: HealthCategory): void {
  if (!isCategoryGranted(access, category)) {
    throw new HealthStoreError(
      'denied',
      `No write permission for category=${category} (availability=${access.availability})`,
    );
  }
}

export function getActiveDurationMs({
  startMs,
  endMs,
  pauses,
}: Pick<HealthWorkout, 'startMs' | 'endMs' | 'pauses'>): number {
  return pauses.reduce(
    (activeMs, pause) => activeMs - (pause.endMs - pause.startMs),
    endMs - startMs,
  );
}
