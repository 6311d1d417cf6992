import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { systemAppState } from '@/services/appState';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { systemSocketConnector } from '@/services/sockets';
import { createRootStorage } from '@/storage/JsonStorage';

import { createBackgroundExecution } from './backgroundExecution';
import { BlePlxCentral } from './bluetooth/BlePlxCentral';
import { createCuePlayer } from './cuePlayer';
import { GoogleCastGateway } from './GoogleCastGateway';
import { createHealthStore } from './health/createHealthStore';
import { nativeNetworkMonitor } from './network';
import { nativeOrientation } from './orientation';
import { createAuthenticator } from './platformSignIn/createAuthenticator';
import { nativePushGateway } from './pushGateway';
import { nativeReminderScheduler } from './reminders';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './share';
import { nativeSnackbar } from './snackbar';
import { createWatchGateway } from './watch/createWatchGateway';

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string' || !apiBaseUrl) {
    throw new Error('extra.apiBaseUrl is missing from the app config; set API_BASE_URL');
  }
  return apiBaseUrl;
}

export function createNativeServices(): Services {
  return {
    apiBaseUrl: getApiBaseUrl(),
    appState: systemAppState,
    authenticator: createAuthenticator(),
    backgroundExecution: createBackgroundExecution(),
    bluetooth: new BlePlxCentral(createRootStorage(AsyncStorage), systemAppState),
    cast: new GoogleCastGateway(Boolean(Constants.expoConfig?.extra?.castReceiverAppId)),
    clock: systemClock,
    cuePlayer: createCuePlayer(),
    generateId: randomUUID,
    healthStore: createHealthStore(),
    httpAdapter: getAdapter('xhr'),
    network: nativeNetworkMonitor,
    orientation: nativeOrientation,
    push: nativePushGateway,
    reminders: nativeReminderScheduler,
    secureStorage: nativeSecureStorage,
    share: nativeShareSheet,
    snackbar: nativeSnackbar,
    sockets: systemSocketConnector,
    storage: AsyncStorage,
    watch: createWatchGateway(),
  };
}
