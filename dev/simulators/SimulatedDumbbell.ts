import { encodeInteger } from '@/bluetooth/codecs/fieldLayout';
import { CharacteristicUuid, ServiceUuid } from '@/bluetooth/uuids';
import type { Clock } from '@/services/clock';

import { SimulatedPeripheral } from './SimulatedPeripheral';

/** Quirk: its repetition counter starts above zero. */
export class SimulatedDumbbell extends SimulatedPeripheral {
  loadKg = 12;

  private repCount = 23;
  private remainingRepCount = 0;

  constructor(clock: Clock) {
    super(clock, { model: 'HS Dumbbell 1', serviceUuids: [ServiceUuid.dumbbell], batteryPct: 82 });
    this.characteristics.set(CharacteristicUuid.dumbbellData, {});
  }

  /** Lifts one repetition a second while connected. */
  liftReps(repCount: number): void {
    this.remainingRepCount += repCount;
  }

  protected override handleTick(): void {
    this.notifyData();
    if (this.remainingRepCount === 0) return;
    this.remainingRepCount -= 1;
    this.repCount += 1;
    this.notifyData();
  }

  private notifyData(): void {
    this.notify(CharacteristicUuid.dumbbellData, [
      0x03,
      ...encodeInteger(this.loadKg * 100, 2),
      ...encodeInteger(this.repCount, 2),
    ]);
  }
}
