import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedMachine } from './SimulatedMachine';

/** Quirks: swapped type bytes, heart rate 255 without a strap, and trailing bytes. */
export class SimulatedElliptical extends SimulatedMachine {
  constructor(clock: Clock) {
    super(clock, {
      model: 'HS Stride 1',
      dataUuid: CharacteristicUuid.crossTrainerData,
      typeBytes: [0x00, 0x02],
      resistance: { max: 24, initial: 8, levelByteCount: 2 },
    });
  }

  protected simulateSecond(effort: number): void {
    const stepRateSpm = effort * (132 - this.resistanceLevel);
    const powerW = (stepRateSpm / 124) ** 2 * (55 + 8 * this.resistanceLevel);
    const speedMps = (stepRateSpm / 60) * 1.05;
    this.advanceCounters(speedMps, powerW);
    this.notify(CharacteristicUuid.crossTrainerData, [
      ...encodeInteger(0x000d8c, 3),
      ...encodeInteger(speedMps * 360, 2),
      ...encodeInteger(this.distanceM, 3),
      ...encodeInteger(stepRateSpm, 2),
      ...encodeInteger(0xffff, 2),
      ...encodeInteger(this.resistanceLevel * 10, 2),
      ...encodeInteger(powerW, 2),
      ...this.encodeEnergy(),
      0xff,
      ...[0x5a, 0x00],
    ]);
  }
}
