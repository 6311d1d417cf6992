import { encodeInteger, readUnsigned } from '@/bluetooth/codecs/fieldLayout';
import { ResultCode } from '@/bluetooth/ControlPoint';
import { CharacteristicUuid, ServiceUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedPeripheral } from './SimulatedPeripheral';

interface MachineOptions {
  model: string;
  dataUuid: string;
  /** The two type bytes of the advertised service data. */
  typeBytes: [number, number];
  /** Omitted for a machine without a Control Point. */
  resistance?: { max: number; initial: number; levelByteCount: 1 | 2 };
}

const JOULES_PER_KCAL = 4184;
const MUSCLE_EFFICIENCY = 0.24;

/** Returns an effort near 1: a warm-up, slow surges and stroke-to-stroke variation. */
function calculateEffort(elapsedSec: number): number {
  const warmUp = 1 - 0.14 * Math.exp(-elapsedSec / 60);
  const surge = 0.09 * Math.tanh(3 * Math.sin(elapsedSec / 19)) + 0.04 * Math.sin(elapsedSec / 83);
  const variation = 0.02 * Math.sin(elapsedSec * 1.1) + 0.012 * Math.sin(elapsedSec * 0.37);
  return warmUp + surge + variation;
}

/** The parts that all Fitness Machine Service equipment shares: effort, counters and control. */
export abstract class SimulatedMachine extends SimulatedPeripheral {
  isMoving = true;
  resistanceLevel: number;
  /** The number of bytes in which the machine accepts a resistance level. */
  levelByteCount: number;
  /** Every value written to the Control Point, oldest first. */
  readonly commands: number[][] = [];

  protected elapsedSec = 0;
  protected distanceM = 0;
  protected energyKcal = 0;
  protected isStarted = false;
  private hasControl = false;

  constructor(clock: Clock, { model, dataUuid, typeBytes, resistance }: MachineOptions) {
    super(clock, {
      model,
      serviceUuids: [ServiceUuid.fitnessMachine],
      serviceData: { [ServiceUuid.fitnessMachine]: Uint8Array.of(0x01, ...typeBytes) },
    });
    this.resistanceLevel = resistance?.initial ?? 0;
    this.levelByteCount = resistance?.levelByteCount ?? 2;
    this.characteristics.set(dataUuid, {});
    if (!resistance) return;

    const features = [...encodeInteger(0x4286, 4), ...encodeInteger(0x0004, 4)];
    const range = [10, resistance.max * 10, 10].flatMap((value) => encodeInteger(value, 2));
    this.characteristics
      .set(CharacteristicUuid.machineFeature, { read: () => features })
      .set(CharacteristicUuid.resistanceRange, { read: () => range })
      .set(CharacteristicUuid.machineStatus, {})
      .set(CharacteristicUuid.machineControlPoint, {
        write: (bytes) => {
          this.commands.push([...bytes]);
          const response = [0x80, bytes[0] ?? 0, this.executeCommand(bytes)];
          this.notify(CharacteristicUuid.machineControlPoint, response);
        },
      });
  }

  /** Withdraws control, as when another app or the console takes over. */
  revokeControl({ isAnnounced } = { isAnnounced: true }): void {
    this.hasControl = false;
    if (isAnnounced) this.notify(CharacteristicUuid.machineStatus, [0xff]);
  }

  /** Advances the machine by one second and notifies. `effort` is 0 while nobody moves. */
  protected abstract simulateSecond(effort: number): void;

  protected advanceCounters(speedMps: number, powerW: number): void {
    this.distanceM += speedMps;
    this.energyKcal += powerW / JOULES_PER_KCAL / MUSCLE_EFFICIENCY;
  }

  /** Encodes total energy followed by "not available" for both energy rates. */
  protected encodeEnergy(): number[] {
    return [...encodeInteger(Math.floor(this.energyKcal), 2), 0xff, 0xff, 0xff];
  }

  protected override handleConnect(): void {
    this.hasControl = false;
    this.isStarted = false;
  }

  protected override handleTick(): void {
    if (this.isMoving) this.elapsedSec += 1;
    this.simulateSecond(this.isMoving ? calculateEffort(this.elapsedSec) : 0);
  }

  private executeCommand(bytes: Uint8Array): number {
    const [opcode] = bytes;
    const parameters = bytes.subarray(1);
    if (opcode === 0x00) this.hasControl = true;
    else if (!this.hasControl) return ResultCode.notPermitted;
    else if (opcode === 0x07) this.isStarted = true;
    else if (opcode !== 0x04) return ResultCode.unsupported;
    else if (parameters.length !== this.levelByteCount) return ResultCode.invalidParameter;
    else this.resistanceLevel = readUnsigned(parameters) / 10;
    return ResultCode.success;
  }
}
