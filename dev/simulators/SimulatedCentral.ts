import { createStore } from 'zustand/vanilla';

import { ServiceUuid } from '@/bluetooth/uuids';
import type {
  BluetoothCentral,
  BluetoothState,
  ConnectRequest,
  GattLink,
  ScanFailure,
  ScanRequest,
  SystemSettingsPage,
} from '@/services/bluetoothCentral';
import type { Cancel, Clock } from '@/services/clock';

import { SimulatedBike } from './SimulatedBike';
import { SimulatedDumbbell } from './SimulatedDumbbell';
import { SimulatedElliptical } from './SimulatedElliptical';
import { SimulatedHeartRateStrap } from './SimulatedHeartRateStrap';
import { SimulatedPeripheral } from './SimulatedPeripheral';
import { SimulatedRower } from './SimulatedRower';
import { SimulatedScale } from './SimulatedScale';
import { SimulatedSkiTrainer } from './SimulatedSkiTrainer';

const ADVERTISING_INTERVAL_MS = 250;

interface SimulatedEquipment {
  bike: SimulatedBike;
  rower: SimulatedRower;
  ski: SimulatedSkiTrainer;
  elliptical: SimulatedElliptical;
  hrm: SimulatedHeartRateStrap;
  dumbbell: SimulatedDumbbell;
  scale: SimulatedScale;
}

/** A radio within range of one device of each kind, a treadmill and an unrelated speaker. */
export class SimulatedCentral implements BluetoothCentral {
  readonly equipment: SimulatedEquipment;
  readonly peripherals: SimulatedPeripheral[];
  readonly openedSettingsPages: SystemSettingsPage[] = [];
  scanFailure: ScanFailure | null = null;
  scanStartCount = 0;

  private readonly store = createStore<BluetoothState>(() => 'on');

  constructor(private readonly clock: Clock) {
    this.equipment = {
      bike: new SimulatedBike(clock),
      rower: new SimulatedRower(clock),
      ski: new SimulatedSkiTrainer(clock),
      elliptical: new SimulatedElliptical(clock),
      hrm: new SimulatedHeartRateStrap(clock),
      dumbbell: new SimulatedDumbbell(clock),
      scale: new SimulatedScale(clock),
    };
    this.peripherals = [
      ...Object.values<SimulatedPeripheral>({ ...this.equipment }),
      new SimulatedPeripheral(clock, {
        model: 'Treadmill T200',
        serviceUuids: [ServiceUuid.fitnessMachine],
        serviceData: { [ServiceUuid.fitnessMachine]: Uint8Array.of(0x01, 0x01, 0x00) },
      }),
      new SimulatedPeripheral(clock, { model: 'Kitchen speaker', serviceUuids: [], rssiDbm: -88 }),
    ];
  }

  getState(): BluetoothState {
    return this.store.getState();
  }

  /** Any state other than `on` closes every link. */
  setState(state: BluetoothState): void {
    if (state !== 'on') this.peripherals.forEach((peripheral) => peripheral.closeLink());
    this.store.setState(state);
  }

  subscribeToState(listener: () => void): Cancel {
    return this.store.subscribe(listener);
  }

  async requestPermission(): Promise<void> {
    if (this.getState() === 'permissionNotRequested') this.setState('on');
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  startScan({ serviceUuids, onAdvertisement, onFailure }: ScanRequest): Cancel {
    this.scanStartCount += 1;
    return this.clock.setInterval(() => {
      if (this.scanFailure) return onFailure(this.scanFailure);
      // A peripheral stops advertising while it is connected.
      for (const { advertisement, isConnected, isInRange } of this.peripherals) {
        const isMatch =
          !serviceUuids || advertisement.serviceUuids.some((uuid) => serviceUuids.includes(uuid));
        if (isMatch && isInRange && !isConnected) onAdvertisement(advertisement);
      }
    }, ADVERTISING_INTERVAL_MS);
  }

  connect(bleId: string, request: ConnectRequest): Promise<GattLink> {
    const peripheral = this.peripherals.find(({ advertisement }) => advertisement.bleId === bleId);
    return new Promise((resolve, reject) => {
      if (!peripheral) return reject(new Error(`No simulated peripheral has bleId ${bleId}`));
      if (peripheral.isInRange) return resolve(peripheral.acceptLink(request));

      const unsubscribe = peripheral.subscribeToRangeEntry(() => {
        unsubscribe();
        resolve(peripheral.acceptLink(request));
      });
      request.signal.addEventListener('abort', () => {
        unsubscribe();
        reject(new Error(`The connection to ${bleId} was aborted`));
      });
    });
  }
}
