import {
  AuthorizationStatus,
  ComparisonPredicateOperator,
  type WorkoutActivityType,
  type WorkoutTotals,
} from '@kingstinct/react-native-healthkit/types';

import type { HealthKitLibrary } from '@/native/health/HealthKitStore';
import type { HealthDataType } from '@/services/healthStore';

import { HealthConditions, type HealthFault } from './HealthConditions';

interface TypeRule {
  dataType: HealthDataType;
  unit?: string;
  maxValue?: number;
  minIosVersion?: number;
}

const TYPE_RULES: Record<string, TypeRule> = {
  HKWorkoutTypeIdentifier: { dataType: 'workout' },
  HKQuantityTypeIdentifierActiveEnergyBurned: { dataType: 'activeEnergy', unit: 'kcal' },
  HKQuantityTypeIdentifierDistanceCycling: { dataType: 'distance', unit: 'm' },
  HKQuantityTypeIdentifierDistanceRowing: { dataType: 'distance', unit: 'm', minIosVersion: 18 },
  HKQuantityTypeIdentifierDistanceCrossCountrySkiing: {
    dataType: 'distance',
    unit: 'm',
    minIosVersion: 18,
  },
  HKQuantityTypeIdentifierHeartRate: { dataType: 'heartRate', unit: 'count/min' },
  HKQuantityTypeIdentifierCyclingPower: { dataType: 'power', unit: 'W', minIosVersion: 17 },
  HKQuantityTypeIdentifierCyclingCadence: {
    dataType: 'cadence',
    unit: 'count/min',
    minIosVersion: 17,
  },
  HKQuantityTypeIdentifierBodyMass: { dataType: 'weight', unit: 'kg' },
  HKQuantityTypeIdentifierBodyFatPercentage: { dataType: 'bodyFat', unit: '%', maxValue: 1 },
};

interface HealthKitObject {
  identifier: string;
  startMs: number;
  endMs: number;
  metadata: Record<string, unknown>;
  value?: number;
  workout?: { activityType: WorkoutActivityType; totals?: WorkoutTotals; eventTimesMs: number[] };
}

/**
 * The patched library's `WorkoutsModule.swift`, `QuantityTypeModule.swift` and `CoreModule.swift`
 * over an in-memory HealthKit, which appends every save and never deduplicates.
 */
export class HealthKitDouble implements HealthKitLibrary {
  readonly conditions = new HealthConditions();
  objects: HealthKitObject[] = [];
  private readonly answeredTypes = new Set<HealthDataType>();

  constructor(private readonly phone = { iosVersion: 18, isPatched: true }) {}

  isHealthDataAvailable: HealthKitLibrary['isHealthDataAvailable'] = () =>
    this.conditions.state.availability === 'available';

  isObjectTypeAvailable: HealthKitLibrary['isObjectTypeAvailable'] = (identifier) =>
    this.findRule(identifier) !== undefined;

  authorizationStatusFor: HealthKitLibrary['authorizationStatusFor'] = (identifier) => {
    const { dataType } = this.getRule(identifier);
    if (this.conditions.isGranted(dataType)) return AuthorizationStatus.sharingAuthorized;
    return this.answeredTypes.has(dataType)
      ? AuthorizationStatus.sharingDenied
      : AuthorizationStatus.notDetermined;
  };

  /** iOS asks once per type, and the request succeeds whatever the answer. */
  requestAuthorization: HealthKitLibrary['requestAuthorization'] = async ({ toShare, toRead }) => {
    if (toRead?.length) throw new Error(`Expected write access only, got toRead=${toRead}`);
    const types = (toShare ?? [])
      .flatMap((identifier) => this.findRule(identifier)?.dataType ?? [])
      .filter((type) => !this.answeredTypes.has(type));
    this.conditions.answerDialog(types);
    types.forEach((type) => this.answeredTypes.add(type));
    return true;
  };

  saveWorkoutSample: HealthKitLibrary['saveWorkoutSample'] = async (
    activityType,
    quantities,
    startDate,
    endDate,
    totals,
    metadataArgument,
  ) => {
    const metadata: Record<string, unknown> = { ...metadataArgument };
    const eventTimesMs = this.takeEventTimes(metadata);
    const timesMs = [startDate.getTime(), ...eventTimesMs, endDate.getTime()];
    if (timesMs.some((timeMs, index) => timeMs < (timesMs[index - 1] ?? timeMs))) {
      throw new Error(`Native crash: workout and event times are not ordered: ${timesMs}`);
    }
    // Every sample receives the workout's metadata; its own is ignored.
    const samples = quantities.map(({ quantityType, unit, quantity, ...dates }) =>
      this.createSample(quantityType, unit, quantity, dates.startDate, dates.endDate, metadata),
    );
    // Two transactions: a failure of the second leaves a workout without samples.
    await this.saveObjects([
      {
        identifier: 'HKWorkoutTypeIdentifier',
        startMs: startDate.getTime(),
        endMs: endDate.getTime(),
        metadata,
        workout: { activityType, totals, eventTimesMs },
      },
    ]);
    if (samples.length > 0) await this.saveObjects(samples);
  };

  saveQuantitySample: HealthKitLibrary['saveQuantitySample'] = async (
    identifier,
    unit,
    value,
    start,
    end,
    metadata,
  ) => {
    await this.saveObjects([
      this.createSample(identifier, unit, value, start, end, { ...metadata }),
    ]);
  };

  deleteObjects: HealthKitLibrary['deleteObjects'] = async (identifier, { metadata }) => {
    if (metadata?.operatorType !== ComparisonPredicateOperator.equalTo) {
      throw new Error('Unable to create predicate for deleting objects');
    }
    const matches = this.objects.filter(
      (object) =>
        object.identifier === identifier &&
        object.metadata[metadata.withMetadataKey] === metadata.value,
    );
    await this.conditions.runMutation(() => {
      this.assertAuthorized(identifier);
      const matchSet = new Set(matches);
      this.objects = this.objects.filter((object) => !matchSet.has(object));
    }, createFaultError);
    return matches.length;
  };

  private async saveObjects(objects: HealthKitObject[]): Promise<void> {
    await this.conditions.runMutation(() => {
      objects.forEach((object) => this.assertAuthorized(object.identifier));
      this.objects = this.objects.concat(objects);
    }, createFaultError);
  }

  private takeEventTimes(metadata: Record<string, unknown>): number[] {
    const boundaries = metadata.PauseBoundariesMs;
    if (!this.phone.isPatched || typeof boundaries !== 'string') return [];
    delete metadata.PauseBoundariesMs;
    return boundaries.split(',').map(Number);
  }

  private createSample(
    identifier: string,
    unit: string,
    value: number,
    start: Date,
    end: Date,
    metadata: Record<string, unknown>,
  ): HealthKitObject {
    const rule = this.getRule(identifier);
    const isInRange = value >= 0 && value <= (rule.maxValue ?? Number.MAX_VALUE);
    if (unit !== rule.unit || !isInRange || !(start <= end)) {
      throw new Error(`Native crash: invalid ${identifier} sample, value=${value} unit=${unit}`);
    }
    return { identifier, value, startMs: start.getTime(), endMs: end.getTime(), metadata };
  }

  private assertAuthorized(identifier: string): void {
    if (!this.conditions.isGranted(this.getRule(identifier).dataType)) {
      throw createHealthKitError(4, 'Not authorized');
    }
  }

  private findRule(identifier: string): TypeRule | undefined {
    const rule = TYPE_RULES[identifier];
    return (rule?.minIosVersion ?? 0) <= this.phone.iosVersion ? rule : undefined;
  }

  private getRule(identifier: string): TypeRule {
    const rule = this.findRule(identifier);
    if (!rule) throw new Error(`Failed to initialize unrecognized type ${identifier}`);
    return rule;
  }
}

function createFaultError(fault: HealthFault): Error {
  return fault === 'busy'
    ? createHealthKitError(6, 'Protected health data is inaccessible')
    : createHealthKitError(100, 'Database error');
}

function createHealthKitError(code: number, description: string): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "${description}"`);
}
