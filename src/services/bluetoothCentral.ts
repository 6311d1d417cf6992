import type { Cancel } from './clock';

export type BluetoothState =
  'unknown' | 'permissionNotRequested' | 'permissionDenied' | 'unsupported' | 'off' | 'on';

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

/** All UUIDs in this module are in lowercase 128-bit form. */
export interface Advertisement {
  /** Identifies the peripheral on this phone only. */
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
}

/** `locationOff`: Android 11 and earlier scan only while location services are on. */
export type ScanFailure = 'locationOff' | 'failed';

export interface ScanRequest {
  /** Null reports every peripheral. */
  serviceUuids: string[] | null;
  onAdvertisement(advertisement: Advertisement): void;
  onFailure(failure: ScanFailure): void;
}

export interface ConnectRequest {
  /** Aborting cancels the attempt, or closes the link once it is open. */
  signal: AbortSignal;
  /** Called at most once, when the open link is lost. Not called after an abort. */
  onDisconnect(): void;
}

/** An open link whose services have been discovered. */
export interface GattLink {
  hasCharacteristic(uuid: string): boolean;
  read(uuid: string): Promise<Uint8Array>;
  /** Writes with response. */
  write(uuid: string, bytes: Uint8Array): Promise<void>;
  /** Enables notifications or indications until the link closes. */
  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): void;
}

/** The phone's Bluetooth Low Energy radio. */
export interface BluetoothCentral {
  /** Can be `unknown` until the first `subscribeToState`. */
  getState(): BluetoothState;
  subscribeToState(listener: () => void): Cancel;
  /** The only method that shows the system's permission prompt. The answer arrives as a state. */
  requestPermission(): Promise<void>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** At most one scan may run at a time. */
  startScan(request: ScanRequest): Cancel;
  /** Waits for the peripheral for as long as the platform allows, without scanning. */
  connect(bleId: string, request: ConnectRequest): Promise<GattLink>;
}
