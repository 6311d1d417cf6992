import { encodeInteger, readUnsigned } from '@/bluetooth/codecs/fieldLayout';
import { ResultCode } from '@/bluetooth/ControlPoint';
import { CharacteristicUuid, ServiceUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedPeripheral } from './SimulatedPeripheral';

export interface SimulatedLoad {
  weightKg: number;
  bodyFatPct: number;
  hasFootContact: boolean;
}

/** The displayed share of the weight in each second after stepping on. */
const SETTLING_FRACTIONS = [0.93, 1.01, 1];
const STORED_LOAD: SimulatedLoad = { weightKg: 64.2, bodyFatPct: 29, hasFootContact: true };
const STORED_READING_AGE_MS = 26 * 3_600_000;
const USER_SLOT_COUNT = 8;
const PROFILE_UUIDS = [
  CharacteristicUuid.gender,
  CharacteristicUuid.dateOfBirth,
  CharacteristicUuid.height,
  CharacteristicUuid.currentTime,
];

function encodeDateTime(timeMs: number): number[] {
  const date = new Date(timeMs);
  return [
    ...encodeInteger(date.getFullYear(), 2),
    ...[date.getMonth() + 1, date.getDate()],
    ...[date.getHours(), date.getMinutes(), date.getSeconds()],
  ];
}

/**
 * A multi-user scale. Quirks: it sends nothing before consent, replays a stored reading after it,
 * streams unsettled weights, splits composition over two packets and sends zeros without contact.
 */
export class SimulatedScale extends SimulatedPeripheral {
  /** The consent code of each registered user; user indexes start at 1. */
  readonly consentCodes: number[] = [];
  /** The last value written to each profile and time characteristic. */
  readonly writtenValues = new Map<string, number[]>();

  private userIndex: number | null = null;
  private load: SimulatedLoad | null = null;
  private remainingFractions: number[] = [];

  constructor(clock: Clock) {
    super(clock, {
      model: 'HS Scale 1',
      serviceUuids: [ServiceUuid.weightScale, ServiceUuid.bodyComposition],
      batteryPct: 91,
      rssiDbm: -76,
    });
    this.characteristics
      .set(CharacteristicUuid.weightMeasurement, {})
      .set(CharacteristicUuid.bodyCompositionMeasurement, {})
      .set(CharacteristicUuid.userControlPoint, { write: (bytes) => this.executeCommand(bytes) });
    for (const uuid of PROFILE_UUIDS) {
      this.characteristics.set(uuid, {
        write: (bytes) => this.writtenValues.set(uuid, [...bytes]),
      });
    }
  }

  /** The weight settles over three seconds, counted from consent if that comes later. */
  stepOn({
    weightKg = 80,
    bodyFatPct = 22,
    hasFootContact = true,
  }: Partial<SimulatedLoad> = {}): void {
    this.load = { weightKg, bodyFatPct, hasFootContact };
    this.remainingFractions = [...SETTLING_FRACTIONS];
  }

  occupyAllUserSlots(): void {
    while (this.consentCodes.length < USER_SLOT_COUNT) this.consentCodes.push(0);
  }

  protected override handleConnect(): void {
    this.userIndex = null;
  }

  protected override handleTick(): void {
    if (!this.load || this.userIndex === null) return;
    const fraction = this.remainingFractions.shift() ?? 1;
    this.indicateWeight(this.load.weightKg * fraction, this.clock.getTimeMs());
    if (this.remainingFractions.length > 0) return;
    this.indicateComposition(this.load);
    this.load = null;
  }

  private executeCommand(bytes: Uint8Array): void {
    const [opcode = 0, userIndex = 0] = bytes;
    const respond = (...result: number[]): void =>
      this.notify(CharacteristicUuid.userControlPoint, [0x20, opcode, ...result]);

    if (opcode === 0x01 && this.consentCodes.length >= USER_SLOT_COUNT) {
      respond(ResultCode.failed);
    } else if (opcode === 0x01) {
      respond(ResultCode.success, this.consentCodes.push(readUnsigned(bytes.subarray(1))));
    } else if (opcode !== 0x02) {
      respond(ResultCode.unsupported);
    } else if (this.consentCodes[userIndex - 1] !== readUnsigned(bytes.subarray(2))) {
      respond(ResultCode.notPermitted);
    } else {
      this.userIndex = userIndex;
      respond(ResultCode.success);
      this.indicateWeight(STORED_LOAD.weightKg, this.clock.getTimeMs() - STORED_READING_AGE_MS);
      this.indicateComposition(STORED_LOAD);
    }
  }

  private indicateWeight(weightKg: number, timeMs: number): void {
    this.notify(CharacteristicUuid.weightMeasurement, [
      0x06,
      ...encodeInteger(Math.min(weightKg * 200, 0xfffe), 2),
      ...encodeDateTime(timeMs),
      this.userIndex ?? 0xff,
    ]);
  }

  private indicateComposition({ weightKg, bodyFatPct, hasFootContact }: SimulatedLoad): void {
    const leanFraction = 1 - bodyFatPct / 100;
    const encodeValue = (value: number): number[] => encodeInteger(hasFootContact ? value : 0, 2);
    const sendPacket = (flags: number, value: number): void =>
      this.notify(CharacteristicUuid.bodyCompositionMeasurement, [
        ...encodeInteger(flags, 2),
        ...encodeValue(bodyFatPct * 10),
        ...encodeValue(value),
      ]);
    const musclePct = leanFraction * 54;
    const waterKg = leanFraction * 0.72 * weightKg;
    sendPacket(0x1010, musclePct * 10);
    sendPacket(0x1100, waterKg * 200);
  }
}
