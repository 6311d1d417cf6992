import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { Device } from '@/api/types';
import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { JsonStorage } from '@/storage/JsonStorage';
import { RecordTable } from '@/storage/RecordTable';
import type { UploadChannel, UploadQueue } from '@/sync/UploadQueue';

/** `bleId` is null for a device that was restored from the server and needs pairing again. */
export type SavedDevice = Device & { kind: BluetoothDeviceKind };

function isBluetoothDevice(device: Device): device is SavedDevice {
  return device.kind !== 'watch';
}

/** The member's devices. A change on this phone wins until the server has accepted it. */
export class DeviceRepository {
  readonly store = createStore<{ devices: SavedDevice[] }>(() => ({ devices: [] }));
  private readonly table: RecordTable<SavedDevice>;
  /** A null payload deletes the device. */
  private readonly uploads: UploadChannel<SavedDevice | null>;
  private readonly runExclusively = pLimit(1);

  constructor(
    storage: JsonStorage,
    private readonly api: ApiClient,
    private readonly uploadQueue: UploadQueue,
  ) {
    this.table = new RecordTable(storage);
    this.uploads = uploadQueue.defineKind('device', (body: SavedDevice | null, deviceId) => {
      const path = { device_id: deviceId };
      return body
        ? api.put('/devices/{device_id}', { path, body })
        : api.delete('/devices/{device_id}', { path });
    });
  }

  async load(): Promise<void> {
    this.store.setState({ devices: await this.table.list() });
  }

  list(): SavedDevice[] {
    return this.store.getState().devices;
  }

  find(deviceId: string): SavedDevice | undefined {
    return this.list().find(({ id }) => id === deviceId);
  }

  save(device: SavedDevice): Promise<void> {
    return this.runExclusively(() => this.writeDevice(device));
  }

  /** Does nothing if the device has been removed. */
  update(deviceId: string, changes: Partial<SavedDevice>): Promise<void> {
    return this.runExclusively(async () => {
      const device = this.find(deviceId);
      if (device) await this.writeDevice({ ...device, ...changes });
    });
  }

  remove(deviceId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.uploads.enqueue(deviceId, null);
      await this.table.remove(deviceId);
      await this.load();
    });
  }

  /** Applies what other phones have added, renamed or forgotten. `bleId` stays this phone's own. */
  async refresh(): Promise<void> {
    const localDevices = await this.runExclusively(() => this.list());
    const pendingIds = this.uploadQueue.store.getState().operations.map(({ recordId }) => recordId);
    const serverDevices = (await this.api.get('/devices')).filter(isBluetoothDevice);

    await this.runExclusively(async () => {
      // After a local change the response may be stale; the next refresh applies it.
      if (this.list() !== localDevices) return;
      const receivedDevices = serverDevices
        .filter(({ id }) => !pendingIds.includes(id))
        .map((device) => ({ ...device, bleId: this.find(device.id)?.bleId ?? null }));
      const keptIds = [...pendingIds, ...serverDevices.map(({ id }) => id)];
      const removedIds = localDevices.map(({ id }) => id).filter((id) => !keptIds.includes(id));
      await this.table.put(...receivedDevices);
      await this.table.remove(...removedIds);
      await this.load();
    });
  }

  private async writeDevice(device: SavedDevice): Promise<void> {
    await this.uploads.enqueue(device.id, device);
    await this.table.put(device);
    await this.load();
  }
}
