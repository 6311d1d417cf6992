import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createCuePlayer } from '@/native/cuePlayer';
import { systemAppState } from '@/services/appState';
import type { Services } from '@/services/services';
import { systemSocketConnector } from '@/services/sockets';

import { DEV_SETTINGS_KEY, type DevSettings } from './devSettings';
import { FakeOrientation } from '../test/FakeOrientation';
import { FakeSecureStorage } from '../test/FakeSecureStorage';
import { FakeSnackbar } from '../test/FakeSnackbar';
import type { FakeHealthStore } from '../test/health/FakeHealthStore';
import { FakeBackgroundExecution } from '../test/recording/FakeBackgroundExecution';
import { SimulatedNetwork } from '../test/SimulatedNetwork';
import { SimulatedSocketConnector } from '../test/SimulatedSocketConnector';
import { SimulatedCentral } from './simulators/SimulatedCentral';
import { SimulatedWatch } from './simulators/SimulatedWatch';
import { AdjustableClock } from './standIns/AdjustableClock';
import { createDevHealthStore } from './standIns/createDevHealthStore';
import { PreviewShareSheet } from './standIns/PreviewShareSheet';
import { FakeAuthenticator } from '../test/FakeAuthenticator';
import { FakeReminderScheduler } from '../test/FakeReminderScheduler';
import { FakePushGateway } from './standIns/FakePushGateway';
import { WindowCastGateway } from './standIns/WindowCastGateway';

export interface DevServices extends Services {
  authenticator: FakeAuthenticator;
  bluetooth: SimulatedCentral;
  cast: WindowCastGateway;
  clock: AdjustableClock;
  healthStore: FakeHealthStore;
  network: SimulatedNetwork;
  push: FakePushGateway;
  reminders: FakeReminderScheduler;
  share: PreviewShareSheet;
  snackbar: FakeSnackbar;
  watch: SimulatedWatch;
}

/** The development API runs on the same host as Metro. */
function getDefaultApiBaseUrl(): string {
  const hostname = globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export async function createDevServices(): Promise<DevServices> {
  const settings: DevSettings = JSON.parse((await AsyncStorage.getItem(DEV_SETTINGS_KEY)) ?? '{}');
  const saveSettings = (changes: DevSettings): void =>
    void AsyncStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(Object.assign(settings, changes)));

  const clock = new AdjustableClock(settings.clockOffsetMs ?? 0, (clockOffsetMs) =>
    saveSettings({ clockOffsetMs }),
  );
  const network = new SimulatedNetwork(getAdapter('xhr'));
  network.setOnline(!settings.isOffline);
  network.store.subscribe(({ isOnline }) => saveSettings({ isOffline: !isOnline }));
  const snackbar = new FakeSnackbar();
  const apiBaseUrl = settings.apiBaseUrl ?? getDefaultApiBaseUrl();

  return {
    apiBaseUrl,
    appState: systemAppState,
    backgroundExecution: new FakeBackgroundExecution(),
    authenticator: new FakeAuthenticator(),
    bluetooth: new SimulatedCentral(clock),
    cast: new WindowCastGateway(clock, apiBaseUrl),
    clock,
    cuePlayer: createCuePlayer(),
    generateId: randomUUID,
    healthStore: await createDevHealthStore(AsyncStorage),
    httpAdapter: network.httpAdapter,
    network,
    orientation: new FakeOrientation(),
    push: new FakePushGateway(),
    reminders: new FakeReminderScheduler(),
    secureStorage: new FakeSecureStorage(AsyncStorage),
    share: new PreviewShareSheet(snackbar),
    snackbar,
    sockets: new SimulatedSocketConnector(network, systemSocketConnector),
    storage: AsyncStorage,
    watch: new SimulatedWatch(clock),
  };
}
