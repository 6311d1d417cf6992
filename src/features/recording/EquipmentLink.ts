import type { DeviceKind, Equipment } from '@/api/types';
import type { ConnectionLease, ResistanceRange } from '@/bluetooth/connectionLease';
import type { Measurement } from '@/bluetooth/measurement';

import type { EquipmentState } from './liveWorkout';

/** The part of the account's device manager that recording uses. */
export interface DeviceProvider {
  findPairedDevice(kind: DeviceKind): { id: string; name: string } | undefined;
  acquireConnection(deviceId: string): ConnectionLease;
}

interface EquipmentListener {
  onMeasurement(measurement: Measurement): void;
  onStrapHeartRate(heartRateBpm: number | undefined): void;
  onStatusChange(): void;
}

/** Holds the leases of one workout: its equipment and any paired heart-rate strap. */
export class EquipmentLink {
  deviceName: string | null = null;
  isOpen = false;
  hasConnected = false;
  private equipmentLease: ConnectionLease | undefined;
  private strapLease: ConnectionLease | undefined;
  private unsubscribeFromStatus: (() => void) | undefined;

  constructor(
    private readonly devices: DeviceProvider,
    private readonly listener: EquipmentListener,
  ) {}

  get state(): EquipmentState {
    const state = this.equipmentLease?.store.getState().state ?? 'disconnected';
    return state === 'connecting' && this.hasConnected ? 'reconnecting' : state;
  }

  get hasLease(): boolean {
    return this.equipmentLease !== undefined || this.strapLease !== undefined;
  }

  get resistanceRange(): ResistanceRange | null {
    return this.equipmentLease?.store.getState().resistanceRange ?? null;
  }

  open(equipment: Equipment): void {
    const { devices, listener } = this;
    this.isOpen = true;
    const strap = devices.findPairedDevice('hrm');
    this.strapLease = strap && devices.acquireConnection(strap.id);
    this.strapLease?.subscribeToMeasurements(({ heartRateBpm }) =>
      listener.onStrapHeartRate(heartRateBpm),
    );

    const device = devices.findPairedDevice(equipment);
    this.deviceName = device?.name ?? null;
    this.equipmentLease = device && devices.acquireConnection(device.id);
    this.equipmentLease?.subscribeToMeasurements(listener.onMeasurement);
    this.unsubscribeFromStatus = this.equipmentLease?.store.subscribe(() => this.reportStatus());
    this.reportStatus();
  }

  async setResistance(level: number): Promise<boolean> {
    return (await this.equipmentLease?.setResistance(level)) ?? false;
  }

  close(): void {
    this.unsubscribeFromStatus?.();
    this.equipmentLease?.release();
    this.strapLease?.release();
  }

  private reportStatus(): void {
    this.hasConnected ||= this.state === 'connected';
    this.listener.onStatusChange();
  }
}
