import type { ExerciseSessionRecord, HealthConnectRecord } from 'react-native-health-connect';

/** The limit applies to the parcel, which is smaller than the JSON that is measured here. */
const MAX_RECORD_SIZE_BYTES = 1_000_000;

/** Returns the first Health Connect constraint that `record` violates, or null. */
export function findRecordViolation(record: HealthConnectRecord): string | null {
  if (JSON.stringify(record).length > MAX_RECORD_SIZE_BYTES) return 'Record size exceeds the limit';
  if (!areValuesValid(record)) return `${record.recordType} has an invalid value or unit`;

  const startMs = Date.parse('time' in record ? record.time : record.startTime);
  if (!(startMs <= Date.now())) return 'Record time must not be in the future';
  if ('time' in record) return null;

  const endMs = Date.parse(record.endTime);
  if (!(startMs < endMs)) return 'startTime must be before endTime';
  if ('samples' in record) {
    const timesMs = record.samples.map((sample) => Date.parse(sample.time));
    if (timesMs.length === 0) return 'samples must not be empty';
    if (!timesMs.every((timeMs) => isBetween(timeMs, startMs, endMs))) {
      return 'Sample times must be within the session interval';
    }
  }
  return record.recordType === 'ExerciseSession' ? findSegmentViolation(record) : null;
}

function areValuesValid(record: HealthConnectRecord): boolean {
  switch (record.recordType) {
    case 'Distance':
      return record.distance.unit === 'meters' && isBetween(record.distance.value, 0, 1_000_000);
    case 'ActiveCaloriesBurned':
      return record.energy.unit === 'kilocalories' && isBetween(record.energy.value, 0, 1_000_000);
    case 'HeartRate':
      return record.samples.every((sample) => isBetween(sample.beatsPerMinute, 1, 300));
    case 'Power':
      return record.samples.every(
        ({ power }) => power.unit === 'watts' && isBetween(power.value, 0, 100_000),
      );
    case 'CyclingPedalingCadence':
      return record.samples.every((sample) => isBetween(sample.revolutionsPerMinute, 0, 10_000));
    case 'Weight':
      return record.weight.unit === 'kilograms' && isBetween(record.weight.value, 0, 1000);
    case 'BodyFat':
      return isBetween(record.percentage, 0, 100);
    default:
      return record.recordType === 'ExerciseSession';
  }
}

function findSegmentViolation(session: ExerciseSessionRecord): string | null {
  let previousEndMs = Date.parse(session.startTime);
  for (const segment of session.segments ?? []) {
    const startMs = Date.parse(segment.startTime);
    const endMs = Date.parse(segment.endTime);
    if (startMs >= endMs) return 'Segment startTime must be before endTime';
    if (startMs < previousEndMs || endMs > Date.parse(session.endTime)) {
      return 'Segments must not overlap or leave the session interval';
    }
    previousEndMs = endMs;
  }
  return null;
}

function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}
