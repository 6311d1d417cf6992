import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { Device, DeviceKind } from '@/api/types';
import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { ConnectionLease, ConnectionStatus } from '@/bluetooth/connectionLease';
import { DeviceConnection } from '@/bluetooth/DeviceConnection';
import { DeviceScanner } from '@/bluetooth/DeviceScanner';
import type { ScaleCredentials, ScaleUser } from '@/bluetooth/scale/scaleSetup';
import { WeighIn, type WeighInProgress } from '@/bluetooth/scale/WeighIn';
import type { Advertisement } from '@/services/bluetoothCentral';
import type { Cancel } from '@/services/clock';
import type { Services } from '@/services/services';
import type { JsonStorage } from '@/storage/JsonStorage';
import type { UploadQueue } from '@/sync/UploadQueue';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { DeviceRepository, type SavedDevice } from './DeviceRepository';
import { cleanDeviceText, MAX_DEVICE_NAME_LENGTH } from './deviceText';
import { identifyDevice, type DeviceIdentity, type PairingFailure } from './identifyDevice';

const PROTOCOLS: Record<BluetoothDeviceKind, Device['protocol']> = {
  bike: 'ftms',
  rower: 'ftms',
  ski: 'ftms',
  elliptical: 'ftms',
  dumbbell: 'vendor',
  scale: 'vendor',
  hrm: 'hrs',
};

/** A device that this phone can connect to. */
export type PairedDevice = SavedDevice & { bleId: string };

type SelectedIds = Partial<Record<DeviceKind, string>>;

export function isPaired(device: SavedDevice): device is PairedDevice {
  return device.bleId !== null;
}

export function listPairedDevices(devices: SavedDevice[], kind: DeviceKind | null): PairedDevice[] {
  return devices.filter(isPaired).filter((device) => device.kind === kind);
}

/** Returns the selected candidate, or else the one that was connected last. */
export function chooseDevice(
  candidates: PairedDevice[],
  selectedIds: SelectedIds,
): PairedDevice | undefined {
  const getLastSeenMs = ({ lastSeenAt }: PairedDevice): number => Date.parse(lastSeenAt ?? '') || 0;
  return (
    candidates.find(({ id, kind }) => selectedIds[kind] === id) ??
    [...candidates].sort((first, second) => getLastSeenMs(second) - getLastSeenMs(first))[0]
  );
}

/** Pairs the member's devices and hands out their connections. */
export class DeviceManager {
  readonly store: DeviceRepository['store'];
  /** The member's choice among several devices of one kind, until the app closes. */
  readonly selectionStore = createStore<SelectedIds>(() => ({}));
  readonly scanner: DeviceScanner;

  private readonly repository: DeviceRepository;
  private readonly scaleCredentials: JsonStorage;
  private readonly connectionsByBleId = new Map<string, DeviceConnection>();

  constructor(
    private readonly services: Pick<Services, 'bluetooth' | 'clock' | 'generateId'>,
    storage: JsonStorage,
    api: ApiClient,
    uploadQueue: UploadQueue,
  ) {
    this.repository = new DeviceRepository(storage.createScope('table'), api, uploadQueue);
    this.scaleCredentials = storage.createScope('scaleCredentials');
    this.store = this.repository.store;
    this.scanner = new DeviceScanner(services.bluetooth, services.clock);
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  refresh(): Promise<void> {
    return this.repository.refresh();
  }

  dispose(): void {
    this.scanner.stopScan();
    this.connectionsByBleId.forEach((connection) => connection.close());
  }

  findPairedDevice(kind: DeviceKind): PairedDevice | undefined {
    const candidates = listPairedDevices(this.repository.list(), kind);
    return chooseDevice(candidates, this.selectionStore.getState());
  }

  selectDevice({ id, kind }: SavedDevice): void {
    this.selectionStore.setState({ [kind]: id });
  }

  acquireConnection(deviceId: string): ConnectionLease {
    return this.getConnection(this.getBleId(deviceId)).acquireLease();
  }

  /** Observes a connection without holding it open. */
  getConnectionStore({ bleId }: PairedDevice): StoreApi<ConnectionStatus> {
    return this.getConnection(bleId).store;
  }

  /** Rejects only when the device cannot be stored on the phone. */
  async pairDevice(advertisement: Advertisement): Promise<PairedDevice | PairingFailure> {
    const connection = this.getConnection(advertisement.bleId);
    const lease = connection.acquireLease();
    try {
      const identity = await identifyDevice(lease, advertisement, this.services.clock);
      if (typeof identity === 'string') {
        connection.close();
        return identity;
      }
      const device = this.createPairedDevice(advertisement, identity);
      await this.repository.save(device);
      this.selectDevice(device);
      return device;
    } finally {
      lease.release();
    }
  }

  /** `name` must have passed through `cleanDeviceText`. */
  editDevice(
    deviceId: string,
    changes: Partial<Pick<SavedDevice, 'name' | 'kind'>>,
  ): Promise<void> {
    return this.repository.update(deviceId, changes);
  }

  /** Keeps a scale's credentials, so that pairing it again takes no second user slot. */
  async forgetDevice({ id, bleId }: SavedDevice): Promise<void> {
    await this.repository.remove(id);
    if (bleId) this.getConnection(bleId).close();
  }

  /** Connects to a scale and reports its progress until the result, the timeout or cancellation. */
  startWeighIn(
    deviceId: string,
    profile: ScaleUser['profile'],
    onProgress: (progress: WeighInProgress) => void,
  ): Cancel {
    const bleId = this.getBleId(deviceId);
    const user: ScaleUser = {
      profile,
      loadCredentials: () => this.scaleCredentials.read<ScaleCredentials>(bleId),
      // If the write fails, this weigh-in continues and the next one registers again.
      saveCredentials: (value) => this.scaleCredentials.write(bleId, value).catch(() => undefined),
    };
    const lease = this.getConnection(bleId).acquireLease();
    const weighIn = new WeighIn(lease, this.services.clock, user, onProgress);
    return () => weighIn.cancel();
  }

  /** Adopts the record of the same peripheral, or else a restored record of the same model. */
  private createPairedDevice(
    { bleId, name }: Advertisement,
    { kind, model }: DeviceIdentity,
  ): PairedDevice {
    const devices = this.repository.list();
    const restoredDevices = devices.filter(
      (device) =>
        !isPaired(device) && device.model === model && device.protocol === PROTOCOLS[kind],
    );
    const device = devices.find((candidate) => candidate.bleId === bleId) ??
      restoredDevices.find((candidate) => candidate.kind === kind) ??
      restoredDevices[0] ?? {
        id: this.services.generateId(),
        kind,
        protocol: PROTOCOLS[kind],
        name: cleanDeviceText(name, MAX_DEVICE_NAME_LENGTH) ?? DEVICE_KIND_NAMES[kind],
      };
    return { ...device, model, bleId, lastSeenAt: this.getTimestamp() };
  }

  private getBleId(deviceId: string): string {
    const bleId = this.repository.find(deviceId)?.bleId;
    if (!bleId) throw new Error(`Device ${deviceId} is not paired with this phone`);
    return bleId;
  }

  private getConnection(bleId: string): DeviceConnection {
    let connection = this.connectionsByBleId.get(bleId);
    if (!connection) {
      connection = new DeviceConnection(this.services.bluetooth, this.services.clock, bleId);
      connection.store.subscribe(({ state }, previous) => {
        if (state === 'connected' && previous.state !== 'connected') this.recordLastSeen(bleId);
      });
      this.connectionsByBleId.set(bleId, connection);
    }
    return connection;
  }

  private recordLastSeen(bleId: string): void {
    const device = this.repository.list().find((candidate) => candidate.bleId === bleId);
    if (!device) return;
    // A failed write leaves the previous date, and the next connection writes it again.
    this.repository.update(device.id, { lastSeenAt: this.getTimestamp() }).catch(() => undefined);
  }

  private getTimestamp(): string {
    return new Date(this.services.clock.getTimeMs()).toISOString();
  }
}
