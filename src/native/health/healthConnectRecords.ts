import {
  DeviceType,
  ExerciseSegmentType,
  ExerciseType,
  RecordingMethod,
  type ExerciseSessionRecord,
  type HealthConnectRecord,
  type RecordType,
} from 'react-native-health-connect';

import type { Equipment } from '@/api/types';
import type { HealthDataType, HealthWeighIn, HealthWorkout } from '@/services/healthStore';

export const RECORD_TYPES = {
  workout: 'ExerciseSession',
  distance: 'Distance',
  activeEnergy: 'ActiveCaloriesBurned',
  heartRate: 'HeartRate',
  power: 'Power',
  cadence: 'CyclingPedalingCadence',
  weight: 'Weight',
  bodyFat: 'BodyFat',
} as const satisfies Record<HealthDataType, RecordType>;

const EXERCISE_TYPES: Record<Equipment, number> = {
  bike: ExerciseType.BIKING_STATIONARY,
  rower: ExerciseType.ROWING_MACHINE,
  ski: ExerciseType.SKIING,
  elliptical: ExerciseType.ELLIPTICAL,
  dumbbell: ExerciseType.STRENGTH_TRAINING,
};

/** A workout or weigh-in has at most one record per type, so its id and the type identify it. */
export function getClientRecordId(id: string, recordType: RecordType): string {
  return `${id}:${recordType}`;
}

/** The exercise session is last, so an app that reacts to it finds the other records in place. */
export function buildWorkoutRecords(workout: HealthWorkout): HealthConnectRecord[] {
  const { distanceM, activeEnergyKcal, heartRateBpm, powerW, cadenceRpm } = workout;
  const interval = {
    startTime: formatTime(workout.startMs),
    endTime: formatTime(workout.endMs),
    // The offsets and `segments` reach Health Connect through the patch in patches/.
    startZoneOffset: buildZoneOffset(workout.utcOffsetMin),
    endZoneOffset: buildZoneOffset(workout.utcOffsetMin),
  };

  const records: HealthConnectRecord[] = [];
  if (distanceM !== null) {
    const distance = { value: distanceM, unit: 'meters' } as const;
    records.push({ ...interval, recordType: 'Distance', distance });
  }
  if (activeEnergyKcal !== null) {
    const energy = { value: activeEnergyKcal, unit: 'kilocalories' } as const;
    records.push({ ...interval, recordType: 'ActiveCaloriesBurned', energy });
  }
  if (heartRateBpm.length > 0) {
    const samples = heartRateBpm.map(({ timeMs, value }) => ({
      time: formatTime(timeMs),
      beatsPerMinute: value,
    }));
    records.push({ ...interval, recordType: 'HeartRate', samples });
  }
  if (powerW.length > 0) {
    const samples = powerW.map(({ timeMs, value }) => ({
      time: formatTime(timeMs),
      power: { value, unit: 'watts' } as const,
    }));
    records.push({ ...interval, recordType: 'Power', samples });
  }
  if (cadenceRpm.length > 0) {
    const samples = cadenceRpm.map(({ timeMs, value }) => ({
      time: formatTime(timeMs),
      revolutionsPerMinute: value,
    }));
    records.push({ ...interval, recordType: 'CyclingPedalingCadence', samples });
  }
  records.push({
    ...interval,
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[workout.equipment],
    title: workout.title,
    segments: workout.pauses.map((pause) => ({
      startTime: formatTime(pause.startMs),
      endTime: formatTime(pause.endMs),
      segmentType: ExerciseSegmentType.PAUSE,
      repetitions: 0,
    })),
  });

  return addMetadata(records, workout, {
    recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    device: { type: DeviceType.TYPE_PHONE },
  });
}

export function buildWeighInRecords(weighIn: HealthWeighIn): HealthConnectRecord[] {
  const instant = {
    time: formatTime(weighIn.timeMs),
    zoneOffset: buildZoneOffset(weighIn.utcOffsetMin),
  };
  const records: HealthConnectRecord[] = [
    { ...instant, recordType: 'Weight', weight: { value: weighIn.weightKg, unit: 'kilograms' } },
  ];
  if (weighIn.bodyFatPct !== null) {
    records.push({ ...instant, recordType: 'BodyFat', percentage: weighIn.bodyFatPct });
  }
  return addMetadata(records, weighIn, {
    recordingMethod: weighIn.isManualEntry
      ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
      : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    device: { type: weighIn.isManualEntry ? DeviceType.TYPE_PHONE : DeviceType.TYPE_SCALE },
  });
}

function addMetadata(
  records: HealthConnectRecord[],
  { id, version }: HealthWorkout | HealthWeighIn,
  origin: HealthConnectRecord['metadata'],
): HealthConnectRecord[] {
  return records.map((record) => ({
    ...record,
    metadata: {
      ...origin,
      clientRecordId: getClientRecordId(id, record.recordType),
      clientRecordVersion: version,
    },
  }));
}

function buildZoneOffset(utcOffsetMin: number): ExerciseSessionRecord['startZoneOffset'] {
  const hoursAndMinutes = formatTime(Math.abs(utcOffsetMin) * 60_000).slice(11, 16);
  return {
    id: `${utcOffsetMin < 0 ? '-' : '+'}${hoursAndMinutes}`,
    totalSeconds: utcOffsetMin * 60,
  };
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
