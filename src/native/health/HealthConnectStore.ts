import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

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
  buildWeighInRecords,
  buildWorkoutRecords,
  getClientRecordId,
  RECORD_TYPES,
} from './healthConnectRecords';

export type HealthConnectLibrary = Pick<
  typeof healthConnect,
  | 'deleteRecordsByUuids'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'insertRecords'
  | 'openHealthConnectSettings'
  | 'requestPermission'
>;

const INSTALL_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

/** Every record has a deterministic client id, so Health Connect upserts a repeated write. */
export class HealthConnectStore implements HealthStore {
  readonly name = 'Health Connect';

  constructor(private readonly library: HealthConnectLibrary) {}

  async getAccess(): Promise<HealthAccess> {
    const availability = await this.getAvailability();
    if (availability !== 'available') return { availability, permissions: {} };

    await this.library.initialize().catch(throwStoreError);
    const grantedPermissions = await this.library.getGrantedPermissions().catch(throwStoreError);
    const permissions: HealthAccess['permissions'] = {};
    for (const type of Object.values(HEALTH_DATA_TYPES).flat()) {
      permissions[type] = grantedPermissions.some(
        ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPES[type],
      );
    }
    return { availability, permissions };
  }

  async requestPermissions(category: HealthCategory): Promise<void> {
    const permissions = HEALTH_DATA_TYPES[category].map(
      (type) => ({ accessType: 'write', recordType: RECORD_TYPES[type] }) as const,
    );
    await this.library.initialize().catch(throwStoreError);
    await this.library.requestPermission(permissions).catch(throwStoreError);
  }

  async openSettings(): Promise<void> {
    if ((await this.getAvailability()) === 'available') this.library.openHealthConnectSettings();
    else await Linking.openURL(INSTALL_URL);
  }

  async writeWorkout(workout: HealthWorkout): Promise<void> {
    await this.insertGrantedRecords('workouts', buildWorkoutRecords(workout));
  }

  async writeWeighIn(weighIn: HealthWeighIn): Promise<void> {
    await this.insertGrantedRecords('weighIns', buildWeighInRecords(weighIn));
  }

  async deleteRecord(category: HealthCategory, id: string): Promise<void> {
    for (const recordType of await this.listWritableTypes(category)) {
      await this.library
        .deleteRecordsByUuids(recordType, [], [getClientRecordId(id, recordType)])
        .catch((error: unknown) => {
          // Up to Android 13, an absent id fails with this message and no code of its own.
          if (!/invalid UID/i.test(String(error))) throwStoreError(error);
        });
    }
  }

  private async insertGrantedRecords(
    category: HealthCategory,
    records: healthConnect.HealthConnectRecord[],
  ): Promise<void> {
    const writableTypes = await this.listWritableTypes(category);
    // `insertRecords` accepts one record type per call.
    for (const record of records) {
      if (!writableTypes.includes(record.recordType)) continue;
      await this.library.insertRecords([record]).catch(throwStoreError);
    }
  }

  private async listWritableTypes(category: HealthCategory): Promise<healthConnect.RecordType[]> {
    const access = await this.getAccess();
    assertCategoryGranted(access, category);
    return HEALTH_DATA_TYPES[category]
      .filter((type) => access.permissions[type])
      .map((type) => RECORD_TYPES[type]);
  }

  private async getAvailability(): Promise<HealthAccess['availability']> {
    switch (await this.library.getSdkStatus().catch(throwStoreError)) {
      case healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE:
        return 'available';
      case healthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
        return 'installRequired';
      default:
        return 'unsupported';
    }
  }
}

function getErrorReason(error: unknown): HealthErrorReason {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (code === 'PERMISSION_ERROR') return 'denied';
  if (code === 'SERVICE_UNAVAILABLE') return 'busy';
  // Up to Android 13, an exhausted quota shares its code with every other remote failure.
  if (code === 'UNDERLYING_ERROR' && /quota|rate limit/i.test(String(error))) return 'busy';
  return 'failed';
}

function throwStoreError(error: unknown): never {
  const message = `Health Connect call failed: ${String(error)}`;
  throw new HealthStoreError(getErrorReason(error), message, { cause: error });
}
