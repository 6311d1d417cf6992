import type * as HealthKit from '@kingstinct/react-native-healthkit';
import {
  AuthorizationStatus,
  ComparisonPredicateOperator,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit/types';
import pLimit from 'p-limit';
import { Linking } from 'react-native';

import {
  assertCategoryGranted,
  HEALTH_DATA_TYPES,
  HealthStoreError,
  type HealthAccess,
  type HealthCategory,
  type HealthErrorReason,
  type HealthStore,
  type HealthWeighIn,
  type HealthWorkout,
} from '@/services/healthStore';

import {
  ACTIVITY_TYPES,
  buildWorkoutMetadata,
  buildWorkoutQuantities,
  DISTANCE_IDENTIFIERS,
  IDENTIFIERS,
  RECORD_ID_KEY,
} from './healthKitSamples';

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'authorizationStatusFor'
  | 'deleteObjects'
  | 'isHealthDataAvailable'
  | 'isObjectTypeAvailable'
  | 'requestAuthorization'
> & {
  saveQuantitySample(...args: Parameters<typeof HealthKit.saveQuantitySample>): Promise<unknown>;
  saveWorkoutSample(...args: Parameters<typeof HealthKit.saveWorkoutSample>): Promise<unknown>;
};

/** `HKError.Code` values. */
const ERROR_REASONS: Record<number, HealthErrorReason> = {
  1: 'denied', // errorHealthDataUnavailable
  2: 'denied', // errorHealthDataRestricted
  4: 'denied', // errorAuthorizationDenied
  5: 'denied', // errorAuthorizationNotDetermined
  6: 'busy', // errorDatabaseInaccessible: the phone is locked
};
const NO_DATA_ERROR_CODE = 11;

/**
 * HealthKit has no upsert that this library can use for a workout with samples, so every object is
 * tagged with the record id, and each write first deletes the objects that carry that tag.
 */
export class HealthKitStore implements HealthStore {
  readonly name = 'Apple Health';
  /** Two overlapping writes of one id would both delete first, and then both save. */
  private readonly runExclusively = pLimit(1);

  constructor(private readonly library: HealthKitLibrary) {}

  async getAccess(): Promise<HealthAccess> {
    if (!this.library.isHealthDataAvailable()) {
      return { availability: 'unsupported', permissions: {} };
    }
    const permissions: HealthAccess['permissions'] = {};
    for (const type of Object.values(HEALTH_DATA_TYPES).flat()) {
      const identifiers = IDENTIFIERS[type].filter((identifier) => this.isSupported(identifier));
      if (identifiers.length > 0) {
        permissions[type] = identifiers.every((identifier) => this.isGranted(identifier));
      }
    }
    return { availability: 'available', permissions };
  }

  async requestPermissions(category: HealthCategory): Promise<void> {
    const toShare = listIdentifiers(category).filter((identifier) => this.isSupported(identifier));
    await this.library.requestAuthorization({ toShare }).catch(throwStoreError);
  }

  async openSettings(): Promise<void> {
    await Linking.openURL('x-apple-health://');
  }

  writeWorkout(workout: HealthWorkout): Promise<void> {
    return this.runExclusively(() => this.replaceWorkout(workout));
  }

  writeWeighIn(weighIn: HealthWeighIn): Promise<void> {
    return this.runExclusively(() => this.replaceWeighIn(weighIn));
  }

  deleteRecord(category: HealthCategory, id: string): Promise<void> {
    return this.runExclusively(async () =>
      this.deleteTaggedObjects(await this.listWritableIdentifiers(category), id),
    );
  }

  private async replaceWorkout(workout: HealthWorkout): Promise<void> {
    const writable = await this.listWritableIdentifiers('workouts');
    await this.deleteTaggedObjects(writable, workout.id);
    const isDistanceWritable = writable.includes(this.getDistanceIdentifier(workout));
    const isEnergyWritable = writable.includes(IDENTIFIERS.activeEnergy[0]);
    // Without `totals`, the library takes the last sample of each kind as the workout's total.
    const totals = {
      distance: isDistanceWritable ? (workout.distanceM ?? 0) : 0,
      energyBurned: isEnergyWritable ? (workout.activeEnergyKcal ?? 0) : 0,
    };
    await this.library
      .saveWorkoutSample(
        ACTIVITY_TYPES[workout.equipment],
        buildWorkoutQuantities(workout).filter(({ quantityType }) =>
          writable.includes(quantityType),
        ),
        new Date(workout.startMs),
        new Date(workout.endMs),
        totals,
        buildWorkoutMetadata(workout),
      )
      .catch(throwStoreError);
  }

  private async replaceWeighIn(weighIn: HealthWeighIn): Promise<void> {
    const writable = await this.listWritableIdentifiers('weighIns');
    await this.deleteTaggedObjects(writable, weighIn.id);
    const time = new Date(weighIn.timeMs);
    const metadata = { [RECORD_ID_KEY]: weighIn.id, HKWasUserEntered: weighIn.isManualEntry };
    await this.library
      .saveQuantitySample(IDENTIFIERS.weight[0], 'kg', weighIn.weightKg, time, time, metadata)
      .catch(throwStoreError);
    if (weighIn.bodyFatPct !== null && writable.includes(IDENTIFIERS.bodyFat[0])) {
      // HealthKit's "%" unit is a fraction from 0 to 1.
      const fraction = weighIn.bodyFatPct / 100;
      await this.library
        .saveQuantitySample(IDENTIFIERS.bodyFat[0], '%', fraction, time, time, metadata)
        .catch(throwStoreError);
    }
  }

  private async deleteTaggedObjects(
    identifiers: SampleTypeIdentifierWriteable[],
    id: string,
  ): Promise<void> {
    const metadata = {
      withMetadataKey: RECORD_ID_KEY,
      operatorType: ComparisonPredicateOperator.equalTo,
      value: id,
    };
    for (const identifier of identifiers) {
      await this.library.deleteObjects(identifier, { metadata }).catch((error: unknown) => {
        if (parseErrorCode(error) !== NO_DATA_ERROR_CODE) throwStoreError(error);
      });
    }
  }

  /** Read once per operation, so that a revocation halfway fails it instead of shortening it. */
  private async listWritableIdentifiers(
    category: HealthCategory,
  ): Promise<SampleTypeIdentifierWriteable[]> {
    assertCategoryGranted(await this.getAccess(), category);
    return listIdentifiers(category).filter((identifier) => this.isGranted(identifier));
  }

  /** A total without a sample type of its own follows the cycling distance permission. */
  private getDistanceIdentifier({ equipment }: HealthWorkout): SampleTypeIdentifierWriteable {
    const identifier = DISTANCE_IDENTIFIERS[equipment];
    return identifier && this.isSupported(identifier) ? identifier : IDENTIFIERS.distance[0];
  }

  private isSupported(identifier: SampleTypeIdentifierWriteable): boolean {
    return this.library.isObjectTypeAvailable(identifier);
  }

  private isGranted(identifier: SampleTypeIdentifierWriteable): boolean {
    return (
      this.isSupported(identifier) &&
      this.library.authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized
    );
  }
}

function listIdentifiers(category: HealthCategory): SampleTypeIdentifierWriteable[] {
  return HEALTH_DATA_TYPES[category].flatMap((type) => [...IDENTIFIERS[type]]);
}

/** The library forwards an `NSError` as text: `Error Domain=com.apple.healthkit Code=6 "…"`. */
function parseErrorCode(error: unknown): number {
  return Number(/com\.apple\.healthkit Code=(\d+)/.exec(String(error))?.[1]);
}

function throwStoreError(error: unknown): never {
  const reason = ERROR_REASONS[parseErrorCode(error)] ?? 'failed';
  throw new HealthStoreError(reason, `HealthKit call failed: ${String(error)}`, { cause: error });
}
