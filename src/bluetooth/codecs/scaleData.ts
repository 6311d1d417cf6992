import { convertToKg } from '@/units/conversions';

import type { Measurement } from '../measurement';
import { decodeFields, isBitSet, readUnsigned, type Field } from './fieldLayout';

const IMPERIAL_BIT = 0;
const MEASUREMENT_FAILED = 0xffff;
const UNKNOWN_USER_INDEX = 0xff;

/** Scales send zeros when the feet make no contact. */
const COMPOSITION_VALUE = { byteCount: 2, unavailableValues: [0, MEASUREMENT_FAILED] } as const;

/** Decodes a GATT Date Time, in which a zero year, month or day means unknown. */
function decodeDateTime(bytes: Uint8Array): number | undefined {
  const year = readUnsigned(bytes.subarray(0, 2));
  const [month, day, hour, minute, second] = bytes.subarray(2);
  if (!year || !month || !day) return undefined;
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

const ORIGIN_FIELDS: readonly Field[] = [
  { bit: 1, byteCount: 7, key: 'measuredAtMs', decode: decodeDateTime },
  { bit: 2, byteCount: 1, key: 'userIndex', unavailableValues: [UNKNOWN_USER_INDEX] },
];

/** A wire unit of mass is 0.005 kg or 0.01 lb. */
function getWireUnitsPerKg(flags: number): number {
  return isBitSet(flags, IMPERIAL_BIT) ? 1 / convertToKg(0.01, 'lb') : 200;
}

export function decodeWeightMeasurement(bytes: Uint8Array): Measurement {
  const flags = readUnsigned(bytes.subarray(0, 1));
  const divisor = getWireUnitsPerKg(flags);
  const fields: Field[] = [
    { byteCount: 2, key: 'weightKg', divisor, unavailableValues: [MEASUREMENT_FAILED] },
    ...ORIGIN_FIELDS,
  ];
  return decodeFields(fields, flags, bytes.subarray(1));
}

export function decodeBodyCompositionMeasurement(bytes: Uint8Array): Measurement {
  const flags = readUnsigned(bytes.subarray(0, 2));
  const percentage = { ...COMPOSITION_VALUE, divisor: 10 };
  const mass = { ...COMPOSITION_VALUE, divisor: getWireUnitsPerKg(flags) };
  const fields: Field[] = [
    { ...percentage, key: 'bodyFatPct' },
    ...ORIGIN_FIELDS,
    { bit: 3, byteCount: 2 }, // Basal metabolism
    { bit: 4, ...percentage, key: 'musclePct' },
    { bit: 5, ...mass, key: 'muscleKg' },
    { bit: 6, byteCount: 2 }, // Fat-free mass
    { bit: 7, byteCount: 2 }, // Soft lean mass
    { bit: 8, ...mass, key: 'waterKg' },
    { bit: 9, byteCount: 2 }, // Impedance
    { bit: 10, ...mass, key: 'weightKg' },
  ];
  return decodeFields(fields, flags, bytes.subarray(2));
}
