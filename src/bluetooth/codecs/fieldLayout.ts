import type { Measurement } from '../measurement';

/** One little-endian field of a flag-prefixed GATT value. */
export interface Field {
  /** The flag bit that announces the field. Without it the field is always present. */
  bit?: number;
  byteCount: number;
  /** Without a key the field is skipped. */
  key?: keyof Measurement;
  isSigned?: boolean;
  /** Wire units per unit of `key`. */
  divisor?: number;
  /** Wire values that mean "no reading". */
  unavailableValues?: readonly number[];
  /** Replaces integer decoding. Returns undefined for "no reading". */
  decode?: (bytes: Uint8Array) => number | undefined;
}

export function readUnsigned(bytes: Uint8Array): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

export function readSigned(bytes: Uint8Array): number {
  const valueCount = 256 ** bytes.length;
  const value = readUnsigned(bytes);
  return value >= valueCount / 2 ? value - valueCount : value;
}

/** Returns `value` as little-endian bytes, in two's complement if it is negative. */
export function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

export function isBitSet(flags: number, bit: number): boolean {
  return ((flags >>> bit) & 1) === 1;
}

function selectPresentFields(fields: readonly Field[], flags: number): Field[] {
  return fields.filter(({ bit }) => bit === undefined || isBitSet(flags, bit));
}

/** Returns the number of bytes that the fields announced by `flags` occupy. */
export function countPayloadBytes(fields: readonly Field[], flags: number): number {
  return selectPresentFields(fields, flags).reduce((sum, { byteCount }) => sum + byteCount, 0);
}

function decodeField(field: Field, bytes: Uint8Array): number | undefined {
  if (field.decode) return field.decode(bytes);
  const wireValue = field.isSigned ? readSigned(bytes) : readUnsigned(bytes);
  return field.unavailableValues?.includes(wireValue)
    ? undefined
    : wireValue / (field.divisor ?? 1);
}

/** Decodes the complete fields of `payload`. A truncated field and trailing bytes are ignored. */
export function decodeFields(
  fields: readonly Field[],
  flags: number,
  payload: Uint8Array,
): Measurement {
  const measurement: Measurement = {};
  let offset = 0;
  for (const field of selectPresentFields(fields, flags)) {
    const endOffset = offset + field.byteCount;
    if (endOffset > payload.length) break;
    if (field.key) {
      const value = decodeField(field, payload.subarray(offset, endOffset));
      if (value !== undefined) measurement[field.key] = value;
    }
    offset = endOffset;
  }
  return measurement;
}
