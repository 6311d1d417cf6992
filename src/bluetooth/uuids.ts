/** Returns the lowercase 128-bit form of a 16-, 32- or 128-bit UUID. */
export function normalizeUuid(uuid: string): string {
  const lowercaseUuid = uuid.toLowerCase();
  return lowercaseUuid.length <= 8
    ? `${lowercaseUuid.padStart(8, '0')}-0000-1000-8000-00805f9b34fb`
    : lowercaseUuid;
}

export const ServiceUuid = {
  fitnessMachine: normalizeUuid('1826'),
  heartRate: normalizeUuid('180d'),
  weightScale: normalizeUuid('181d'),
  bodyComposition: normalizeUuid('181b'),
  dumbbell: '8d5c0001-6f3a-4b7e-9c21-4e0b7a52d1f6',
} as const;

export const CharacteristicUuid = {
  indoorBikeData: normalizeUuid('2ad2'),
  rowerData: normalizeUuid('2ad1'),
  crossTrainerData: normalizeUuid('2ace'),
  machineFeature: normalizeUuid('2acc'),
  resistanceRange: normalizeUuid('2ad6'),
  machineControlPoint: normalizeUuid('2ad9'),
  machineStatus: normalizeUuid('2ada'),
  heartRateMeasurement: normalizeUuid('2a37'),
  batteryLevel: normalizeUuid('2a19'),
  modelNumber: normalizeUuid('2a24'),
  weightMeasurement: normalizeUuid('2a9d'),
  bodyCompositionMeasurement: normalizeUuid('2a9c'),
  userControlPoint: normalizeUuid('2a9f'),
  gender: normalizeUuid('2a8c'),
  dateOfBirth: normalizeUuid('2a85'),
  height: normalizeUuid('2a8e'),
  dateTime: normalizeUuid('2a08'),
  currentTime: normalizeUuid('2a2b'),
  dumbbellData: '8d5c0002-6f3a-4b7e-9c21-4e0b7a52d1f6',
} as const;
