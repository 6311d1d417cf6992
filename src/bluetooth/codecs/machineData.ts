import type { Measurement } from '../measurement';
import { countPayloadBytes, decodeFields, readUnsigned, type Field } from './fieldLayout';

const MORE_DATA_FLAG = 1 << 0;
const BIKE_CADENCE_FLAG = 1 << 2;
/** The longest notification at the default MTU. Machines pad shorter packets up to this length. */
const DEFAULT_PACKET_BYTE_COUNT = 20;

const UINT16 = { byteCount: 2, unavailableValues: [0xffff] } as const;
const SINT16 = { byteCount: 2, isSigned: true, unavailableValues: [0x7fff] } as const;
const SPEED = { ...UINT16, key: 'speedKph', divisor: 100 } as const;
const DISTANCE = { byteCount: 3, key: 'distanceM', unavailableValues: [0xffffff] } as const;

/** Returns the fields that end the data of every machine type. */
function createTailFields(firstBit: number): Field[] {
  return [
    { bit: firstBit, ...UINT16, key: 'energyKcal' },
    { bit: firstBit, byteCount: 3 }, // Energy per hour and per minute
    { bit: firstBit + 1, byteCount: 1, key: 'heartRateBpm', unavailableValues: [0, 0xff] },
    { bit: firstBit + 2, byteCount: 1 }, // Metabolic equivalent
    { bit: firstBit + 3, ...UINT16, key: 'elapsedSec' },
    { bit: firstBit + 4, byteCount: 2 }, // Remaining time
  ];
}

const INDOOR_BIKE_FIELDS: readonly Field[] = [
  { bit: 0, ...SPEED },
  { bit: 1, byteCount: 2 }, // Average speed
  { bit: 2, ...UINT16, key: 'cadenceRpm', divisor: 2 },
  { bit: 3, byteCount: 2 }, // Average cadence
  { bit: 4, ...DISTANCE },
  { bit: 5, ...SINT16, key: 'resistanceLevel' },
  { bit: 6, ...SINT16, key: 'powerW' },
  { bit: 7, byteCount: 2 }, // Average power
  ...createTailFields(8),
];

const ROWER_FIELDS: readonly Field[] = [
  { bit: 0, byteCount: 1, key: 'strokeRateSpm', divisor: 2, unavailableValues: [0xff] },
  { bit: 0, ...UINT16, key: 'strokeCount' },
  { bit: 1, byteCount: 1 }, // Average stroke rate
  { bit: 2, ...DISTANCE },
  { bit: 3, byteCount: 2, key: 'paceSecPer500m', unavailableValues: [0, 0xffff] },
  { bit: 4, byteCount: 2 }, // Average pace
  { bit: 5, ...SINT16, key: 'powerW' },
  { bit: 6, byteCount: 2 }, // Average power
  { bit: 7, ...SINT16, key: 'resistanceLevel' },
  ...createTailFields(8),
];

const CROSS_TRAINER_FIELDS: readonly Field[] = [
  { bit: 0, ...SPEED },
  { bit: 1, byteCount: 2 }, // Average speed
  { bit: 2, ...DISTANCE },
  { bit: 3, ...UINT16, key: 'stepRateSpm' },
  { bit: 3, byteCount: 2 }, // Average step rate
  { bit: 4, byteCount: 2 }, // Stride count
  { bit: 5, byteCount: 4 }, // Ascent and descent
  { bit: 6, byteCount: 4 }, // Incline and ramp angle
  { bit: 7, ...SINT16, key: 'resistanceLevel', divisor: 10 },
  { bit: 8, ...SINT16, key: 'powerW' },
  { bit: 9, byteCount: 2 }, // Average power
  ...createTailFields(10),
];

/** Inverts More Data, whose fields are present when it is clear, so every set bit means present. */
function splitPacket(
  bytes: Uint8Array,
  flagByteCount: number,
): { flags: number; payload: Uint8Array } {
  return {
    flags: readUnsigned(bytes.subarray(0, flagByteCount)) ^ MORE_DATA_FLAG,
    payload: bytes.subarray(flagByteCount),
  };
}

export function decodeIndoorBikeData(bytes: Uint8Array): Measurement {
  const { flags, payload } = splitPacket(bytes, 2);
  // FTMS 1.0 described the cadence flag as inverted, so some bikes send cadence with it clear.
  // A packet that is too long to be padded and fits exactly with cadence is one of theirs.
  const flagsWithCadence = flags | BIKE_CADENCE_FLAG;
  const fitsWithCadence =
    bytes.length > DEFAULT_PACKET_BYTE_COUNT &&
    payload.length === countPayloadBytes(INDOOR_BIKE_FIELDS, flagsWithCadence);
  return decodeFields(INDOOR_BIKE_FIELDS, fitsWithCadence ? flagsWithCadence : flags, payload);
}

export function decodeRowerData(bytes: Uint8Array): Measurement {
  const { flags, payload } = splitPacket(bytes, 2);
  return decodeFields(ROWER_FIELDS, flags, payload);
}

export function decodeCrossTrainerData(bytes: Uint8Array): Measurement {
  const { flags, payload } = splitPacket(bytes, 3);
  return decodeFields(CROSS_TRAINER_FIELDS, flags, payload);
}
