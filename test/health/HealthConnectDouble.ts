import {
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type Permission,
  type RecordType,
} from 'react-native-health-connect';

import type { HealthConnectLibrary } from '@/native/health/HealthConnectStore';
import type { HealthDataType } from '@/services/healthStore';

import { HealthConditions, type HealthFault } from './HealthConditions';
import { findRecordViolation } from './healthConnectRules';

/** Pedalling cadence has no permission of its own: it comes with WRITE_EXERCISE. */
const PERMISSION_TYPES: Partial<Record<RecordType, HealthDataType>> = {
  ExerciseSession: 'workout',
  CyclingPedalingCadence: 'workout',
  Distance: 'distance',
  ActiveCaloriesBurned: 'activeEnergy',
  HeartRate: 'heartRate',
  Power: 'power',
  Weight: 'weight',
  BodyFat: 'bodyFat',
};

const SDK_STATUSES = {
  available: SdkAvailabilityStatus.SDK_AVAILABLE,
  installRequired: SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  unsupported: SdkAvailabilityStatus.SDK_UNAVAILABLE,
};

const MAX_DENIAL_COUNT = 2;

/** The library's `index.tsx` and `HealthConnectManager.kt` over an in-memory Health Connect. */
export class HealthConnectDouble implements HealthConnectLibrary {
  readonly conditions = new HealthConditions();
  records: HealthConnectRecord[] = [];
  openSettingsCount = 0;
  private isInitialized = false;
  private denialCount = 0;

  /** Health Connect is an app up to Android 13 and a part of the OS from 14; their errors differ. */
  constructor(private readonly androidVersion = 14) {}

  getSdkStatus: HealthConnectLibrary['getSdkStatus'] = async () =>
    SDK_STATUSES[this.conditions.state.availability];

  initialize: HealthConnectLibrary['initialize'] = async () => {
    if (this.conditions.state.availability !== 'available') {
      throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    }
    this.isInitialized = true;
    return true;
  };

  openHealthConnectSettings: HealthConnectLibrary['openHealthConnectSettings'] = () => {
    this.openSettingsCount += 1;
  };

  getGrantedPermissions: HealthConnectLibrary['getGrantedPermissions'] = async () =>
    this.listGrantedPermissions();

  /** A denial resolves. After two denials Android no longer shows the dialog. */
  requestPermission: HealthConnectLibrary['requestPermission'] = async (permissions) => {
    this.assertInitialized();
    const types = permissions.map(({ accessType, recordType }) => {
      const type = PERMISSION_TYPES[recordType as RecordType];
      if (!type || accessType !== 'write') {
        throw new Error(`Permission is not in the manifest: ${accessType} ${recordType}`);
      }
      return type;
    });
    if (this.denialCount < MAX_DENIAL_COUNT) {
      this.conditions.answerDialog(types);
      if (!types.some((type) => this.conditions.isGranted(type))) this.denialCount += 1;
    }
    return this.listGrantedPermissions();
  };

  /** Throws synchronously for an empty or mixed array, as the library does. */
  insertRecords: HealthConnectLibrary['insertRecords'] = (records) => {
    if (records.length === 0) throw new Error('You must provide at least one record');
    if (new Set(records.map((record) => record.recordType)).size > 1) {
      throw new Error('All records must have the same type');
    }
    return this.runMutation(() => {
      for (const record of records) {
        this.assertPermitted(record.recordType);
        const violation = findRecordViolation(record);
        if (violation) throw createNativeError('ARGUMENT_VALIDATION_ERROR', violation);
      }
      records.forEach((record) => this.upsertRecord(record));
    }).then(() => records.map((_, index) => `uuid-${index}`));
  };

  deleteRecordsByUuids: HealthConnectLibrary['deleteRecordsByUuids'] = (recordType, _, clientIds) =>
    this.runMutation(() => {
      this.assertPermitted(recordType);
      const matches = clientIds.map((clientId) => this.findRecord(recordType, clientId));
      if (this.androidVersion < 14 && matches.includes(undefined)) {
        throw createNativeError('UNDERLYING_ERROR', 'Request contains invalid UID.');
      }
      this.records = this.records.filter((record) => !matches.includes(record));
    });

  private upsertRecord(record: HealthConnectRecord): void {
    const clientId = record.metadata?.clientRecordId;
    const existing = clientId ? this.findRecord(record.recordType, clientId) : undefined;
    if (existing && getVersion(existing) >= getVersion(record)) return;
    this.records = [...this.records.filter((stored) => stored !== existing), record];
  }

  private findRecord(recordType: RecordType, clientId: string): HealthConnectRecord | undefined {
    return this.records.find(
      (record) => record.recordType === recordType && record.metadata?.clientRecordId === clientId,
    );
  }

  private listGrantedPermissions(): Permission[] {
    this.assertInitialized();
    return Object.entries(PERMISSION_TYPES)
      .filter(([, type]) => this.conditions.isGranted(type))
      .map(([recordType]) => ({ accessType: 'write', recordType: recordType as RecordType }));
  }

  private async runMutation(mutate: () => void): Promise<void> {
    this.assertInitialized();
    await this.conditions.runMutation(mutate, (fault) => this.createFaultError(fault));
  }

  private createFaultError(fault: HealthFault): Error {
    if (fault === 'failed') return createNativeError('IO_EXCEPTION', 'Disk I/O error');
    return this.androidVersion < 14
      ? createNativeError('UNDERLYING_ERROR', 'Rate limited request quota has been exceeded.')
      : createNativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
  }

  private assertInitialized(): void {
    if (!this.isInitialized) {
      throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }
  }

  private assertPermitted(recordType: RecordType): void {
    const type = PERMISSION_TYPES[recordType];
    if (!type || !this.conditions.isGranted(type)) {
      throw createNativeError('PERMISSION_ERROR', `Caller has no permission for ${recordType}`);
    }
  }
}

function getVersion(record: HealthConnectRecord): number {
  return record.metadata?.clientRecordVersion ?? 0;
}

function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
