import { decodeMeasurement } from '@/bluetooth/decodeMeasurement';
import type { Measurement } from '@/bluetooth/measurement';

export type Values = Record<string, unknown>;

export interface Packet {
  characteristic: string;
  hex: string;
}

export interface ReplayResult {
  output: unknown;
  mismatches: string[];
}

/** A 16-bit, 32-bit or 128-bit UUID. */
const UUID_PATTERN = /^([0-9a-f]{4}|[0-9a-f]{8}((-[0-9a-f]{4}){3}-[0-9a-f]{12})?)$/i;

/** `hex` may separate its bytes with spaces, colons or hyphens. */
export function decodePacket(packet: Packet): Measurement {
  const digits = typeof packet?.hex === 'string' ? packet.hex.replace(/[\s:-]/g, '') : null;
  if (digits === null || !/^([0-9a-f]{2})*$/i.test(digits)) {
    throw new Error(`hex must hold whole hexadecimal bytes: ${JSON.stringify(packet)}`);
  }
  if (typeof packet.characteristic !== 'string' || !UUID_PATTERN.test(packet.characteristic)) {
    throw new Error(`characteristic must be a UUID, such as 2AD2: ${JSON.stringify(packet)}`);
  }
  return decodeMeasurement(packet.characteristic, Uint8Array.from(Buffer.from(digits, 'hex')));
}

/** Describes each of `keys` whose values differ, for numbers by more than the tolerance. */
export function listMismatches(
  actual: Values,
  expected: Values,
  keys: Iterable<string>,
  getTolerance: (expectedValue: number) => number,
): string[] {
  return [...keys].flatMap((key) => {
    const actualValue = actual[key];
    const expectedValue = expected[key];
    const isMatch =
      typeof actualValue === 'number' && typeof expectedValue === 'number'
        ? Math.abs(actualValue - expectedValue) <= getTolerance(expectedValue) + 1e-9
        : actualValue === expectedValue;
    if (isMatch) return [];
    return `${key} is ${actualValue ?? 'absent'}, expected ${expectedValue ?? 'absent'}`;
  });
}
