import type { Measurement } from '../measurement';
import { decodeFields, isBitSet, readUnsigned, type Field } from './fieldLayout';

const WIDE_HEART_RATE_BIT = 0;

const DUMBBELL_FIELDS: readonly Field[] = [
  { bit: 0, byteCount: 2, key: 'loadKg', divisor: 100 },
  { bit: 1, byteCount: 2, key: 'repCount' },
];

/** Ignores the contact bits, because some straps report no contact with a valid rate. */
export function decodeHeartRateMeasurement(bytes: Uint8Array): Measurement {
  const flags = readUnsigned(bytes.subarray(0, 1));
  const heartRateField: Field = {
    byteCount: isBitSet(flags, WIDE_HEART_RATE_BIT) ? 2 : 1,
    key: 'heartRateBpm',
    unavailableValues: [0, 0xff, 0xffff],
  };
  return decodeFields([heartRateField], flags, bytes.subarray(1));
}

export function decodeDumbbellData(bytes: Uint8Array): Measurement {
  return decodeFields(DUMBBELL_FIELDS, readUnsigned(bytes.subarray(0, 1)), bytes.subarray(1));
}
