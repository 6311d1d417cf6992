import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedMachine } from './SimulatedMachine';

/** Quirks: advertises as a rower, has no Control Point, and marks energy and idle pace as absent. */
export class SimulatedSkiTrainer extends SimulatedMachine {
  private strokeCount = 0;

  constructor(clock: Clock) {
    super(clock, {
      model: 'HS Ski 1',
      dataUuid: CharacteristicUuid.rowerData,
      typeBytes: [0x10, 0x00],
    });
  }

  protected simulateSecond(effort: number): void {
    const strokeRateSpm = effort * 38;
    const powerW = effort ** 2 * 135;
    const speedMps = Math.cbrt(powerW / 2.8);
    this.strokeCount += strokeRateSpm / 60;
    this.advanceCounters(speedMps, powerW);
    this.notify(CharacteristicUuid.rowerData, [
      ...encodeInteger(0x012c, 2),
      ...encodeInteger(strokeRateSpm * 2, 1),
      ...encodeInteger(Math.floor(this.strokeCount), 2),
      ...encodeInteger(this.distanceM, 3),
      ...encodeInteger(speedMps > 0 ? 500 / speedMps : 0xffff, 2),
      ...encodeInteger(powerW, 2),
      ...Array<number>(5).fill(0xff),
    ]);
  }
}
