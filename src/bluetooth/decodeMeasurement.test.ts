import fc from 'fast-check';

import { decodeMeasurement, MEASUREMENT_CHARACTERISTIC_UUIDS } from './decodeMeasurement';
import { CharacteristicUuid } from './uuids';

const BIKE = '2AD2';
const ROWER = '2AD1';
const CROSS_TRAINER = '2ACE';
const HEART_RATE = '2A37';
const WEIGHT = '2A9D';
const COMPOSITION = '2A9C';

/** Spaces in `hex` separate the fields. */
function decodeHex(uuid, hex) {
  return decodeMeasurement(uuid, Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex')));
}

describe('indoor bike', () => {
  test('decodes a packet with every field', () => {
    const hex = 'fe1f b80b 0000 b500 0000 102700 0e00 fa00 0000 7800 000000 8c 00 5802 0000';
    expect(decodeHex(BIKE, hex)).toEqual({
      speedKph: 30,
      cadenceRpm: 90.5,
      distanceM: 10_000,
      resistanceLevel: 14,
      powerW: 250,
      energyKcal: 120,
      heartRateBpm: 140,
      elapsedSec: 600,
    });
  });

  test.each([
    ['reads speed from a packet with no flag set', '0000 c409', { speedKph: 25 }],
    ['omits speed when More Data is set', '4100 c800', { powerW: 200 }],
    ['reads negative power', '4100 f6ff', { powerW: -10 }],
    ['drops a field that is cut in half', '4400 c409 a000 c8', { speedKph: 25, cadenceRpm: 80 }],
    ['ignores trailing bytes', '4000 c409 c800 1122', { speedKph: 25, powerW: 200 }],
    ['ignores reserved flags', '40e0 c409 c800', { speedKph: 25, powerW: 200 }],
    ['omits unavailable energy', '0101 ffff ffffff', {}],
    ['omits heart rate 0', '0102 00', {}],
    ['omits heart rate 255', '0102 ff', {}],
  ])('%s', (_title, hex, expected) => {
    expect(decodeHex(BIKE, hex)).toEqual(expected);
  });

  test('reads cadence that a long packet holds without its flag', () => {
    const hex = '7a09 c409 0000 a000 0000 e80300 0500 c800 1400 ffffff 3c00';
    expect(decodeHex(BIKE, hex)).toMatchObject({ cadenceRpm: 80, distanceM: 1000, powerW: 200 });
  });

  test('treats two surplus bytes in a 20-byte packet as padding', () => {
    const hex = '7009 c409 e80300 0500 c800 1400 ffffff 3c00 0000';
    expect(decodeHex(BIKE, hex)).toMatchObject({ distanceM: 1000, powerW: 200 });
  });
});

describe('rower', () => {
  test('decodes stroke rate, stroke count, distance, pace and power', () => {
    expect(decodeHex(ROWER, '2c00 33 6400 f40100 7d00 b400')).toEqual({
      strokeRateSpm: 25.5,
      strokeCount: 100,
      distanceM: 500,
      paceSecPer500m: 125,
      powerW: 180,
    });
  });

  test.each(['0000', 'ffff'])('omits the idle pace %s', (pace) => {
    expect(decodeHex(ROWER, `0900 ${pace}`)).toEqual({});
  });
});

describe('cross trainer', () => {
  test('reads 24-bit flags and resistance in tenths', () => {
    expect(decodeHex(CROSS_TRAINER, '880100 2003 7800 0000 4b00 6400')).toEqual({
      speedKph: 8,
      stepRateSpm: 120,
      resistanceLevel: 7.5,
      powerW: 100,
    });
  });

  test('omits an unavailable step rate', () => {
    expect(decodeHex(CROSS_TRAINER, '090000 ffff ffff')).toEqual({});
  });
});

describe('heart rate', () => {
  test.each([
    ['an 8-bit rate', '00 96'],
    ['a 16-bit rate', '01 9600'],
    ['a rate that is flagged as having no contact', '14 96 9a01'],
  ])('reads %s', (_title, hex) => {
    expect(decodeHex(HEART_RATE, hex)).toEqual({ heartRateBpm: 150 });
  });
});

test('decodes the load and repetition counter of a dumbbell', () => {
  expect(decodeHex(CharacteristicUuid.dumbbellData, '03 e204 2a00')).toEqual({
    loadKg: 12.5,
    repCount: 42,
  });
});

describe('scale', () => {
  test('reads a metric weight with its local timestamp and user', () => {
    expect(decodeHex(WEIGHT, '06 803e ea07 07 04 17 32 00 02')).toEqual({
      weightKg: 80,
      measuredAtMs: new Date(2026, 6, 4, 23, 50).getTime(),
      userIndex: 2,
    });
  });

  test('converts pounds', () => {
    expect(decodeHex(WEIGHT, '01 803e').weightKg).toBeCloseTo(72.575, 3);
  });

  test('omits a failed weight, an unknown date and an unknown user', () => {
    expect(decodeHex(WEIGHT, '06 ffff 0000 00 00 00 00 00 ff')).toEqual({});
  });

  test('reads body composition', () => {
    expect(decodeHex(COMPOSITION, '3005 dc00 9001 0019 6022 803e')).toEqual({
      bodyFatPct: 22,
      musclePct: 40,
      muscleKg: 32,
      waterKg: 44,
      weightKg: 80,
    });
  });

  test('omits the zeros that mean no foot contact', () => {
    expect(decodeHex(COMPOSITION, '1001 0000 0000 0000')).toEqual({});
  });
});

test('gives an empty measurement for a characteristic without a codec', () => {
  expect(decodeHex('2A63', '0000 c800')).toEqual({});
});

describe.each(MEASUREMENT_CHARACTERISTIC_UUIDS)('arbitrary bytes on %s', (uuid) => {
  const packets = fc.uint8Array({ maxLength: 48, size: 'max' });
  const options = { seed: 1826, numRuns: 500 };

  test('decode to finite numbers', () => {
    fc.assert(
      fc.property(packets, (bytes) =>
        Object.values(decodeMeasurement(uuid, bytes)).every(Number.isFinite),
      ),
      options,
    );
  });

  test('keep the values of their complete fields when truncated', () => {
    const shortPackets = fc.uint8Array({ maxLength: 20, size: 'max' });
    fc.assert(
      fc.property(shortPackets, fc.nat(20), (bytes, byteCount) => {
        const truncated = decodeMeasurement(uuid, bytes.subarray(0, byteCount));
        expect(decodeMeasurement(uuid, bytes)).toMatchObject(truncated);
      }),
      options,
    );
  });
});
