import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid, ServiceUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedPeripheral } from './SimulatedPeripheral';

/** Quirk: reports "no contact" beside a valid rate. An RR interval follows the rate. */
export class SimulatedHeartRateStrap extends SimulatedPeripheral {
  private elapsedSec = 0;

  constructor(clock: Clock) {
    super(clock, { model: 'HS Pulse 1', serviceUuids: [ServiceUuid.heartRate], batteryPct: 64 });
    this.characteristics.set(CharacteristicUuid.heartRateMeasurement, {});
  }

  protected override handleTick(): void {
    this.elapsedSec += 1;
    const warmUpFraction = 1 - Math.exp(-this.elapsedSec / 70);
    const surgeBpm = 9 * Math.sin((this.elapsedSec - 20) / 19) + 4 * Math.sin(this.elapsedSec / 83);
    const heartRateBpm = 88 + warmUpFraction * (58 + surgeBpm);
    this.notify(CharacteristicUuid.heartRateMeasurement, [
      0x14,
      ...encodeInteger(heartRateBpm, 1),
      ...encodeInteger((60 * 1024) / heartRateBpm, 2),
    ]);
  }
}
