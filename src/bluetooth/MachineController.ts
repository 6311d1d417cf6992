import type { GattLink } from '@/services/bluetoothCentral';
import type { Clock } from '@/services/clock';

import { encodeInteger } from './codecs/fieldLayout';
import { decodeResistanceRange, isResistanceSettable } from './codecs/machineCapabilities';
import type { ResistanceRange } from './connectionLease';
import { ControlPoint, ResultCode } from './ControlPoint';
import { readIfPresent, subscribeIfPresent } from './optionalCharacteristics';
import { CharacteristicUuid } from './uuids';

const COMMAND_TIMEOUT_MS = 3_000;
const Opcode = { requestControl: 0x00, setResistance: 0x04, start: 0x07, response: 0x80 };
const MachineStatus = { reset: 0x01, controlLost: 0xff };

function roundToRange(level: number, { min, max, step }: ResistanceRange): number {
  const steppedLevel = min + Math.round((level - min) / step) * step;
  return Math.min(max, Math.max(min, steppedLevel));
}

/** Starts a fitness machine and sets its resistance, for the life of one link. */
export class MachineController {
  private readonly controlPoint: ControlPoint;
  private resistanceRange: ResistanceRange | null = null;
  private hasControl = false;
  /** The level is sint16 on some machines and uint8 on others. The accepted size moves first. */
  private levelByteCounts = [2, 1];

  /** `link` must have the Fitness Machine Control Point. */
  constructor(
    private readonly link: GattLink,
    clock: Clock,
    private readonly onResistanceRangeChange: (range: ResistanceRange | null) => void,
  ) {
    this.controlPoint = new ControlPoint(link, clock, {
      uuid: CharacteristicUuid.machineControlPoint,
      responseOpcode: Opcode.response,
      timeoutMs: COMMAND_TIMEOUT_MS,
    });
    subscribeIfPresent(link, CharacteristicUuid.machineStatus, ([status]) => {
      if (status === MachineStatus.reset || status === MachineStatus.controlLost) {
        this.hasControl = false;
      }
    });
  }

  /** Some machines send no data, or only zeros, until they have been started. */
  async startMachine(): Promise<void> {
    const range = await this.readResistanceRange();
    // The first request can reach the machine before its indications are enabled.
    const isControllable = (await this.requestControl()) || (await this.requestControl());
    if (isControllable) this.setResistanceRange(range);
    await this.controlPoint.sendCommand(Opcode.start);
  }

  async setResistance(level: number): Promise<boolean> {
    if (!this.resistanceRange || !Number.isFinite(level)) return false;
    const wireLevel = Math.round(roundToRange(level, this.resistanceRange) * 10);
    const byteCounts = this.levelByteCounts.filter(
      (byteCount) => byteCount === 2 || (wireLevel >= 0 && wireLevel <= 0xff),
    );

    const resultCodes = [];
    for (const byteCount of byteCounts) {
      const resultCode = await this.sendResistance(encodeInteger(wireLevel, byteCount));
      if (resultCode === ResultCode.success) {
        this.levelByteCounts = byteCount === 2 ? [2, 1] : [1, 2];
        return true;
      }
      resultCodes.push(resultCode);
    }
    if (resultCodes.every((code) => code === ResultCode.unsupported)) this.setResistanceRange(null);
    return false;
  }

  private async sendResistance(parameters: number[]): Promise<number | undefined> {
    if (!this.hasControl) await this.requestControl();
    let response = await this.controlPoint.sendCommand(Opcode.setResistance, parameters);
    // A machine can withdraw control without a status notification.
    if (response?.resultCode === ResultCode.notPermitted && (await this.requestControl())) {
      response = await this.controlPoint.sendCommand(Opcode.setResistance, parameters);
    }
    return response?.resultCode;
  }

  private async requestControl(): Promise<boolean> {
    const response = await this.controlPoint.sendCommand(Opcode.requestControl);
    this.hasControl = response?.resultCode === ResultCode.success;
    return this.hasControl;
  }

  private async readResistanceRange(): Promise<ResistanceRange | null> {
    const featureBytes = await readIfPresent(this.link, CharacteristicUuid.machineFeature);
    if (featureBytes && !isResistanceSettable(featureBytes)) return null;
    const rangeBytes = await readIfPresent(this.link, CharacteristicUuid.resistanceRange);
    return rangeBytes && decodeResistanceRange(rangeBytes);
  }

  private setResistanceRange(range: ResistanceRange | null): void {
    this.resistanceRange = range;
    this.onResistanceRangeChange(range);
  }
}
