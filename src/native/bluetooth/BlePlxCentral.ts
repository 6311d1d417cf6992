import { toByteArray } from 'base64-js';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '@/services/appState';
import type {
  Advertisement,
  BluetoothCentral,
  BluetoothState,
  ConnectRequest,
  GattLink,
  ScanRequest,
  SystemSettingsPage,
} from '@/services/bluetoothCentral';
import type { Cancel } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';

import { checkAndroidPermissions, listAndroidPermissions } from './androidPermissions';
import { openBlePlxLink } from './openBlePlxLink';

const PERMISSION_REQUESTED_KEY = 'bluetoothPermissionRequested';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function convertToAdvertisement(device: Device): Advertisement {
  return {
    bleId: device.id,
    name: device.localName ?? device.name,
    rssiDbm: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: Object.fromEntries(
      Object.entries(device.serviceData ?? {}).map(([uuid, value]) => [uuid, toByteArray(value)]),
    ),
  };
}

export class BlePlxCentral implements BluetoothCentral {
  private readonly store = createStore<BluetoothState>(() => 'unknown');
  /** Created on demand, because iOS shows its permission prompt when the manager is created. */
  private manager: BleManager | null = null;
  private isMonitoringState = false;
  private wasPermissionRequested = false;

  constructor(
    private readonly storage: JsonStorage,
    private readonly appState: AppStateMonitor,
  ) {}

  getState(): BluetoothState {
    return this.store.getState();
  }

  subscribeToState(listener: () => void): Cancel {
    if (!this.isMonitoringState) {
      this.isMonitoringState = true;
      // Android emits no event when a permission is granted in the system settings.
      this.appState.subscribeToForeground(() => void this.refreshState());
      void this.refreshState();
    }
    return this.store.subscribe(listener);
  }

  async requestPermission(): Promise<void> {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    }
    this.wasPermissionRequested = true;
    // If the write fails, the next launch offers the request again.
    await this.storage.write(PERMISSION_REQUESTED_KEY, true).catch(() => undefined);
    await this.refreshState();
  }

  openSettings(page: SystemSettingsPage): Promise<void> {
    // iOS permits a link to the app's own page only.
    return Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : Linking.openSettings();
  }

  startScan({ serviceUuids, onAdvertisement, onFailure }: ScanRequest): Cancel {
    const manager = this.getManager();
    manager
      .startDeviceScan(serviceUuids, { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (device) onAdvertisement(convertToAdvertisement(device));
        else if (error?.errorCode === BleErrorCode.LocationServicesDisabled) {
          onFailure('locationOff');
        } else onFailure('failed');
      })
      .catch(() => onFailure('failed'));
    return () => void manager.stopDeviceScan();
  }

  connect(bleId: string, request: ConnectRequest): Promise<GattLink> {
    return openBlePlxLink(this.getManager(), bleId, request);
  }

  private getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange((state) => this.store.setState(BLUETOOTH_STATES[state]), true);
    }
    return this.manager;
  }

  private async refreshState(): Promise<void> {
    // If the read fails, the app offers the request again.
    const wasRequested =
      (await this.storage.read<boolean>(PERMISSION_REQUESTED_KEY).catch(() => null)) ??
      this.wasPermissionRequested;
    // On iOS the manager itself reports a refusal, as the Unauthorized state.
    const canCreateManager =
      Platform.OS === 'android' ? await checkAndroidPermissions() : wasRequested;
    if (canCreateManager) this.getManager();
    else if (!this.manager) {
      this.store.setState(wasRequested ? 'permissionDenied' : 'permissionNotRequested');
    }
  }
}
