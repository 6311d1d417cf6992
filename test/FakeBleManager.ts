import type {
  BleManager,
  Characteristic,
  ConnectionOptions,
  Device,
  Service,
  State,
  Subscription,
} from 'react-native-ble-plx';

import { CharacteristicUuid } from '@/bluetooth/uuids';

type UsedMethod =
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected';

type ScanListener = Parameters<BleManager['startDeviceScan']>[2];

/** A double of the library's manager, with one peripheral that has a Battery Level. */
export class FakeBleManager implements Pick<BleManager, UsedMethod> {
  static instance: FakeBleManager | null = null;
  static initialState: State;

  scanListener: ScanListener | null = null;
  isConnected = false;
  characteristicValue = '';
  /** The number of connection attempts that fail before one succeeds. */
  failureCount = 0;
  readonly connectionOptions: (ConnectionOptions | undefined)[] = [];

  private readonly stateListeners = new Set<(state: State) => void>();
  private readonly disconnectionListeners = new Set<(error: null, device: Device) => void>();
  private readonly valueListeners = new Set<Parameters<Characteristic['monitor']>[0]>();

  constructor() {
    FakeBleManager.instance = this;
  }

  get subscriptionCount(): number {
    return this.disconnectionListeners.size + this.valueListeners.size;
  }

  onStateChange(listener: (state: State) => void, emitCurrentState?: boolean): Subscription {
    if (emitCurrentState) listener(FakeBleManager.initialState);
    return addListener(this.stateListeners, listener);
  }

  async startDeviceScan(_uuids: unknown, _options: unknown, listener: ScanListener): Promise<void> {
    this.scanListener = listener;
  }

  async stopDeviceScan(): Promise<void> {
    this.scanListener = null;
  }

  async connectToDevice(_id: string, options?: ConnectionOptions): Promise<Device> {
    // The library awaits before it calls the native module, so a cancellation can come first.
    await Promise.resolve();
    if (this.connectionOptions.push(options) <= this.failureCount) throw new Error('Timed out');
    this.isConnected = true;
    return this.createDevice();
  }

  async cancelDeviceConnection(id: string): Promise<Device> {
    if (!this.isConnected) throw new Error(`Device ${id} is not connected`);
    this.emitDisconnection();
    return this.createDevice();
  }

  onDeviceDisconnected(_id: string, listener: (error: null, device: Device) => void): Subscription {
    return addListener(this.disconnectionListeners, listener);
  }

  emitState(state: State): void {
    this.stateListeners.forEach((listener) => listener(state));
  }

  emitDisconnection(): void {
    this.isConnected = false;
    this.disconnectionListeners.forEach((listener) => listener(null, this.createDevice()));
  }

  emitNotification(value: string): void {
    this.valueListeners.forEach((listener) => listener(null, this.createCharacteristic(value)));
  }

  private createDevice(): Device {
    const service: Partial<Service> = {
      characteristics: async () => [this.createCharacteristic()],
    };
    const device: Partial<Device> = {
      discoverAllServicesAndCharacteristics: async () => this.createDevice(),
      services: async () => [service as Service],
    };
    return device as Device;
  }

  private createCharacteristic(value: string | null = null): Characteristic {
    const characteristic: Partial<Characteristic> = {
      uuid: CharacteristicUuid.batteryLevel,
      value,
      read: async () => this.createCharacteristic(this.characteristicValue),
      writeWithResponse: async (writtenValue) => {
        this.characteristicValue = writtenValue;
        return this.createCharacteristic();
      },
      monitor: (listener) => addListener(this.valueListeners, listener),
    };
    return characteristic as Characteristic;
  }
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Subscription {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
