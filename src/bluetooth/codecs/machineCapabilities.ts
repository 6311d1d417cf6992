import type { ResistanceRange } from '../connectionLease';
import { isBitSet, readSigned, readUnsigned } from './fieldLayout';

const RESISTANCE_TARGET_BIT = 2;

/** Reads the second field of Fitness Machine Feature, which lists the settable targets. */
export function isResistanceSettable(featureBytes: Uint8Array): boolean {
  return isBitSet(readUnsigned(featureBytes.subarray(4, 8)), RESISTANCE_TARGET_BIT);
}

/** Decodes three 16-bit values in tenths or three 8-bit levels. Returns null for an empty range. */
export function decodeResistanceRange(bytes: Uint8Array): ResistanceRange | null {
  const [min, max, step] =
    bytes.length >= 6
      ? [0, 2, 4].map((offset) => readSigned(bytes.subarray(offset, offset + 2)) / 10)
      : bytes;
  if (min === undefined || max === undefined || step === undefined || max <= min) return null;
  return { min, max, step: step > 0 ? step : 1 };
}
