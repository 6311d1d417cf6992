import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedMachine } from './SimulatedMachine';

/** Quirks: its counters start above zero, and it sends heart rate 0 without a strap. */
export class SimulatedBike extends SimulatedMachine {
  protected override distanceM = 1_840;
  protected override energyKcal = 37;

  constructor(clock: Clock) {
    super(clock, {
      model: 'HS Bike 1',
      dataUuid: CharacteristicUuid.indoorBikeData,
      typeBytes: [0x20, 0x00],
      resistance: { max: 32, initial: 12, levelByteCount: 2 },
    });
  }

  protected simulateSecond(effort: number): void {
    const cadenceRpm = effort * (94 - 0.5 * this.resistanceLevel);
    const powerW = (cadenceRpm / 88) ** 2 * (50 + 10 * this.resistanceLevel);
    const speedMps = Math.cbrt(powerW / 0.3);
    this.advanceCounters(speedMps, powerW);
    this.notify(CharacteristicUuid.indoorBikeData, [
      ...encodeInteger(0x0b74, 2),
      ...encodeInteger(speedMps * 360, 2),
      ...encodeInteger(cadenceRpm * 2, 2),
      ...encodeInteger(this.distanceM, 3),
      ...encodeInteger(this.resistanceLevel, 2),
      ...encodeInteger(powerW, 2),
      ...this.encodeEnergy(),
      0,
      ...encodeInteger(this.elapsedSec, 2),
    ]);
  }
}
