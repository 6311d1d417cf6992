import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedMachine } from './SimulatedMachine';

/**
 * Quirks: silent until started, a record split over two packets, a one-byte resistance command,
 * and rates that keep their last values after the rowing stops.
 */
export class SimulatedRower extends SimulatedMachine {
  private strokeCount = 0;
  private rates = { strokeRateSpm: 0, paceSecPer500m: 0, powerW: 0 };

  constructor(clock: Clock) {
    super(clock, {
      model: 'HS Row 1',
      dataUuid: CharacteristicUuid.rowerData,
      typeBytes: [0x10, 0x00],
      resistance: { max: 16, initial: 6, levelByteCount: 1 },
    });
  }

  protected simulateSecond(effort: number): void {
    if (!this.isStarted) return;
    if (effort > 0) {
      const powerW = effort ** 2 * (100 + 9 * this.resistanceLevel);
      const speedMps = Math.cbrt(powerW / 2.8);
      this.rates = { strokeRateSpm: effort * 25, paceSecPer500m: 500 / speedMps, powerW };
      this.strokeCount += this.rates.strokeRateSpm / 60;
      this.advanceCounters(speedMps, powerW);
    }
    this.notify(CharacteristicUuid.rowerData, [
      ...encodeInteger(0x00ad, 2),
      ...encodeInteger(this.distanceM, 3),
      ...encodeInteger(this.rates.paceSecPer500m, 2),
      ...encodeInteger(this.rates.powerW, 2),
      ...encodeInteger(this.resistanceLevel, 2),
    ]);
    this.notify(CharacteristicUuid.rowerData, [
      ...encodeInteger(0x0100, 2),
      ...encodeInteger(this.rates.strokeRateSpm * 2, 1),
      ...encodeInteger(Math.floor(this.strokeCount), 2),
      ...this.encodeEnergy(),
    ]);
  }
}
