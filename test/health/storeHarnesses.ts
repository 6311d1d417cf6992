import type { HealthConnectRecord } from 'react-native-health-connect';

import { HealthConnectStore } from '@/native/health/HealthConnectStore';
import { HealthKitStore } from '@/native/health/HealthKitStore';
import {
  getActiveDurationMs,
  type HealthStore,
  type SeriesPoint,
  type TimeInterval,
} from '@/services/healthStore';

import { FakeHealthStore } from './FakeHealthStore';
import type { HealthConditions } from './HealthConditions';
import { HealthConnectDouble } from './HealthConnectDouble';
import { HealthKitDouble } from './HealthKitDouble';

/** Everything that a store holds for one record id, as its own app would show it. */
export interface StoredData {
  workouts: (TimeInterval & { durationSec: number })[];
  distanceM: number;
  activeEnergyKcal: number;
  heartRateBpm: SeriesPoint[];
  powerW: SeriesPoint[];
  cadenceRpm: SeriesPoint[];
  weightKg: SeriesPoint[];
  bodyFatPct: SeriesPoint[];
}

export interface StoreHarness {
  /** Returns the adapter of a new app process, over the same stored data. */
  createStore(): HealthStore;
  conditions: HealthConditions;
  readData(id: string): StoredData;
}

export const EMPTY_DATA: StoredData = {
  workouts: [],
  distanceM: 0,
  activeEnergyKcal: 0,
  heartRateBpm: [],
  powerW: [],
  cadenceRpm: [],
  weightKg: [],
  bodyFatPct: [],
};

export const STORE_HARNESSES: [name: string, createHarness: () => StoreHarness][] = [
  ['FakeHealthStore', createFakeHarness],
  ['HealthKitStore', createHealthKitHarness],
  ['HealthConnectStore on Android 13', () => createHealthConnectHarness(13)],
  ['HealthConnectStore on Android 14', () => createHealthConnectHarness(14)],
];

function createFakeHarness(): StoreHarness {
  const store = new FakeHealthStore();
  const readData = (id: string): StoredData => {
    const workouts = store.records.getState().workouts.filter((record) => record.id === id);
    const weighIns = store.records.getState().weighIns.filter((record) => record.id === id);
    return {
      workouts: workouts.map((workout) => describeWorkout(workout, workout.pauses)),
      distanceM: sumValues(workouts.map((workout) => workout.distanceM ?? 0)),
      activeEnergyKcal: sumValues(workouts.map((workout) => workout.activeEnergyKcal ?? 0)),
      heartRateBpm: workouts.flatMap((workout) => workout.heartRateBpm),
      powerW: workouts.flatMap((workout) => workout.powerW),
      cadenceRpm: workouts.flatMap((workout) => workout.cadenceRpm),
      weightKg: weighIns.map(({ timeMs, weightKg }) => ({ timeMs, value: weightKg })),
      bodyFatPct: weighIns.flatMap(({ timeMs, bodyFatPct: value }) =>
        value === null ? [] : [{ timeMs, value }],
      ),
    };
  };
  return { createStore: () => store, conditions: store.conditions, readData };
}

function createHealthKitHarness(): StoreHarness {
  const library = new HealthKitDouble();
  const readData = (id: string): StoredData => {
    const objects = library.objects.filter((object) => object.metadata.HomestretchRecordId === id);
    const readSeries = (typeName: string, scale = 1): SeriesPoint[] =>
      objects
        .filter((object) => object.identifier.startsWith(`HKQuantityTypeIdentifier${typeName}`))
        .map((object) => ({ timeMs: object.startMs, value: (object.value ?? NaN) * scale }));
    return {
      workouts: objects.flatMap(({ workout, ...interval }) =>
        workout ? [describeWorkout(interval, pairEventTimes(workout.eventTimesMs))] : [],
      ),
      distanceM: sumValues(readSeries('Distance').map((point) => point.value)),
      activeEnergyKcal: sumValues(readSeries('ActiveEnergyBurned').map((point) => point.value)),
      heartRateBpm: readSeries('HeartRate'),
      powerW: readSeries('CyclingPower'),
      cadenceRpm: readSeries('CyclingCadence'),
      weightKg: readSeries('BodyMass'),
      bodyFatPct: readSeries('BodyFatPercentage', 100),
    };
  };
  return {
    createStore: () => new HealthKitStore(library),
    conditions: library.conditions,
    readData,
  };
}

function createHealthConnectHarness(androidVersion: number): StoreHarness {
  const library = new HealthConnectDouble(androidVersion);
  const readData = (id: string): StoredData => {
    const listRecords = <Type extends HealthConnectRecord['recordType']>(
      recordType: Type,
    ): Extract<HealthConnectRecord, { recordType: Type }>[] =>
      library.records.filter(
        (record): record is Extract<HealthConnectRecord, { recordType: Type }> =>
          record.recordType === recordType && record.metadata?.clientRecordId?.split(':')[0] === id,
      );
    return {
      workouts: listRecords('ExerciseSession').map((session) =>
        describeWorkout(parseInterval(session), (session.segments ?? []).map(parseInterval)),
      ),
      distanceM: sumValues(listRecords('Distance').map((record) => record.distance.value)),
      activeEnergyKcal: sumValues(
        listRecords('ActiveCaloriesBurned').map((record) => record.energy.value),
      ),
      heartRateBpm: listRecords('HeartRate').flatMap((record) =>
        record.samples.map((sample) => parsePoint(sample, sample.beatsPerMinute)),
      ),
      powerW: listRecords('Power').flatMap((record) =>
        record.samples.map((sample) => parsePoint(sample, sample.power.value)),
      ),
      cadenceRpm: listRecords('CyclingPedalingCadence').flatMap((record) =>
        record.samples.map((sample) => parsePoint(sample, sample.revolutionsPerMinute)),
      ),
      weightKg: listRecords('Weight').map((record) => parsePoint(record, record.weight.value)),
      bodyFatPct: listRecords('BodyFat').map((record) => parsePoint(record, record.percentage)),
    };
  };
  return {
    createStore: () => new HealthConnectStore(library),
    conditions: library.conditions,
    readData,
  };
}

function describeWorkout(
  { startMs, endMs }: TimeInterval,
  pauses: TimeInterval[],
): StoredData['workouts'][number] {
  return { startMs, endMs, durationSec: getActiveDurationMs({ startMs, endMs, pauses }) / 1000 };
}

function pairEventTimes([startMs, endMs, ...rest]: number[]): TimeInterval[] {
  if (startMs === undefined || endMs === undefined) return [];
  return [{ startMs, endMs }, ...pairEventTimes(rest)];
}

function parseInterval(interval: { startTime: string; endTime: string }): TimeInterval {
  return { startMs: Date.parse(interval.startTime), endMs: Date.parse(interval.endTime) };
}

function parsePoint({ time }: { time: string }, value: number): SeriesPoint {
  return { timeMs: Date.parse(time), value };
}

/** Rounds away the floating-point error of a total that was split into samples. */
function sumValues(values: number[]): number {
  return Number(values.reduce((sum, value) => sum + value, 0).toFixed(6));
}
