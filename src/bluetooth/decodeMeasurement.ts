import {
  decodeCrossTrainerData,
  decodeIndoorBikeData,
  decodeRowerData,
} from './codecs/machineData';
import { decodeBodyCompositionMeasurement, decodeWeightMeasurement } from './codecs/scaleData';
import { decodeDumbbellData, decodeHeartRateMeasurement } from './codecs/sensorData';
import type { Measurement } from './measurement';
import { CharacteristicUuid, normalizeUuid } from './uuids';

const CODECS = new Map<string, (bytes: Uint8Array) => Measurement>([
  [CharacteristicUuid.indoorBikeData, decodeIndoorBikeData],
  [CharacteristicUuid.rowerData, decodeRowerData],
  [CharacteristicUuid.crossTrainerData, decodeCrossTrainerData],
  [CharacteristicUuid.heartRateMeasurement, decodeHeartRateMeasurement],
  [CharacteristicUuid.dumbbellData, decodeDumbbellData],
  [CharacteristicUuid.weightMeasurement, decodeWeightMeasurement],
  [CharacteristicUuid.bodyCompositionMeasurement, decodeBodyCompositionMeasurement],
]);

export const MEASUREMENT_CHARACTERISTIC_UUIDS: readonly string[] = [...CODECS.keys()];

/**
 * Decodes one notification, and never throws. `characteristicUuid` may be in 16- or 128-bit form.
 * A characteristic without a codec gives an empty measurement.
 */
export function decodeMeasurement(characteristicUuid: string, bytes: Uint8Array): Measurement {
  return CODECS.get(normalizeUuid(characteristicUuid))?.(bytes) ?? {};
}
